import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { readDuePhrase } from '../../domain/due/duePhrases';
import type { DueChoice } from '../../domain/due/dueTimes';
import type { Instant } from '../../domain/model/records';
import { canSave } from '../../domain/tasks/editing';
import { checkTitle, type TextCheck } from '../../domain/titles/titles';
import { useMinute } from '../../hooks/useClock';
import { useRuntime } from '../../hooks/useRuntime';
import { EMPTY_BACKLOG_DRAFT, type Drafts } from '../../store/drafts';

interface Reading {
  check: TextCheck;
  due: DueChoice | null;
  phrase: string | null;
}

export interface Capture extends Reading {
  text: string;
  addedCount: number;
  setText(text: string): void;
  setDue(due: DueChoice | null): void;
  add(): void;
}

/** Words leave the title only when they are the due time on the chip. The time set last wins. */
function readDraft(
  { backlog, backlogDue, declinedPhrase }: Drafts,
  now: Instant,
): Reading {
  const found = readDuePhrase(backlog, now);
  const used = found?.phrase !== declinedPhrase ? found : null;
  return {
    check: checkTitle(used?.title ?? backlog),
    due: used?.due ?? backlogDue,
    phrase: found?.phrase ?? null,
  };
}

export function useCapture(): Capture {
  const { actions, drafts } = useRuntime();
  const draft = useStore(drafts);
  const now = useMinute();
  const reading = useMemo(() => readDraft(draft, now), [draft, now]);
  const [addedCount, setAddedCount] = useState(0);

  async function add(): Promise<void> {
    const taken = drafts.getState();
    const { check, due } = readDraft(taken, Date.now());
    if (!canSave(check.text, due, Date.now())) return;

    // Emptied at once, so that the next thought can follow without a pause.
    drafts.setState(EMPTY_BACKLOG_DRAFT);
    setAddedCount((count) => count + 1);
    if (await actions.add(check.text, due)) return;
    const { backlogDue, declinedPhrase } = taken;
    drafts.setState(({ backlog }) => ({
      backlogDue,
      declinedPhrase,
      backlog: [taken.backlog, backlog].filter(Boolean).join(' '),
    }));
  }

  return {
    ...reading,
    text: draft.backlog,
    addedCount,
    setText: (backlog) =>
      drafts.setState(
        backlog ? { backlog } : { backlog, declinedPhrase: null },
      ),
    setDue: (backlogDue) =>
      drafts.setState({ backlogDue, declinedPhrase: reading.phrase }),
    add: () => void add(),
  };
}
