import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import { startOfDay } from 'date-fns/startOfDay';

import type { Instant } from '../model/records';
import { MINUTE } from './durations';

export { differenceInCalendarDays as calendarDaysBetween } from 'date-fns/differenceInCalendarDays';

/** Local midnight, `daysAhead` calendar days on. Days are 23 to 25 hours long. */
export function dayStart(instant: Instant, daysAhead = 0): Instant {
  return startOfDay(addDays(instant, daysAhead)).getTime();
}

/** A time that daylight saving skips moves forward; a repeated one is its first occurrence. */
export function atTimeOfDay(day: Instant, hours: number, minutes = 0): Instant {
  return set(day, { hours, minutes, seconds: 0, milliseconds: 0 }).getTime();
}

/** Minutes that the local clock is behind UTC. */
export function zoneOffset(instant: Instant): number {
  return new Date(instant).getTimezoneOffset();
}

/** A date whose UTC fields are the local clock's reading at `instant`. */
export function localReading(instant: Instant): Date {
  return new Date(instant - zoneOffset(instant) * MINUTE);
}

/** "2027-01-06T14:00:00", by the local clock. */
export function localStamp(instant: Instant): string {
  return localReading(instant).toISOString().slice(0, 19);
}
