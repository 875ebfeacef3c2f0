import type { Log } from './log';

/** Late enough that filling the cache never competes with launch. */
const REGISTER_AFTER_MS = 1000;

export async function activeWorker(): Promise<
  ServiceWorkerRegistration | undefined
> {
  const registration = await navigator.serviceWorker?.getRegistration();
  return registration?.active ? registration : undefined;
}

/** Keeps every file of the app for use offline. */
export function installOffline(log: Log): void {
  setTimeout(
    () =>
      navigator.serviceWorker
        ?.register('/sw.js')
        .catch(log.caught('installing for offline use')),
    REGISTER_AFTER_MS,
  );
}
