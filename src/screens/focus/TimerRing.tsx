import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { ElapsedClock } from '../../components/ElapsedClock';
import { formatClock, HOUR } from '../../domain/durations';
import { useMinute } from '../../hooks/useClock';
import { useElapsed } from '../../hooks/useElapsed';
import { useTextScale } from '../../hooks/useTextScale';
import { useAppState } from '../../store/context';
import { color } from '../../theme/color';
import { layout } from '../../theme/layout';
import { opacity, size, space } from '../../theme/metrics';
import { formatPastTime } from '../../ui/dates';
import { Text } from '../../ui/Text';
import { webOnly } from '../../ui/webOnly';

/** The arc moves twice a minute, so most ticks redraw only the digits. */
const STEPS_PER_LAP = 120;
const SHARE_OF_HEIGHT = 0.295;
/** The ring, and so its digits, grows this much with large text. */
const MOST_GROWTH = 1.4;
/** Font size times characters, as a share of the ring's width. */
const DIGITS_FIT = 1.4;
const DIGITS_LEADING = 1.25;

// A page lays a flex item out along with its parent, whatever its size.
const BLOCK = webOnly({ display: 'block' });

function Arc({
  diameter,
  isPaused,
}: {
  diameter: number;
  isPaused: boolean;
}): ReactNode {
  const step = useElapsed((ms) =>
    Math.floor(((ms % HOUR) / HOUR) * STEPS_PER_LAP),
  );
  const centre = diameter / 2;
  const circle = {
    cx: centre,
    cy: centre,
    r: centre - size.ringStroke / 2,
    strokeWidth: size.ringStroke,
    fill: 'none',
  };
  const lap = 2 * Math.PI * circle.r;
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.fromTheTop,
        isPaused && styles.dimmed,
      ]}
      aria-hidden
    >
      <Svg width={diameter} height={diameter}>
        <Circle {...circle} stroke={color.track} />
        <Circle
          {...circle}
          stroke={color.accent}
          strokeLinecap="round"
          strokeDasharray={[Math.max(0.1, (lap * step) / STEPS_PER_LAP), lap]}
        />
      </Svg>
    </View>
  );
}

function Digits({
  diameter,
  isPaused,
}: {
  diameter: number;
  isPaused: boolean;
}): ReactNode {
  const length = useElapsed((ms) => formatClock(ms).length);
  const fontSize = Math.floor((diameter * DIGITS_FIT) / length);
  const lineHeight = Math.round(fontSize * DIGITS_LEADING);
  return (
    <Text
      variant="digits"
      tone={isPaused ? 'textSecondary' : 'text'}
      role="timer"
      allowFontScaling={false}
      style={[
        styles.digits,
        { fontSize, lineHeight, height: lineHeight, width: diameter },
      ]}
    >
      <ElapsedClock />
    </Text>
  );
}

function Caption(): ReactNode {
  const startedAt = useAppState(
    ({ workspace }) => workspace.session?.startedAt,
  );
  const now = useMinute();
  return (
    <Text variant="caption" tone="textSecondary" style={layout.centredText}>
      {startedAt === undefined
        ? 'take your time'
        : `since ${formatPastTime(startedAt, now)}`}
    </Text>
  );
}

export function TimerRing({ isPaused }: { isPaused: boolean }): ReactNode {
  const { height } = useWindowDimensions();
  const smallest = size.ringSmallest * Math.min(useTextScale(), MOST_GROWTH);
  const diameter = Math.round(
    Math.min(size.ringLargest, Math.max(smallest, height * SHARE_OF_HEIGHT)),
  );
  return (
    <View style={[styles.ring, { width: diameter, height: diameter }]}>
      <Arc diameter={diameter} isPaused={isPaused} />
      <View style={BLOCK}>
        <Digits diameter={diameter} isPaused={isPaused} />
      </View>
      <Caption />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: space.xs,
    paddingTop: space.sm,
  },
  // A box of fixed size keeps each tick's layout from reaching the rest of the page.
  digits: {
    textAlign: 'center',
    ...webOnly({ display: 'block', contain: 'strict' }),
  },
  fromTheTop: { transform: [{ rotate: '-90deg' }] },
  dimmed: { opacity: opacity.paused },
});
