import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { readCopy } from '../../src/domain/copies/copyReader';

const SAMPLE = readFileSync(
  join(__dirname, '../fixtures/copy-format-1.json'),
  'utf8',
);
const read = (contents) =>
  readCopy(Uint8Array.from(Buffer.from(contents)).buffer, Date.now());

function changed(change) {
  const file = JSON.parse(SAMPLE);
  change(file);
  return JSON.stringify(file);
}

test('a byte-order mark, Windows line ends, nulls and offsets make no difference', () => {
  const spelledOut = changed(({ tasks }) =>
    Object.assign(tasks[0], {
      dueAt: null,
      createdAt: '2027-01-06 10:00:00+0100',
    }),
  );
  expect(
    read(
      `\ufeff${JSON.stringify(JSON.parse(spelledOut), null, 2).replaceAll('\n', '\r\n')}\r\n`,
    ),
  ).toEqual(read(SAMPLE));
});

test('added fields may be absent, and then no old nudge comes back', () => {
  const bare = JSON.stringify(JSON.parse(SAMPLE), (key, value) =>
    /^(note|dueSeen|kept|nudgeDismissed)$/.test(key) ? undefined : value,
  );
  expect(read(bare).records.switches).toMatchObject([{ nudgeDismissed: true }]);
});

test('a task left running in the file comes back paused at the last moment known', () => {
  const running = changed(({ tasks, sessions }) => {
    Object.assign(tasks[2], { status: 'active', accumulatedMs: 0 });
    Object.assign(sessions[2], { endedAt: null, endReason: null });
  });
  expect(read(running)).toEqual(read(SAMPLE));
});

test('sessions that overlap are shortened, and their tasks’ time with them', () => {
  const { records, mended } = read(
    changed(({ tasks, sessions }) => {
      sessions[1].startedAt = sessions[0].startedAt;
      tasks[1].accumulatedMs += tasks[0].accumulatedMs;
    }),
  );
  expect([mended, records.tasks[1].accumulatedMs]).toEqual([1, 24 * 60_000]);
});

test.each([
  [SAMPLE.replaceAll('2027-01-06', '2027-01-08'), /lies in the future/],
  ['', /empty/],
  ['title,due\nTaxes,tomorrow', /isn't valid JSON/],
  [SAMPLE.slice(0, -40), /cut short/],
  [Buffer.from(`\ufeff${SAMPLE}`, 'utf16le'), /isn't UTF-8/],
  ['null', /isn't a saved copy/],
  ['{"name": "some-package"}', /isn't a saved copy/],
  [changed((file) => (file.format = 3)), /newer version/],
  [changed((file) => delete file.sessions), /sessions should be a list/],
  [
    changed(({ tasks }) => (tasks[1].title = 'x'.repeat(121))),
    /task 2's title should be 1 to 120/,
  ],
  [
    changed(({ tasks }) => (tasks[0].status = 'late')),
    /task 1's status should be one of/,
  ],
  [
    changed(({ tasks }) => (tasks[0].createdAt = '2027-02-30T09:00:00Z')),
    /task 1's createdAt/,
  ],
  [
    changed(({ tasks }) => (tasks[0].createdAt = '2027-01-06T09:00:00')),
    /with a zone/,
  ],
  [
    changed(({ settings }) => (settings.dueRemindersOn = 'yes')),
    /dueRemindersOn should be true or false/,
  ],
  [changed(({ tasks }) => tasks.push(tasks[0])), /two tasks have the same id/],
  [changed(({ tasks }) => (tasks[1].status = 'paused')), /more than one task/],
  [
    changed(({ tasks }) => tasks.shift()),
    /session 1 belongs to a task that is missing/,
  ],
  [
    changed(({ tasks }) => (tasks[0].accumulatedMs += 1)),
    /task 1 has an accumulatedMs/,
  ],
  [changed(({ tasks }) => delete tasks[0].completedAt), /task 1 is done but/],
  [
    changed(({ tasks }) => (tasks[1].completedAt = tasks[1].createdAt)),
    /task 2 has a completedAt but/,
  ],
  [changed(({ sessions }) => delete sessions[0].endedAt), /session 1 is open/],
  [
    changed(({ sessions }) => (sessions[0].endedAt = '2020-01-01T00:00:00Z')),
    /ends before it starts/,
  ],
  [
    changed(({ switches }) => (switches[0].toTaskId = 'nobody')),
    /switch 1 names a task/,
  ],
])('bad file %# is refused with its cause', (contents, cause) => {
  expect(() => read(contents)).toThrow(cause);
});
