import { useCallback } from 'react';

import type { Instant } from '../../domain/model/records';
import type { DayEntry, Period, Stats } from '../../domain/stats/stats';
import { formatDuration } from '../../domain/time/durations';
import { useMinute } from '../../hooks/useClock';
import { useElapsed } from '../../hooks/useElapsed';
import { useRead } from '../../hooks/useRead';
import { useActions } from '../../hooks/useRuntime';

/** Changes as the running task adds time, and each minute, which covers midnight. */
function useMovingTime(): string {
  return `${useMinute()} ${useElapsed(formatDuration)}`;
}

export function useStats(period: Period): Stats | 'loading' | 'unreadable' {
  const { readStats } = useActions();
  return useRead(
    useCallback(() => readStats(period), [readStats, period]),
    useMovingTime(),
  );
}

export function useDay(day: Instant): DayEntry[] | 'loading' | 'unreadable' {
  const { readDay } = useActions();
  return useRead(
    useCallback(() => readDay(day), [readDay, day]),
    useMovingTime(),
  );
}
