import {
  inBatches,
  type Progress,
  type RecordList,
} from '../domain/copies/progress';
import { isOnlyClock, type Change } from '../domain/model/change';
import type { Instant } from '../domain/model/records';
import { applyChange, type Workspace } from '../domain/model/workspace';
import { readWorkspace } from './reads';
import type { Sql } from './sql';
import * as tables from './tables';
import type { Table } from './tables';

const LISTS: Record<RecordList, Table<unknown>> = tables;

async function write(
  sql: Sql,
  change: Change,
  report?: Progress,
): Promise<void> {
  const { settings, returned, removedSessionIds = [], clock } = change;
  if (removedSessionIds.length > 0)
    await sql.query(
      'DELETE FROM sessions WHERE id IN (SELECT value FROM json_each(?))',
      [JSON.stringify(removedSessionIds)],
    );
  const how = change.replacesEverything ? 'add' : 'save';
  await inBatches(change, report, (name, batch) =>
    LISTS[name][how](sql, batch),
  );
  await tables.settings.save(sql, settings && [{ id: 1, ...settings }]);
  await tables.clock.save(sql, clock && [{ id: 1, ...clock }]);
  if (returned)
    await sql.query(
      'UPDATE switches SET returnedAt = ? WHERE fromTaskId = ? AND returnedAt IS NULL',
      [returned.at, returned.taskId],
    );
}

export async function replaceEverything(
  sql: Sql,
  records: Change,
  report?: Progress,
): Promise<void> {
  // An index is far quicker to build at the end than to keep up row by row.
  const indexes = await sql.query<{ name: string; sql: string }>(
    "SELECT name, sql FROM sqlite_schema WHERE type = 'index' AND sql IS NOT NULL",
  );
  await sql.exec(`${indexes.map(({ name }) => `DROP INDEX ${name};`).join('')}
    DELETE FROM switches; DELETE FROM sessions; DELETE FROM tasks; DELETE FROM settings; DELETE FROM clock`);
  await write(sql, { ...records, replacesEverything: true }, report);
  await report?.(1);
  await sql.exec(indexes.map((index) => `${index.sql};`).join(''));
}

/** Gives the workspace as it now is. It is known before the commit, so the screen and the file cannot part ways. */
export async function saveChange(
  transaction: Sql,
  before: Workspace,
  change: Change,
  now: Instant,
  report?: Progress,
): Promise<Workspace> {
  if (change.replacesEverything) {
    await replaceEverything(transaction, change, report);
    return readWorkspace(transaction, now);
  }
  await write(transaction, change);
  // The same workspace back means that nothing is drawn or scheduled again.
  return isOnlyClock(change) ? before : applyChange(before, change);
}
