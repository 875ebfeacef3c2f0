import type { Instant } from '../model/records';
import { Refusal } from '../model/refusal';
import { atTimeOfDay, dayStart, zoneOffset } from '../time/calendar';
import { DAY, HOUR, MINUTE } from '../time/durations';

/** A time not yet saved. A relative one counts from the moment of saving. */
export type DueChoice = { at: Instant } | { inMs: number };

export interface QuickChoice {
  label: string;
  due: DueChoice;
}

export const PART_OF_DAY_HOURS = {
  morning: 9,
  afternoon: 15,
  evening: 18,
  night: 20,
};
export const SNOOZE: QuickChoice = {
  label: 'In 15 min',
  due: { inMs: 15 * MINUTE },
};
export const PAST_TIME_MESSAGE = 'That time has passed. Pick a later one.';

export function resolveDue(due: DueChoice, now: Instant): Instant {
  if ('inMs' in due) return now + due.inMs;
  if (due.at > now) return due.at;
  // In the hour that daylight saving repeats, the same clock reading comes round again.
  const repeat =
    due.at + (zoneOffset(due.at + DAY) - zoneOffset(due.at)) * MINUTE;
  return repeat > now && zoneOffset(repeat) !== zoneOffset(due.at)
    ? repeat
    : due.at;
}

export function isAhead(due: DueChoice, now: Instant): boolean {
  return resolveDue(due, now) > now;
}

export function requireFuture(due: DueChoice, now: Instant): Instant {
  if (!isAhead(due, now)) throw new Refusal(PAST_TIME_MESSAGE);
  return resolveDue(due, now);
}

export function quickChoices(now: Instant): QuickChoice[] {
  const { evening, morning } = PART_OF_DAY_HOURS;
  return [
    SNOOZE,
    { label: 'In 1 hour', due: { inMs: HOUR } },
    { label: 'This evening', due: { at: atTimeOfDay(now, evening) } },
    {
      label: 'Tomorrow morning',
      due: { at: atTimeOfDay(dayStart(now, 1), morning) },
    },
  ].filter(({ due }) => isAhead(due, now));
}

/** Where a picker starts. */
export const nextWholeHour = (now: Instant): Instant =>
  new Date(now + HOUR).setMinutes(0, 0, 0);
