import { LEAST_JUMP_MS } from '../../domain/clock/healing';
import { LEAST_SLEEP_MS } from '../../domain/model/doubts';
import type { ClockJump, Instant, Stretch } from '../../domain/model/records';

export interface Habits {
  /** A computer's app keeps watch out of sight. A phone's is simply not run. */
  isComputer: boolean;
  /** Asked at each reading: would a long silence from now on mean sleep? */
  hearsSleepAsSilence(): boolean;
}

export const PHONE_HABITS: Habits = {
  isComputer: false,
  hearsSleepAsSilence: () => false,
};

export type ClockEvent = { jump: ClockJump } | { sleep: Stretch };

export interface JumpWatch {
  /** Reads the clock, and gives what has happened to it and not been settled, oldest first. */
  pending(): readonly ClockEvent[];
  settle(event: ClockEvent): void;
  /** The time, which never steps back but by a jump that is reported. */
  now(): Instant;
}

/** Compares the wall clock with one that cannot be set. Some systems stop that one in sleep, and some do not. */
export function createJumpWatch(
  { isComputer, hearsSleepAsSilence }: Habits,
  isOnScreen: () => boolean,
): JumpWatch {
  const read = () => ({
    wall: Date.now(),
    steady: performance.now(),
    isWatching: isComputer || isOnScreen(),
    isListening: hearsSleepAsSilence(),
  });
  let last = read();
  let latest = last.wall;
  let events: ClockEvent[] = [];

  return {
    pending() {
      const next = read();
      const expected = Math.max(
        latest,
        Math.round(last.wall + next.steady - last.steady),
      );
      const ms = next.wall - expected;
      if (Math.abs(ms) > LEAST_JUMP_MS) {
        events = [
          ...events,
          {
            jump: {
              from: expected,
              ms,
              isMeasured: ms < 0 || (last.isWatching && next.isWatching),
            },
          },
        ];
        latest = next.wall;
      } else if (last.isListening && next.wall - last.wall >= LEAST_SLEEP_MS) {
        events = [
          ...events,
          { sleep: { startedAt: last.wall, endedAt: next.wall } },
        ];
      }
      latest = Math.max(latest, next.wall);
      last = next;
      return events;
    },
    settle: (settled) => (events = events.filter((event) => event !== settled)),
    now: () => latest,
  };
}
