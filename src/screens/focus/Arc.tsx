import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { HOUR } from '../../domain/time/durations';
import { useElapsed } from '../../hooks/useElapsed';
import { color } from '../../theme/color';
import { opacity, size } from '../../theme/metrics';

/** The arc moves twice a minute, so most ticks redraw only the digits. */
const STEPS_PER_LAP = 120;

interface Props {
  diameter: number;
  isPaused: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Makes one lap an hour. Each finished lap tints the track a little more. */
export function Arc({ diameter, isPaused, style }: Props): ReactNode {
  const steps = useElapsed((ms) => Math.floor((ms / HOUR) * STEPS_PER_LAP));
  const step = steps % STEPS_PER_LAP;
  const laps = Math.floor(steps / STEPS_PER_LAP);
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
      style={[style, styles.fromTheTop, isPaused && styles.dimmed]}
      aria-hidden
    >
      <Svg width={diameter} height={diameter}>
        <Circle {...circle} stroke={color.track} />
        {laps > 0 && (
          <Circle
            {...circle}
            testID="laps"
            stroke={color.accent}
            strokeOpacity={Math.min(opacity.mostLaps, opacity.lap * (laps + 2))}
          />
        )}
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

const styles = StyleSheet.create({
  fromTheTop: { transform: [{ rotate: '-90deg' }] },
  dimmed: { opacity: opacity.paused },
});
