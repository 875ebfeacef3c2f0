import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Task } from '../../domain/records';
import { useTextScale } from '../../hooks/useTextScale';
import { useActions } from '../../store/context';
import { layout } from '../../theme/layout';
import { size, space } from '../../theme/metrics';
import { Button } from '../../ui/Button';
import { FOCUS_LANDING } from '../../ui/focusMarks';
import { Text } from '../../ui/Text';
import { Timer } from './Timer';

/** In characters at normal text size. */
const LONG_TITLE = 36;
/** With no room for the ring, a longer title shows whole only in Task edit. */
const TIGHT_TITLE_LINES = 3;

interface Props {
  task: Task;
  isTight: boolean;
  timerWidth: number;
}

export function CurrentTask({ task, isTight, timerWidth }: Props): ReactNode {
  const navigation = useNavigation();
  const { finish, pause, continueTimer } = useActions();
  const isPaused = task.status === 'paused';
  const isLong = task.title.length * useTextScale() ** 2 > LONG_TITLE;
  const edit = () => navigation.navigate('TaskEdit', { taskId: task.id });

  return (
    <View style={isTight ? layout.tightStack : layout.stack}>
      <View>
        <View style={styles.titleRow}>
          <Text
            {...FOCUS_LANDING}
            variant={isLong ? 'large' : 'title'}
            numberOfLines={isTight ? TIGHT_TITLE_LINES : undefined}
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
            style={[layout.centredText, styles.note]}
          >
            {task.note}
          </Text>
        )}
        <Timer width={timerWidth} isTight={isTight} isPaused={isPaused} />
      </View>
      <Button
        label="Switch"
        icon="switch"
        kind="primary"
        size={isTight ? 'medium' : 'large'}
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
  // The padding balances the edit button, so the title is centred over the ring.
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: size.target,
    marginHorizontal: -space.md,
  },
  note: { marginBottom: space.sm },
});
