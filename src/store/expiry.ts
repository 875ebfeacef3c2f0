import { SECOND } from '../domain/time/durations';
import { NO_TASK_REFERENCES, type AppStore, type StoreState } from './state';

interface Passing {
  key: keyof StoreState;
  lifeMs: number;
  gone: unknown;
  isHeld?(state: StoreState): boolean;
}

const PASSING_STATE: Passing[] = [
  {
    key: 'undoables',
    lifeMs: 5 * SECOND,
    gone: NO_TASK_REFERENCES.undoables,
    isHeld: (state) => state.isUndoHeld,
  },
  { key: 'message', lifeMs: 6 * SECOND, gone: null },
  { key: 'highlighted', lifeMs: 4 * SECOND, gone: null },
];

/** Clears each piece of passing state a while after it last changed, or was let go. Gives the way to stop. */
export function expireToasts(store: AppStore): () => void {
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  const unsubscribe = store.subscribe((state, before) => {
    for (const { key, lifeMs, gone, isHeld } of PASSING_STATE) {
      if (state[key] === before[key] && isHeld?.(state) === isHeld?.(before))
        continue;
      clearTimeout(timers.get(key));
      if (state[key] !== gone && !isHeld?.(state))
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
