import { DAY } from '../../domain/time/durations';

const MORE_THAN_CACHED = 64;
const FIRST_PROBE = Date.UTC(2001, 0, 1);
/** Hermes joins dates that are up to 19 days apart into one cached span. */
const PROBE_GAP_MS = 45 * DAY;

/**
 * Hermes keeps 32 spans of known offset, and asks the system only about a date
 * outside them. Distant dates push them all out, so a new zone is seen.
 */
export function refreshTimeZone(): void {
  for (let probe = 0; probe < MORE_THAN_CACHED; probe++)
    new Date(FIRST_PROBE + probe * PROBE_GAP_MS).getTimezoneOffset();
}
