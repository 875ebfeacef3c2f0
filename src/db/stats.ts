import type { Instant } from '../domain/model/records';
import {
  chartStart,
  periodBounds,
  summarise,
  type Counts,
  type DayEntry,
  type Period,
  type Stats,
} from '../domain/stats/stats';
import { dayStart } from '../domain/time/calendar';
import { LIVE_SESSION, LIVE_SWITCH } from './reads';
import { queryJson, type Sql } from './sql';

export async function readStats(
  sql: Sql,
  period: Period,
  now: Instant,
): Promise<Stats> {
  const isToday = period === 'today';
  const within = (column: string) => `${column} >= ?1 AND ${column} < ?2`;
  // A task's accumulatedMs is the sum of its closed sessions, and there are far fewer tasks.
  const banked = isToday
    ? '0'
    : "SELECT total(accumulatedMs) FROM tasks WHERE status != 'deleted'";

  const [counts] = await sql.query<Counts>(
    `SELECT count(*) AS completed, count(firstStartedAt) AS timed, total(accumulatedMs) AS completedMs, (${banked}) AS bankedMs,
       (SELECT count(*) FROM tasks WHERE ${within('firstStartedAt')} AND status != 'deleted') AS started,
       (SELECT count(*) FROM switches WHERE ${within('at')} AND ${LIVE_SWITCH}) AS interruptions,
       EXISTS (SELECT 1 FROM tasks WHERE firstStartedAt < ?1 AND status != 'deleted')
         OR EXISTS (SELECT 1 FROM tasks WHERE status = 'done' AND completedAt < ?1) AS hasEarlier
     FROM tasks WHERE status = 'done' AND ${within('completedAt')}`,
    periodBounds(period, now),
  );
  const ends = await queryJson<[Instant, Instant | null]>(
    sql,
    'json_array(startedAt, endedAt)',
    `(SELECT * FROM (SELECT startedAt, endedAt FROM sessions WHERE endedAt > ? AND ${LIVE_SESSION} ORDER BY endedAt, startedAt)
      UNION ALL SELECT startedAt, endedAt FROM sessions WHERE endedAt IS NULL)`,
    [chartStart(period, now)],
  );
  const spans = ends.map(([startedAt, endedAt]) => ({ startedAt, endedAt }));
  // An aggregate always gives one row.
  return summarise(period, counts as Counts, spans, now);
}

/** Each task that was timed or finished on that day, in the order that they began. */
export async function readDay(
  sql: Sql,
  day: Instant,
  now: Instant,
): Promise<DayEntry[]> {
  // Sessions never overlap, so only the first to end after the day can reach back into it.
  const entries = await queryJson<DayEntry>(
    sql,
    `json_object('id', id, 'title', title, 'status', status, 'completedAt', completedAt,
       'ms', ms, 'parts', parts, 'from', begins, 'to', ends)`,
    `(SELECT taskId, total(ends - begins) AS ms, count(begins) AS parts, min(begins) AS begins, max(ends) AS ends
      FROM (
        SELECT taskId, max(startedAt, ?1) AS begins, min(coalesce(endedAt, ?3), ?2) AS ends FROM sessions
        WHERE startedAt < ?2 AND (endedAt IS NULL OR (endedAt > ?1
          AND endedAt <= coalesce((SELECT min(endedAt) FROM sessions WHERE endedAt > ?2), ?2)))
        UNION ALL SELECT id, NULL, NULL FROM tasks WHERE status = 'done' AND completedAt >= ?1 AND completedAt < ?2)
      GROUP BY taskId)
     JOIN tasks ON id = taskId WHERE status != 'deleted'`,
    [day, dayStart(day, 1), now],
  );
  const began = ({ from, completedAt }: DayEntry) => from ?? completedAt ?? 0;
  return entries.sort((a, b) => began(a) - began(b));
}
