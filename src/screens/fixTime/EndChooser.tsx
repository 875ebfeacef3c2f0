import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { TimePicker } from '../../components/timePicker/TimePicker';
import type { Instant } from '../../domain/model/records';
import { useMinute } from '../../hooks/useClock';
import { formatDayAndTime } from '../../services/clock/dateWords';
import { layout } from '../../theme/layout';
import { Chip } from '../../ui/Chip';
import { Text } from '../../ui/Text';

export interface EndChoice {
  /** On the chip, where the row before it gives the rest. */
  label: string;
  name: string;
  at: Instant;
}

interface Props {
  name: 'Started' | 'Stopped';
  /** Null while it is still running. */
  stored: Instant | null;
  chosen: Instant | undefined;
  /** A row of chips each. */
  choices: EndChoice[][];
  onChoose(at: Instant | undefined): void;
  /** Enter, in the picker. */
  onSubmit(): void;
}

/** One end of a session. Pressing the chosen chip again puts it back. */
export function EndChooser({
  name,
  stored,
  chosen,
  choices,
  onChoose,
  onSubmit,
}: Props): ReactNode {
  const now = useMinute();
  const [isPicking, setPicking] = useState(false);
  const at = chosen ?? stored;
  const words = at === null ? 'Still running' : formatDayAndTime(at, now);

  return (
    <View style={layout.tightStack}>
      <View style={layout.wrappingRow}>
        <Text variant="small" tone="textSecondary" style={layout.grow}>
          {name}
        </Text>
        <Chip
          label={words}
          aria-label={`${name}: ${words}`}
          icon="calendar"
          onPress={() => setPicking(!isPicking)}
        />
      </View>
      {isPicking && (
        <TimePicker
          label={`${name} at`}
          value={at ?? now}
          onPick={onChoose}
          onSubmit={onSubmit}
          onClose={() => setPicking(false)}
        />
      )}
      {choices.map((row) => (
        <View key={row[0]?.name} style={layout.wrappingRow}>
          {row.map((choice) => (
            <Chip
              key={choice.name}
              label={choice.label}
              aria-label={choice.name}
              isChosen={choice.at === chosen}
              onPress={() =>
                onChoose(choice.at === chosen ? undefined : choice.at)
              }
            />
          ))}
        </View>
      ))}
    </View>
  );
}
