import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Stats } from '../../domain/stats/stats';
import { formatDuration } from '../../domain/time/durations';
import { size, space } from '../../theme/metrics';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { useTextScale } from '../../ui/useTextScale';

const DASH = '—';

export function StatCards({ stats }: { stats: Stats }): ReactNode {
  const flexBasis = size.rowText * useTextScale();
  const figures = {
    'Focus time': formatDuration(stats.focusMs),
    'Tasks completed': String(stats.completed),
    Interruptions: String(stats.interruptions),
    'Average duration':
      stats.averageMs === null ? DASH : formatDuration(stats.averageMs),
    'Completion rate':
      stats.completionPercent === null ? DASH : `${stats.completionPercent}%`,
  };

  return (
    <View style={styles.cards}>
      {Object.entries(figures).map(([label, figure], index) => {
        const value = stats.isEmpty ? DASH : figure;
        return (
          <Card
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${value}`}
            style={[
              styles.card,
              { flexBasis: index === 0 ? '100%' : flexBasis },
            ]}
          >
            <Text variant="figure">{value}</Text>
            <Text variant="label" tone="textSecondary" style={styles.label}>
              {label}
            </Text>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  card: {
    flexGrow: 1,
    minWidth: '40%',
    maxWidth: '100%',
    paddingVertical: space.lg,
    paddingRight: space.sm,
  },
  label: { letterSpacing: 0.6 },
});
