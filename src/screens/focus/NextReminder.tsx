import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { openDueReminders } from '../../domain/reminders/reminders';
import { HOUR } from '../../domain/time/durations';
import { useClock } from '../../hooks/useClock';
import { useQuestions } from '../../hooks/useQuestions';
import { useStoreState } from '../../hooks/useRuntime';
import { formatTime } from '../../services/clock/dateWords';
import { layout } from '../../theme/layout';
import { size, space } from '../../theme/metrics';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useIsSmallPhone } from '../../ui/windowSize';

const LOOKS_AHEAD_MS = 2 * HOUR;

/** One quiet line for the next reminder, if it is near. */
export function NextReminder(): ReactNode {
  const workspace = useStoreState((state) => state.workspace);
  const reminders = useMemo(() => openDueReminders(workspace), [workspace]);
  const next = useClock((now) => {
    const soonest = reminders.find(({ fireAt }) => fireAt > now);
    return soonest && soonest.fireAt - now <= LOOKS_AHEAD_MS ? soonest : null;
  });
  // On a small phone, what is asked now has the room before what is to come.
  const [isAsking, isSmall] = [useQuestions().length > 0, useIsSmallPhone()];
  if (!next || (isAsking && isSmall)) return null;
  return (
    <View accessible testID="next-reminder" style={styles.line}>
      <Icon name="bell" size={size.iconSmall} />
      <Text
        variant="caption"
        tone="textSecondary"
        numberOfLines={1}
        style={layout.shrink}
      >
        Next: {next.task.title}
      </Text>
      <Text variant="caption" tone="textSecondary" style={styles.time}>
        , {formatTime(next.fireAt)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
  time: { flexShrink: 0, marginLeft: -space.xs },
});
