import type { DueDraft } from './draft';
import type { DueChoice } from './dueTimes';
import { readDue } from './readDue';

/** What saving the draft would store, and what the chip row offers. */
export interface DraftMeaning {
  title: string;
  due?: DueChoice | null;
  phrase: string | null;
  /** A time in the words that is not in use. */
  offer: DueChoice | null;
  /** The other likely reading of the time in use. */
  instead: DueChoice | null;
  remark: string | null;
}

const isSame = (a?: DueChoice | null, b?: DueChoice | null) =>
  JSON.stringify(a) === JSON.stringify(b);

/** The time set last wins. Its words leave the title unless the chip was removed. */
export function readDraft(
  { text, readAt, chosen }: DueDraft,
  isDayFirst: boolean,
): DraftMeaning {
  const reading = readDue(text, { now: readAt, isDayFirst });
  if (reading.outcome === 'nothing') {
    const due = chosen ? chosen.due : null;
    return {
      title: text,
      due,
      phrase: null,
      offer: null,
      instead: null,
      remark: due ? null : reading.remark,
    };
  }

  const { outcome, phrase, other, remark } = reading;
  const isChoiceLatest = chosen !== null && chosen.phrase === phrase;
  const due =
    outcome === 'set' && !isChoiceLatest
      ? reading.due
      : chosen
        ? chosen.due
        : null;
  const isInUse = Boolean(due) && (outcome === 'set' || isChoiceLatest);
  return {
    title: isInUse ? reading.title : text,
    due,
    phrase,
    offer: isInUse ? null : reading.due,
    instead: isSame(due, reading.due)
      ? other
      : other && isSame(due, other)
        ? reading.due
        : null,
    remark,
  };
}
