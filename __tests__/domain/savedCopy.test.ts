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

test('a byte-order mark, Windows line ends, nulls and offsets make no difference', async () => {
  const spelledOut = changed(({ tasks }) =>
    Object.assign(tasks[0], {
      dueAt: null,
      createdAt: '2027-01-06 10:00:00+0100',
    }),
  );
  expect(
    await read(
      `\ufeff${JSON.stringify(JSON.parse(spelledOut), null, 2).replaceAll('\n', '\r\n')}\r\n`,
    ),
  ).toEqual(await read(SAMPLE));
});

test('added fields may be absent, and then no old nudge comes back', async () => {
  const bare = JSON.stringify(JSON.parse(SAMPLE), (key, value) =>
    /^(note|dueSeen|kept|nudgeDismissed)$/.test(key) ? undefined : value,
  );
  expect((await read(bare)).records.switches).toMatchObject([
    { nudgeDismissed: true },
  ]);
});

test('a task left running in the file comes back paused at the last moment known', async () => {
  const running = changed(({ tasks, sessions }) => {
    Object.assign(tasks[2], { status: 'active', accumulatedMs: 0 });
    Object.assign(sessions[2], { endedAt: null, endReason: null });
  });
  expect(await read(running)).toEqual(await read(SAMPLE));
});

test('sessions that overlap are shortened, and their tasks’ time with them', async () => {
  const { records, mended } = await read(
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
  ['title,due\nTaxes,tomorrow', /isn't a saved copy/],
  [SAMPLE.slice(0, -40), /cut short/],
  [Buffer.from(`\ufeff${SAMPLE}`, 'utf16le'), /text encoding/],
  ['null', /isn't a saved copy/],
  ['{"name": "some-package"}', /isn't a saved copy/],
  [changed((file) => (file.format = 3)), /newer version/],
  [changed((file) => delete file.sessions), /timed stretches are missing/],
  [
    changed(({ tasks }) => (tasks[1].title = 'x'.repeat(121))),
    /task 2's name should be 1 to 120/,
  ],
  [
    changed(({ tasks }) => (tasks[0].status = 'late')),
    /task 1's state isn't one/,
  ],
  [
    changed(({ tasks }) => (tasks[0].createdAt = '2027-02-30T09:00:00Z')),
    /task 1's date/,
  ],
  [
    changed(({ tasks }) => (tasks[0].createdAt = '2027-01-06T09:00:00')),
    /with a zone/,
  ],
  [
    changed(({ settings }) => (settings.dueRemindersOn = 'yes')),
    /settings should be on or off/,
  ],
  [changed(({ tasks }) => tasks.push(tasks[0])), /tasks is there twice/],
  [changed(({ tasks }) => (tasks[1].status = 'paused')), /more than one task/],
  [
    changed(({ tasks }) => tasks.shift()),
    /time 1 belongs to a task that is missing/,
  ],
  [
    changed(({ tasks }) => (tasks[0].accumulatedMs += 1)),
    /task 1 has a total time/,
  ],
  [changed(({ tasks }) => delete tasks[0].completedAt), /task 1 is done but/],
  [
    changed(({ tasks }) => (tasks[1].completedAt = tasks[1].createdAt)),
    /task 2 has a finish time but/,
  ],
  [changed(({ sessions }) => delete sessions[0].endedAt), /time 1 has no end/],
  [
    changed(({ sessions }) => (sessions[0].endedAt = '2020-01-01T00:00:00Z')),
    /ends before it starts/,
  ],
  [
    changed(({ switches }) => (switches[0].toTaskId = 'nobody')),
    /switch 1 names a task/,
  ],
])('bad file %# is refused with its cause', async (contents, cause) => {
  const { message } = await read(contents).catch((error) => error);
  expect(message).toMatch(cause);
  expect(message).not.toMatch(/format|JSON|UTF|[a-z](At|Ms|On|Id)\b/);
});
