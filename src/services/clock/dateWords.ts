import type { Instant } from '../../domain/model/records';
import { calendarDaysBetween, localReading } from '../../domain/time/calendar';
import { uses24HourClock } from './hourCycle';

const formats = new Map<string, Intl.DateTimeFormat>();

// Formats are slow to make and keep the zone they were made in, so each reads the local clock as UTC.
function format(instant: Instant, options: Intl.DateTimeFormatOptions): string {
  const key = JSON.stringify(options);
  const formatter =
    formats.get(key) ??
    new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' });
  formats.set(key, formatter);
  return formatter.format(localReading(instant));
}

function hourOptions(): Intl.DateTimeFormatOptions {
  const is24Hour = uses24HourClock();
  return is24Hour === undefined
    ? { hour: 'numeric' }
    : { hour: 'numeric', hourCycle: is24Hour ? 'h23' : 'h12' };
}

export const formatHour = (at: Instant): string => format(at, hourOptions());

export const formatTime = (at: Instant): string =>
  format(at, { ...hourOptions(), minute: '2-digit' });

export const formatShortDate = (at: Instant): string =>
  format(at, { day: 'numeric', month: 'short' });

function formatDate(at: Instant, now: Instant): string {
  const isThisYear = new Date(at).getFullYear() === new Date(now).getFullYear();
  return format(at, {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    year: isThisYear ? undefined : 'numeric',
  });
}

/** "Thu 7 Jan, 3:00 PM". */
export function formatDateTime(at: Instant, now: Instant): string {
  return `${formatDate(at, now)}, ${formatTime(at)}`;
}

/** "today", "yesterday", "Thu 7 Jan". */
export function formatPastDay(at: Instant, now: Instant): string {
  return (
    ['today', 'yesterday'][calendarDaysBetween(now, at)] ?? formatDate(at, now)
  );
}

/** "1:00 PM", "yesterday 1:00 PM", "Mon 4 Jan, 1:00 PM". */
export function formatPastTime(at: Instant, now: Instant): string {
  const prefix = ['', 'yesterday '][calendarDaysBetween(now, at)];
  return prefix === undefined
    ? formatDateTime(at, now)
    : prefix + formatTime(at);
}

/** "Today 4:30 PM", "Tomorrow 9:00 AM", "Mon 11 Jan, 9:00 AM", "Was due 1:00 PM". */
export function formatDue(at: Instant, now: Instant): string {
  if (at <= now) return `Was due ${formatPastTime(at, now)}`;
  return formatDayAndTime(at, now);
}

const nearDay = (at: Instant, now: Instant) =>
  ['Yesterday', 'Today', 'Tomorrow'][calendarDaysBetween(at, now) + 1];

/** "Yesterday", "Today", "Thu 7 Jan". */
export function formatDay(at: Instant, now: Instant): string {
  return nearDay(at, now) ?? formatDate(at, now);
}

/** "Today 4:30 PM", "Mon 11 Jan, 9:00 AM". */
export function formatDayAndTime(at: Instant, now: Instant): string {
  const day = nearDay(at, now);
  return day ? `${day} ${formatTime(at)}` : formatDateTime(at, now);
}

/** Whether the locale reads 3/4 as the third of April. */
export function isDayFirst(): boolean {
  const written = format(Date.UTC(2000, 10, 22, 12), {
    day: 'numeric',
    month: 'numeric',
    numberingSystem: 'latn',
  });
  return written.indexOf('2') < written.indexOf('11');
}
