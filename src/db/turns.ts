export interface Turns {
  <Result>(work: () => Promise<Result>): Promise<Result>;
  /** Settles when all work so far has ended, however it went. */
  idle(): Promise<void>;
}

/** Runs work one piece at a time, in order. */
export function createTurns(): Turns {
  let tail = Promise.resolve();
  return Object.assign(
    <Result>(work: () => Promise<Result>) => {
      const result = tail.then(work);
      // Each caller hears of its own error, so the next need not.
      tail = Promise.allSettled([result]).then(() => {});
      return result;
    },
    { idle: () => tail },
  );
}
