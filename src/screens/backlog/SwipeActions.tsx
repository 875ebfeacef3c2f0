import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../theme/layout';
import { size, space } from '../../theme/metrics';
import { Draggable } from '../../ui/Draggable';
import { Icon } from '../../ui/Icon';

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
  const [isDragging, setDragging] = useState(false);
  return (
    <View>
      {isDragging && (
        <View
          style={[StyleSheet.absoluteFill, layout.spreadRow, styles.behind]}
        >
          <Icon name="play" tone="running" size={size.iconLarge} />
          <Icon name="delete" size={size.iconLarge} />
        </View>
      )}
      <Draggable
        axis="x"
        onForward={onSwipeRight}
        onBack={onSwipeLeft}
        onDragging={setDragging}
      >
        {children}
      </Draggable>
    </View>
  );
}

const styles = StyleSheet.create({ behind: { paddingHorizontal: space.xl } });
