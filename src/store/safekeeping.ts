import { isDamage } from '../db/damage';
import { hasTasks, readMegabytes } from '../db/reads';
import { findSafetyCopy, takeSafetyCopy } from '../db/safetyCopy';
import { DAY, MINUTE, SECOND } from '../domain/time/durations';
import type { Services } from '../services/types';
import type { Database } from './database';
import type { AppStore } from './state';

/** A larger database takes longer to copy, so it waits for a longer lull. */
const LULL_MS_PER_MB = 5 * SECOND;
const [SHORTEST_LULL_MS, LONGEST_LULL_MS] = [2 * SECOND, 5 * MINUTE];

export interface Safekeeping {
  /** Takes the day's copy once the user has been still for a while. Each call starts the wait again. */
  whenStill(): void;
  /** Never rejects: without a new copy, the last one stands. */
  takeNow(): Promise<void>;
  /** Runs `work` while no copy is being taken. */
  alone<Result>(work: () => Promise<Result>): Promise<Result>;
  stop(): void;
}

export function createSafekeeping(
  store: AppStore,
  { queue, reportDamage, rememberHadData }: Database,
  { databaseFiles: files, log }: Services,
): Safekeeping {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let tail: Promise<unknown> = Promise.resolve();

  function alone<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = tail.then(work);
    tail = Promise.allSettled([result]);
    return result;
  }

  const attempt = (work: () => Promise<void>) =>
    alone(async () =>
      store.getState().phase.name === 'ready' ? work() : undefined,
    ).catch((error) =>
      isDamage(error)
        ? reportDamage(error)
        : log.error('taking a safety copy', error),
    );

  async function take(): Promise<void> {
    // An empty database is nothing to go back to.
    if (!(await queue(hasTasks))) return;
    rememberHadData(true);
    await takeSafetyCopy(files, Date.now(), queue);
  }

  function after(ms: number, work: () => Promise<void>): void {
    clearTimeout(timer);
    timer = setTimeout(() => void attempt(work), ms);
  }

  async function takeIfDue(): Promise<void> {
    const last = await findSafetyCopy(files);
    if (last && Math.abs(Date.now() - last.takenAt) < DAY) return;
    const waitMs =
      Math.min(LONGEST_LULL_MS, (await queue(readMegabytes)) * LULL_MS_PER_MB) -
      SHORTEST_LULL_MS;
    if (waitMs > 0) after(waitMs, take);
    else await take();
  }

  return {
    whenStill: () => after(SHORTEST_LULL_MS, takeIfDue),
    takeNow: () => attempt(take),
    alone,
    stop: () => clearTimeout(timer),
  };
}
