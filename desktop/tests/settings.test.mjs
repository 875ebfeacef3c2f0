import assert from 'node:assert/strict';
import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import * as desk from './desk.mjs';

const { activeWindow, choose, HOME, MAIN_WINDOW, query, run, until } = desk;
const LOGIN_ENTRY = join(
  HOME,
  '.config/autostart/Task Switching Timer.desktop',
);
const COPY = join(HOME, 'my copy.json');

// Places in the window at its first size, with no task running.
const SETTINGS_TAB = [370, 750];
const OPEN_AT_LOGIN = [200, 374];
const SAVE_A_COPY = [110, 522];
const RESTORE_A_COPY = [310, 522];
const REPLACE = [310, 647];

async function click([x, y]) {
  await until(() => activeWindow() === MAIN_WINDOW);
  // The page has to draw first, and it drops a quick second click.
  await sleep(1500);
  run(
    'xdotool',
    'getactivewindow',
    'mousemove',
    '--window',
    '%1',
    x,
    y,
    'click',
    '1',
  );
}

async function chooseFile(path) {
  await until(() => activeWindow().endsWith(' File'));
  await sleep(1000);
  run('xdotool', 'key', 'ctrl+l', 'ctrl+a');
  run('xdotool', 'type', '--delay', '40', path);
  // GTK looks the path up before it will accept it.
  await sleep(1000);
  run('xdotool', 'key', 'Return');
}

async function startTask(row, title) {
  await choose(row);
  await desk.typeInto(desk.POPOVER, title);
}

const titles = () =>
  query('SELECT title FROM tasks ORDER BY rowid')
    .map(({ title }) => title)
    .join();
const loginCommand = () =>
  /^Exec=(.*) (\S+)$/m.exec(readFileSync(LOGIN_ENTRY, 'utf8')).slice(1);

// Each test carries on from the last.
let app;
let windowsShown;
before(async () => {
  await desk.openDesk();
  app = await desk.launch();
  await click(SETTINGS_TAB);
});
after(desk.closeDesk);

test('Open at login is off until chosen, and adds and removes its entry', async () => {
  assert.equal(existsSync(LOGIN_ENTRY), false);
  for (const isOn of [true, false, true]) {
    await click(OPEN_AT_LOGIN);
    await until(() => existsSync(LOGIN_ENTRY) === isOn);
  }
});

test("a copy is saved and restored through the system's dialogs", async () => {
  await startTask('New task…', 'Kept');
  await choose('Done');
  await click(SETTINGS_TAB);
  await click(SAVE_A_COPY);
  await chooseFile(COPY);
  await until(() => readFileSync(COPY, 'utf8').includes('Kept'));

  await startTask('New task…', 'Dropped');
  await choose('Done');
  assert.equal(titles(), 'Kept,Dropped');
  await click(SETTINGS_TAB);
  await click(RESTORE_A_COPY);
  await chooseFile(COPY);
  await click(REPLACE);
  await until(() => titles() === 'Kept');
});

test('a launch at login shows no window, and still reminds', async () => {
  await startTask('New task…', 'Report');
  await startTask('Switch…', 'Call');
  await desk.kill(app);
  await until(() => !desk.isShowing(MAIN_WINDOW));

  windowsShown = await desk.watchWindows();
  app = await desk.launch(loginCommand());
  assert.deepEqual(await once(desk.startApp(loginCommand()), 'exit'), [
    0,
    null,
  ]);
  await until(desk.remindersShowing, 90);
  assert.equal(windowsShown(), 0);
});

test('a click on the notification opens the window', async () => {
  run('dunstctl', 'action');
  await until(() => activeWindow() === MAIN_WINDOW && windowsShown() === 1);
});
