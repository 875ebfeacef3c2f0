import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { color } from '../../theme/color';
import { PICKER_LABEL, type DuePickerProps } from './DuePicker.types';

/** What an inline picker shows is the choice, from the moment that it opens. */
export const PICKS_ON_OPEN = true;

/** iOS picks both parts in one inline control. */
export function DuePicker({ initial, onPick }: DuePickerProps): ReactNode {
  const [value, setValue] = useState(new Date(initial));
  const [earliest] = useState(() => new Date());
  return (
    <DateTimePicker
      accessibilityLabel={PICKER_LABEL}
      mode="datetime"
      display="compact"
      themeVariant="dark"
      accentColor={color.accentText}
      minimumDate={earliest}
      value={value}
      onValueChange={(_, date) => {
        setValue(date);
        onPick(new Date(date).setSeconds(0, 0));
      }}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'flex-start' } });
