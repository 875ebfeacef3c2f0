import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { color, type Tone } from '../theme/color';
import { size as sizes } from '../theme/metrics';
import { ICON_PATHS, type IconName } from './iconPaths';

export interface IconProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export const Icon = memo(function Icon({
  name,
  tone = 'textSecondary',
  size = sizes.icon,
}: IconProps) {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 24 24"
      style={styles.icon}
      aria-hidden
    >
      <Path d={ICON_PATHS[name]} fill={color[tone]} />
    </Svg>
  );
});

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
