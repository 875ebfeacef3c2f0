import type {
  ClockMemory,
  Session,
  Settings,
  Switch,
  Task,
} from '../domain/model/records';
import { queryJson, type Sql, type SqlValue } from './sql';

export interface Table<Row> {
  /** In the order that the rows were first written. */
  select(sql: Sql, where?: string, params?: SqlValue[]): Promise<Row[]>;
  /** Inserts or updates by id, in order. */
  save(sql: Sql, rows?: Row[]): Promise<void>;
  /** Quicker, for rows known to be new. */
  add(sql: Sql, rows: Row[]): Promise<void>;
}

const AS_JSON = {
  value: (column: string) => column,
  flag: (column: string) => `json(iif(${column}, 'true', 'false'))`,
  list: (column: string) => `json(${column})`,
};

/** Rows cross as one JSON value, both ways. */
function table<Row>(
  name: string,
  kinds: Record<keyof Row, keyof typeof AS_JSON>,
): Table<Row> {
  const columns = Object.keys(kinds) as (keyof Row & string)[];
  const fields = columns.map(
    (column) => `'${column}', ${AS_JSON[kinds[column]](column)}`,
  );
  const updates = columns
    .filter((column) => column !== 'id')
    .map((column) => `${column} = excluded.${column}`);
  // OFFSET has each row parsed once, not once a column. OR FAIL spares a journal for the statement, since any error rolls back the whole transaction.
  const insert = `INSERT OR FAIL INTO ${name} (${columns})
    SELECT ${columns.map((_, index) => `row ->> '$[${index}]'`)}
    FROM (SELECT jsonb(value) AS row FROM json_each(?) LIMIT -1 OFFSET 0)`;
  const upsert = `${insert} WHERE true ON CONFLICT (id) DO UPDATE SET ${updates}`;
  const writer =
    (statement: string): Table<Row>['save'] =>
    async (sql, rows = []) => {
      const values = rows.map((row) => columns.map((column) => row[column]));
      if (rows.length > 0) await sql.query(statement, [JSON.stringify(values)]);
    };

  return {
    select: (sql, where = 'true', params = []) =>
      queryJson<Row>(
        sql,
        `json_object(${fields})`,
        `(SELECT * FROM ${name} WHERE ${where} ORDER BY +rowid)`,
        params,
      ),
    save: writer(upsert),
    add: writer(insert),
  };
}

export const tasks = table<Task>('tasks', {
  id: 'value',
  title: 'value',
  status: 'value',
  createdAt: 'value',
  firstStartedAt: 'value',
  completedAt: 'value',
  parkedAt: 'value',
  dueAt: 'value',
  dueNotificationId: 'value',
  accumulatedMs: 'value',
  source: 'value',
  note: 'value',
  notedAtMs: 'value',
  letGoAt: 'value',
  keptAt: 'value',
  dueAnsweredAt: 'value',
  dueCountedFrom: 'value',
  dueSnoozedFrom: 'value',
  dueNotified: 'flag',
});

export const sessions = table<Session>('sessions', {
  id: 'value',
  taskId: 'value',
  startedAt: 'value',
  endedAt: 'value',
  endReason: 'value',
  keptAt: 'value',
  sleeps: 'list',
});

export const switches = table<Switch>('switches', {
  id: 'value',
  fromTaskId: 'value',
  toTaskId: 'value',
  at: 'value',
  returnNotificationId: 'value',
  returnedAt: 'value',
  nudgeDismissed: 'flag',
  nudgeNotified: 'flag',
});

export const settings = table<Settings & { id: 1 }>('settings', {
  id: 'value',
  returnRemindersOn: 'flag',
  returnDelaySec: 'value',
  dueRemindersOn: 'flag',
  liveActivityOn: 'flag',
});

export const clock = table<ClockMemory & { id: 1 }>('clock', {
  id: 'value',
  seenAt: 'value',
  jumps: 'list',
});
