import { useEffect, useState } from 'react';

import type { Period, Stats } from '../../domain/stats/stats';
import { formatDuration } from '../../domain/time/durations';
import { useMinute } from '../../hooks/useClock';
import { useElapsed } from '../../hooks/useElapsed';
import { useActions, useRuntime, useStoreState } from '../../hooks/useRuntime';

/** Read again when the data changes, as the running task adds time, and each minute, which covers midnight. */
export function useStats(period: Period): Stats | 'loading' | 'unreadable' {
  const { readStats } = useActions();
  const { log } = useRuntime().services;
  const workspace = useStoreState((state) => state.workspace);
  const minute = useMinute();
  const elapsed = useElapsed(formatDuration);
  const [stats, setStats] = useState<Stats | 'loading' | 'unreadable'>(
    'loading',
  );

  useEffect(() => {
    // The queue answers in order, so the last to arrive is the latest.
    readStats(period).then(setStats, (error) => {
      log.error('reading statistics', error);
      setStats('unreadable');
    });
  }, [readStats, log, period, workspace, minute, elapsed]);

  return stats;
}
