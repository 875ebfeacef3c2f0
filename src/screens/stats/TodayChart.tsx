import type { ReactNode } from 'react';
import { Circle, Polygon, Polyline } from 'react-native-svg';

import { periodBounds, type ChartPoint } from '../../domain/stats/stats';
import { atTimeOfDay } from '../../domain/time/calendar';
import { formatDuration } from '../../domain/time/durations';
import { formatHour, formatTime } from '../../services/clock/dateWords';
import { color } from '../../theme/color';
import { size, space } from '../../theme/metrics';
import { ChartFrame } from './ChartFrame';

const TICK_HOURS = [6, 12, 18];

export function TodayChart({ points }: { points: ChartPoint[] }): ReactNode {
  const last = points.at(-1);
  if (!last) return null;
  const [from, to] = periodBounds('today', points[0]?.at ?? last.at);
  const share = (at: number) => (at - from) / (to - from);
  const began = points.findLast(({ ms }) => ms === 0) ?? last;

  return (
    <ChartFrame
      name="Focus today"
      description={`Focus rose from nothing at ${formatTime(began.at)} to ${formatDuration(last.ms)} at ${formatTime(last.at)}.`}
      points={points}
      ticks={TICK_HOURS.map((hour) => atTimeOfDay(from, hour)).map((at) => ({
        share: share(at),
        label: formatHour(at),
      }))}
    >
      {({ x, y }) => {
        const line = points
          .map(({ at, ms }) => `${x(share(at))},${y(ms)}`)
          .join(' ');
        return (
          <>
            <Polygon
              points={`${line} ${x(share(last.at))},${y(0)}`}
              fill={color.accentWash}
            />
            <Polyline
              points={line}
              fill="none"
              stroke={color.accent}
              strokeWidth={size.outline}
              strokeLinejoin="round"
            />
            <Circle
              cx={x(share(last.at))}
              cy={y(last.ms)}
              r={space.xs}
              fill={color.running}
            />
          </>
        );
      }}
    </ChartFrame>
  );
}
