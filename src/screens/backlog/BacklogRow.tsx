import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { DueLabel, useDueWords } from '../../components/DueLabel';
import { TaskSummary } from '../../components/TaskSummary';
import type { Task } from '../../domain/model/records';
import { useActions } from '../../hooks/useRuntime';
import { color } from '../../theme/color';
import { layout } from '../../theme/layout';
import { size, space } from '../../theme/metrics';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FOCUS_ROW } from '../../ui/focusMarks';
import { SectionLabel } from '../../ui/SectionLabel';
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
  const { pickUp, remove } = useActions();
  const { id, title } = task;
  const due = useDueWords(task.dueAt);
  const hasRoomForWords = !useIsCramped(size.dialog);
  const flexBasis = size.rowText * useTextScale();

  return (
    <View {...FOCUS_ROW} style={styles.slot}>
      {section && <SectionLabel style={styles.section}>{section}</SectionLabel>}
      <SwipeActions
        onSwipeRight={() => pickUp(id)}
        onSwipeLeft={() => remove(id)}
      >
        <Card isLit={isLit} style={[layout.wrappingRow, styles.card]}>
          <TaskSummary
            task={task}
            spokenDetails={due?.words}
            style={[layout.grow, { flexBasis }]}
          >
            {due && <DueLabel {...due} />}
          </TaskSummary>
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
    paddingRight: space.xs,
    backgroundColor: color.groundRaised,
  },
  actions: { gap: 0 },
});
