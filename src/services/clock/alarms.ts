import type { Instant } from '../../domain/model/records';
import { DAY } from '../../domain/time/durations';

// setTimeout fires at once when asked to wait past 24.8 days.
const LONGEST_WAIT_MS = 20 * DAY;

interface Alarm {
  at: Instant;
  ring: () => void;
  timer?: ReturnType<typeof setTimeout>;
}

export interface Alarms {
  /** Calls `ring` once, when the wall clock reaches `at` and never before. Gives the way to cancel. */
  wakeAt(at: Instant, ring: () => void): () => void;
  ringPassed(): void;
}

export function createAlarms(): Alarms {
  const alarms = new Set<Alarm>();

  function remove(alarm: Alarm): void {
    clearTimeout(alarm.timer);
    alarms.delete(alarm);
  }

  function ringPassed(): void {
    const now = Date.now();
    for (const alarm of alarms) {
      if (alarm.at > now) continue;
      remove(alarm);
      alarm.ring();
    }
  }

  // One timer each, because a hidden tab runs repeating timers only once a minute.
  function arm(alarm: Alarm): void {
    alarm.timer = setTimeout(
      () => {
        ringPassed();
        if (alarms.has(alarm)) arm(alarm);
      },
      Math.min(alarm.at - Date.now(), LONGEST_WAIT_MS),
    );
  }

  return {
    wakeAt(at, ring) {
      const alarm = { at, ring };
      alarms.add(alarm);
      arm(alarm);
      return () => remove(alarm);
    },
    ringPassed,
  };
}
