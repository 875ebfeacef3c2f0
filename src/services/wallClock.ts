import { DAY, SECOND } from '../domain/durations';
import type { Instant } from '../domain/records';

// setTimeout fires at once when asked to wait past 24.8 days.
const LONGEST_WAIT_MS = 20 * DAY;
const SWEEP_MS = 15 * SECOND;

interface Alarm {
  at: Instant;
  ring: () => void;
  timer?: ReturnType<typeof setTimeout>;
}

const alarms = new Set<Alarm>();
let sweep: ReturnType<typeof setInterval> | undefined;

function remove(alarm: Alarm): void {
  clearTimeout(alarm.timer);
  alarms.delete(alarm);
  if (alarms.size === 0) clearInterval(sweep);
}

/** Timers stand still while a computer sleeps, so the wall clock is also read now and then. */
export function ringPassedAlarms(): void {
  for (const alarm of alarms) {
    if (alarm.at > Date.now()) continue;
    remove(alarm);
    alarm.ring();
  }
}

// One timer each, because a hidden tab runs repeating timers only once a minute.
function arm(alarm: Alarm): void {
  alarm.timer = setTimeout(
    () => {
      ringPassedAlarms();
      if (alarms.has(alarm)) arm(alarm);
    },
    Math.min(alarm.at - Date.now(), LONGEST_WAIT_MS),
  );
}

/** Calls `ring` once, when the wall clock reaches `at` and never before. Gives the way to cancel. */
export function wakeAt(at: Instant, ring: () => void): () => void {
  const alarm = { at, ring };
  if (alarms.size === 0) sweep = setInterval(ringPassedAlarms, SWEEP_MS);
  alarms.add(alarm);
  arm(alarm);
  return () => remove(alarm);
}
