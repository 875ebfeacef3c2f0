import { ClosedDatabaseError, type Sql } from './sql';

export type Queue = <Result>(
  job: (sql: Sql) => Promise<Result>,
) => Promise<Result>;

/**
 * Runs jobs one at a time, once the database is open. expo-sqlite's own
 * transactions do not keep overlapping callers apart. A job must not wait for
 * another job, and runs again from its start if the connection was closed.
 */
export function createQueue(
  opened: Promise<Sql>,
  reopen: () => Promise<Sql>,
): Queue {
  let tail: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = tail
      .then(() => opened)
      .then(job)
      .catch(async (error) => {
        if (!(error instanceof ClosedDatabaseError)) throw error;
        const sql = await reopen();
        opened = Promise.resolve(sql);
        return job(sql);
      });
    tail = result.catch(() => {});
    return result;
  };
}
