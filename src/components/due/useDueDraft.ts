import { useMemo } from 'react';

import { EMPTY_DUE_DRAFT, type DueDraft } from '../../domain/due/draft';
import type { DueChoice } from '../../domain/due/dueTimes';
import { readDraft, type DraftMeaning } from '../../domain/due/readDraft';
import { checkTitle, type TextCheck } from '../../domain/titles/titles';
import { isDayFirst } from '../../services/clock/dateWords';

export interface DueEntry extends DraftMeaning {
  check: TextCheck;
  setText(text: string): void;
  setDue(due: DueChoice | null): void;
}

export const meaningOf = (draft: DueDraft): DraftMeaning =>
  readDraft(draft, isDayFirst());

/** With new text. Its time words are read afresh only if they have changed. */
export function retyped(draft: DueDraft, text: string): DueDraft {
  if (!text)
    return {
      ...EMPTY_DUE_DRAFT,
      chosen: draft.chosen && { due: draft.chosen.due, phrase: null },
    };
  const { phrase } = meaningOf(draft);
  const isSamePhrase =
    phrase !== null && meaningOf({ ...draft, text }).phrase === phrase;
  return { ...draft, text, readAt: isSamePhrase ? draft.readAt : Date.now() };
}

/** Reads the time in a field's words. Every field that can set a reminder shares it. */
export function useDueDraft(
  draft: DueDraft,
  update: (next: (draft: DueDraft) => DueDraft) => void,
): DueEntry {
  const meaning = useMemo(() => meaningOf(draft), [draft]);
  return {
    ...meaning,
    check: checkTitle(meaning.title),
    setText: (text) => update((latest) => retyped(latest, text)),
    setDue: (due) =>
      update((latest) => ({
        ...latest,
        chosen: { due, phrase: meaning.phrase },
      })),
  };
}

/** The reader's patterns compile on their first uses, which would otherwise fall on a keystroke. */
export function warmUpReader(): void {
  for (const text of ['x tomorrow at 5pm', 'x on fri 3 jan', 'x in 5 min'])
    setTimeout(() => meaningOf({ text, readAt: Date.now(), chosen: null }));
}
