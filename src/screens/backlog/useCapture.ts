import { useState } from 'react';

import {
  meaningOf,
  useDueDraft,
  type DueEntry,
} from '../../components/due/useDueDraft';
import { savingHint } from '../../components/entry/hintWords';
import { EMPTY_DUE_DRAFT } from '../../domain/due/draft';
import { canSave } from '../../domain/tasks/editing';
import { MOST_PASTED_LINES, splitList } from '../../domain/titles/pastedList';
import { useMinute } from '../../hooks/useClock';
import { useDraft, useRuntime, useStoreState } from '../../hooks/useRuntime';
import { settleUnconfirmed } from '../../store/drafts';

/** What the drafts can keep across a reload. */
const MOST_PASTED = 60_000;

export interface Capture {
  text: string;
  entry: DueEntry;
  hint: string | null;
  addedCount: number;
  add(): void;
  /** False if it is not a list. */
  paste(text: string): boolean;
}

export function useCapture(): Capture {
  const { actions, drafts, services } = useRuntime();
  const workspace = useStoreState((state) => state.workspace);
  const [draft] = useDraft('thought');
  const entry = useDueDraft(draft, (next) =>
    drafts.setState((all) => ({ thought: next(all.thought) })),
  );
  const [addedCount, setAddedCount] = useState(0);
  const now = useMinute();

  async function add(): Promise<void> {
    const { thought, unconfirmed } = drafts.getState();
    const { title, due = null } = meaningOf(thought);
    if (!canSave(title, due, Date.now())) return;

    // The field is emptied at once for the next thought, and this one is kept aside until it is stored.
    const id = services.newId();
    drafts.setState({
      thought: EMPTY_DUE_DRAFT,
      unconfirmed: [...unconfirmed, { id, draft: thought }],
    });
    setAddedCount((count) => count + 1);
    const isSaved = await actions.addAll([{ id, title, due }]);
    drafts.setState((all) => settleUnconfirmed(all, id, isSaved));
  }

  function paste(text: string): boolean {
    const lines = splitList(text);
    if (lines.length < 2) return false;
    const all = [
      ...drafts.getState().pasted,
      ...lines.map((line) => ({
        text: line,
        readAt: Date.now(),
        chosen: null,
      })),
    ];
    if (all.length > MOST_PASTED_LINES)
      actions.refuse(
        `That’s more than ${MOST_PASTED_LINES} lines. Paste fewer at a time.`,
      );
    else if (all.reduce((sum, line) => sum + line.text.length, 0) > MOST_PASTED)
      actions.refuse(
        'That’s too much text for a list of tasks. Paste less at a time.',
      );
    else drafts.setState({ pasted: all });
    return true;
  }

  return {
    text: draft.text,
    entry,
    hint: savingHint(workspace, entry.check.text, entry.due ?? null, now),
    addedCount,
    add: () => void add(),
    paste,
  };
}
