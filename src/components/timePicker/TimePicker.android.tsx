import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { atTimeOfDay } from '../../domain/time/calendar';
import { uses24HourClock } from '../../services/clock/hourCycle';
import type { TimePickerProps } from './TimePicker.types';

/** Whether it shows a time in the page, which then stands as the choice. */
export const IS_PICKER_INLINE = false;

/** Android asks for the date, then the time. */
export function TimePicker({
  value,
  onPick,
  onClose,
}: TimePickerProps): ReactNode {
  const open = useEffectEvent(() => {
    const askTime = (day: Date) =>
      DateTimePickerAndroid.open({
        mode: 'time',
        value: new Date(value),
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
      value: new Date(value),
      onDismiss: onClose,
      onValueChange: (_, day) => askTime(day),
    });
  });
  useEffect(() => open(), []);
  return null;
}
