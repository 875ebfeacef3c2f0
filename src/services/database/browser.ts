import { deleteDatabaseAsync } from 'expo-sqlite';

import {
  MAIN_FILE,
  SET_ASIDE_FILE,
  withJournal,
  type DatabaseFiles,
} from '../../db/files';
import type { Log } from '../log';
import { createExpoSqlite } from './expoSqlite';
import { forgetLabel, readFromPool, rememberLabel } from './pool';
import { UnusableError } from './unusable';

const RETRIES_KEY = 'open-retries';
const MOST_RETRIES = 5;
const RETRY_AFTER_MS = 700;

const root = () => navigator.storage.getDirectory();

async function read(name: string): Promise<Blob | undefined> {
  if (name !== SET_ASIDE_FILE) return readFromPool(name);
  for await (const handle of (await root()).values())
    if (handle.name === name && handle.kind === 'file') return handle.getFile();
}

/** The last page's files can stay busy just after its lock is free, and expo-sqlite starts only once in a page. */
function reloadIfBusy(error: unknown): Promise<never> {
  if (/wasm|fetch|NetworkError/i.test(String(error)))
    throw new UnusableError('unloaded');
  const retries = Number(sessionStorage.getItem(RETRIES_KEY));
  if (
    !/NoModificationAllowedError|InvalidStateError/.test(String(error)) ||
    retries >= MOST_RETRIES
  )
    throw error;
  sessionStorage.setItem(RETRIES_KEY, String(retries + 1));
  setTimeout(() => location.reload(), retries * RETRY_AFTER_MS);
  return new Promise(() => {});
}

/** expo-sqlite waits for ever on a worker that did not load, and does not show it to us but by making it. */
function whenWorkerFails(): Promise<never> {
  return new Promise((_, reject) => {
    const PageWorker = Worker;
    globalThis.Worker = class extends PageWorker {
      constructor(...args: ConstructorParameters<typeof Worker>) {
        super(...args);
        globalThis.Worker = PageWorker;
        this.addEventListener('error', () =>
          reject(new UnusableError('unloaded')),
        );
      }
    };
  });
}

export function createBrowserDatabaseFiles(log: Log): DatabaseFiles {
  const sqlite = createExpoSqlite();
  const workerFailure = whenWorkerFails();

  return {
    backup: sqlite.backup,
    async open(name) {
      const connection = await Promise.race([
        sqlite.open(name).catch(reloadIfBusy),
        workerFailure,
      ]);
      sessionStorage.removeItem(RETRIES_KEY);
      if (name === MAIN_FILE)
        rememberLabel().catch(log.caught('noting the file’s label'));
      return connection;
    },
    async remove(name) {
      if (name === MAIN_FILE) forgetLabel();
      if (name !== SET_ASIDE_FILE)
        for (const file of withJournal(name)) await deleteDatabaseAsync(file);
      else if (await read(name)) await (await root()).removeEntry(name);
    },
    has: async (name) => ((await read(name))?.size ?? 0) > 0,
    read: async (name) =>
      new Uint8Array(await ((await read(name)) ?? new Blob()).arrayBuffer()),
    async setAside() {
      const writer = await (
        await (await root()).getFileHandle(SET_ASIDE_FILE, { create: true })
      ).createWritable();
      await writer.write((await read(MAIN_FILE)) ?? new Blob());
      await writer.close();
    },
  };
}
