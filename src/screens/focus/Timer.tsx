import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ElapsedClock } from '../../components/ElapsedClock';
import { formatClock } from '../../domain/durations';
import { useMinute } from '../../hooks/useClock';
import { useElapsed } from '../../hooks/useElapsed';
import { useAppState } from '../../store/context';
import { layout } from '../../theme/layout';
import { size, space } from '../../theme/metrics';
import { formatPastTime } from '../../services/dates';
import { Text } from '../../ui/Text';
import { webOnly } from '../../ui/webOnly';
import { Arc } from './Arc';

/** Font size times characters, as a share of the digits' box: within a ring, and beside one. */
const FIT_WITHIN = 1.4;
const FIT_BESIDE = 1.68;
const DIGITS_LEADING = 1.25;

// A page lays a flex item out along with its parent, whatever its size.
const BLOCK = webOnly({ display: 'block' });

interface DigitsProps {
  width: number;
  fit: number;
  isPaused: boolean;
}

function Digits({ width, fit, isPaused }: DigitsProps): ReactNode {
  const length = useElapsed((ms) => formatClock(ms).length);
  const fontSize = Math.floor((width * fit) / length);
  const lineHeight = Math.round(fontSize * DIGITS_LEADING);
  return (
    <View style={BLOCK}>
      <Text
        variant="digits"
        tone={isPaused ? 'textSecondary' : 'text'}
        role="timer"
        allowFontScaling={false}
        style={[
          styles.digits,
          { fontSize, lineHeight, height: lineHeight, width },
        ]}
      >
        <ElapsedClock />
      </Text>
    </View>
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

interface Props {
  width: number;
  /** Puts a small ring beside the digits. */
  isTight: boolean;
  isPaused: boolean;
}

export function Timer({ width, isTight, isPaused }: Props): ReactNode {
  if (isTight) {
    return (
      <View style={[layout.row, styles.centred, styles.beside]}>
        <Arc diameter={size.control} isPaused={isPaused} />
        <View style={styles.centred}>
          <Digits width={width} fit={FIT_BESIDE} isPaused={isPaused} />
          <Caption />
        </View>
      </View>
    );
  }
  return (
    <View style={[styles.centred, styles.ring, { width, height: width }]}>
      <Arc
        diameter={width}
        isPaused={isPaused}
        style={StyleSheet.absoluteFill}
      />
      <Digits width={width} fit={FIT_WITHIN} isPaused={isPaused} />
      <Caption />
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  beside: { marginBottom: space.xs },
  ring: { alignSelf: 'center', marginVertical: space.xs, paddingTop: space.sm },
  // A box of fixed size keeps each tick's layout from reaching the rest of the page.
  digits: {
    textAlign: 'center',
    ...webOnly({ display: 'block', contain: 'strict' }),
  },
});
