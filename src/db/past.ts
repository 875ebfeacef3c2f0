import type { Past } from '../domain/model/past';
import type { Instant } from '../domain/model/records';
import { LIVE_SESSION } from './reads';
import type { Sql } from './sql';
import * as tables from './tables';

const IN_LIST = 'IN (SELECT value FROM json_each(?1))';
const anyFrom = (columns: string[]) =>
  columns.map((column) => `${column} >= ?1`).join(' OR ');

const TASK_STAMPS = [
  'createdAt',
  'completedAt',
  'parkedAt',
  'keptAt',
  'letGoAt',
  'dueAnsweredAt',
  'dueCountedFrom',
];

const LAST_LULL_END = `
  WITH spans (begins, ends) AS (
    SELECT startedAt, coalesce(endedAt, ?2) FROM sessions
    UNION ALL SELECT at, at FROM switches
    ${TASK_STAMPS.map((column) => `UNION ALL SELECT ${column}, ${column} FROM tasks WHERE ${column} IS NOT NULL`).join(' ')}
    UNION ALL SELECT ?2, ?2)
  SELECT max(begins) AS at
  FROM (SELECT begins, max(ends) OVER (ORDER BY begins ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING) AS before FROM spans)
  WHERE begins <= ?2 AND (before IS NULL OR begins - before > ?1)`;

const nearestEnd = (side: string, order: string) =>
  `(SELECT endedAt FROM sessions WHERE endedAt ${side} AND endedAt > startedAt AND ${LIVE_SESSION} ORDER BY endedAt ${order} LIMIT 1)`;

export function readPast(sql: Sql): Past {
  return {
    tasks: (ids) =>
      tables.tasks.select(sql, `id ${IN_LIST}`, [JSON.stringify(ids)]),
    session: async (id) =>
      (await tables.sessions.select(sql, 'id = ?', [id]))[0],
    sessionsOf: (taskIds) =>
      tables.sessions.select(sql, `taskId ${IN_LIST}`, [
        JSON.stringify(taskIds),
      ]),

    async around({ id, startedAt, endedAt }) {
      const [ends] = await sql.query<{
        before: Instant | null;
        after: Instant | null;
      }>(
        `SELECT ${nearestEnd('<= ?1', 'DESC')} AS before, ${nearestEnd('> ?2', 'ASC')} AS after`,
        [startedAt, endedAt],
      );
      const to = ends?.after ?? Number.MAX_SAFE_INTEGER;
      const found = await tables.sessions.select(
        sql,
        'endedAt BETWEEN ? AND ? OR endedAt IS NULL',
        [ends?.before ?? Number.MIN_SAFE_INTEGER, to],
      );
      const sessions = found.filter(
        (other) => other.id !== id && other.startedAt < to,
      );
      const from = sessions.reduce(
        (earliest, other) => Math.min(earliest, other.startedAt),
        startedAt,
      );
      return {
        sessions,
        switches: await tables.switches.select(sql, 'at BETWEEN ? AND ?', [
          from,
          to,
        ]),
      };
    },

    since: async (at) => ({
      tasks: await tables.tasks.select(
        sql,
        anyFrom([...TASK_STAMPS, 'dueAt']),
        [at],
      ),
      sessions: await tables.sessions.select(
        sql,
        'endedAt >= ? OR endedAt IS NULL',
        [at],
      ),
      switches: await tables.switches.select(
        sql,
        anyFrom(['at', 'returnedAt']),
        [at],
      ),
    }),

    lastLullEnd: async (ms, now) =>
      (await sql.query<{ at: Instant }>(LAST_LULL_END, [ms, now]))[0]?.at ??
      now,

    async clock() {
      const [row] = await sql.query<{
        seenAt: Instant | null;
        jumps: string | null;
      }>(`
        SELECT max(at) AS seenAt, (SELECT jumps FROM clock) AS jumps FROM (
          SELECT seenAt AS at FROM clock
          UNION ALL SELECT max(endedAt) FROM sessions
          UNION ALL SELECT startedAt FROM sessions WHERE endedAt IS NULL
          UNION ALL SELECT max(completedAt) FROM tasks WHERE status = 'done'
          UNION ALL SELECT max(parkedAt) FROM tasks WHERE status = 'parked')`);
      return {
        seenAt: row?.seenAt ?? null,
        jumps: JSON.parse(row?.jumps ?? '[]'),
      };
    },
  };
}
