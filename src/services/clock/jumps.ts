import { SECOND } from '../../domain/time/durations';

const TOLERANCE_MS = 5 * SECOND;

export interface JumpWatch {
  /** How far the wall clock has been set back, less what has been settled. */
  setBackMs(): number;
  settle(ms: number): void;
}

/** Compares the wall clock with one that cannot be set. Sleep only ever moves the wall clock ahead. */
export function createJumpWatch(): JumpWatch {
  const offset = () => Date.now() - performance.now();
  let lastOffset = offset();
  let pendingMs = 0;
  return {
    setBackMs() {
      const drop = lastOffset - offset();
      lastOffset -= drop;
      if (drop > TOLERANCE_MS) pendingMs += Math.round(drop);
      return pendingMs;
    },
    settle(ms) {
      pendingMs -= ms;
    },
  };
}
