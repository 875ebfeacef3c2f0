import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { HOUR } from '../../src/domain/time/durations';
import { launchedDevice, settle } from '../support/device';

const FIXTURES = join(__dirname, '../fixtures');

let folder, path;
beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'timer-'));
  path = join(folder, 'tasks.db');
});
afterEach(() => rmSync(folder, { recursive: true, force: true }));

async function busyDevice(databasePath?) {
  const device = await launchedDevice(databasePath);
  for (const title of ['Secret parked', 'Secret current'])
    await device.act('start', title);
  for (const title of ['Secret queued', 'Secret gone'])
    await device.add(title, { inMs: HOUR });
  await device.act('remove', device.task('Secret gone').id);
  await device.wait(13 * HOUR);
  await device.act('saveCopy');
  device.offerFile(device.savedFile);
  return device;
}

const ACTIONS = {
  start: () => ['New', 'Page two'],
  pickUp: (id) => [id('parked')],
  pause: () => [],
  continueTimer: async (_, device) => (await device.act('pause')) && [],
  dismissNudge: () => [],
  keepParked: (id) => [id('parked')],
  keepSession: (_, device) => [device.state().workspace.session.id],
  fixSession: (_, device) => [device.state().workspace.session.id, 'trim'],
  finish: (id) => [id('current')],
  remove: (id) => [id('current')],
  letGo: (id) => [id('parked')],
  moveToBacklog: (id) => [id('parked')],
  snoozeDue: (id) => [id('queued')],
  undo: () => [],
  addAll: () => [
    ['New', 'Secret parked'].map((title) => ({
      id: title,
      title,
      due: { inMs: HOUR },
    })),
  ],
  saveForLater: () => ['New', null],
  edit: (id) => [id('queued'), { title: 'Renamed', due: null }],
  dismissDue: (id) => [id('queued')],
  setToggle: () => ['dueRemindersOn', false],
  restoreCopy: async (_, device) => [await device.act('chooseCopy')],
};

test.each(Object.keys(ACTIONS))(
  '%s loses nothing as each of its statements fails in turn',
  async (name) => {
    const device = await busyDevice();
    const args = await ACTIONS[name](
      (title) => device.task(`Secret ${title}`).id,
      device,
    );
    const snapshot = async () => [
      device.dump(),
      device.state().workspace,
      await device.reminders.heldIds(),
    ];
    const before = await snapshot();

    let position = 1;
    for (; ; position++) {
      device.runtime.store.setState({ message: null });
      device.failStatement(position);
      await device.act(name, ...args);
      if (!device.state().message?.isProblem) break;
      expect(device.state().message.text).toBe("Couldn't save — try again");
      expect(await snapshot()).toEqual(before);
    }
    // At least BEGIN, one write and COMMIT failed before it went through.
    expect(position).toBeGreaterThan(3);
    expect(device.dump()).not.toEqual(before[0]);
  },
);

test('a full disk refuses the write, and there is no harm once there is room', async () => {
  const device = await busyDevice();
  device.database.exec('PRAGMA max_page_count = 1');
  let added = 0;
  while (await device.add(`${added} ${'x'.repeat(100)}`, null)) added++;
  device.database.exec('PRAGMA max_page_count = 10000');
  expect(await device.add('With room', null)).toBe(true);
  await device.relaunch();
  expect(device.state().workspace.backlog).toHaveLength(added + 2);
});

test('overlapping actions each get their own transaction, and repeats act once', async () => {
  const device = await launchedDevice();
  const { start, pause } = device.runtime.actions;
  await Promise.all([
    start('A'),
    start('A'),
    start('B'),
    start('B'),
    pause(),
    pause(),
  ]);
  expect(device.rows('tasks').map(({ status }) => status)).toEqual([
    'parked',
    'paused',
  ]);
  expect(device.rows('sessions')).toHaveLength(2);
});

test('the schema forbids a second current task or open session', async () => {
  const { database } = await busyDevice();
  expect(() =>
    database.exec("UPDATE tasks SET status = 'paused' WHERE status = 'parked'"),
  ).toThrow(/one_current_task/);
  expect(() => database.exec('UPDATE sessions SET endedAt = NULL')).toThrow(
    /one_open_session/,
  );
});

test('"Delete all data" leaves no title in any file', async () => {
  const device = await busyDevice(path);
  for (let count = 0; count < 150; count++)
    void device.runtime.actions.saveForLater(
      `Secret ${count} ${'x'.repeat(80)}`,
      null,
    );
  await device.act('edit', device.task('Secret parked').id, {
    title: 'Renamed',
  });
  expect(readFileSync(path).includes('Secret')).toBe(true);
  jest.advanceTimersByTime(3000);
  await settle();
  expect(readdirSync(folder)).toContain('safety-1.db');
  await device.act('deleteAllData');
  device.database.close();
  for (const name of readdirSync(folder))
    expect(readFileSync(join(folder, name)).includes('Secret')).toBe(false);
});

test.each([
  ['not a database', 'damaged', (bytes) => bytes.fill('?')],
  [
    'damaged after its first page',
    'damaged',
    (bytes) => bytes.fill(0xff, 4096),
  ],
  ['from a newer version', 'newer', (bytes) => bytes.fill(9, 63, 64)],
])('a file that is %s is left untouched', async (_, phase, spoil) => {
  const bytes = spoil(readFileSync(join(FIXTURES, 'version-1.db')));
  writeFileSync(path, bytes);
  const device = await launchedDevice(path);
  expect(device.state().phase.name).toBe(phase);
  expect(await device.act('start', 'Anything')).toBe(false);
  device.database.close();
  expect(readFileSync(path).equals(bytes)).toBe(true);
});
