import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import {
  isAhead,
  nextWholeHour,
  PAST_TIME_MESSAGE,
  quickChoices,
  resolveDue,
  type DueChoice,
} from '../../domain/due/dueTimes';
import { useMinute } from '../../hooks/useClock';
import { useRuntime } from '../../hooks/useRuntime';
import { formatDateTime, formatDue } from '../../services/clock/dateWords';
import { color } from '../../theme/color';
import { layout } from '../../theme/layout';
import { radius, size, space } from '../../theme/metrics';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Problem } from '../../ui/Problem';
import { Text } from '../../ui/Text';
import { useIsCramped } from '../../ui/windowSize';
import { IS_PICKER_INLINE, TimePicker } from '../timePicker/TimePicker';
import { ReminderTrouble, useReminderTrouble } from './ReminderTrouble';

export const DUE_PICKER_LABEL = 'Due date and time';
const PICK_LABEL = 'Pick a time';
/** The narrowest window with room for that label beside a chosen time. */
const WIDTH_WITH_LABEL = 390;

interface Props {
  due: DueChoice | null;
  /** The time that the task already has, which may stay even if it has passed. */
  isStored?: boolean;
  onChange(due: DueChoice | null): void;
}

/** Quick chips and a picker. However a time was set, it shows as one removable chip. */
export function DueChooser({ due, isStored, onChange }: Props): ReactNode {
  const { limitation } = useRuntime().services.reminders;
  const trouble = useReminderTrouble();
  const now = useMinute();
  const isCramped = useIsCramped(WIDTH_WITH_LABEL);
  const [isPicking, setPicking] = useState(false);
  const nextHour = nextWholeHour(now);
  const dueAt = due && resolveDue(due, now);
  const hasPassed = due !== null && !isAhead(due, now);

  function togglePicker(): void {
    if (!isPicking && !due && IS_PICKER_INLINE) onChange({ at: nextHour });
    setPicking(!isPicking);
  }

  function choose(next: DueChoice | null): void {
    setPicking(false);
    onChange(next);
  }

  const pickButton = (
    <Button
      label={due && isCramped ? undefined : PICK_LABEL}
      aria-label={PICK_LABEL}
      icon="calendar"
      kind="ghost"
      style={styles.chip}
      onPress={togglePicker}
    />
  );

  return (
    <View style={styles.chooser}>
      {dueAt === null ? (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          style={styles.bleed}
          contentContainerStyle={[layout.row, styles.choices]}
        >
          {pickButton}
          {quickChoices(now).map(({ label, due: choice }) => (
            <Button
              key={label}
              label={label}
              kind="ghost"
              style={styles.chip}
              onPress={() => choose(choice)}
            />
          ))}
        </ScrollView>
      ) : (
        <View style={[layout.row, styles.chosenRow]}>
          <View style={styles.chosen}>
            <Icon
              name="bell"
              tone={hasPassed ? 'passed' : 'text'}
              size={size.iconSmall}
            />
            <Text
              variant="small"
              tone={hasPassed ? 'passed' : 'text'}
              aria-live="polite"
              style={styles.chosenText}
            >
              {hasPassed && isStored
                ? formatDue(dueAt, now)
                : formatDateTime(dueAt, now)}
            </Text>
            <Button
              aria-label="Remove reminder"
              icon="close"
              kind="ghost"
              onPress={() => choose(null)}
            />
          </View>
          {pickButton}
        </View>
      )}
      {isPicking && (
        <TimePicker
          label={DUE_PICKER_LABEL}
          value={dueAt ?? nextHour}
          onPick={(at) => onChange({ at })}
          onClose={() => setPicking(false)}
        />
      )}
      {hasPassed && !isStored && <Problem>{PAST_TIME_MESSAGE}</Problem>}
      {due && <ReminderTrouble />}
      {due && !trouble && limitation && (
        <Text variant="small" tone="textSecondary">
          {limitation}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chooser: { gap: space.sm },
  bleed: { marginHorizontal: -space.gutter },
  choices: { paddingHorizontal: space.gutter, paddingVertical: space.xs },
  chosenRow: { paddingVertical: space.xs },
  chip: { borderColor: color.track },
  chosen: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    paddingLeft: space.md,
    backgroundColor: color.accentWash,
    borderRadius: radius.card,
    boxShadow: `inset 0 0 0 ${size.hairline}px ${color.accent}`,
  },
  chosenText: { flexShrink: 1, marginLeft: space.xs, marginRight: -space.xs },
});
