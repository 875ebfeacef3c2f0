import type { DueChoice } from './dueTimes';

/** What the words in a field say about a reminder. */
export type DueReading =
  | {
      /** A set time's words leave the title. An offered one waits for a tap, and the title stays whole. */
      outcome: 'set' | 'offered';
      /** What to store as the title if the time is used. */
      title: string;
      /** The words that name the time. */
      phrase: string;
      due: DueChoice;
      /** The other likely reading. */
      other: DueChoice | null;
      /** A line for the user, such as that reminders do not repeat. */
      remark: string | null;
    }
  | {
      outcome: 'nothing';
      /** Starts "No reminder set", if the words looked like a time that cannot be used. */
      remark: string | null;
    };

export interface ReadingContext {
  now: number;
  /** The device's locale reads 3/4 as the third of April. */
  isDayFirst: boolean;
}
