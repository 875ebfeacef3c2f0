import { ClosedDatabaseError, type Sql } from './sql';
import { createTurns } from './turns';

export interface Queue {
  <Result>(job: (sql: Sql) => Promise<Result>): Promise<Result>;
  /** Settles when every job so far has ended, however it went. */
  idle(): Promise<void>;
  /** In its turn, gives later jobs the connection that `connect` makes, or the error that it throws. */
  connect(connect: () => Promise<Sql>): Promise<void>;
}

interface Hooks {
  /** For a connection that the system closed. */
  reopen(): Promise<Sql>;
  onError(error: unknown): void;
}

/**
 * Runs jobs one at a time. expo-sqlite's own transactions do not keep
 * overlapping callers apart. A job must not wait for another job, and runs
 * again from its start if the connection was closed.
 */
export function createQueue({ reopen, onError }: Hooks): Queue {
  let connection: Promise<Sql>;
  const inTurn = createTurns();

  async function run<Result>(
    job: (sql: Sql) => Promise<Result>,
  ): Promise<Result> {
    const sql = await connection;
    try {
      return await job(sql);
    } catch (error) {
      if (!(error instanceof ClosedDatabaseError)) throw error;
      const reopened = await reopen();
      connection = Promise.resolve(reopened);
      return job(reopened);
    }
  }

  function report(error: unknown): never {
    onError(error);
    throw error;
  }

  return Object.assign(
    <Result>(job: (sql: Sql) => Promise<Result>) =>
      inTurn(() => run(job).catch(report)),
    {
      idle: inTurn.idle,
      connect: (connect: () => Promise<Sql>) =>
        inTurn(async () => void (await (connection = connect()))),
    },
  );
}
