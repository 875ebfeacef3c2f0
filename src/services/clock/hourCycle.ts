import { getCalendars } from 'expo-localization';

/** A phone's 24-hour switch is not part of its locale. Undefined leaves it to the locale. */
export function uses24HourClock(): boolean | undefined {
  return getCalendars()[0]?.uses24hourClock ?? undefined;
}
