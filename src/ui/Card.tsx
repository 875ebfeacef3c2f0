import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { color, glow } from '../theme/color';
import { radius, size, space } from '../theme/metrics';

interface Props extends ViewProps {
  /** Gently asks to be looked at. */
  isLit?: boolean;
}

export function Card({ isLit, style, ...props }: Props): ReactNode {
  return <View {...props} style={[styles.card, isLit && styles.lit, style]} />;
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: color.card,
    borderColor: color.border,
    borderWidth: size.hairline,
    borderRadius: radius.card,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
  },
  lit: { borderColor: color.borderRunning, boxShadow: glow.running },
});
