import { Fragment, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Text as SvgText } from 'react-native-svg';

import type { ChartPoint } from '../../domain/stats/stats';
import { MINUTE } from '../../domain/time/durations';
import { color } from '../../theme/color';
import { layout } from '../../theme/layout';
import { size, space } from '../../theme/metrics';
import { AXIS_TEXT_SIZE, font } from '../../theme/typography';
import { Card } from '../../ui/Card';
import { SectionLabel } from '../../ui/SectionLabel';
import { useTextScale } from '../../ui/useTextScale';
import { useIsCramped } from '../../ui/windowSize';

const GRID_STEPS = 3;
const ROUND_MINUTES = [
  1, 2, 5, 10, 20, 30, 40, 60, 90, 120, 180, 240, 360, 480, 540,
];
const MOST_IN_MINUTES = 120;
const MOST_AXIS_SCALE = 1.4;

export interface Plot {
  /** From 0 at the left edge to 1 at the right. */
  x(share: number): number;
  y(ms: number): number;
}

interface Props {
  name: string;
  /** The chart in words. */
  description: string;
  points: ChartPoint[];
  /** With little room, only every other one is labelled. */
  ticks: { share: number; label: string }[];
  children(plot: Plot): ReactNode;
}

/** The card, grid and axes of a chart of time. */
export function ChartFrame({
  name,
  description,
  points,
  ticks,
  children,
}: Props): ReactNode {
  const [width, setWidth] = useState(0);
  const fontSize = AXIS_TEXT_SIZE * Math.min(useTextScale(), MOST_AXIS_SCALE);
  const axisText = {
    fontSize,
    fontFamily: font.regular,
    fill: color.textSecondary,
  };

  const isCramped = useIsCramped();
  const labelled = ticks.filter((_, index) => !isCramped || index % 2 === 0);

  const neededStep =
    Math.max(...points.map(({ ms }) => ms)) / MINUTE / GRID_STEPS;
  const step =
    ROUND_MINUTES.find((minutes) => minutes >= neededStep) ??
    Math.ceil(neededStep);
  const axisWords = (minutes: number) =>
    step * GRID_STEPS > MOST_IN_MINUTES
      ? `${(minutes / 60).toLocaleString()}h`
      : `${minutes}m`;
  const [left, right, top, bottom] = [
    3 * fontSize,
    width - space.xs,
    fontSize,
    size.chart - 2 * fontSize,
  ];
  const plot: Plot = {
    x: (share) => left + share * (right - left),
    y: (ms) => bottom - (ms / MINUTE / (step * GRID_STEPS)) * (bottom - top),
  };

  return (
    <Card style={[layout.stack, styles.card]}>
      <SectionLabel>{name}</SectionLabel>
      <View
        accessible
        role="img"
        aria-label={description}
        style={styles.chart}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <Svg width={width} height={size.chart} aria-hidden>
            {Array.from({ length: GRID_STEPS + 1 }, (_, line) => {
              const y = plot.y(line * step * MINUTE);
              return (
                <Fragment key={line}>
                  <Line
                    x1={left}
                    x2={right}
                    y1={y}
                    y2={y}
                    stroke={color.track}
                  />
                  <SvgText {...axisText} x={0} y={y + fontSize / 3}>
                    {line && axisWords(line * step)}
                  </SvgText>
                </Fragment>
              );
            })}
            {labelled.map(({ share, label }) => (
              <SvgText
                {...axisText}
                key={share}
                x={plot.x(share)}
                y={size.chart - space.xs}
                textAnchor={share === 1 ? 'end' : 'middle'}
              >
                {label}
              </SvgText>
            ))}
            {children(plot)}
          </Svg>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.lg },
  chart: { height: size.chart },
});
