import type { Instant, Session, Task } from '../model/records';
import { dayStart } from '../time/calendar';
import { MINUTE } from '../time/durations';

const CHART_DAYS = 30;

export type Period = 'today' | 'allTime';
export type Span = Pick<Session, 'startedAt' | 'endedAt'>;

/** Counted by the database over the period, without deleted tasks. */
export interface Counts {
  started: number;
  completed: number;
  /** Of those, the ones that were ever started, and not just ticked off. */
  timed: number;
  /** The time of the tasks completed. */
  completedMs: number;
  interruptions: number;
  /** Every closed session, of any day. Only All time uses it. */
  bankedMs: number;
  /** Whether any time was recorded, or task finished, before the period. */
  hasEarlier: number;
}

/** One task's share of one day. */
export interface DayEntry extends Pick<
  Task,
  'id' | 'title' | 'status' | 'completedAt'
> {
  ms: number;
  parts: number;
  /** Null if it was only ticked off that day. */
  from: Instant | null;
  to: Instant | null;
}

export interface ChartPoint {
  at: Instant;
  ms: number;
}

export interface Stats {
  period: Period;
  /** Nothing to show yet: no finish, no switch, no task from the day before and under a minute of focus. */
  isEmpty: boolean;
  /** There is a day worth listing, this one or another. */
  hasHistory: boolean;
  focusMs: number;
  completed: number;
  interruptions: number;
  averageMs: number | null;
  completionPercent: number | null;
  /** Today: the running total at each turn of the line. All time: one total for each day. */
  chart: ChartPoint[];
}

export function periodBounds(
  period: Period,
  now: Instant,
): [from: Instant, to: Instant] {
  return period === 'today'
    ? [dayStart(now), dayStart(now, 1)]
    : [Number.MIN_SAFE_INTEGER, Number.MAX_SAFE_INTEGER];
}

export function chartStart(period: Period, now: Instant): Instant {
  return dayStart(now, period === 'today' ? 0 : 1 - CHART_DAYS);
}

function timeWithin(
  spans: Span[],
  from: Instant,
  to: Instant,
  now: Instant,
): number {
  return spans.reduce(
    (sum, { startedAt, endedAt }) =>
      sum +
      Math.max(0, Math.min(endedAt ?? now, to) - Math.max(startedAt, from)),
    0,
  );
}

/** Turns within a minute of one another are merged, since no chart could draw them. */
function runningTotal(spans: Span[], now: Instant): ChartPoint[] {
  const from = dayStart(now);
  const points = [{ at: from, ms: 0 }];
  let ms = 0;
  function mark(at: Instant): void {
    if (at - (points.at(-2)?.at ?? -Infinity) < MINUTE) points.pop();
    points.push({ at, ms });
  }
  for (const span of spans) {
    mark(Math.max(span.startedAt, from));
    ms += timeWithin([span], from, now, now);
    mark(Math.min(span.endedAt ?? now, now));
  }
  mark(now);
  return points;
}

function dailyTotals(spans: Span[], now: Instant): ChartPoint[] {
  return Array.from({ length: CHART_DAYS }, (_, index) => {
    const at = dayStart(now, index + 1 - CHART_DAYS);
    return { at, ms: timeWithin(spans, at, dayStart(at, 1), now) };
  });
}

/** `spans` are the sessions that end after `chartStart`, in order, and then the open one. */
export function summarise(
  period: Period,
  counts: Counts,
  spans: Span[],
  now: Instant,
): Stats {
  const { started, completed, timed, completedMs, interruptions, bankedMs } =
    counts;
  const [from, to] = periodBounds(period, now);
  const open = spans.filter(({ endedAt }) => endedAt === null);
  const focusMs =
    period === 'today'
      ? timeWithin(spans, from, to, now)
      : bankedMs + timeWithin(open, from, to, now);
  const isEmpty =
    focusMs < MINUTE &&
    completed + interruptions === 0 &&
    !(counts.hasEarlier > 0 && spans.length > 0);
  return {
    period,
    isEmpty,
    hasHistory: !isEmpty || counts.hasEarlier > 0,
    focusMs,
    completed,
    interruptions,
    averageMs: timed > 0 ? Math.floor(completedMs / timed) : null,
    completionPercent:
      started > 0 ? Math.min(100, Math.floor((timed * 100) / started)) : null,
    chart:
      period === 'today' ? runningTotal(spans, now) : dailyTotals(spans, now),
  };
}
