import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Task } from '../../domain/model/records';
import { useActions } from '../../hooks/useRuntime';
import { layout } from '../../theme/layout';
import { size, space } from '../../theme/metrics';
import { Button } from '../../ui/Button';
import { FOCUS_LANDING } from '../../ui/focusMarks';
import { Text } from '../../ui/Text';
import { useIsCramped, useIsShort } from '../../ui/windowSize';
import { NextReminder } from './NextReminder';
import { Timer } from './Timer';

/** Short of room, a longer title shows whole only in Task edit. */
const SHORT_WINDOW_LINES = 2;

export function CurrentTask({
  task,
  room,
}: {
  task: Task;
  room: number;
}): ReactNode {
  const navigation = useNavigation();
  const { finish, pause, continueTimer } = useActions();
  const isShort = useIsShort();
  const isCramped = useIsCramped();
  const isPaused = task.status === 'paused';
  const edit = () => navigation.navigate('TaskEdit', { taskId: task.id });

  return (
    <View style={[layout.tightStack, styles.task]}>
      <View>
        <View style={styles.titleRow}>
          <Text
            {...FOCUS_LANDING}
            variant={isCramped || isShort ? 'large' : 'title'}
            numberOfLines={isShort ? SHORT_WINDOW_LINES : undefined}
            headingLevel={2}
            isUserText
            onPress={edit}
            style={[layout.shrink, layout.centredText]}
          >
            {task.title}
          </Text>
          <Button
            aria-label={`Edit ${task.title}`}
            icon="edit"
            kind="ghost"
            onPress={edit}
          />
        </View>
        {task.note && (
          <Text
            variant="small"
            tone="textSecondary"
            isUserText
            numberOfLines={isShort ? 1 : undefined}
            style={layout.centredText}
          >
            {task.note}
          </Text>
        )}
      </View>
      <Timer
        isPaused={isPaused}
        layoutKey={`${room} ${task.title} ${task.note}`}
      />
      <NextReminder />
      <Button
        label="Switch"
        icon="switch"
        kind={isPaused ? 'secondary' : 'primary'}
        size={isShort ? 'medium' : 'large'}
        shortcut="S"
        onPress={() => navigation.navigate('Switch')}
      />
      <View style={layout.wrappingRow}>
        <Button
          label="Done"
          icon="done"
          iconTone="running"
          size="medium"
          shortcut="D"
          style={layout.share}
          onPress={() => finish(task.id)}
        />
        <Button
          label={isPaused ? 'Continue' : 'Pause'}
          icon={isPaused ? 'play' : 'pause'}
          kind={isPaused ? 'primary' : 'secondary'}
          size="medium"
          shortcut="P"
          style={layout.share}
          onPress={isPaused ? continueTimer : pause}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  task: { flexGrow: 1 },
  // The padding balances the edit button, so the title is centred over the ring.
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: size.target,
    marginHorizontal: -space.md,
  },
});
