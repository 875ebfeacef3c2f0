import { useEffect, useState } from 'react';

import { formatDuration } from '../../domain/durations';
import type { Period, Stats } from '../../domain/stats';
import { useMinute } from '../../hooks/useClock';
import { useElapsed } from '../../hooks/useElapsed';
import { useActions, useAppState } from '../../store/context';

/** Read again when the data changes, as the running task adds time, and each minute, which covers midnight. */
export function useStats(period: Period): Stats | 'loading' | 'unreadable' {
  const { readStats } = useActions();
  const workspace = useAppState((state) => state.workspace);
  const minute = useMinute();
  const elapsed = useElapsed(formatDuration);
  const [stats, setStats] = useState<Stats | 'loading' | 'unreadable'>(
    'loading',
  );

  useEffect(() => {
    // The queue answers in order, so the last to arrive is the latest.
    readStats(period).then(setStats, () => setStats('unreadable'));
  }, [readStats, period, workspace, minute, elapsed]);

  return stats;
}
