import { useEffect, useRef, type RefObject } from 'react';
import type { FlatList } from 'react-native';

import type { Task } from '../../domain/records';

/** Waits for the row to grow into the nudge before measuring it. */
const SETTLE_MS = 100;

/** On short screens, brings a new task's timer into view, and a nudge as it arrives. */
export function useTrayScroll(
  currentId: string | undefined,
  isFirstRowNudged: boolean,
): RefObject<FlatList<Task> | null> {
  const list = useRef<FlatList<Task>>(null);
  const wasNudged = useRef(isFirstRowNudged);

  useEffect(
    () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    [currentId],
  );

  useEffect(() => {
    const hasArrived = isFirstRowNudged && !wasNudged.current;
    wasNudged.current = isFirstRowNudged;
    if (!hasArrived) return;
    const timer = setTimeout(
      () =>
        list.current?.scrollToIndex({
          index: 0,
          viewPosition: 1,
          animated: false,
        }),
      SETTLE_MS,
    );
    return () => clearTimeout(timer);
  }, [isFirstRowNudged]);

  return list;
}
