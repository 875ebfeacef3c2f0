import { useSyncExternalStore } from 'react';

import type { Instant } from '../domain/model/records';
import { MINUTE } from '../domain/time/durations';
import { useRuntime } from './useRuntime';

/** Redraws only when what `read` makes of the time changes. */
export function useClock<Value>(read: (now: Instant) => Value): Value {
  const { onTick } = useRuntime().services.clock;
  return useSyncExternalStore(onTick, () => read(Date.now()));
}

/** The start of the present minute. */
export function useMinute(): Instant {
  return useClock((now) => now - (now % MINUTE));
}
