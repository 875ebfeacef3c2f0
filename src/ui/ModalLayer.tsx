import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '../theme/layout';

export interface ModalLayerProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** Keeps the screen reader inside. The navigator handles Android's back button. */
export function ModalLayer({ onClose, children }: ModalLayerProps): ReactNode {
  return (
    <View style={layout.fill} aria-modal onAccessibilityEscape={onClose}>
      {children}
    </View>
  );
}
