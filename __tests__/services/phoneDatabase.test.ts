import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { SECOND } from '../../src/domain/time/durations';
import { createPhoneDatabaseFiles } from '../../src/services/database/phone';
import { createDevice, settle } from '../support/device';

const mockPhone = { folder: null, files: null };

jest.mock('expo-sqlite', () => ({
  get defaultDatabaseDirectory() {
    return mockPhone.folder;
  },
  async openDatabaseAsync(name) {
    const sql = await mockPhone.files.open(name);
    return {
      name,
      closeAsync: sql.close,
      execAsync: sql.exec,
      prepareAsync: async (source) => ({
        executeAsync: async (params) => ({
          getAllAsync: () => sql.query(source, params),
        }),
        finalizeAsync: async () => {},
      }),
      isInTransactionAsync: async () => false,
    };
  },
  backupDatabaseAsync: ({ sourceDatabase, destDatabase }) =>
    mockPhone.files.backup(sourceDatabase.name, destDatabase.name),
}));

jest.mock('expo-file-system', () => {
  const fs = jest.requireActual('node:fs');
  const { fileURLToPath } = jest.requireActual('node:url');
  return {
    File: function File(folder, name) {
      const at = (file) => `${fileURLToPath(folder)}/${file}`;
      const stats = fs.statSync(at(name), { throwIfNoEntry: false });
      return {
        exists: Boolean(stats),
        size: stats?.size ?? 0,
        bytes: async () => Uint8Array.from(fs.readFileSync(at(name))),
        // Like the library, these throw for a missing file and will not overwrite.
        delete: () => fs.unlinkSync(at(name)),
        rename(to) {
          fs.linkSync(at(name), at(to));
          fs.unlinkSync(at(name));
        },
      };
    },
  };
});

afterEach(() => rmSync(mockPhone.folder, { recursive: true }));

test('a phone comes back from damage twice, saves the file out, and erases every copy', async () => {
  // iOS has a space in the path.
  const folder = mkdtempSync(join(tmpdir(), 'Application Support-'));
  const path = join(folder, 'tasks.db');
  const phone = createDevice(path);
  Object.assign(mockPhone, { folder, files: phone.files });
  phone.services.databaseFiles = createPhoneDatabaseFiles();
  await phone.launch();
  await phone.act('start', 'Draft report');
  jest.advanceTimersByTime(3 * SECOND);
  await settle();

  for (const mark of '?!') {
    phone.kill();
    phone.database.close();
    const damaged = readFileSync(path).fill(mark, 0, 16);
    writeFileSync(path, damaged);
    await phone.launch();
    await phone.act('recover', await phone.act('findSafetyCopy'));
    expect(phone.state().workspace.current.title).toBe('Draft report');
    await phone.act('saveDamagedFile');
    expect(damaged.equals(phone.savedFile)).toBe(true);
  }

  await phone.act('deleteAllData');
  expect(readdirSync(folder).filter((name) => name.endsWith('.db'))).toEqual([
    'tasks.db',
  ]);
});
