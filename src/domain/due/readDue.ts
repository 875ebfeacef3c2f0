import { readDuePhrase } from './duePhrases';
import type { DueReading, ReadingContext } from './reading';

export function readDue(typed: string, context: ReadingContext): DueReading {
  const found = readDuePhrase(typed, context.now);
  return found
    ? { outcome: 'set', ...found, other: null, remark: null }
    : { outcome: 'nothing', remark: null };
}
