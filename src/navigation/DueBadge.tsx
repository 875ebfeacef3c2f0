import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useQuestions } from '../hooks/useQuestions';
import { color } from '../theme/color';
import { radius, size, space } from '../theme/metrics';
import { Text } from '../ui/Text';

export const DUE_BADGE_ID = 'unanswered';

export function useUnansweredCount(): number {
  return useQuestions().filter(({ kind }) => kind === 'due').length;
}

export function DueBadge({ count }: { count: number }): ReactNode {
  return (
    <View id={DUE_BADGE_ID} testID={DUE_BADGE_ID} style={styles.badge}>
      <Text variant="chip" tone="onAccent">
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -space.xs,
    left: space.lg,
    alignItems: 'center',
    minWidth: size.iconSmall,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    backgroundColor: color.passed,
  },
});
