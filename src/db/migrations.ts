import { DamageError } from './damage';
import { inTransaction, type Sql } from './sql';

/** Entry n takes a database from version n to n + 1. Released entries never change. */
const MIGRATIONS = [
  `
  CREATE TABLE tasks (
    id TEXT NOT NULL PRIMARY KEY,
    title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 120),
    status TEXT NOT NULL CHECK (status IN ('backlog', 'active', 'paused', 'parked', 'done', 'deleted')),
    createdAt INTEGER NOT NULL,
    firstStartedAt INTEGER,
    completedAt INTEGER,
    parkedAt INTEGER,
    dueAt INTEGER,
    dueNotificationId TEXT,
    accumulatedMs INTEGER NOT NULL CHECK (accumulatedMs >= 0),
    source TEXT NOT NULL CHECK (source IN ('typed', 'backlog')),
    note TEXT,
    keptAt INTEGER,
    dueSeen INTEGER NOT NULL
  ) STRICT;
  CREATE UNIQUE INDEX one_current_task ON tasks ((1)) WHERE status IN ('active', 'paused');
  CREATE INDEX tasks_by_status ON tasks (status, completedAt, accumulatedMs);
  CREATE INDEX tasks_by_start ON tasks (firstStartedAt, status);

  CREATE TABLE sessions (
    id TEXT NOT NULL PRIMARY KEY,
    taskId TEXT NOT NULL REFERENCES tasks,
    startedAt INTEGER NOT NULL,
    endedAt INTEGER CHECK (endedAt >= startedAt),
    endReason TEXT CHECK (endReason IN ('switch', 'done', 'pause', 'resume_other', 'deleted')),
    kept INTEGER NOT NULL
  ) STRICT;
  CREATE UNIQUE INDEX one_open_session ON sessions ((1)) WHERE endedAt IS NULL;
  CREATE INDEX sessions_by_end ON sessions (endedAt);

  CREATE TABLE switches (
    id TEXT NOT NULL PRIMARY KEY,
    fromTaskId TEXT NOT NULL REFERENCES tasks,
    toTaskId TEXT NOT NULL REFERENCES tasks,
    at INTEGER NOT NULL,
    returnNotificationId TEXT,
    returnedAt INTEGER,
    nudgeDismissed INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX switches_by_time ON switches (at);
  CREATE INDEX switches_awaiting_return ON switches (fromTaskId) WHERE returnedAt IS NULL;

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    returnRemindersOn INTEGER NOT NULL,
    returnDelaySec INTEGER NOT NULL,
    dueRemindersOn INTEGER NOT NULL,
    liveActivityOn INTEGER NOT NULL
  ) STRICT;
  `,
  `
  ALTER TABLE tasks ADD COLUMN dueAnsweredAt INTEGER;
  ALTER TABLE tasks ADD COLUMN dueCountedFrom INTEGER;
  ALTER TABLE tasks ADD COLUMN dueSnoozedFrom INTEGER;
  ALTER TABLE tasks ADD COLUMN dueNotified INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE tasks ADD COLUMN notedAtMs INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE tasks ADD COLUMN letGoAt INTEGER;
  UPDATE tasks SET notedAtMs = accumulatedMs WHERE note IS NOT NULL;
  UPDATE tasks SET dueAnsweredAt = dueAt WHERE dueSeen OR (status != 'backlog' AND dueAt <= unixepoch() * 1000);
  ALTER TABLE tasks DROP COLUMN dueSeen;

  DROP INDEX tasks_by_status;
  CREATE INDEX tasks_by_status ON tasks (status, completedAt, accumulatedMs, firstStartedAt);

  ALTER TABLE sessions ADD COLUMN keptAt INTEGER;
  ALTER TABLE sessions ADD COLUMN sleeps TEXT;
  -- Keep was offered at 12 hours, and a session of exactly that length was trimmed.
  UPDATE sessions SET keptAt = coalesce(endedAt, startedAt + 43200000) WHERE kept OR endedAt - startedAt = 43200000;
  ALTER TABLE sessions DROP COLUMN kept;
  CREATE INDEX sessions_by_task ON sessions (taskId);

  ALTER TABLE switches ADD COLUMN nudgeNotified INTEGER NOT NULL DEFAULT 0;
  UPDATE switches SET nudgeDismissed = 1 WHERE NOT nudgeDismissed AND rowid < (SELECT max(rowid) FROM switches);

  CREATE TABLE clock (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    seenAt INTEGER,
    jumps TEXT NOT NULL
  ) STRICT;
  `,
];

export class NewerDatabaseError extends Error {}

export const DATABASE_VERSION = MIGRATIONS.length;

export async function readVersion(sql: Sql): Promise<number> {
  const [row] = await sql.query<{ user_version: number }>(
    'PRAGMA user_version',
  );
  const version = row?.user_version ?? 0;
  if (version > DATABASE_VERSION) throw new NewerDatabaseError();
  if (version < 0) throw new DamageError();
  return version;
}

export async function migrate(
  sql: Sql,
  from: number,
  to = DATABASE_VERSION,
): Promise<void> {
  if (from === to) return;
  await inTransaction(sql, (transaction) =>
    transaction.exec(
      `${MIGRATIONS.slice(from, to).join('')} PRAGMA user_version = ${to}`,
    ),
  );
}
