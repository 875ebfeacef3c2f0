import { SECOND } from '../domain/durations';
import { NO_TASK_REFERENCES, type AppState, type AppStore } from './state';

const PASSING_STATE = [
  { key: 'undoables', lifeMs: 5 * SECOND, gone: NO_TASK_REFERENCES.undoables },
  { key: 'message', lifeMs: 6 * SECOND, gone: null },
  { key: 'highlighted', lifeMs: 4 * SECOND, gone: null },
] satisfies { key: keyof AppState; lifeMs: number; gone: unknown }[];

/** Clears each piece of passing state a while after it last changed. Gives the way to stop. */
export function expireToasts(store: AppStore): () => void {
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  const unsubscribe = store.subscribe((state, before) => {
    for (const { key, lifeMs, gone } of PASSING_STATE) {
      if (state[key] === before[key]) continue;
      clearTimeout(timers.get(key));
      if (state[key] !== gone)
        timers.set(
          key,
          setTimeout(() => store.setState({ [key]: gone }), lifeMs),
        );
    }
  });
  return () => {
    unsubscribe();
    timers.forEach(clearTimeout);
  };
}
