import type { Basics } from '../types';
import { schedulers, type ReminderNotification } from './notification';
import type { Answer, AnswerListener, Reminders } from './types';

/** Shows a notification now, and gives the way to take it down. */
export type ShowNotification = (
  content: ReminderNotification,
  answer: (answer: Answer) => void,
) => Promise<() => void>;

/** For platforms with no scheduler, where the running app keeps the time. */
export function createInProcessReminders(
  { clock, log }: Basics,
  show: ShowNotification,
  permissionStatus: Reminders['permissionStatus'],
): Omit<Reminders, 'requestPermission'> {
  const removers = new Map<string, () => void>();
  let listener: AnswerListener | null = null;

  function cancel(id: string): void {
    removers.get(id)?.();
    removers.delete(id);
  }

  async function schedule(content: ReminderNotification): Promise<void> {
    cancel(content.id);
    const stopWaiting = clock.wakeAt(content.fireAt, () => {
      // If the system will not show it, the app's own prompt still does.
      const shown = show(
        content,
        (answer) => void listener?.(content.id, answer),
      ).catch(log.caught('showing a reminder'));
      removers.set(
        content.id,
        () => void shown.then((takeDown) => takeDown?.()),
      );
    });
    removers.set(content.id, stopWaiting);
  }

  return {
    ...schedulers(permissionStatus, schedule),
    cancel: async (id) => cancel(id),
    heldIds: async () => [...removers.keys()],
    onAnswer(next) {
      listener = next;
      return () => (listener = null);
    },
  };
}
