import { invoke } from '@tauri-apps/api/core';
import {
  BaseDirectory,
  exists,
  readFile,
  remove,
  rename,
  stat,
} from '@tauri-apps/plugin-fs';

import {
  MAIN_FILE,
  SET_ASIDE_FILE,
  withJournal,
  type DatabaseFiles,
} from '../../db/files';

const baseDir = BaseDirectory.AppLocalData;

export const desktopDatabaseFiles: DatabaseFiles = {
  async open(name) {
    await invoke('sql_open', { name });
    return {
      exec: (statements) => invoke('sql_exec', { name, statements }),
      query: (statement, params = []) =>
        invoke('sql_query', { name, statement, params }),
      close: () => invoke('sql_close', { name }),
    };
  },
  backup: (from, to) => invoke('sql_backup', { from, to }),
  async remove(name) {
    for (const file of withJournal(name))
      if (await exists(file, { baseDir })) await remove(file, { baseDir });
  },
  has: async (name) =>
    (await exists(name, { baseDir })) &&
    (await stat(name, { baseDir })).size > 0,
  read: (name) => readFile(name, { baseDir }),
  setAside: () =>
    rename(MAIN_FILE, SET_ASIDE_FILE, {
      oldPathBaseDir: baseDir,
      newPathBaseDir: baseDir,
    }),
};
