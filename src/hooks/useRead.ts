import { useEffect, useState } from 'react';

import { useRuntime, useStoreState } from './useRuntime';

/**
 * What `read` gives from the database. It is read again when it, the records
 * or `alsoOn` change, and the last result stands meanwhile.
 */
export function useRead<Result>(
  read: () => Promise<Result>,
  alsoOn?: unknown,
): Result | 'loading' | 'unreadable' {
  const { log } = useRuntime().services;
  const workspace = useStoreState((state) => state.workspace);
  const [result, setResult] = useState<Result | 'loading' | 'unreadable'>(
    'loading',
  );

  useEffect(() => {
    // The queue answers in order, so the last to arrive is the latest.
    read().then(setResult, (error) => {
      log.error('reading the past', error);
      setResult('unreadable');
    });
  }, [read, log, workspace, alsoOn]);

  return result;
}
