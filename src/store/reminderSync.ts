import { idOf, type Instant } from '../domain/model/records';
import {
  planReminders,
  type Overflow,
  type ReminderPlan,
} from '../domain/reminders/plan';
import { reminderKind, type Reminder } from '../domain/reminders/reminders';
import type { Services } from '../services/types';
import type { AppStore } from './state';

export interface ReminderReport {
  /** What the system holds now. */
  heldIds: Set<string>;
  ahead: ReminderPlan['ahead'];
  hadError: boolean;
}

/** Gives a function that makes the system's notifications match what is stored. */
export function createReminderSync(
  store: AppStore,
  { reminders, log }: Services,
): (isAllowed: boolean, isSystemUnknown: boolean) => Promise<ReminderReport> {
  /** The content that each reminder was scheduled with. */
  const armed = new Map<string, { fireAt: Instant; content: string }>();

  function schedule(reminder: Reminder | Overflow): Promise<string | null> {
    const { fireAt, id } = reminder;
    if (reminder.kind === 'more')
      return reminders.scheduleOverflow(reminder.count, fireAt, id);
    const { title, note } = reminder.task;
    return (
      reminder.kind === 'return'
        ? reminders.scheduleReturn
        : reminders.scheduleDue
    )(title, fireAt, id, note);
  }

  return async (isAllowed, isSystemUnknown) => {
    // Everything is armed again: a force-stop wipes Android's alarms but not its list of them.
    if (isSystemUnknown) armed.clear();
    const heldIds = new Set((await reminders.heldIds()).filter(reminderKind));
    const { workspace } = store.getState();
    const { ahead, passedIds } = planReminders(workspace, Date.now());
    // A fix can move a reminder into the past while the system still has it to come.
    const delivered = passedIds.filter(
      (id) => (armed.get(id)?.fireAt ?? 0) <= Date.now(),
    );
    const wanted = new Set(isAllowed ? [...ahead.map(idOf), ...delivered] : []);
    let hadError = false;
    function noteError(error: unknown): void {
      log.error('scheduling a reminder', error);
      hadError = true;
    }

    for (const id of heldIds) {
      if (wanted.has(id)) continue;
      heldIds.delete(id);
      armed.delete(id);
      await reminders.cancel(id).catch(noteError);
    }

    for (const reminder of isAllowed ? ahead : []) {
      const { id, fireAt } = reminder;
      const content = JSON.stringify([
        fireAt,
        reminder.kind === 'more'
          ? reminder.count
          : [reminder.task.title, reminder.task.note],
      ]);
      const isArmed = heldIds.has(id) && armed.get(id)?.content === content;
      if (isArmed || fireAt <= Date.now()) continue;
      if (await schedule(reminder).catch(noteError)) {
        heldIds.add(id);
        armed.set(id, { fireAt, content });
      } else {
        hadError = true;
      }
    }

    return { heldIds, ahead, hadError };
  };
}
