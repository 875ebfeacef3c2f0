import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import type { Task } from '../domain/model/records';
import type { Workspace } from '../domain/model/workspace';
import { useStoreState } from './useRuntime';

/** The task that a sheet is about, and the way to close it. It closes by itself if the task goes. */
export function useSheetTask(
  find: (workspace: Workspace) => Task | null | undefined,
): [task: Task | null, close: () => void] {
  const navigation = useNavigation();
  const task = useStoreState(({ workspace }) => find(workspace) ?? null);
  const isGone = useStoreState(({ phase }) => phase.name === 'ready') && !task;

  const close = useCallback(() => {
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);

  useEffect(() => {
    if (isGone) close();
  }, [isGone, close]);

  return [task, close];
}
