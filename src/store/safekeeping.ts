import { DamageError, isDamage } from '../db/damage';
import { hasTasks, readMegabytes } from '../db/reads';
import { checkNewCopy, listCopies, takeSafetyCopy } from '../db/safetyCopy';
import { createTurns } from '../db/turns';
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
  /** It is checked at the next lull. */
  takeNow(): Promise<unknown>;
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
  const alone = createTurns();

  const attempt = (work: () => Promise<void>) =>
    alone(async () =>
      store.getState().phase.name === 'ready' ? work() : undefined,
    ).catch((error) =>
      isDamage(error)
        ? reportDamage(error)
        : log.error('taking a safety copy', error),
    );

  /** False for an empty database, which is nothing to go back to. */
  async function take(): Promise<boolean> {
    if (!(await queue(hasTasks))) return false;
    rememberHadData(true);
    await takeSafetyCopy(files, Date.now(), queue);
    return true;
  }

  async function isDue(): Promise<boolean> {
    const copies = await listCopies(files);
    return (
      copies.length === 0 ||
      copies.some(
        ({ isChecked, takenAt }) =>
          !isChecked || Math.abs(Date.now() - takenAt) >= DAY,
      )
    );
  }

  async function renew(): Promise<void> {
    // One from before a migration or restore says nothing of the file as it is now.
    await checkNewCopy(files);
    if ((await isDue()) && (await take()) && !(await checkNewCopy(files)))
      throw new DamageError();
  }

  function after(ms: number, work: () => Promise<void>): void {
    clearTimeout(timer);
    timer = setTimeout(() => void attempt(work), ms);
  }

  async function renewIfDue(): Promise<void> {
    if (!(await isDue())) return;
    const waitMs =
      Math.min(LONGEST_LULL_MS, (await queue(readMegabytes)) * LULL_MS_PER_MB) -
      SHORTEST_LULL_MS;
    if (waitMs > 0) after(waitMs, renew);
    else await renew();
  }

  return {
    whenStill: () => after(SHORTEST_LULL_MS, renewIfDue),
    takeNow: () => alone(take),
    alone,
    stop: () => clearTimeout(timer),
  };
}
