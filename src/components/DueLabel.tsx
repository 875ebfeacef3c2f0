import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Instant } from '../domain/model/records';
import { useClock, useMinute } from '../hooks/useClock';
import { formatDue } from '../services/clock/dateWords';
import { layout } from '../theme/layout';
import { size, space } from '../theme/metrics';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** "Today 4:30 PM", or "Was due 1:00 PM" once it has passed. */
export function useDueWords(
  dueAt: Instant | null,
): { words: string; hasPassed: boolean } | null {
  const minute = useMinute();
  const hasPassed = useClock((now) => dueAt !== null && dueAt <= now);
  if (dueAt === null) return null;
  // A time can pass partway through a minute.
  return {
    words: formatDue(dueAt, hasPassed ? Math.max(minute, dueAt) : minute),
    hasPassed,
  };
}

export function DueLabel({
  words,
  hasPassed,
}: {
  words: string;
  hasPassed?: boolean;
}): ReactNode {
  const tone = hasPassed ? 'passed' : 'textSecondary';
  return (
    <View style={styles.due}>
      <Icon name="bell" tone={tone} size={size.iconSmall} />
      <Text variant="small" tone={tone} style={layout.shrink}>
        {words}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  due: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
