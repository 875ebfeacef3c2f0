import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Instant } from '../../domain/model/records';
import type { DayEntry } from '../../domain/stats/stats';
import { dayStart } from '../../domain/time/calendar';
import { formatDuration } from '../../domain/time/durations';
import { useMinute } from '../../hooks/useClock';
import { formatTime } from '../../services/clock/dateWords';
import { layout } from '../../theme/layout';
import { radius, size, space } from '../../theme/metrics';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useTextScale } from '../../ui/useTextScale';

function whenWords(
  { parts, from, to, completedAt }: DayEntry,
  isOpen: boolean,
): string {
  if (from === null || to === null)
    return `ticked off at ${formatTime(completedAt ?? 0)}`;
  if (parts > 1) return `from ${formatTime(from)}, in ${parts} parts`;
  return isOpen
    ? `since ${formatTime(from)}`
    : `${formatTime(from)} to ${formatTime(to)}`;
}

/** One task's share of a day. It opens that task's sessions. */
export function DayRow({
  entry,
  day,
}: {
  entry: DayEntry;
  day: Instant;
}): ReactNode {
  const navigation = useNavigation();
  const { id, title, status, ms, parts } = entry;
  const isToday = day === dayStart(useMinute());
  const when = whenWords(entry, status === 'active' && isToday);
  const time = parts > 0 ? formatDuration(ms) : '';
  const isDone = status === 'done';
  return (
    <Touchable
      aria-label={[title, time, when, isDone && 'done']
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('TaskTime', { taskId: id, day })}
      style={styles.row}
    >
      <Card style={layout.row}>
        <Icon
          name={isDone ? 'done' : status === 'active' ? 'timer' : 'parked'}
          tone={isDone ? 'running' : 'textSecondary'}
        />
        <View style={[layout.fill, layout.wrappingRow, styles.words]}>
          <View
            style={[layout.grow, { flexBasis: size.rowText * useTextScale() }]}
          >
            <Text variant="strong" isUserText>
              {title}
            </Text>
            <Text variant="small" tone="textSecondary">
              {when}
            </Text>
          </View>
          <Text variant="smallStrong">{time}</Text>
        </View>
        <Icon name="next" size={size.iconSmall} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: space.sm, borderRadius: radius.card },
  words: { rowGap: 0 },
});
