import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { layout } from '../../theme/layout';
import { size, space } from '../../theme/metrics';
import { Icon } from '../../ui/Icon';
import { ignoreReleasingPress } from '../../ui/Touchable';

const STARTS_AT = 16;
const ACTS_AT = 96;

interface Props {
  onSwipeRight: () => void;
  onSwipeLeft: () => void;
  children: ReactNode;
}

/** A shortcut to the row's buttons: right to start, left to delete. */
export function SwipeActions({
  onSwipeRight,
  onSwipeLeft,
  children,
}: Props): ReactNode {
  const [shift, setShift] = useState(0);
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-STARTS_AT, STARTS_AT])
    .failOffsetY([-STARTS_AT, STARTS_AT])
    .onUpdate(({ translationX }) => setShift(translationX))
    .onEnd(({ translationX }, wasReleased) => {
      ignoreReleasingPress();
      if (wasReleased && Math.abs(translationX) >= ACTS_AT)
        (translationX > 0 ? onSwipeRight : onSwipeLeft)();
    })
    .onFinalize(() => setShift(0));
  const willAct = Math.abs(shift) >= ACTS_AT;

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View style={layout.fill} collapsable={false}>
        {shift !== 0 && (
          <View
            style={[
              StyleSheet.absoluteFill,
              styles.behind,
              shift < 0 && styles.atEnd,
            ]}
          >
            <Icon
              name={shift > 0 ? 'play' : 'delete'}
              tone={willAct ? 'running' : 'textSecondary'}
              size={size.iconLarge}
            />
          </View>
        )}

        <View
          style={[
            layout.fill,
            shift !== 0 && {
              transform: [{ translateX: shift }],
            },
          ]}
        >
          {children}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  behind: { justifyContent: 'center', paddingHorizontal: space.xl },
  atEnd: { alignItems: 'flex-end' },
});
