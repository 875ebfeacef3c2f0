import { elapsedMs } from '../domain/timer/timing';
import { useClock } from './useClock';
import { useStoreState } from './useRuntime';

/** What `read` makes of the current task's time. */
export function useElapsed<Value>(read: (ms: number) => Value): Value {
  const workspace = useStoreState((state) => state.workspace);
  return useClock((now) => read(elapsedMs(workspace, now)));
}
