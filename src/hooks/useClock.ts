import { useSyncExternalStore } from 'react';

import { MINUTE } from '../domain/durations';
import type { Instant } from '../domain/records';
import { onTick } from '../services/ticker';

/** Redraws only when what `read` makes of the time changes. */
export function useClock<Value>(read: (now: Instant) => Value): Value {
  return useSyncExternalStore(onTick, () => read(Date.now()));
}

/** The start of the present minute. */
export function useMinute(): Instant {
  return useClock((now) => now - (now % MINUTE));
}
