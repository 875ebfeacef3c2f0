import { useId, useMemo, useState } from 'react';

import {
  isTask,
  suggest,
  type Suggestion,
} from '../../domain/titles/suggestions';
import { checkTitle } from '../../domain/titles/titles';
import { useMinute } from '../../hooks/useClock';
import { useRuntime, useStoreState } from '../../hooks/useRuntime';
import { useSaving } from '../../hooks/useSaving';
import { startHint } from './hintWords';
import type { SuggestionListProps } from './SuggestionList';
import type { TitleFieldProps } from './TitleField';

interface Options {
  value: string;
  /** Read at the press, to catch a last change that has not been drawn. */
  readLatest(): string;
  onChange(value: string): void;
  /** Offered while nothing is typed. */
  whenEmpty: Suggestion[];
  /** They also stay while what is typed matches nothing. */
  keepsOffering?: boolean;
  /** For the task being parked. */
  note?: string;
  onDone(hasStarted: boolean): void;
}

export interface TaskEntry {
  field: Omit<TitleFieldProps, 'label'>;
  list: SuggestionListProps;
  /** What is typed, cleaned. */
  text: string;
  isValid: boolean;
  start(): void;
  /** Runs another way to use the text, in place of starting it. */
  save(action: () => Promise<boolean>): void;
}

/** Naming the next task, with suggestions: the same on Focus and in the Switch sheet. */
export function useTaskEntry({
  value,
  readLatest,
  onChange,
  whenEmpty,
  keepsOffering,
  note,
  onDone,
}: Options): TaskEntry {
  const { actions } = useRuntime();
  const { workspace, save } = useSaving();
  const history = useStoreState((state) => state.history);
  const now = useMinute();
  const [highlighted, setHighlighted] = useState<Suggestion | null>(null);
  const [isListClosed, setListClosed] = useState(false);
  const listId = useId();

  const { text, isValid } = checkTitle(value);
  const matches = useMemo(
    () => (isValid ? suggest(workspace, history.titles, text) : []),
    [workspace, history, text, isValid],
  );
  const isSearch = matches.length > 0 && !isListClosed;
  const otherwise = text && !keepsOffering ? [] : whenEmpty;
  const options = isSearch ? matches : otherwise;
  const activeIndex = highlighted ? options.indexOf(highlighted) : -1;

  // The text stays if the save fails.
  const begin = (action: () => Promise<boolean>) =>
    void save(action, () => onDone(true));
  const start = () => begin(() => actions.start(readLatest(), note));
  const choose = (option: Suggestion) =>
    begin(() =>
      isTask(option)
        ? actions.pickUp(option.id, note)
        : actions.start(option.title, note),
    );

  function onKey(key: string): boolean {
    if (options.length === 0) return false;
    if (key === 'ArrowDown') setHighlighted(options[activeIndex + 1] ?? null);
    else if (key === 'ArrowUp')
      setHighlighted(
        options[(activeIndex < 0 ? options.length : activeIndex) - 1] ?? null,
      );
    else if (key === 'Escape' && (isSearch || activeIndex >= 0)) {
      setHighlighted(null);
      setListClosed(true);
    } else return false;
    return true;
  }

  return {
    field: {
      value,
      onChange(next) {
        onChange(next);
        setHighlighted(null);
        setListClosed(false);
      },
      onSubmit(typed) {
        const option = options[activeIndex];
        if (option) choose(option);
        else if (checkTitle(typed).isValid) start();
      },
      onKey,
      hint: isValid ? startHint(workspace, text, now) : null,
      listId: options.length > 0 ? listId : undefined,
      activeOptionId: activeIndex >= 0 ? `${listId}-${activeIndex}` : undefined,
    },
    list: {
      id: listId,
      options,
      typed: isSearch ? text : '',
      activeIndex,
      onChoose: choose,
    },
    text,
    isValid,
    start,
    save: (action) => void save(action, () => onDone(false)),
  };
}
