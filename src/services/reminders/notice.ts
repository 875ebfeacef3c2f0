import type { Instant } from '../../domain/records';
import type { Reminder } from '../../domain/reminders';
import type { Reminders } from './types';

export const REMINDER_WORDS = {
  return: { title: 'Go back to this?', accept: 'Go back', later: 'Later' },
  due: { title: 'Ready for this?', accept: 'Start now', later: 'Later' },
} as const;

/** One system notification. */
export interface Notice {
  id: string;
  kind: Reminder['kind'];
  fireAt: Instant;
  title: string;
  body: string;
  note: string | null;
}

/** For notifications that have no second text field. */
export function bodyWithNote({ body, note }: Notice): string {
  return note ? `${body}\n${note}` : body;
}

/** Both scheduling calls, from a platform's one way to schedule a notice. */
export function schedulers(
  permissionStatus: Reminders['permissionStatus'],
  schedule: (notice: Notice) => Promise<unknown>,
): Pick<Reminders, 'scheduleReturn' | 'scheduleDue' | 'permissionStatus'> {
  async function ifAllowed(
    notice: Omit<Notice, 'title'>,
  ): Promise<string | null> {
    if ((await permissionStatus()) !== 'granted') return null;
    await schedule({ ...notice, title: REMINDER_WORDS[notice.kind].title });
    return notice.id;
  }
  return {
    permissionStatus,
    scheduleReturn: (body, fireAt, id, note) =>
      ifAllowed({ id, kind: 'return', fireAt, body, note }),
    scheduleDue: (body, fireAt, id) =>
      ifAllowed({ id, kind: 'due', fireAt, body, note: null }),
  };
}
