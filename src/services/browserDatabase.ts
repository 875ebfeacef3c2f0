import type { Sql } from '../db/sql';
import { openExpoSqlite } from './expoSqlite';
import type { Handover } from './types';

const LOCK_NAME = 'database';
// Long enough for the page that a reload replaces to let go.
const PATIENCE_MS = 700;
const RETRIES_KEY = 'open-retries';
const MOST_RETRIES = 5;

/** Resolves once the lock is ours. It is held until the page goes. */
function holdLock(signal?: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(LOCK_NAME, { signal }, () => {
        resolve();
        return new Promise(() => {});
      })
      .catch(reject);
  });
}

async function becomeTheOnlyTab({
  onElsewhere,
  finishWrites,
}: Handover): Promise<void> {
  const tabs = new BroadcastChannel(LOCK_NAME);
  try {
    await holdLock(AbortSignal.timeout(PATIENCE_MS));
  } catch (error) {
    if ((error as Error).name !== 'TimeoutError') throw error;
    await new Promise<void>(onElsewhere);
    const held = holdLock();
    tabs.postMessage('let go');
    await held;
  }
  // Only unloading the page makes expo-sqlite release its files.
  tabs.onmessage = () => void finishWrites().finally(() => location.reload());
}

export async function openBrowserDatabase(handover: Handover): Promise<Sql> {
  await becomeTheOnlyTab(handover);
  try {
    const sql = await openExpoSqlite();
    sessionStorage.removeItem(RETRIES_KEY);
    // Asks the browser not to evict the data when the disk runs low.
    void navigator.storage.persist();
    return sql;
  } catch (error) {
    // The last page's files can stay busy just after its lock is free, and expo-sqlite opens only once per page.
    const retries = Number(sessionStorage.getItem(RETRIES_KEY));
    if (
      !String(error).includes('NoModificationAllowedError') ||
      retries >= MOST_RETRIES
    )
      throw error;
    sessionStorage.setItem(RETRIES_KEY, String(retries + 1));
    setTimeout(() => location.reload(), retries * PATIENCE_MS);
    return new Promise(() => {});
  }
}
