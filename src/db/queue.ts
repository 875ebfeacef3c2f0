import type { Sql } from './sql';

export type Queue = <Result>(
  job: (sql: Sql) => Promise<Result>,
) => Promise<Result>;

/**
 * Runs jobs one at a time, once the database is open. expo-sqlite's own
 * transactions do not keep overlapping callers apart. A job must not wait for
 * another job.
 */
export function createQueue(opened: Promise<Sql>): Queue {
  let tail: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = tail.then(() => opened).then(job);
    tail = result.catch(() => {});
    return result;
  };
}
