import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { color } from '../../theme/color';
import type { TimePickerProps } from './TimePicker.types';

/** Whether it shows a time in the page, which then stands as the choice. */
export const IS_PICKER_INLINE = true;

/** iOS picks both parts in one inline control. */
export function TimePicker({
  label,
  value,
  onPick,
}: TimePickerProps): ReactNode {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="datetime"
      display="compact"
      themeVariant="dark"
      accentColor={color.accentText}
      value={new Date(value)}
      onValueChange={(_, date) => onPick(new Date(date).setSeconds(0, 0))}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'flex-start' } });
