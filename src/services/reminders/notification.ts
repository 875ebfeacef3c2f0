import type { Instant } from '../../domain/model/records';
import type { Reminder } from '../../domain/reminders/reminders';
import type { Reminders } from './types';

export const REMINDER_WORDS = {
  return: { title: 'Go back to this?', accept: 'Go back', later: 'Later' },
  due: { title: 'Ready for this?', accept: 'Start now', later: 'Later' },
} as const;

/** One system notification. */
export interface ReminderNotification {
  id: string;
  kind: Reminder['kind'];
  fireAt: Instant;
  title: string;
  body: string;
  note: string | null;
}

/** For notifications that have no second text field. */
export function bodyWithNote({ body, note }: ReminderNotification): string {
  return note ? `${body}\n${note}` : body;
}

/** Both scheduling calls, from a platform's one way to schedule a notification. */
export function schedulers(
  permissionStatus: Reminders['permissionStatus'],
  schedule: (content: ReminderNotification) => Promise<unknown>,
): Pick<Reminders, 'scheduleReturn' | 'scheduleDue' | 'permissionStatus'> {
  async function ifAllowed(
    content: Omit<ReminderNotification, 'title'>,
  ): Promise<string | null> {
    if ((await permissionStatus()) !== 'granted') return null;
    await schedule({ ...content, title: REMINDER_WORDS[content.kind].title });
    return content.id;
  }
  return {
    permissionStatus,
    scheduleReturn: (body, fireAt, id, note) =>
      ifAllowed({ id, kind: 'return', fireAt, body, note }),
    scheduleDue: (body, fireAt, id) =>
      ifAllowed({ id, kind: 'due', fireAt, body, note: null }),
  };
}
