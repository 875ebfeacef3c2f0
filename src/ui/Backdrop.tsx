import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { backdrop, color } from '../theme/color';

interface Props extends ViewProps {
  variant?: keyof typeof backdrop;
}

export function Backdrop({
  variant = 'plain',
  style,
  ...props
}: Props): ReactNode {
  return <View {...props} style={[styles.ground, styles[variant], style]} />;
}

const IMAGE =
  Platform.OS === 'web' ? 'backgroundImage' : 'experimental_backgroundImage';

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: color.ground },
  focus: { [IMAGE]: backdrop.focus },
  plain: { [IMAGE]: backdrop.plain },
});
