import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TaskSummary } from '../../components/TaskSummary';
import type { Task } from '../../domain/records';
import { useClock, useMinute } from '../../hooks/useClock';
import { useActions } from '../../store/context';
import { color } from '../../theme/color';
import { layout } from '../../theme/layout';
import { size, space } from '../../theme/metrics';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { formatDue } from '../../services/dates';
import { FOCUS_ROW } from '../../ui/focusMarks';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { SwipeActions } from './SwipeActions';

interface Props {
  task: Task;
  height: number;
  titleLines: number;
  isStacked: boolean;
  isLit: boolean;
}

function DueLabel({
  label,
  hasPassed,
}: {
  label: string;
  hasPassed: boolean;
}): ReactNode {
  const tone = hasPassed ? 'passed' : 'textSecondary';
  return (
    <View style={styles.due}>
      <Icon name="bell" tone={tone} size={size.iconSmall} />
      <Text variant="small" tone={tone} numberOfLines={2} style={layout.shrink}>
        {label}
      </Text>
    </View>
  );
}

export const BacklogRow = memo(function BacklogRow({
  task,
  height,
  titleLines,
  isStacked,
  isLit,
}: Props) {
  const { pickUp, remove } = useActions();
  const { id, title, dueAt } = task;
  const minute = useMinute();
  const hasPassed = useClock((now) => dueAt !== null && dueAt <= now);
  // A time can pass partway through a minute.
  const dueLabel =
    dueAt === null
      ? undefined
      : formatDue(dueAt, hasPassed ? Math.max(minute, dueAt) : minute);

  return (
    <View {...FOCUS_ROW} style={[styles.slot, { height }]}>
      <SwipeActions
        onSwipeRight={() => pickUp(id)}
        onSwipeLeft={() => remove(id)}
      >
        <Card isLit={isLit} style={[styles.card, !isStacked && layout.row]}>
          <TaskSummary
            task={task}
            titleLines={titleLines}
            spokenDetails={dueLabel}
            style={layout.fill}
          >
            {dueLabel && <DueLabel label={dueLabel} hasPassed={hasPassed} />}
          </TaskSummary>
          <View style={styles.actions}>
            <Button
              label="Start now"
              aria-label={`Start now ${title}`}
              kind="outline"
              onPress={() => pickUp(id)}
            />
            <Button
              aria-label={`Delete ${title}`}
              icon="delete"
              kind="ghost"
              onPress={() => remove(id)}
            />
          </View>
        </Card>
      </SwipeActions>
    </View>
  );
});

const styles = StyleSheet.create({
  slot: { paddingBottom: space.md },
  // Solid, to hide the swipe icons behind it.
  card: {
    flex: 1,
    paddingVertical: space.sm,
    paddingRight: space.xs,
    backgroundColor: color.groundRaised,
  },
  due: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
