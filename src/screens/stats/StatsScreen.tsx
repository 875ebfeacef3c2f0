import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Screen } from '../../components/Screen';
import type { Period } from '../../domain/stats/stats';
import { useStoreState } from '../../hooks/useRuntime';
import { layout } from '../../theme/layout';
import { space } from '../../theme/metrics';
import { Button } from '../../ui/Button';
import { Problem } from '../../ui/Problem';
import { Text } from '../../ui/Text';
import { webOnly } from '../../ui/webOnly';
import { DailyChart } from './DailyChart';
import { StatCards } from './StatCards';
import { TodayChart } from './TodayChart';
import { useStats } from './useStats';

const PERIODS: [Period, string][] = [
  ['today', 'Today'],
  ['allTime', 'All time'],
];

export function StatsScreen(): ReactNode {
  const [period, setPeriod] = useState<Period>('today');
  const hasTask = useStoreState(({ workspace }) => workspace.current !== null);
  const result = useStats(period);
  const stats = typeof result === 'string' ? null : result;
  const Chart = stats?.period === 'today' ? TodayChart : DailyChart;

  return (
    <Screen name="Stats">
      <ScrollView
        contentContainerStyle={[layout.column, layout.stack, layout.scrollEnd]}
      >
        <View style={[layout.row, styles.periods]}>
          {PERIODS.map(([value, label]) => (
            <Button
              key={value}
              label={label}
              kind={value === period ? 'primary' : 'ghost'}
              accessibilityState={{ selected: value === period }}
              {...webOnly({ 'aria-pressed': value === period })}
              style={[layout.fill, styles.period]}
              onPress={() => setPeriod(value)}
            />
          ))}
        </View>
        {result === 'unreadable' && (
          <Problem>Couldn’t read your numbers just now.</Problem>
        )}
        {stats && <StatCards stats={stats} />}
        {stats?.isEmpty && (
          <Text tone="textSecondary" style={layout.centredText}>
            Start a task to see numbers.
          </Text>
        )}
        {stats?.isEmpty && hasTask && (
          <Text variant="small" tone="textSecondary" style={layout.centredText}>
            Yours show after its first minute.
          </Text>
        )}
        {stats && !stats.isEmpty && <Chart points={stats.chart} />}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  periods: { paddingTop: space.xs },
  // The scroll view's edge would cut a glow off.
  period: { boxShadow: 'none' },
});
