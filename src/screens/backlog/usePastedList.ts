import { useMemo } from 'react';

import { meaningOf, retyped } from '../../components/due/useDueDraft';
import type { DueDraft } from '../../domain/due/draft';
import {
  isAhead,
  PAST_TIME_MESSAGE,
  type DueChoice,
} from '../../domain/due/dueTimes';
import type { DraftMeaning } from '../../domain/due/readDraft';
import type { Instant } from '../../domain/model/records';
import { planSaving, type Entry, type Saving } from '../../domain/tasks/saving';
import { checkTitle, type TextCheck } from '../../domain/titles/titles';
import { useMinute } from '../../hooks/useClock';
import { useRuntime } from '../../hooks/useRuntime';
import { useSaving } from '../../hooks/useSaving';

interface Line {
  draft: DueDraft;
  meaning: DraftMeaning;
  check: TextCheck;
  problem: string | null;
}

function readLine(draft: DueDraft, now: Instant): Line {
  const meaning = meaningOf(draft);
  const check = checkTitle(meaning.title);
  return {
    draft,
    meaning,
    check,
    problem:
      check.problem ??
      (meaning.due && !isAhead(meaning.due, now) ? PAST_TIME_MESSAGE : null),
  };
}

const toEntry = ({ check, meaning }: Line, id = ''): Entry => ({
  id,
  title: check.text,
  due: meaning.due ?? null,
});

interface PastedLines {
  lines: Line[];
  /** How many adding would write. */
  count: number;
  asOne: string;
  savingOf(line: Line): Saving | undefined;
  choose(line: Line, due: DueChoice | null): void;
  moveToField(text: string, from: DueDraft[]): void;
  add(): Promise<void>;
  cancel(): void;
}

/** A line with a problem stays behind, whole. */
export function usePastedList(pasted: DueDraft[]): PastedLines {
  const { actions, drafts, services } = useRuntime();
  const { workspace, save } = useSaving();
  const now = useMinute();
  const lines = useMemo(
    () => pasted.map((draft) => readLine(draft, now)),
    [pasted, now],
  );
  const ready = lines.filter(({ problem }) => !problem);
  const savings = planSaving(
    workspace,
    ready.map((line) => toEntry(line)),
    now,
  );
  const count = savings.filter(({ outcome }) => outcome !== 'known').length;
  const asOne = pasted.map(({ text }) => text).join(' ');

  const keepOnly = (kept: DueDraft[]) => drafts.setState({ pasted: kept });
  const without = (gone: DueDraft[]) =>
    drafts.getState().pasted.filter((draft) => !gone.includes(draft));

  function moveToField(text: string, from: DueDraft[]): void {
    drafts.setState(({ thought }) => ({
      thought: retyped(thought, `${thought.text} ${text}`.trim()),
      pasted: without(from),
    }));
  }

  function choose({ draft, meaning }: Line, due: DueChoice | null): void {
    keepOnly(
      pasted.map((each) =>
        each === draft
          ? { ...draft, chosen: { due, phrase: meaning.phrase } }
          : each,
      ),
    );
  }

  async function add(): Promise<void> {
    if (count === 0) return;
    const entries = ready.map((line) => toEntry(line, services.newId()));
    await save(
      () => actions.addAll(entries, { isUndoable: true }),
      () => keepOnly(without(ready.map(({ draft }) => draft))),
    );
  }

  return {
    lines,
    count,
    asOne,
    savingOf: (line) => savings[ready.indexOf(line)],
    choose,
    moveToField,
    add,
    cancel: () => keepOnly([]),
  };
}
