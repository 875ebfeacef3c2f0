import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { color } from '../theme/color';
import { Button } from './Button';
import type { IconName } from './iconPaths';
import type { TouchableProps } from './Touchable';
import { webOnly } from './webOnly';

interface Props extends TouchableProps {
  label?: string;
  icon?: IconName;
  isChosen?: boolean;
}

/** A small choice. */
export function Chip({ isChosen, style, ...props }: Props): ReactNode {
  return (
    <Button
      {...props}
      kind={isChosen ? 'secondary' : 'ghost'}
      accessibilityState={{ selected: isChosen }}
      {...webOnly({ 'aria-pressed': isChosen })}
      style={[styles.chip, isChosen && styles.chosen, style]}
    />
  );
}

const styles = StyleSheet.create({
  chip: { borderColor: color.track },
  chosen: { backgroundColor: color.accentWash, borderColor: color.accent },
});
