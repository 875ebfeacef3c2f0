export type SqlValue = string | number | null;

/** All that the app asks of SQLite, on any platform. */
export interface Sql {
  /** Runs statements that take no parameters and give no rows. */
  exec(statements: string): Promise<void>;
  /** Runs one statement, and gives its rows if it has any. */
  query<Row>(statement: string, params?: SqlValue[]): Promise<Row[]>;
}

/** The system closed the connection, which rolled back any transaction on it. */
export class ClosedDatabaseError extends Error {}

export async function inTransaction<Result>(
  sql: Sql,
  work: () => Promise<Result>,
): Promise<Result> {
  try {
    await sql.exec('BEGIN IMMEDIATE');
    const result = await work();
    await sql.exec('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself after some errors, and then refuses ours.
    await sql.exec('ROLLBACK').catch(() => {});
    throw error;
  }
}
