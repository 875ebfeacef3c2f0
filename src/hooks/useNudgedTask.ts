import type { Task } from '../domain/records';
import { nudgedTask } from '../domain/reminders';
import { useAppState } from '../store/context';
import { useClock } from './useClock';

export function useNudgedTask(): Task | null {
  const workspace = useAppState((state) => state.workspace);
  return useClock((now) => nudgedTask(workspace, now));
}
