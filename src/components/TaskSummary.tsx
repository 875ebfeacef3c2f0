import { useNavigation } from '@react-navigation/native';
import { useId, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Task } from '../domain/records';
import { layout } from '../theme/layout';
import { radius, size } from '../theme/metrics';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { webOnly } from '../ui/webOnly';

interface Props {
  task: Task;
  /** What `children` show, for a phone's screen reader. */
  spokenDetails?: string;
  titleLines?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A row's title and details. Pressing it opens Task edit. */
export function TaskSummary({
  task,
  spokenDetails,
  titleLines,
  style,
  children,
}: Props): ReactNode {
  const navigation = useNavigation();
  const detailsId = useId();
  return (
    <Touchable
      aria-label={`Edit ${task.title}`}
      accessibilityHint={spokenDetails}
      {...webOnly({ 'aria-describedby': detailsId })}
      onPress={() => navigation.navigate('TaskEdit', { taskId: task.id })}
      style={[styles.summary, style]}
    >
      <View style={layout.row}>
        <Text
          variant="strong"
          isUserText
          numberOfLines={titleLines}
          style={layout.shrink}
        >
          {task.title}
        </Text>
        <Icon name="edit" size={size.iconSmall} />
      </View>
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
