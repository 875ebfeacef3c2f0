import type { LiveActivity } from '../../src/services/types';

/** Only iOS has live activities. */
export function createNativeLiveActivity(): LiveActivity | null {
  return null;
}
