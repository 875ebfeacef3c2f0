import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../components/Screen';
import { idOf } from '../../domain/model/records';
import type { DayEntry, Period } from '../../domain/stats/stats';
import { dayStart } from '../../domain/time/calendar';
import { useMinute } from '../../hooks/useClock';
import { useStoreState } from '../../hooks/useRuntime';
import { layout } from '../../theme/layout';
import { space } from '../../theme/metrics';
import { Button } from '../../ui/Button';
import { Problem } from '../../ui/Problem';
import { Text } from '../../ui/Text';
import { VirtualList } from '../../ui/VirtualList';
import { webOnly } from '../../ui/webOnly';
import { DailyChart } from './DailyChart';
import { DayPicker } from './DayPicker';
import { DayRow } from './DayRow';
import { StatCards } from './StatCards';
import { TodayChart } from './TodayChart';
import { useDay, useStats } from './useStats';

const PERIODS: [Period, string][] = [
  ['today', 'Today'],
  ['allTime', 'All time'],
];

const NO_ENTRIES: DayEntry[] = [];

export function StatsScreen(): ReactNode {
  const [period, setPeriod] = useState<Period>('today');
  const isTiming = useStoreState(({ workspace }) => workspace.session !== null);
  const result = useStats(period);
  const stats = typeof result === 'string' ? null : result;
  const Chart = stats?.period === 'today' ? TodayChart : DailyChart;
  const [daysBack, setDaysBack] = useState(0);
  const day = dayStart(useMinute(), -daysBack);
  const entries = useDay(day);
  const hasList =
    stats?.period === 'today' &&
    stats.hasHistory &&
    typeof entries !== 'string';

  const header = (
    <View style={[layout.stack, styles.header]}>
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
      {stats?.isEmpty && isTiming && (
        <Text variant="small" tone="textSecondary" style={layout.centredText}>
          Yours show after its first minute.
        </Text>
      )}
      {stats && !stats.isEmpty && <Chart points={stats.chart} />}
      {hasList && <DayPicker daysBack={daysBack} onChange={setDaysBack} />}
      {hasList && entries.length === 0 && (
        <Text variant="small" tone="textSecondary">
          Nothing was timed on this day.
        </Text>
      )}
    </View>
  );

  return (
    <Screen name="Stats">
      <VirtualList
        items={hasList ? entries : NO_ENTRIES}
        keyOf={idOf}
        header={header}
        contentStyle={layout.column}
        renderRow={(entry) => <DayRow entry={entry} day={day} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: space.sm },
  periods: { paddingTop: space.xs },
  // The scroll view's edge would cut a glow off.
  period: { boxShadow: 'none' },
});
