import { elapsedMs } from '../domain/timing';
import { useAppState } from '../store/context';
import { useClock } from './useClock';

/** What `read` makes of the current task's time. */
export function useElapsed<Value>(read: (ms: number) => Value): Value {
  const workspace = useAppState((state) => state.workspace);
  return useClock((now) => read(elapsedMs(workspace, now)));
}
