import { useNavigation } from '@react-navigation/native';
import { useId, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Task } from '../domain/model/records';
import { radius, size } from '../theme/metrics';
import type { TextVariant } from '../theme/typography';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { webOnly } from '../ui/webOnly';

interface Props {
  task: Task;
  /** Above the title. */
  lead?: ReactNode;
  /** What `children` show, for a phone's screen reader. */
  spokenDetails?: string;
  titleVariant?: TextVariant;
  titleLines?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A task's title and details. Pressing it opens Task edit. */
export function TaskSummary({
  task,
  lead,
  spokenDetails,
  titleVariant = 'strong',
  titleLines,
  style,
  children,
}: Props): ReactNode {
  const navigation = useNavigation();
  const detailsId = useId();
  const title = (
    <Text variant={titleVariant} isUserText numberOfLines={titleLines}>
      {task.title}
    </Text>
  );
  return (
    <Touchable
      aria-label={`Edit ${task.title}`}
      accessibilityHint={spokenDetails}
      {...webOnly({ 'aria-describedby': detailsId })}
      onPress={() => navigation.navigate('TaskEdit', { taskId: task.id })}
      style={[styles.summary, style]}
    >
      {lead}
      {title}
      <View id={detailsId}>{children}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: size.target,
    justifyContent: 'center',
    borderRadius: radius.sm,
  },
});
