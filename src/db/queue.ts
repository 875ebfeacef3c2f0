import { ClosedDatabaseError, type Sql } from './sql';

export interface Queue {
  <Result>(job: (sql: Sql) => Promise<Result>): Promise<Result>;
  /** Settles when every job so far has ended, however it went. */
  idle(): Promise<void>;
}

/**
 * Runs jobs one at a time, once the database is open. expo-sqlite's own
 * transactions do not keep overlapping callers apart. A job must not wait for
 * another job, and runs again from its start if the connection was closed.
 */
export function createQueue(
  opened: Promise<Sql>,
  reopen: () => Promise<Sql>,
): Queue {
  // Each job's caller hears of its error, so the next job need not.
  const ended = (work: Promise<unknown>) =>
    Promise.allSettled([work]).then(() => {});
  let tail = ended(opened);

  function enqueue<Result>(
    job: (sql: Sql) => Promise<Result>,
  ): Promise<Result> {
    const result = tail
      .then(() => opened)
      .then(job)
      .catch(async (error) => {
        if (!(error instanceof ClosedDatabaseError)) throw error;
        const sql = await reopen();
        opened = Promise.resolve(sql);
        return job(sql);
      });
    tail = ended(result);
    return result;
  }

  return Object.assign(enqueue, { idle: () => tail });
}
