import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { NudgeAnswers } from '../../components/notices/NudgeAnswers';
import { isLongParked } from '../../domain/editing';
import type { Task } from '../../domain/records';
import { useClock } from '../../hooks/useClock';
import { useTextScale } from '../../hooks/useTextScale';
import { REMINDER_WORDS } from '../../services/reminders/notice';
import { useActions } from '../../store/context';
import { layout } from '../../theme/layout';
import { size, space } from '../../theme/metrics';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { ParkedSummary } from './ParkedSummary';

interface Props {
  task: Task;
  hasShortcut: boolean;
  isNudged: boolean;
}

export const ParkedRow = memo(function ParkedRow({
  task,
  hasShortcut,
  isNudged,
}: Props) {
  const { pickUp, keepParked, remove } = useActions();
  const isOld = useClock((now) => isLongParked(task, now));
  const leastWidth = size.rowText * useTextScale();
  return (
    <Card isLit={isNudged} style={styles.row}>
      <Text variant="small" tone="running" aria-live="polite">
        {isOld ? 'Still want this?' : isNudged && REMINDER_WORDS.return.title}
      </Text>
      <View style={layout.wrappingRow}>
        <ParkedSummary
          task={task}
          hidesFacts={isNudged}
          style={[
            layout.grow,
            !isNudged && !isOld && { flexBasis: leastWidth },
          ]}
        />
        <View style={[layout.wrappingRow, layout.rowEnd]}>
          {isOld && (
            <Button
              label="Let it go"
              kind="ghost"
              onPress={() => remove(task.id)}
            />
          )}
          {isOld && (
            <Button
              label="Keep"
              kind="ghost"
              onPress={() => keepParked(task.id)}
            />
          )}
          {isNudged ? (
            <NudgeAnswers taskId={task.id} />
          ) : (
            <Button
              label="Resume"
              aria-label={`Resume ${task.title}`}
              kind="outline"
              shortcut={hasShortcut ? 'B' : undefined}
              onPress={() => pickUp(task.id)}
            />
          )}
        </View>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { marginTop: space.md },
});
