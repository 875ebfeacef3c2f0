import type { ReactNode } from 'react';
import { Rect } from 'react-native-svg';

import type { ChartPoint } from '../../domain/stats/stats';
import { formatDuration } from '../../domain/time/durations';
import { formatShortDate } from '../../services/clock/dateWords';
import { color } from '../../theme/color';
import { size } from '../../theme/metrics';
import { ChartFrame } from './ChartFrame';

const TICK_DAYS = [2, 15];

export function DailyChart({ points }: { points: ChartPoint[] }): ReactNode {
  const days = points
    .filter(({ ms }) => ms > 0)
    .map(({ at, ms }) => `${formatShortDate(at)}: ${formatDuration(ms)}`);
  const ticks = points.flatMap(({ at }, day) =>
    TICK_DAYS.includes(day)
      ? { share: (day + 0.5) / points.length, label: formatShortDate(at) }
      : [],
  );

  return (
    <ChartFrame
      name={`Focus, last ${points.length} days`}
      description={`Focus by day. ${days.join('; ') || 'None on these days'}.`}
      points={points}
      ticks={[...ticks, { share: 1, label: 'Today' }]}
    >
      {({ x, y }) =>
        points.map(({ at, ms }, day) => (
          <Rect
            key={at}
            x={x(day / points.length) + size.hairline}
            y={y(ms)}
            width={x(1 / points.length) - x(0) - size.outline}
            height={y(0) - y(ms)}
            rx={size.outline}
            fill={day === points.length - 1 ? color.running : color.accent}
          />
        ))
      }
    </ChartFrame>
  );
}
