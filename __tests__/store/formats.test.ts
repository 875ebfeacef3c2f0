import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { questionsAt } from '../../src/domain/questions/questions';
import { HOUR } from '../../src/domain/time/durations';
import { launchedDevice } from '../support/device';
import { openSqlite } from '../support/sqlite';

const FIXTURES = join(__dirname, '../fixtures');

let folder, path;
beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'timer-'));
  path = join(folder, 'tasks.db');
});
afterEach(() => rmSync(folder, { recursive: true, force: true }));

const asked = (device) =>
  questionsAt(device.state().workspace, Date.now()).map(({ kind }) => kind);

describe('what version 1 stored opens whole', () => {
  const copy = () => readFileSync(join(FIXTURES, 'copy-format-1.json'), 'utf8');

  async function expectSameAsCopy(device) {
    await device.act('saveCopy');
    // These were false throughout, and now stand as absent times.
    const facts = JSON.parse(copy(), (name, value) =>
      /^(format|dueSeen|kept)$/.test(name) ? undefined : value,
    );
    expect(JSON.parse(device.savedFile)).toMatchObject(facts);
    expect(device.state().workspace).toMatchObject({
      current: { title: 'Reply to landlord', accumulatedMs: 180_000 },
      parked: [{ title: 'Draft report', note: 'Next: the costs table' }],
      backlog: [{ title: 'Book dentist' }, { title: 'Résumé 日本語 😀' }],
    });
  }

  test('its database', async () => {
    copyFileSync(join(FIXTURES, 'version-1.db'), path);
    const device = await launchedDevice(path);
    await expectSameAsCopy(device);
    device.database.close();
  });

  test('its answers to reminders and to "Still on this?"', async () => {
    copyFileSync(join(FIXTURES, 'version-1.db'), path);
    const { database } = openSqlite(path);
    database.exec(
      'UPDATE tasks SET dueSeen = 1; UPDATE sessions SET kept = 1, startedAt = endedAt - 50000000 WHERE rowid = 1',
    );
    database.close();
    const answered = copy().replaceAll('"dueSeen":false', '"dueSeen":true');

    const device = await launchedDevice(path);
    await device.wait(48 * HOUR);
    expect(asked(device)).toEqual(['nudge']);
    device.offerFile(answered);
    await device.act('restoreCopy', await device.act('chooseCopy'));
    expect(asked(device)).toEqual(['nudge']);
    device.database.close();
  });

  test('its saved copy', async () => {
    const device = await launchedDevice();
    device.offerFile(copy());
    await device.act('restoreCopy', await device.act('chooseCopy'));
    await expectSameAsCopy(device);
  });
});

describe('what version 2 stored opens whole', () => {
  const copy = () => readFileSync(join(FIXTURES, 'copy-format-2.json'), 'utf8');

  async function expectSameAsCopy(device) {
    await device.act('saveCopy');
    expect(JSON.parse(device.savedFile)).toMatchObject({
      ...JSON.parse(copy()),
      format: expect.any(Number),
    });
    expect(asked(device)).toEqual(['doubt', 'due', 'nudge']);
    expect(device.state().workspace.parked).toMatchObject([
      { title: 'Draft report', note: 'Next: the costs table' },
    ]);
  }

  test('its database', async () => {
    copyFileSync(join(FIXTURES, 'version-2.db'), path);
    const device = await launchedDevice(path);
    await expectSameAsCopy(device);
    device.database.close();
  });

  test('its saved copy', async () => {
    const device = await launchedDevice();
    device.offerFile(copy());
    await device.act('restoreCopy', await device.act('chooseCopy'));
    await expectSameAsCopy(device);
  });
});
