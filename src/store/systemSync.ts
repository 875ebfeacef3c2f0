import type { Rule } from '../domain/model/rule';
import { recordNotificationIds } from '../domain/reminders/reminders';
import { SECOND } from '../domain/time/durations';
import type { Services } from '../services/types';
import { createActivitySync } from './activitySync';
import { createReminderSync } from './reminderSync';
import type { AppStore } from './state';

/** `catchUp` is a launch, a return to the foreground or a clock set back: the system's side is then unknown. */
export type SyncCause = 'action' | 'catchUp' | 'upkeep';

export interface SystemSync {
  /** Brings reminders and the live activity in line with what is stored. It never rejects. */
  run(cause: SyncCause): Promise<void>;
  askPermission(): Promise<void>;
  stop(): void;
}

export function createSystemSync(
  store: AppStore,
  services: Services,
  commitQuietly: (rule: Rule) => Promise<void>,
): SystemSync {
  const { reminders, clock, log } = services;
  const syncReminders = createReminderSync(store, services);
  const syncActivity = createActivitySync(store, services);
  let asking: 'not yet' | 'waiting' | 'answered' = 'not yet';
  let cancelTopUp = () => {};
  let isStopped = false;

  async function alignReminders(causes: Set<SyncCause>): Promise<void> {
    const permission = await reminders.permissionStatus();
    const { heldIds, ahead, hadError } = await syncReminders(
      permission === 'granted',
      causes.has('catchUp'),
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
    cancelTopUp = clock.wakeAt(soonest + SECOND, () => run('upkeep'));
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
      syncActivity(causes.has('catchUp')),
      alignReminders(causes).catch((error) => {
        log.error('aligning reminders', error);
        store.setState({ remindersBlocked: true });
      }),
    ]);
  }

  function run(cause: SyncCause): Promise<void> {
    if (waiting.size === 0) latestPass = latestPass.then(pass);
    waiting.add(cause);
    return latestPass;
  }

  async function askPermission(): Promise<void> {
    asking = 'waiting';
    await reminders.requestPermission().catch(log.caught('asking permission'));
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
