import type { Change } from '../domain/model/change';
import { applyChange, type Workspace } from '../domain/model/workspace';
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

async function replaceEverything(sql: Sql, records: Change): Promise<void> {
  // Random ids touch index pages all over the file, so for this job they are kept in memory.
  await sql.exec('PRAGMA cache_size = -131072');
  await sql.exec(
    'DELETE FROM switches; DELETE FROM sessions; DELETE FROM tasks; DELETE FROM settings',
  );
  await write(sql, records);
  await sql.exec('PRAGMA cache_size = -2000');
}

/** Gives the workspace as it now is. It is known before the commit, so the screen and the file cannot part ways. */
export function saveChange(
  sql: Sql,
  before: Workspace,
  change: Change,
): Promise<Workspace> {
  return inTransaction(sql, async () => {
    if (change.replacesEverything) {
      await replaceEverything(sql, change);
      return readWorkspace(sql);
    }
    await write(sql, change);
    return applyChange(before, change);
  });
}
