import type { Log } from './log';
import type { Handover } from './types';

/** Late enough that filling the cache never competes with launch. */
const REGISTER_AFTER_MS = 1000;

export async function activeWorker(): Promise<
  ServiceWorkerRegistration | undefined
> {
  const registration = await navigator.serviceWorker?.getRegistration();
  return registration?.active ? registration : undefined;
}

/**
 * Keeps every file of the app for use offline. A new build waits for a launch
 * in the tab that holds the data, so it takes over whole and never mid-action.
 */
export async function keepOffline(
  { finishWrites }: Handover,
  log: Log,
): Promise<void> {
  const { serviceWorker } = navigator;
  if (!serviceWorker) return;
  setTimeout(
    () =>
      serviceWorker
        .register('/sw.js')
        .catch(log.caught('installing for offline use')),
    REGISTER_AFTER_MS,
  );

  const waiting = (await activeWorker())?.waiting;
  if (!waiting) return;
  serviceWorker.addEventListener(
    'controllerchange',
    () => void finishWrites().finally(() => location.reload()),
  );
  waiting.postMessage({ type: 'SKIP_WAITING' });
}
