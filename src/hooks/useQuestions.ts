import { useMemo } from 'react';

import {
  possibleQuestions,
  questionsAt,
  type Question,
} from '../domain/questions/questions';
import { useClock } from './useClock';
import { useStoreState } from './useRuntime';

/** Worked out again only when the records change, or a question arises or lapses. */
export function useQuestions(): Question[] {
  const workspace = useStoreState((state) => state.workspace);
  const turns = useMemo(
    () =>
      possibleQuestions(workspace).flatMap(({ from, until }) => [from, until]),
    [workspace],
  );
  const lastTurn = useClock((now) =>
    turns.reduce((last, turn) => (turn <= now && turn > last ? turn : last), 0),
  );
  return useMemo(() => questionsAt(workspace, lastTurn), [workspace, lastTurn]);
}
