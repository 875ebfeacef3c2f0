import type { Task } from '../domain/model/records';
import type { Workspace } from '../domain/model/workspace';
import { useCloseSheet } from './useCloseSheet';
import { useStoreState } from './useRuntime';

/** The unfinished task that a sheet is about, and the way to close it. */
export function useSheetTask(
  find: (workspace: Workspace) => Task | null | undefined,
): [task: Task | null, close: () => void] {
  const task = useStoreState(({ workspace }) => find(workspace) ?? null);
  return [task, useCloseSheet(!task)];
}
