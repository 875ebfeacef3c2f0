import type { Instant } from '../model/records';
import type { DueChoice } from './dueTimes';

/** Text on its way to being a task with a reminder. */
export interface DueDraft {
  text: string;
  /** When its time words were typed. "Tomorrow" counts from here, however long it is left. */
  readAt: Instant;
  /** What the user did with the chip, and the time words that stood then. Undefined keeps a stored time. */
  chosen: { due?: DueChoice | null; phrase: string | null } | null;
}

export const EMPTY_DUE_DRAFT: DueDraft = { text: '', readAt: 0, chosen: null };
