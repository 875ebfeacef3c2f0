import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { atTimeOfDay } from '../../domain/time/calendar';
import { uses24HourClock } from '../../services/clock/habit';
import type { DuePickerProps } from './DuePicker.types';

export const PICKS_ON_OPEN = false;

/** Android asks for the date, then the time. Its time dialog allows the past, which saving refuses. */
export function DuePicker({
  initial,
  onPick,
  onClose,
}: DuePickerProps): ReactNode {
  const open = useEffectEvent(() => {
    const askTime = (day: Date) =>
      DateTimePickerAndroid.open({
        mode: 'time',
        value: new Date(initial),
        is24Hour: uses24HourClock(),
        onDismiss: onClose,
        onValueChange(_, time) {
          onPick(
            atTimeOfDay(day.getTime(), time.getHours(), time.getMinutes()),
          );
          onClose();
        },
      });
    DateTimePickerAndroid.open({
      mode: 'date',
      value: new Date(initial),
      minimumDate: new Date(),
      onDismiss: onClose,
      onValueChange: (_, day) => askTime(day),
    });
  });
  useEffect(() => open(), []);
  return null;
}
