import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Task } from '../../domain/model/records';
import { useActions } from '../../hooks/useRuntime';
import { REMINDER_WORDS } from '../../services/reminders/notification';
import { layout } from '../../theme/layout';
import { space } from '../../theme/metrics';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { useKeyDown } from '../../ui/useKeyDown';
import { ParkedSummary } from './ParkedSummary';

/** After Done, the task that was parked last. */
export function ResumeOffer({ task }: { task: Task }): ReactNode {
  const { title, answers } = REMINDER_WORDS.return;
  const { pickUp, declineOffer, dropOffer } = useActions();
  const resume = useRef<View>(null);
  useEffect(() => resume.current?.focus(), []);

  // Typing means a new task. Dropping the offer gives the field focus in time for this very key.
  useKeyDown(
    ({ key, ctrlKey, metaKey }) =>
      /^\S$/u.test(key) && !ctrlKey && !metaKey && dropOffer(),
  );

  return (
    <Card isLit style={[layout.stack, styles.offer]}>
      <View>
        <Text variant="small" tone="running">
          {title}
        </Text>
        <ParkedSummary task={task} />
      </View>
      <View style={layout.wrappingRow}>
        <Button
          ref={resume}
          label={answers.accept}
          icon="play"
          kind="primary"
          size="large"
          style={layout.grow}
          onPress={() => pickUp(task.id)}
        />
        <Button
          label={answers.later}
          kind="ghost"
          onPress={() => declineOffer(task.id)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  offer: { marginTop: space.sm, marginBottom: space.md, paddingTop: space.lg },
});
