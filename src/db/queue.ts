import { ClosedDatabaseError, type Sql } from './sql';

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
  let tail = Promise.resolve();

  function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = tail.then(work);
    // Each job's caller hears of its error, so the next job need not.
    tail = Promise.allSettled([result]).then(() => {});
    return result;
  }

  async function run<Result>(
    job: (sql: Sql) => Promise<Result>,
  ): Promise<Result> {
    const sql = await connection;
    try {
      return await job(sql);
    } catch (error) {
      if (!(error instanceof ClosedDatabaseError)) {
        onError(error);
        throw error;
      }
      const reopened = await reopen();
      connection = Promise.resolve(reopened);
      return job(reopened);
    }
  }

  return Object.assign(
    <Result>(job: (sql: Sql) => Promise<Result>) => inTurn(() => run(job)),
    {
      idle: () => tail,
      connect: (connect: () => Promise<Sql>) =>
        inTurn(async () => void (await (connection = connect()))),
    },
  );
}
