import type { ReactNode, Ref } from 'react';
import { Pressable, StyleSheet, type View, type ViewProps } from 'react-native';

import { motion, opacity } from '../theme/metrics';
import { isRepeatTap } from './repeatTap';

export interface TouchableProps extends ViewProps {
  onPress: () => void;
  disabled?: boolean;
  ref?: Ref<View>;
  /** It stays under the finger, and is meant to be pressed again and again. */
  repeats?: boolean;
}

/**
 * Everything that can be pressed. It drops the second half of a double tap,
 * which would land on whatever the first half brought under the finger.
 */
export function Touchable({
  onPress,
  style,
  disabled,
  repeats,
  ...props
}: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...props}
      disabled={disabled}
      onPress={(event) => (!repeats && isRepeatTap(event)) || onPress()}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {
    opacity: opacity.pressed,
    transform: [{ scale: motion.pressedScale }],
  },
  disabled: { opacity: opacity.disabled },
});
