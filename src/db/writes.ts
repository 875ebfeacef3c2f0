import type { Change } from '../domain/rule';
import type { Workspace } from '../domain/workspace';
import { readWorkspace } from './reads';
import { inTransaction, type Sql } from './sql';
import * as tables from './tables';

async function write(
  sql: Sql,
  { tasks, sessions, switches, settings, returned }: Change,
): Promise<void> {
  await tables.tasks.save(sql, tasks);
  await tables.sessions.save(sql, sessions);
  await tables.switches.save(sql, switches);
  await tables.settings.save(sql, settings && [{ id: 1, ...settings }]);
  if (returned) {
    await sql.query(
      'UPDATE switches SET returnedAt = ? WHERE fromTaskId = ? AND returnedAt IS NULL',
      [returned.at, returned.taskId],
    );
  }
}

export function saveChange(sql: Sql, change: Change): Promise<void> {
  return inTransaction(sql, () => write(sql, change));
}

/** Reads the new workspace before committing, so the screen and the file cannot part ways. */
export function replaceRecords(sql: Sql, records: Change): Promise<Workspace> {
  return inTransaction(sql, async () => {
    // Random ids touch index pages all over the file, so for this job they are kept in memory.
    await sql.exec('PRAGMA cache_size = -131072');
    await sql.exec(
      'DELETE FROM switches; DELETE FROM sessions; DELETE FROM tasks; DELETE FROM settings',
    );
    await write(sql, records);
    await sql.exec('PRAGMA cache_size = -2000');
    return readWorkspace(sql);
  });
}
