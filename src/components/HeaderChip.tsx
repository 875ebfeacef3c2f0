import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStoreState } from '../hooks/useRuntime';
import { color } from '../theme/color';
import { layout } from '../theme/layout';
import { radius, size, space } from '../theme/metrics';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useIsCramped } from '../ui/windowSize';
import { ElapsedClock } from './ElapsedClock';

/** On Focus, whether the timer runs. Elsewhere, the current task and its time, leading back. */
export function HeaderChip({ isOnFocus }: { isOnFocus: boolean }): ReactNode {
  const navigation = useNavigation();
  const current = useStoreState((state) => state.workspace.current);
  const isCramped = useIsCramped();
  const isRunning = current?.status === 'active';
  const status = isRunning ? 'Running' : 'Paused';
  const tone = isRunning ? 'running' : 'textSecondary';

  if (isOnFocus) {
    return (
      <View aria-live="polite" style={current && styles.chip}>
        {current && (
          <Text variant="tab" tone={tone}>
            {status}
          </Text>
        )}
      </View>
    );
  }
  if (!current) return null;
  return (
    <Touchable
      aria-label={`${status}: ${current.title}`}
      onPress={() => navigation.navigate('Tabs', { screen: 'Focus' })}
      style={styles.target}
    >
      <View style={[styles.chip, isCramped && styles.twoLines]}>
        <Icon
          name={isRunning ? 'timer' : 'pause'}
          tone={tone}
          size={size.iconSmall}
        />
        <View style={[layout.shrink, !isCramped && styles.oneLine]}>
          <Text
            variant="chip"
            tone={tone}
            isUserText
            numberOfLines={1}
            style={layout.shrink}
          >
            {current.title}
          </Text>
          <Text variant="chip" tone={tone} style={styles.elapsed}>
            {!isCramped && '· '}
            <ElapsedClock />
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  elapsed: { flexShrink: 0 },
  oneLine: { flexDirection: 'row', gap: space.xs },
  twoLines: { paddingVertical: space.xs },
  target: { flexShrink: 1, minHeight: size.target, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.sm,
    backgroundColor: color.card,
    borderRadius: radius.sm,
    borderWidth: size.hairline,
    borderColor: color.track,
  },
});
