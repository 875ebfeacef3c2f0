import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { DueLabel, useDueWords } from '../../components/DueLabel';
import { TaskSummary } from '../../components/TaskSummary';
import type { Task } from '../../domain/model/records';
import { formatDuration } from '../../domain/time/durations';
import { useActions } from '../../hooks/useRuntime';
import { color } from '../../theme/color';
import { layout } from '../../theme/layout';
import { size, space } from '../../theme/metrics';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FOCUS_ROW } from '../../ui/focusMarks';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';
import { useTextScale } from '../../ui/useTextScale';
import { useIsCramped } from '../../ui/windowSize';
import { SwipeActions } from './SwipeActions';

interface Props {
  task: Task;
  /** Set on the first row of a section. */
  section?: string;
  isLit: boolean;
}

export const BacklogRow = memo(function BacklogRow({
  task,
  section,
  isLit,
}: Props) {
  const { pickUp, finish, remove } = useActions();
  const { id, title } = task;
  const due = useDueWords(task.dueAt);
  const hasRoomForWords = !useIsCramped(size.dialog);
  const flexBasis = size.target + size.rowText * useTextScale();

  return (
    <View {...FOCUS_ROW} style={styles.slot}>
      {section && <SectionLabel style={styles.section}>{section}</SectionLabel>}
      <SwipeActions
        onSwipeRight={() => pickUp(id)}
        onSwipeLeft={() => remove(id)}
      >
        <Card isLit={isLit} style={[layout.wrappingRow, styles.card]}>
          <View
            style={[layout.row, layout.grow, styles.actions, { flexBasis }]}
          >
            <Button
              aria-label={`Done ${title}`}
              icon="untick"
              kind="ghost"
              onPress={() => finish(id)}
            />
            <TaskSummary
              task={task}
              spokenDetails={due?.words}
              style={layout.fill}
            >
              {due && <DueLabel {...due} />}
              {task.accumulatedMs > 0 && (
                <Text variant="small" tone="textSecondary">
                  {formatDuration(task.accumulatedMs)} so far
                </Text>
              )}
              {task.note && (
                <Text variant="small" isUserText>
                  {task.note}
                </Text>
              )}
            </TaskSummary>
          </View>
          <View style={[layout.row, layout.rowEnd, styles.actions]}>
            <Button
              aria-label={`Start now ${title}`}
              {...(hasRoomForWords
                ? { label: 'Start now', kind: 'outline' }
                : { icon: 'play', kind: 'link' })}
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
  section: { paddingTop: space.sm, paddingBottom: space.md },
  // Solid, to hide the swipe icons behind it.
  card: {
    gap: 0,
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    backgroundColor: color.groundRaised,
  },
  actions: { gap: 0 },
});
