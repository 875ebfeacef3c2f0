import type { ReactNode } from 'react';

import { formatClock } from '../domain/time/durations';
import { useElapsed } from '../hooks/useElapsed';

/** Bare text for inside a `Text`, so that a tick redraws no styled component. */
export function ElapsedClock(): ReactNode {
  return useElapsed(formatClock);
}
