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
import type { Instant } from '../../domain/model/records';
import { calendarDaysBetween } from '../../domain/time/calendar';
import { useMinute } from '../../hooks/useClock';
import { useRuntime } from '../../hooks/useRuntime';
import {
  formatDayAndTime,
  formatDue,
  formatTime,
} from '../../services/clock/dateWords';
import { color } from '../../theme/color';
import { layout } from '../../theme/layout';
import { radius, size, space } from '../../theme/metrics';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Icon } from '../../ui/Icon';
import { Problem } from '../../ui/Problem';
import { Text } from '../../ui/Text';
import { useIsCramped } from '../../ui/windowSize';
import { IS_PICKER_INLINE, TimePicker } from '../timePicker/TimePicker';
import { ReminderTrouble, useReminderTrouble } from './ReminderTrouble';
import type { DueEntry } from './useDueDraft';

export const DUE_PICKER_LABEL = 'Due date and time';
const PICK_LABEL = 'Pick a time';
/** The narrowest window with room for that label beside a chosen time. */
const WIDTH_WITH_LABEL = 390;

interface Props {
  entry: DueEntry;
  /** The time that the task already has, which may stay even if it has passed. */
  storedAt?: Instant | null;
  /** Enter, in the picker. */
  onSubmit?(): void;
}

export function OfferChip({
  due,
  onChoose,
}: {
  due: DueChoice;
  onChoose(due: DueChoice): void;
}): ReactNode {
  const now = useMinute();
  return (
    <Chip
      label={`Remind me ${formatDayAndTime(resolveDue(due, now), now)}`}
      icon="bell"
      onPress={() => onChoose(due)}
    />
  );
}

/** The one chip row: what the words say, quick chips and a picker. However a time was set, it shows as one removable chip. */
export function DueChooser({
  entry,
  storedAt = null,
  onSubmit,
}: Props): ReactNode {
  const { offer, instead, remark, setDue: onChange } = entry;
  const isStored = entry.due === undefined;
  const due =
    entry.due === undefined
      ? storedAt === null
        ? null
        : { at: storedAt }
      : entry.due;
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

  const offerChip = offer && <OfferChip due={offer} onChoose={choose} />;
  const insteadAt = instead && resolveDue(instead, now);
  const isSameDay = calendarDaysBetween(insteadAt ?? 0, dueAt ?? 0) === 0;

  const quickChips = () =>
    quickChoices(now).map(({ label, due: choice }) => (
      <Chip key={label} label={label} onPress={() => choose(choice)} />
    ));
  const pickButton = (
    <Chip
      label={due && isCramped ? undefined : PICK_LABEL}
      aria-label={PICK_LABEL}
      icon="calendar"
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
          {offerChip}
          {pickButton}
          {quickChips()}
        </ScrollView>
      ) : (
        <View style={[layout.wrappingRow, styles.chosenRow]}>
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
                : formatDayAndTime(dueAt, now)}
            </Text>
            <Button
              aria-label="Remove reminder"
              icon="close"
              kind="ghost"
              onPress={() => choose(null)}
            />
          </View>
          {insteadAt !== null && (
            <Chip
              label={`${isSameDay ? formatTime(insteadAt) : formatDayAndTime(insteadAt, now)} instead`}
              onPress={() => choose(instead)}
            />
          )}
          {offerChip}
          {pickButton}
          {hasPassed && isStored && quickChips()}
        </View>
      )}
      {isPicking && (
        <TimePicker
          label={DUE_PICKER_LABEL}
          value={dueAt ?? nextHour}
          onPick={(at) => onChange({ at })}
          onSubmit={onSubmit}
          onClose={() => setPicking(false)}
        />
      )}
      {remark && (
        <Text variant="small" tone="textSecondary" aria-live="polite">
          {remark}
        </Text>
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
