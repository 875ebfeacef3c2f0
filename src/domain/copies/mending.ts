import type { Instant, Records, Session } from '../model/records';
import { Refusal } from '../model/refusal';
import { MINUTE } from '../time/durations';
import { overlay, withTotals } from '../timer/totals';

/** Two devices' clocks can differ by this much. */
const MOST_AHEAD_MS = 10 * MINUTE;

export interface MendedCopy {
  records: Records;
  /** How many sessions were shortened. */
  mended: number;
}

const STAMPS = {
  tasks: ['createdAt', 'completedAt', 'parkedAt', 'keptAt', 'letGoAt'],
  sessions: ['keptAt'],
  switches: ['at', 'returnedAt'],
} as const;

function upTo<Stamp extends string, Row extends Record<Stamp, Instant | null>>(
  now: Instant,
  rows: Row[],
  stamps: readonly Stamp[],
): Row[] {
  return rows.map((row) =>
    stamps.reduce(
      (kept, name) =>
        (row[name] ?? 0) > now ? { ...kept, [name]: now } : kept,
      row,
    ),
  );
}

/** A switch in the future would stand in front of every new one, and other times there would pass for a clock set back. */
export function withNothingAhead(records: Records, now: Instant): Records {
  return {
    ...records,
    tasks: upTo(now, records.tasks, STAMPS.tasks),
    sessions: upTo(now, records.sessions, STAMPS.sessions),
    switches: upTo(now, records.switches, STAMPS.switches),
  };
}

/** Shortens sessions that overlap or run a little past now, so that no time counts twice. */
export function mendSessions(records: Records, now: Instant): MendedCopy {
  const shortened: Session[] = [];
  let taken = -Infinity;
  const inOrder = [...records.sessions].sort(
    (a, b) => a.startedAt - b.startedAt || (a.endedAt ?? 0) - (b.endedAt ?? 0),
  );
  for (const session of inOrder) {
    const end = session.endedAt ?? session.startedAt;
    if (end > now + MOST_AHEAD_MS)
      throw new Refusal(
        'That copy has time that lies in the future. Check this device’s date and time, then try again.',
      );
    const startedAt = Math.min(Math.max(session.startedAt, taken), now);
    const endedAt = Math.min(Math.max(end, startedAt), now);
    taken = endedAt;
    if (startedAt !== session.startedAt || endedAt !== end)
      shortened.push({ ...session, startedAt, endedAt });
  }
  if (shortened.length === 0) return { records, mended: 0 };
  const sessions = overlay(records.sessions, shortened);
  return {
    records: {
      ...records,
      sessions,
      tasks: withTotals(records.tasks, sessions),
    },
    mended: shortened.length,
  };
}
