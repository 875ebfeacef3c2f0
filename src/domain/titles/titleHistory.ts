import type { Instant } from '../model/records';
import { DAY } from '../time/durations';
import { titleKey } from './titles';
import { searchable } from './wordSearch';

const HALF_LIFE_MS = 30 * DAY;
const WEIGHT_EPOCH = Date.UTC(2027, 0, 1);

export interface FinishedTitle {
  /** As it was last spelled. */
  title: string;
  folded: string;
  lastDoneAt: Instant;
  /** Each use counts half as much as one 30 days later, so the order never needs refreshing. */
  weight: number;
}

/** Finished titles by `titleKey`. */
export type TitleHistory = Map<string, FinishedTitle>;

export function rememberTitle(
  history: TitleHistory,
  title: string,
  doneAt: Instant,
): void {
  const key = titleKey(title);
  const weight = 2 ** ((doneAt - WEIGHT_EPOCH) / HALF_LIFE_MS);
  const known = history.get(key);
  if (!known) {
    history.set(key, {
      title,
      folded: searchable(title),
      lastDoneAt: doneAt,
      weight,
    });
    return;
  }
  known.weight += weight;
  if (doneAt >= known.lastDoneAt)
    Object.assign(known, { title, lastDoneAt: doneAt });
}

/** The best few, in one pass that tests a title only if it would make the list. */
export function topTitles(
  history: TitleHistory,
  count: number,
  rank: 'weight' | 'lastDoneAt',
  isWanted: (entry: FinishedTitle, key: string) => boolean,
): FinishedTitle[] {
  if (count <= 0) return [];
  const best: FinishedTitle[] = [];
  history.forEach((entry, key) => {
    const toBeat = best[count - 1]?.[rank] ?? -Infinity;
    if (entry[rank] <= toBeat || !isWanted(entry, key)) return;
    best.push(entry);
    best.sort((a, b) => b[rank] - a[rank]).splice(count);
  });
  return best;
}
