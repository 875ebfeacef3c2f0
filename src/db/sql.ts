export type SqlValue = string | number | null;

/** All that the app asks of SQLite, on any platform. */
export interface Sql {
  /** Runs statements that take no parameters and give no rows. */
  exec(statements: string): Promise<void>;
  /** Runs one statement, and gives its rows if it has any. */
  query<Row>(statement: string, params?: SqlValue[]): Promise<Row[]>;
}

/** Rows cross from SQLite as one JSON value, because each platform's bridge costs far more per value than JSON does. */
export async function queryJson<Row>(
  sql: Sql,
  row: string,
  from: string,
  params?: SqlValue[],
): Promise<Row[]> {
  const [result] = await sql.query<{ json: string }>(
    `SELECT json_group_array(${row}) AS json FROM ${from}`,
    params,
  );
  return JSON.parse(result?.json ?? '[]') as Row[];
}

/** SQLite could not do what it was asked, as against a fault in the app. */
export class StorageError extends Error {
  name = 'StorageError';
}

/** The system closed the connection, which rolled back any transaction on it. */
export class ClosedDatabaseError extends StorageError {}

/** Each platform's driver throws something different. */
export function asStorageError(error: unknown): never {
  throw error instanceof StorageError ? error : new StorageError(String(error));
}

export function withStorageErrors(sql: Sql): Sql {
  return {
    exec: (statements) => sql.exec(statements).catch(asStorageError),
    query: <Row>(statement: string, params?: SqlValue[]) =>
      sql.query<Row>(statement, params).catch(asStorageError),
  };
}

/** It begins at the first statement, so work that needs none costs nothing. */
export async function inTransaction<Result>(
  sql: Sql,
  work: (transaction: Sql) => Promise<Result>,
): Promise<Result> {
  let begun: Promise<void> | undefined;
  const begin = () => (begun ??= sql.exec('BEGIN IMMEDIATE'));
  try {
    const result = await work({
      exec: (statements) => begin().then(() => sql.exec(statements)),
      query: <Row>(statement: string, params?: SqlValue[]) =>
        begin().then(() => sql.query<Row>(statement, params)),
    });
    if (begun) await sql.exec('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself after some errors, and then refuses ours.
    if (begun) await Promise.allSettled([sql.exec('ROLLBACK')]);
    throw error;
  }
}
