import type { KeyboardEvent, MouseEvent, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { opacity } from '../theme/metrics';
import type { TouchableProps } from './Touchable';
import { webOnly } from './webOnly';

const PRESSABLE = { pressable: '' };

/** The page's styles show hover and press, which costs a row of buttons far less than following the pointer does. */
export function Touchable({
  onPress,
  style,
  disabled,
  repeats,
  role = 'button',
  ...props
}: TouchableProps): ReactNode {
  function onClick(event: MouseEvent): void {
    event.stopPropagation();
    if (!disabled && (repeats || event.detail !== 2)) onPress();
  }

  // A page presses only true buttons from the keyboard, and again and again while the key is held.
  function onKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ' && event.key !== 'Enter') return;
    if (role !== 'button' || event.repeat) event.preventDefault();
    if (role !== 'button' && !event.repeat) onPress();
  }

  return (
    <View
      role={role}
      tabIndex={disabled ? -1 : 0}
      aria-disabled={disabled}
      {...props}
      {...webOnly({ onClick, onKeyDown, dataSet: PRESSABLE })}
      style={[style, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ disabled: { opacity: opacity.disabled } });
