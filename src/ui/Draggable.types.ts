import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export const DRAG_STARTS_AT = 16;
const DRAG_ACTS_AT = 96;

/** Follows the finger, and springs back when let go. */
export interface DraggableProps {
  /** Along x it goes both ways, and along y only down. */
  axis: 'x' | 'y';
  /** Let go far enough right or down. */
  onForward(): void;
  onBack?(): void;
  onDragging?(isDragging: boolean): void;
  /** If given, only this takes the drag. It comes before the children. */
  grip?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function releaseDrag(
  { onForward, onBack }: Pick<DraggableProps, 'onForward' | 'onBack'>,
  distance: number,
): void {
  if (distance >= DRAG_ACTS_AT) onForward();
  if (distance <= -DRAG_ACTS_AT) onBack?.();
}
