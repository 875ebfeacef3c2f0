import { File } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';

import {
  MAIN_FILE,
  SET_ASIDE_FILE,
  withJournal,
  type DatabaseFiles,
} from '../../db/files';
import { createExpoSqlite } from './expoSqlite';

const fileNamed = (name: string) =>
  new File(`file://${encodeURI(defaultDatabaseDirectory)}`, name);

async function remove(name: string): Promise<void> {
  for (const file of withJournal(name).map(fileNamed))
    if (file.exists) file.delete();
}

export function createPhoneDatabaseFiles(): DatabaseFiles {
  return {
    ...createExpoSqlite(),
    remove,
    has: async (name) => fileNamed(name).exists && fileNamed(name).size > 0,
    read: (name) => fileNamed(name).bytes(),
    async setAside() {
      await remove(SET_ASIDE_FILE);
      fileNamed(MAIN_FILE).rename(SET_ASIDE_FILE);
    },
  };
}
