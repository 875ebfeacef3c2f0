import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  DRAG_STARTS_AT,
  releaseDrag,
  type DraggableProps,
} from './Draggable.types';

const SLACK: [number, number] = [-DRAG_STARTS_AT, DRAG_STARTS_AT];

/** The movement runs on the UI thread. */
export function Draggable({
  axis,
  onForward,
  onBack,
  onDragging,
  grip,
  style,
  children,
}: DraggableProps): ReactNode {
  const shift = useSharedValue(0);
  const isSideways = axis === 'x';
  const release = (distance: number) =>
    releaseDrag({ onForward, onBack }, distance);
  const report = (isDragging: boolean) => onDragging?.(isDragging);

  const pan = Gesture.Pan()
    .onStart(() => scheduleOnRN(report, true))
    .onUpdate(({ translationX, translationY }) =>
      shift.set(isSideways ? translationX : Math.max(0, translationY)),
    )
    .onEnd(({ translationX, translationY }, wasReleased) => {
      if (wasReleased)
        scheduleOnRN(release, isSideways ? translationX : translationY);
      shift.set(withSpring(0, undefined, () => scheduleOnRN(report, false)));
    });
  if (isSideways) pan.activeOffsetX(SLACK).failOffsetY(SLACK);
  else pan.activeOffsetY(SLACK).failOffsetX(SLACK);

  const moved = useAnimatedStyle(() => ({
    transform: [
      isSideways ? { translateX: shift.get() } : { translateY: shift.get() },
    ],
  }));

  const held = (
    <GestureDetector gesture={pan}>
      <View collapsable={false}>{grip ?? children}</View>
    </GestureDetector>
  );
  return (
    <Animated.View style={[style, moved]}>
      {held}
      {grip && children}
    </Animated.View>
  );
}
