import { DAY, HOUR, MINUTE } from '../time/durations';
import type { Instant, Session, Stretch } from './records';

export const LONG_SESSION_MS = 4 * HOUR;
export const FORGOTTEN_SESSION_MS = 12 * HOUR;
export const LEAST_SLEEP_MS = 15 * MINUTE;
/** How long the question stays with a closed session. */
export const DOUBT_LASTS_MS = 7 * DAY;

/** The hours count afresh from the last Keep. */
const countedFrom = ({ startedAt, keptAt }: Session) =>
  Math.max(startedAt, keptAt ?? startedAt);

export function unvouchedMs(session: Session, now: Instant): number {
  return (session.endedAt ?? now) - countedFrom(session);
}

/** The latest sleep that is still within the session, and has not been answered for. */
export function sleepInDoubt(session: Session): Stretch | undefined {
  return session.sleeps
    ?.map(({ startedAt, endedAt }) => ({
      startedAt: Math.max(startedAt, countedFrom(session)),
      endedAt: Math.min(endedAt, session.endedAt ?? endedAt),
    }))
    .findLast(
      ({ startedAt, endedAt }) => endedAt - startedAt >= LEAST_SLEEP_MS,
    );
}

/** When the session became doubtful, or will if it runs on. Null if it closed with no doubt. */
export function doubtFrom(session: Session): Instant | null {
  const longFrom = countedFrom(session) + LONG_SESSION_MS;
  return (
    sleepInDoubt(session)?.endedAt ??
    (longFrom <= (session.endedAt ?? Infinity) ? longFrom : null)
  );
}
