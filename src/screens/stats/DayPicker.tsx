import type { ReactNode } from 'react';
import { View } from 'react-native';

import { dayStart } from '../../domain/time/calendar';
import { useMinute } from '../../hooks/useClock';
import { formatDay } from '../../services/clock/dateWords';
import { layout } from '../../theme/layout';
import { Button } from '../../ui/Button';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';

interface Props {
  /** 0 is today. */
  daysBack: number;
  onChange(daysBack: number): void;
}

export function DayPicker({ daysBack, onChange }: Props): ReactNode {
  const now = useMinute();
  return (
    <View style={layout.wrappingRow}>
      <SectionLabel style={layout.grow}>What you did</SectionLabel>
      <View style={[layout.row, layout.rowEnd]}>
        <Button
          aria-label="Previous day"
          icon="previous"
          kind="ghost"
          repeats
          onPress={() => onChange(daysBack + 1)}
        />
        <Text variant="answer" aria-live="polite" style={layout.shrink}>
          {formatDay(dayStart(now, -daysBack), now)}
        </Text>
        <Button
          aria-label="Next day"
          icon="next"
          kind="ghost"
          repeats
          disabled={daysBack === 0}
          onPress={() => onChange(daysBack - 1)}
        />
      </View>
    </View>
  );
}
