import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ElapsedClock } from '../../components/ElapsedClock';
import { DAY, formatClock } from '../../domain/time/durations';
import { useMinute } from '../../hooks/useClock';
import { useElapsed } from '../../hooks/useElapsed';
import { useStoreState } from '../../hooks/useRuntime';
import { formatShortDate, formatTime } from '../../services/clock/dateWords';
import { layout } from '../../theme/layout';
import { radius, size, space } from '../../theme/metrics';
import { DIGITS_FIT } from '../../theme/stage';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useBox } from '../../ui/useBox';
import { webOnly } from '../../ui/webOnly';
import { Arc } from './Arc';

/** Beside a ring, the digits have their box to themselves. */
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

/** The way to fix the running session, or the last one while paused. */
function SinceLine(): ReactNode {
  const navigation = useNavigation();
  const { current, session } = useStoreState((state) => state.workspace);
  const now = useMinute();
  if (!current?.firstStartedAt) return null;
  const format =
    now - (session?.startedAt ?? now) < DAY ? formatTime : formatShortDate;
  const words = session ? `since ${format(session.startedAt)}` : 'paused';
  return (
    <Touchable
      aria-label={`Fix the time, ${words}`}
      onPress={() =>
        navigation.navigate(
          'FixTime',
          session ? { sessionId: session.id } : { taskId: current.id },
        )
      }
      style={styles.since}
    >
      <View style={styles.sinceWords}>
        <Text variant="caption" tone="textSecondary">
          {words}
        </Text>
        <Icon name="edit" size={size.iconSmall} />
      </View>
    </Touchable>
  );
}

interface Props {
  isPaused: boolean;
  /** Changes with whatever can change the room left for it. */
  layoutKey: string;
}

/** Fills the room that it is given. With too little for a ring around the digits, a small one sits beside them. */
export function Timer({ isPaused, layoutKey }: Props): ReactNode {
  const [box, boxProps] = useBox(layoutKey);
  const diameter = Math.min(box.width, box.height - space.sm, size.ringLargest);
  const isAround = diameter >= size.ringSmallest;
  const width = isAround ? diameter : size.ringSmallest;

  return (
    <View {...boxProps} style={styles.room}>
      <View style={[StyleSheet.absoluteFill, layout.row, styles.centred]}>
        <Arc
          diameter={isAround ? diameter : size.control}
          isPaused={isPaused}
          style={isAround ? styles.behind : styles.beside}
        />
        <View style={[styles.centred, isAround && styles.within]}>
          <Digits
            width={width}
            fit={isAround ? DIGITS_FIT : FIT_BESIDE}
            isPaused={isPaused}
          />
          <SinceLine />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, minHeight: size.bar + space.lg },
  centred: { alignItems: 'center', justifyContent: 'center' },
  behind: { position: 'absolute' },
  beside: { marginBottom: space.xl },
  within: { paddingTop: space.xxl },
  since: {
    minHeight: size.target,
    minWidth: size.target,
    borderRadius: radius.sm,
  },
  sinceWords: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  // A box of fixed size keeps each tick's layout from reaching the rest of the page.
  digits: {
    textAlign: 'center',
    ...webOnly({ display: 'block', contain: 'strict' }),
  },
});
