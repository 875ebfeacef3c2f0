import {
  RECORD_LISTS,
  type Progress,
  type RecordList,
} from '../domain/copies/progress';
import { DOUBT_LASTS_MS, LONG_SESSION_MS } from '../domain/model/doubts';
import {
  DEFAULT_SETTINGS,
  UNFINISHED_STATUSES,
  type Instant,
  type Records,
  type Settings,
} from '../domain/model/records';
import {
  applyChange,
  EMPTY_WORKSPACE,
  type Workspace,
} from '../domain/model/workspace';
import type { Sql } from './sql';
import * as tables from './tables';
import type { Table } from './tables';

const ROWS_PER_PAGE = 5000;

const DELETED_TASK_IDS = "(SELECT id FROM tasks WHERE status = 'deleted')";
export const LIVE_SESSION = `taskId NOT IN ${DELETED_TASK_IDS}`;
export const LIVE_SWITCH = `fromTaskId NOT IN ${DELETED_TASK_IDS} AND toTaskId NOT IN ${DELETED_TASK_IDS}`;

const UNFINISHED_TASK = `status IN ('${UNFINISHED_STATUSES.join("', '")}') AND letGoAt IS NULL`;
const LATEST_SWITCH =
  'rowid = (SELECT rowid FROM switches ORDER BY at DESC, rowid DESC LIMIT 1)';
const OPEN_OR_DOUBTFUL = `endedAt IS NULL OR (endedAt > ? AND (endedAt - startedAt >= ${LONG_SESSION_MS} OR sleeps IS NOT NULL))`;

async function readSettings(sql: Sql): Promise<Settings> {
  const [row] = await tables.settings.select(sql);
  if (!row) return DEFAULT_SETTINGS;
  const { id, ...settings } = row;
  return settings;
}

export async function readWorkspace(
  sql: Sql,
  now: Instant,
): Promise<Workspace> {
  const since = [now - DOUBT_LASTS_MS];
  const [tasks, sessions, switches, settings] = await Promise.all([
    tables.tasks.select(
      sql,
      `${UNFINISHED_TASK} OR id IN (SELECT taskId FROM sessions WHERE ${OPEN_OR_DOUBTFUL})`,
      since,
    ),
    tables.sessions.select(sql, OPEN_OR_DOUBTFUL, since),
    tables.switches.select(sql, LATEST_SWITCH),
    readSettings(sql),
  ]);
  return applyChange(EMPTY_WORKSPACE, { tasks, sessions, switches, settings });
}

/** Every record, but for deleted tasks and those that refer to them. */
export async function readRecords(
  sql: Sql,
  report: Progress,
): Promise<Records> {
  const [last] = await sql.query<Record<RecordList, number | null>>(
    `SELECT ${RECORD_LISTS.map((name) => `(SELECT max(rowid) FROM ${name}) AS ${name}`)}`,
  );
  const total = RECORD_LISTS.reduce(
    (sum, name) => sum + (last?.[name] ?? 0),
    0,
  );
  let done = 0;

  async function readAll<Row>(
    name: RecordList,
    table: Table<Row>,
    where: string,
  ): Promise<Row[]> {
    const pages = [];
    const end = last?.[name] ?? 0;
    for (let after = 0; after < end; after += ROWS_PER_PAGE) {
      await report((done + after) / total);
      pages.push(
        await table.select(
          sql,
          `rowid > ?1 AND rowid <= ?1 + ${ROWS_PER_PAGE} AND ${where}`,
          [after],
        ),
      );
    }
    done += end;
    return pages.flat();
  }

  return {
    tasks: await readAll('tasks', tables.tasks, "+status != 'deleted'"),
    sessions: await readAll('sessions', tables.sessions, LIVE_SESSION),
    switches: await readAll('switches', tables.switches, LIVE_SWITCH),
    settings: await readSettings(sql),
  };
}

export async function hasTasks(sql: Sql): Promise<boolean> {
  return (await sql.query('SELECT 1 FROM tasks LIMIT 1')).length > 0;
}

export async function readMegabytes(sql: Sql): Promise<number> {
  const [row] = await sql.query<{ bytes: number }>(
    'SELECT page_count * page_size AS bytes FROM pragma_page_count, pragma_page_size',
  );
  return (row?.bytes ?? 0) / 1e6;
}

export async function countTasks(sql: Sql): Promise<number> {
  const [row] = await sql.query<{ count: number }>(
    "SELECT count(*) AS count FROM tasks WHERE status != 'deleted'",
  );
  return row?.count ?? 0;
}

export interface FinishedTask {
  position: number;
  title: string;
  completedAt: Instant;
}

/** A page of finished tasks stored before `position`, latest first. */
export function readFinished(
  sql: Sql,
  position: number,
  count: number,
): Promise<FinishedTask[]> {
  return sql.query(
    `SELECT rowid AS position, title, completedAt FROM tasks
     WHERE rowid < ? AND +status = 'done' ORDER BY rowid DESC LIMIT ?`,
    [position, count],
  );
}
