import { wakeAt } from '../wallClock';
import { schedulers, type Notice } from './notice';
import type { Answer, AnswerListener, Reminders } from './types';

/** Shows a notification now, and gives the way to take it down. */
export type ShowNotice = (
  notice: Notice,
  answer: (answer: Answer) => void,
) => Promise<() => void>;

/** For platforms with no scheduler, where the running app keeps the time. */
export function createInProcessReminders(
  show: ShowNotice,
  permissionStatus: Reminders['permissionStatus'],
): Omit<Reminders, 'requestPermission'> {
  const removers = new Map<string, () => void>();
  let listener: AnswerListener | null = null;

  function cancel(id: string): void {
    removers.get(id)?.();
    removers.delete(id);
  }

  async function schedule(notice: Notice): Promise<void> {
    cancel(notice.id);
    const stopWaiting = wakeAt(notice.fireAt, () => {
      // If the system will not show it, the app's own prompt still does.
      const shown = show(
        notice,
        (answer) => void listener?.(notice.id, answer),
      ).catch(() => null);
      removers.set(
        notice.id,
        () => void shown.then((takeDown) => takeDown?.()),
      );
    });
    removers.set(notice.id, stopWaiting);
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
