import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { after, before, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import * as desk from './desk.mjs';

const {
  activeWindow,
  choose,
  isShowing,
  MAIN_WINDOW,
  menu,
  remindersShowing,
  POPOVER,
  query,
  run,
  trayTitle,
  until,
} = desk;
const FIRST = 'R&D <b>notes</b> to_do';
const OTHER_WINDOW = 'xmessage';

const statuses = () =>
  query('SELECT status FROM tasks ORDER BY rowid')
    .map(({ status }) => status)
    .join();

// One day at the desk: each test carries on from the last.
let app;
before(async () => {
  await desk.openDesk();
  app = await desk.launch();
});
after(desk.closeDesk);

test('closing the window leaves the menu bar app running', async () => {
  await until(() => activeWindow() === MAIN_WINDOW);
  run('xdotool', 'key', 'alt+F4');
  await until(() => !isShowing(MAIN_WINDOW));
  assert.deepEqual(menu(), ['New task…', 'Open app', 'Quit']);
});

test('a task starts from the popover, and the keyboard goes back', async () => {
  desk.start('xmessage', 'Other work');
  await until(() => activeWindow() === OTHER_WINDOW);
  await choose('New task…');
  await desk.typeInto(POPOVER, FIRST);
  await until(() => activeWindow() === OTHER_WINDOW);
  assert.deepEqual(menu(), [
    'Switch…',
    FIRST,
    'Done',
    'Pause',
    'Open app',
    'Quit',
  ]);
});

test('the title ticks, and says when it is paused', async () => {
  const first = trayTitle();
  assert.match(first, /^00:00:\d\d$/);
  await until(() => trayTitle() > first);
  await choose('Pause');
  await until(() => trayTitle() === 'Paused');
  await choose('Continue');
  await until(() => trayTitle().startsWith('00:00:'));
});

test('Escape or losing focus hides the popover and changes nothing', async () => {
  for (const leave of [
    ['search', '--name', OTHER_WINDOW, 'windowactivate'],
    ['sleep', '0.4', 'key', 'Escape'],
  ]) {
    await choose('Switch…');
    await until(() => activeWindow() === POPOVER);
    run('xdotool', ...leave);
    await until(() => !isShowing(POPOVER));
  }
  assert.equal(statuses(), 'active');
});

test('the shortcut switches, and the nudge comes with every window hidden', async () => {
  run('xdotool', 'key', 'ctrl+alt+s');
  await desk.typeInto(POPOVER, 'Call');
  const [{ at }] = query('SELECT at FROM switches');
  await until(remindersShowing, 90);
  assert.ok(Date.now() - at >= 60_000);
  assert.equal(isShowing(MAIN_WINDOW), false);
  await until(() => menu()[0] === `Go back to “${FIRST}”`);
});

test("the notification's Go back resumes", async () => {
  run('dunstctl', 'context');
  await until(() => statuses() === 'active,parked');
  const [[reminder]] = await until(
    () =>
      remindersShowing() === 0 && JSON.parse(run('dunstctl', 'history')).data,
  );
  assert.equal(reminder.summary.data, 'Go back to this?');
  assert.equal(reminder.body.data, 'R&amp;D &lt;b&gt;notes&lt;/b&gt; to_do');
});

test('Resume and Done work from the menu', async () => {
  await choose('Resume “Call”');
  await until(() => menu().includes('Call'));
  await choose('Done');
  await choose('New task…');
  await desk.typeInto(POPOVER, 'Walk');
  assert.equal(statuses(), 'parked,done,active');
});

test('the popover saves a thought for later, and switches with a note', async () => {
  await choose('Switch…');
  await desk.typeInto(POPOVER, 'Ring the vet in 2 hours\t\t\t');
  assert.equal(statuses(), 'parked,done,active,backlog');
  const [{ title, wait }] = query(
    "SELECT title, dueAt - createdAt AS wait FROM tasks WHERE status = 'backlog'",
  );
  assert.deepEqual([title, wait], ['Ring the vet', 2 * 3_600_000]);

  await choose('Switch…');
  await desk.typeInto(POPOVER, 'ring the vet\tAt the gate');
  assert.equal(statuses(), 'parked,done,parked,active');
  assert.equal(
    query('SELECT max(note) AS note FROM tasks')[0].note,
    'At the gate',
  );
  assert.equal(isShowing(MAIN_WINDOW), false);
});

test('a second launch raises the first', async () => {
  assert.deepEqual(await once(desk.startApp(), 'exit'), [0, null]);
  await until(() => isShowing(MAIN_WINDOW));
});

test('it survives kill -9', async () => {
  const [rows, title] = [menu(), trayTitle()];
  await desk.kill(app);
  app = await desk.launch();
  assert.deepEqual(menu(), rows);
  await until(() => trayTitle() > title);
});

test('a damaged file is set aside for the safety copy', async () => {
  const kept = query('SELECT title FROM tasks', 'safety-1.db');
  await desk.kill(app);
  const damaged = readFileSync(desk.dataFile('tasks.db')).fill(0xa5, 0, 16);
  writeFileSync(desk.dataFile('tasks.db'), damaged);
  app = desk.startApp();
  await until(() => activeWindow() === MAIN_WINDOW && menu().length > 0);
  // The safety copy is the page's first button, once the copy has been checked.
  await sleep(3000);
  run('xdotool', 'key', 'Tab', 'Return');
  await until(() => menu().includes('Switch…'));
  assert.deepEqual(query('SELECT title FROM tasks'), kept);
  assert.deepEqual(readFileSync(desk.dataFile('damaged.db')), damaged);
});

test('it listens on no network port, and quits', async () => {
  assert.doesNotMatch(
    run('ss', '-lntup'),
    new RegExp(`pid=${app.pid},|WebKit`),
  );
  const exited = once(app, 'exit');
  await choose('Quit');
  assert.deepEqual(await exited, [0, null]);
});
