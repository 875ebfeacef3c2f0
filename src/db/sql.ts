export type SqlValue = string | number | null;

/** All that the app asks of SQLite, on any platform. */
export interface Sql {
  /** Runs statements that take no parameters and give no rows. */
  exec(statements: string): Promise<void>;
  /** Runs one statement, and gives its rows if it has any. */
  query<Row>(statement: string, params?: SqlValue[]): Promise<Row[]>;
}

/** SQLite could not do what it was asked, as against a fault in the app. */
export class StorageError extends Error {
  name = 'StorageError';
}

/** The system closed the connection, which rolled back any transaction on it. */
export class ClosedDatabaseError extends StorageError {}

/** Each platform's driver throws something different. */
export function withStorageErrors(sql: Sql): Sql {
  function rethrow(error: unknown): never {
    throw error instanceof StorageError
      ? error
      : new StorageError(String(error));
  }
  return {
    exec: (statements) => sql.exec(statements).catch(rethrow),
    query: <Row>(statement: string, params?: SqlValue[]) =>
      sql.query<Row>(statement, params).catch(rethrow),
  };
}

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
    await Promise.allSettled([sql.exec('ROLLBACK')]);
    throw error;
  }
}
