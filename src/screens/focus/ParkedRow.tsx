import { memo } from 'react';
import { StyleSheet } from 'react-native';

import type { Task } from '../../domain/model/records';
import { useActions } from '../../hooks/useRuntime';
import { layout } from '../../theme/layout';
import { size, space } from '../../theme/metrics';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FOCUS_ROW } from '../../ui/focusMarks';
import { useTextScale } from '../../ui/useTextScale';
import { ParkedSummary } from './ParkedSummary';

export const ParkedRow = memo(function ParkedRow({
  task,
  hasShortcut,
}: {
  task: Task;
  hasShortcut: boolean;
}) {
  const { pickUp } = useActions();
  const flexBasis = size.rowText * useTextScale();
  return (
    <Card {...FOCUS_ROW} style={[layout.wrappingRow, styles.row]}>
      <ParkedSummary task={task} style={[layout.grow, { flexBasis }]} />
      <Button
        label="Resume"
        aria-label={`Resume ${task.title}`}
        kind="outline"
        shortcut={hasShortcut ? 'B' : undefined}
        style={layout.rowEnd}
        onPress={() => pickUp(task.id)}
      />
    </Card>
  );
});

const styles = StyleSheet.create({ row: { marginBottom: space.md } });
