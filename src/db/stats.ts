import type { Instant } from '../domain/model/records';
import {
  chartStart,
  periodBounds,
  summarise,
  type Counts,
  type Period,
  type Span,
  type Stats,
} from '../domain/stats/stats';
import { LIVE_SESSION, LIVE_SWITCH } from './reads';
import type { Sql } from './sql';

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
    `SELECT count(*) AS completed, total(accumulatedMs) AS completedMs, (${banked}) AS bankedMs,
       (SELECT count(*) FROM tasks WHERE ${within('firstStartedAt')} AND status != 'deleted') AS started,
       (SELECT count(*) FROM switches WHERE ${within('at')} AND ${LIVE_SWITCH}) AS interruptions
     FROM tasks WHERE status = 'done' AND ${within('completedAt')}`,
    periodBounds(period, now),
  );
  const spans = await sql.query<Span>(
    `SELECT startedAt, endedAt FROM sessions WHERE endedAt > ? AND ${LIVE_SESSION}
     UNION ALL SELECT startedAt, endedAt FROM sessions WHERE endedAt IS NULL`,
    [chartStart(period, now)],
  );
  // An aggregate always gives one row.
  return summarise(period, counts as Counts, spans, now);
}
