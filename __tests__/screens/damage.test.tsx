import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { screen } from '@testing-library/react-native';

import { DAY, HOUR, MINUTE, SECOND } from '../../src/domain/time/durations';
import { launchedDevice, settle } from '../support/device';
import { andSettle, heading, openApp, press, start } from '../support/screens';

const PAGE = 16384;
const DAMAGED = 'Your data is damaged or missing';

let folder, path, device;
const safetyCopies = () =>
  readdirSync(folder).filter((name) => /^safety.*db$/.test(name));

async function lull() {
  jest.advanceTimersByTime(3 * SECOND);
  await settle();
}

function spoil(change) {
  device.kill();
  device.database.close();
  const bytes = change(readFileSync(path));
  writeFileSync(path, bytes);
  return bytes;
}

async function spoilPart(name) {
  const [{ rootpage, page_size: size }] = await device.sql.query(
    'SELECT rootpage, page_size FROM sqlite_schema, pragma_page_size WHERE name = ?',
    [name],
  );
  spoil((bytes) => bytes.fill(0xff, (rootpage - 1) * size, rootpage * size));
}

beforeEach(async () => {
  folder = mkdtempSync(join(tmpdir(), 'timer-'));
  path = join(folder, 'tasks.db');
  device = await launchedDevice(path);
  await device.act('start', 'Draft report');
  await device.wait(MINUTE);
  await device.act('start', 'Call');
  await device.act('pause');
  await device.add('Taxes', { inMs: 30 * DAY });
  await device.act('saveCopy');
  await lull();
});
afterEach(() => rmSync(folder, { recursive: true, force: true }));

test('a safety copy is taken at most once a day, and only one is kept', async () => {
  const takenAt = async () => (await device.act('findSafetyCopy')).takenAt;
  const first = await takenAt();
  for (const [hours, isNew] of [
    [23, false],
    [2, true],
  ]) {
    await device.wait(hours * HOUR);
    await device.add(`After ${hours}`);
    await lull();
    expect([(await takenAt()) > first, safetyCopies().length]).toEqual([
      isNew,
      1,
    ]);
  }
});

test('each page damaged in turn leaves the data whole, or leads back to the safety copy', async () => {
  const copy = device.savedFile;
  const sound = spoil((bytes) => bytes);
  const [name] = safetyCopies();
  const safety = readFileSync(join(folder, name));
  const outcomes = [];

  for (let start = 0; start < sound.length; start += PAGE) {
    for (const [from, to] of [
      [0, PAGE],
      [PAGE - 60, PAGE - 20],
    ]) {
      spoil(() => Buffer.from(sound).fill(0xa5, start + from, start + to));
      for (const other of safetyCopies()) rmSync(join(folder, other));
      writeFileSync(join(folder, name), safety);
      // A day on, so that the next copy is due and must not replace the good one.
      await device.wait(DAY);
      await device.launch();
      await lull();

      outcomes.push(device.state().phase.name);
      if (device.state().phase.name !== 'ready')
        await device.act('recover', await device.act('findSafetyCopy'));
      await device.act('saveCopy');
      expect([start / PAGE, from, device.savedFile]).toEqual([
        start / PAGE,
        from,
        copy,
      ]);
    }
  }
  expect(
    outcomes.filter((phase) => phase === 'damaged').length,
  ).toBeGreaterThan(sound.length / PAGE);
});

test.each([
  ['a damaged header', (bytes) => bytes.fill('?', 0, 16)],
  ['an empty file', () => Buffer.alloc(0)],
])('%s offers the safety copy with its date', async (_, change) => {
  spoil(change);
  await openApp(device);
  expect(heading(DAMAGED)).toBeOnTheScreen();
  await press(/^Use the safety copy from .*6.*14.01/);
  expect(heading('Call')).toBeOnTheScreen();
  expect(device.pendingBodies()).toContain('Taxes');
});

test('a saved copy can be restored over a damaged file, which is kept whole and can be saved out', async () => {
  device.offerFile(device.savedFile);
  const bytes = spoil((file) => file.fill('?', 0, 16));
  await openApp(device);
  await press('Restore a copy');
  await press('Replace');
  expect(heading('Call')).toBeOnTheScreen();
  await press('Settings');
  await press('Save the damaged file');
  expect(bytes.equals(device.savedFile)).toBe(true);
});

test('damage in old sessions is told when first met, and starting afresh asks first', async () => {
  await device.wait(8 * DAY);
  await spoilPart('sessions');
  await openApp(device);
  if (!screen.queryByText(DAMAGED))
    await andSettle(() => device.act('saveCopy'));
  await press('Start afresh');
  await press('Start afresh');
  await start('New day');
  expect(device.rows('tasks')).toHaveLength(1);
});

test('Delete all data works with no room to write', async () => {
  device.failStatement(3);
  expect(await device.act('deleteAllData')).toBe(true);
  await device.relaunch();
  expect([
    device.state().phase.name,
    device.rows('tasks'),
    safetyCopies(),
    device.pendingBodies(),
  ]).toEqual(['ready', [], [], []]);
});

test('a migration is preceded by a safety copy of the old version', async () => {
  spoil(() => readFileSync(join(__dirname, '../fixtures/version-1.db')));
  await device.launch();
  const { name } = await device.act('findSafetyCopy');
  expect(readFileSync(join(folder, name)).readUInt32BE(60)).toBe(1);
});

const filesHolding = (title) =>
  readdirSync(folder).filter(
    (name) =>
      name.endsWith('.db') && readFileSync(join(folder, name)).includes(title),
  );

test('the safety copy before a restore holds all that Replace took away, and outlasts a bad file', async () => {
  await device.wait(HOUR);
  device.offerFile(device.savedFile);
  const copy = await device.act('chooseCopy');
  await device.add('Added after choosing');
  await device.act('restoreCopy', copy);
  device.offerFile('junk');
  await expect(device.act('chooseCopy')).rejects.toThrow();
  await device.relaunch();
  await lull();
  expect(safetyCopies()).toEqual(['safety-2.db']);
  expect(filesHolding('Added after choosing')).toEqual(['safety-2.db']);
});

test('a safety copy from a newer version is not offered', async () => {
  const [name] = safetyCopies();
  writeFileSync(
    join(folder, name),
    readFileSync(join(folder, name)).fill(9, 63, 64),
  );
  spoil((bytes) => bytes.fill(9, 63, 64));
  await openApp(device);
  await press('Other ways on');
  expect(screen.getByText(/no safety copy that can be used/)).toBeOnTheScreen();
});

test('a restore over a damaged file that cannot be written leaves every way out open', async () => {
  device.offerFile(device.savedFile);
  const bytes = spoil((file) => file.fill('?', 0, 16));
  await openApp(device);
  await press('Restore a copy');
  device.faults.failAll = true;
  await press('Replace');
  expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
  expect(readFileSync(path).equals(bytes)).toBe(true);
  device.faults.failAll = false;
  await press('Cancel');
  await press(/^Use the safety copy/);
  expect(heading('Call')).toBeOnTheScreen();
});

describe('with no safety copy, as after the first release', () => {
  async function openWithDamaged(part) {
    spoil(() => readFileSync(join(__dirname, '../fixtures/version-1.db')));
    await spoilPart(part);
    rmSync(join(folder, safetyCopies()[0]));
    await openApp(device);
    await andSettle(lull);
    await press('Try to mend it');
  }

  test('a damaged index is mended with every record', async () => {
    await openWithDamaged('switches_by_time');
    expect(heading('Reply to landlord')).toBeOnTheScreen();
    await andSettle(() => device.act('saveCopy'));
    const ids = (text) => text.match(/"id":"[^"]+"/g);
    expect(ids(device.savedFile)).toEqual(
      ids(
        readFileSync(join(__dirname, '../fixtures/copy-format-1.json'), 'utf8'),
      ),
    );
  });

  test('damaged records are not passed off as whole', async () => {
    await openWithDamaged('sessions');
    expect(screen.getByText(/couldn’t be mended/)).toBeOnTheScreen();
    expect(filesHolding('Reply to landlord')).toEqual(['tasks.db']);
  });
});
