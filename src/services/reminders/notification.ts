import { SNOOZE } from '../../domain/due/dueTimes';
import type { Instant } from '../../domain/model/records';
import type { ReminderKind } from '../../domain/reminders/reminders';
import type { Answer, Reminders } from './types';

/** Each kind's title, and its buttons in order. Android shows at most three. */
export const REMINDER_WORDS = {
  return: {
    title: 'Go back to this?',
    answers: { accept: 'Go back', later: 'Later' },
  },
  due: {
    title: 'Ready for this?',
    answers: { done: 'Done', snooze: SNOOZE.label, accept: 'Start now' },
  },
  more: { title: 'More is waiting', answers: {} },
} as const;

/** Anything but one of our buttons is a tap on the notification itself. */
export function answerOf(action: string): Answer {
  return (
    (['accept', 'later', 'done', 'snooze'] as const).find(
      (answer) => answer === action,
    ) ?? 'open'
  );
}

/** One system notification. */
export interface ReminderNotification {
  id: string;
  kind: ReminderKind;
  fireAt: Instant;
  title: string;
  body: string;
  note: string | null;
}

/** For notifications that have no second text field. */
export function bodyWithNote({ body, note }: ReminderNotification): string {
  return note ? `${body}\n${note}` : body;
}

/** The scheduling calls, from a platform's one way to schedule a notification. */
export function schedulers(
  permissionStatus: Reminders['permissionStatus'],
  schedule: (content: ReminderNotification) => Promise<unknown>,
): Pick<
  Reminders,
  'scheduleReturn' | 'scheduleDue' | 'scheduleOverflow' | 'permissionStatus'
> {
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
    scheduleDue: (body, fireAt, id, note) =>
      ifAllowed({ id, kind: 'due', fireAt, body, note }),
    scheduleOverflow: (count, fireAt, id) =>
      ifAllowed({
        id,
        kind: 'more',
        fireAt,
        body: `Open the app for ${count} more ${count === 1 ? 'reminder' : 'reminders'}.`,
        note: null,
      }),
  };
}
