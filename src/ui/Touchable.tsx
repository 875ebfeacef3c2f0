import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { motion, opacity } from '../theme/metrics';
import { isRepeatTap } from './repeatTap';
import { webOnly } from './webOnly';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'onPress'
> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
  /** It stays under the finger, and is meant to be pressed again and again. */
  repeats?: boolean;
}

/** A page presses only true buttons on Space, but tabs and switches should answer it too. */
function pressOnSpace(onPress: () => void): object {
  return webOnly({
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat) onPress();
    },
  });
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
      {...(props.role && props.role !== 'button' && pressOnSpace(onPress))}
      disabled={disabled}
      onPress={(event) => (!repeats && isRepeatTap(event)) || onPress()}
      style={({ pressed, hovered }) => [
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { filter: `brightness(${motion.hoveredBrightness})` },
  pressed: {
    opacity: opacity.pressed,
    transform: [{ scale: motion.pressedScale }],
  },
  disabled: { opacity: opacity.disabled },
});
