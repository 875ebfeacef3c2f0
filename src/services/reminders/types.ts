import type { Instant } from '../../domain/model/records';

export type Permission = 'granted' | 'denied' | 'undetermined';

/** `accept` is Go back or Start now, and `open` is a tap on the notification itself. */
export type Answer = 'accept' | 'later' | 'done' | 'snooze' | 'open';

/** Gives false if the answer could not be stored. `pressedAt` is for one given while the app was closed. */
export type AnswerListener = (
  reminderId: string,
  answer: Answer,
  pressedAt?: Instant,
) => Promise<boolean>;

export interface Reminders {
  /** Each replaces any reminder with the same id, and gives null without permission. */
  scheduleReturn(
    taskTitle: string,
    fireAt: Instant,
    id: string,
    note: string | null,
  ): Promise<string | null>;
  scheduleDue(
    taskTitle: string,
    dueAt: Instant,
    id: string,
    note: string | null,
  ): Promise<string | null>;
  /** For the reminders that there is no room to schedule. */
  scheduleOverflow(
    count: number,
    fireAt: Instant,
    id: string,
  ): Promise<string | null>;
  /** Also takes a delivered reminder out of the notification centre. */
  cancel(id: string): Promise<void>;
  /** Pending and delivered, those from earlier runs included. */
  heldIds(): Promise<string[]>;
  permissionStatus(): Promise<Permission>;
  requestPermission(): Promise<unknown>;
  /** Also reports the answer that launched the app. */
  onAnswer(listener: AnswerListener): () => void;
  /** Absent where the app cannot open them. */
  openSystemSettings?: () => Promise<void>;
  /** Set where reminders depend on the app running. */
  limitation?: string;
}
