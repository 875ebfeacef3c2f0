import type { LiveActivity } from '../types';

/** Only iOS has one. */
export function createDynamicIsland(): LiveActivity | null {
  return null;
}
