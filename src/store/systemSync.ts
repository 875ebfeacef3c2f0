import { SECOND } from '../domain/durations';
import { recordNotificationIds } from '../domain/reminders';
import type { Rule } from '../domain/rule';
import type { Services } from '../services/types';
import { wakeAt } from '../services/wallClock';
import { createActivitySync } from './activitySync';
import { createReminderSync } from './reminderSync';
import type { AppStore } from './state';

/** `arrival` is a launch, a return to the foreground or a clock set back: the system's side is then unknown. */
export type SyncCause = 'action' | 'arrival' | 'upkeep';

export interface SystemSync {
  /** Brings reminders and the live activity in line with what is stored. It never rejects. */
  run(cause: SyncCause): Promise<void>;
  askPermission(): Promise<void>;
  stop(): void;
}

export function createSystemSync(
  store: AppStore,
  { reminders, liveActivity }: Services,
  commitQuietly: (rule: Rule) => Promise<void>,
): SystemSync {
  const syncReminders = createReminderSync(store, reminders);
  const syncActivity = createActivitySync(store, liveActivity);
  let asking: 'not yet' | 'waiting' | 'answered' = 'not yet';
  let cancelTopUp = () => {};
  let isStopped = false;

  async function alignReminders(causes: Set<SyncCause>): Promise<void> {
    const permission = await reminders.permissionStatus();
    const { heldIds, ahead, hadError } = await syncReminders(
      permission === 'granted',
      causes.has('arrival'),
    );
    const wasRefused =
      asking === 'answered'
        ? permission !== 'granted'
        : asking === 'not yet' && permission === 'denied';
    store.setState({ permission, remindersBlocked: hadError || wasRefused });
    // Not awaited, or the next cancel would wait its turn behind the database.
    void commitQuietly(recordNotificationIds(heldIds));

    cancelTopUp();
    if (ahead.length === 0 || isStopped) return;
    const soonest = Math.min(...ahead.map(({ fireAt }) => fireAt));
    cancelTopUp = wakeAt(soonest + SECOND, () => run('upkeep'));
    if (
      causes.has('action') &&
      permission === 'undetermined' &&
      asking === 'not yet'
    )
      void askPermission();
  }

  // One pass at a time, off the database's queue. Calls that arrive during a pass share the next one.
  let latestPass = Promise.resolve();
  const waiting = new Set<SyncCause>();

  async function pass(): Promise<void> {
    const causes = new Set(waiting);
    waiting.clear();
    if (isStopped || store.getState().phase.name !== 'ready') return;
    await Promise.all([
      syncActivity(causes.has('arrival')),
      alignReminders(causes).catch(() =>
        store.setState({ remindersBlocked: true }),
      ),
    ]);
  }

  function run(cause: SyncCause): Promise<void> {
    if (waiting.size === 0) latestPass = latestPass.then(pass);
    waiting.add(cause);
    return latestPass;
  }

  async function askPermission(): Promise<void> {
    asking = 'waiting';
    await reminders.requestPermission().catch(() => {});
    asking = 'answered';
    await run('upkeep');
  }

  return {
    run,
    askPermission,
    stop() {
      isStopped = true;
      cancelTopUp();
    },
  };
}
