import type { ClockMemory, Instant, Records } from './records';

/**
 * The records that one action writes, in order: a task that stops being
 * current comes before the one that takes its place.
 */
export interface Change extends Partial<Records> {
  /** Sets `returnedAt` on the switches that parked this task. */
  returned?: { taskId: string; at: Instant };
  removedSessionIds?: string[];
  clock?: ClockMemory;
  /** Every stored record goes first. */
  replacesEverything?: true;
}

export function isOnlyClock({ clock, ...records }: Change): boolean {
  return Object.values(records).every(
    (list) => Array.isArray(list) && list.length === 0,
  );
}
