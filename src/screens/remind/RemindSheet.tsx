import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { DUE_PICKER_LABEL } from '../../components/due/DueChooser';
import { ReminderTrouble } from '../../components/due/ReminderTrouble';
import { Sheet } from '../../components/Sheet';
import { TimePicker } from '../../components/timePicker/TimePicker';
import {
  nextWholeHour,
  quickChoices,
  SNOOZE,
  type DueChoice,
} from '../../domain/due/dueTimes';
import type { Instant } from '../../domain/model/records';
import { findTask } from '../../domain/model/workspace';
import { MINUTE } from '../../domain/time/durations';
import { useMinute } from '../../hooks/useClock';
import { useActions } from '../../hooks/useRuntime';
import { useSheetTask } from '../../hooks/useSheetTask';
import { formatDayAndTime } from '../../services/clock/dateWords';
import { layout } from '../../theme/layout';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Text } from '../../ui/Text';

const CHOICES_MINUTES = [15, 30, 45];

/** "Remind me…" on the nudge. A chip is the whole answer. */
export function RemindSheet({
  route,
}: StaticScreenProps<{ taskId: string }>): ReactNode {
  const { edit } = useActions();
  const now = useMinute();
  const [picked, setPicked] = useState<Instant | null>(null);
  // A typed address may have no params.
  const [task, close] = useSheetTask((workspace) =>
    findTask(workspace, route.params?.taskId),
  );
  if (!task) return null;

  const choose = async (due: DueChoice) =>
    (await edit(task.id, { due })) && close();
  const choices = [
    ...CHOICES_MINUTES.map((minutes) => ({
      label: `In ${minutes} min`,
      due: { inMs: minutes * MINUTE },
    })),
    ...quickChoices(now).filter((choice) => choice !== SNOOZE),
  ];

  return (
    <Sheet name="Remind me" onClose={close}>
      <Text variant="strong" isUserText>
        {task.title}
      </Text>
      <View style={layout.wrappingRow}>
        {choices.map(({ label, due }) => (
          <Chip key={label} label={label} onPress={() => choose(due)} />
        ))}
        <Chip
          label="Pick a time"
          icon="calendar"
          onPress={() => setPicked(nextWholeHour(now))}
        />
      </View>
      {picked !== null && (
        <>
          <TimePicker
            label={DUE_PICKER_LABEL}
            value={picked}
            onPick={setPicked}
            onSubmit={() => choose({ at: picked })}
            onClose={() => {}}
          />
          <Button
            label={`Remind me ${formatDayAndTime(picked, now)}`}
            kind="primary"
            size="medium"
            onPress={() => choose({ at: picked })}
          />
        </>
      )}
      <ReminderTrouble />
    </Sheet>
  );
}
