import type { Handover } from '../types';

const LOCK_NAME = 'database';
const ASK_EVERY_MS = 300;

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

/** A browser's database works in one tab at a time. */
export async function becomeTheOnlyTab({
  onElsewhere,
  finishWrites,
}: Handover): Promise<void> {
  const tabs = new BroadcastChannel(LOCK_NAME);
  const waiting = new AbortController();

  // A slow page cannot tell a wait from a refusal, so it is elsewhere only if another tab says so.
  const asking = setInterval(
    () => tabs.postMessage('anyone there?'),
    ASK_EVERY_MS,
  );
  tabs.onmessage = ({ data }) => data === 'here' && waiting.abort();
  try {
    await holdLock(waiting.signal).finally(() => clearInterval(asking));
  } catch (error) {
    if (!waiting.signal.aborted) throw error;
    await new Promise<void>(onElsewhere);
    const held = holdLock();
    tabs.postMessage('let go');
    await held;
  }

  tabs.onmessage = ({ data }) => {
    if (data === 'anyone there?') tabs.postMessage('here');
    // Only unloading the page makes expo-sqlite release its files.
    if (data === 'let go') void finishWrites().finally(() => location.reload());
  };
}
