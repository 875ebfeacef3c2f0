import type { Sql } from './sql';

/**
 * secure_delete zeroes what is removed, so "Delete all data" leaves no title in
 * the file. A browser pays by the page written, so a new file has large ones.
 */
export function configure(sql: Sql): Promise<void> {
  return sql.exec(`PRAGMA page_size = 16384; PRAGMA foreign_keys = ON; PRAGMA cache_size = -2000;
    PRAGMA secure_delete = ON; PRAGMA temp_store = MEMORY; PRAGMA journal_mode = TRUNCATE`);
}

/** For work on every row. Random ids touch pages all over the file, and a copy's references are checked before it is stored. */
export function configureForBulk(sql: Sql): Promise<void> {
  return sql.exec('PRAGMA foreign_keys = OFF; PRAGMA cache_size = -131072');
}
