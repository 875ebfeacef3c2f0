import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { color, glow, type Tone } from '../theme/color';
import { layout } from '../theme/layout';
import { radius, size as sizes, space } from '../theme/metrics';
import type { TextVariant } from '../theme/typography';
import { Icon } from './Icon';
import type { IconName } from './iconPaths';
import { Shortcut } from './Shortcut';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { webOnly } from './webOnly';

const TONES = {
  primary: 'onAccent',
  secondary: 'text',
  outline: 'accentText',
  ghost: 'textSecondary',
  link: 'accentText',
  danger: 'danger',
} satisfies Record<string, Tone>;

const TEXT = {
  small: 'smallStrong',
  medium: 'strong',
  large: 'large',
} satisfies Record<string, TextVariant>;

/** Within it, labels grow only so far, so that several answers fit on a small screen. */
export const CompactButtons = createContext(false);

interface Props extends TouchableProps {
  /** Without one the button is round, and needs an `aria-label`. */
  label?: string;
  kind?: keyof typeof TONES;
  size?: keyof typeof TEXT;
  icon?: IconName;
  iconTone?: Tone;
  /** The keys that press it from a hardware keyboard. */
  shortcut?: string;
}

export function Button({
  label,
  kind = 'secondary',
  size = 'small',
  icon,
  iconTone,
  shortcut,
  style,
  ...props
}: Props): ReactNode {
  const isCompact = useContext(CompactButtons);
  const tone = TONES[kind];
  const hasGlow = kind === 'primary' && !props.disabled;
  return (
    <Touchable
      aria-label={label}
      {...webOnly({ 'aria-keyshortcuts': shortcut })}
      {...props}
      style={[
        styles.button,
        styles[kind],
        styles[size],
        hasGlow && styles.glow,
        isCompact && kind === 'ghost' && styles.close,
        !label && styles.round,
        style,
      ]}
    >
      {icon && <Icon name={icon} tone={iconTone ?? tone} />}
      {label && (
        <Text
          variant={isCompact ? 'answer' : TEXT[size]}
          tone={tone}
          style={[layout.shrink, layout.centredText]}
        >
          {label}
        </Text>
      )}
      {shortcut && (
        <Shortcut keys={shortcut} tone={tone} onPress={props.onPress} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minWidth: sizes.target,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    borderWidth: sizes.hairline,
    borderColor: color.clear,
  },
  close: { paddingHorizontal: space.xs },
  round: { paddingHorizontal: 0 },
  glow: { boxShadow: glow.accent },
  small: { minHeight: sizes.target },
  medium: { minHeight: sizes.control },
  large: { minHeight: sizes.controlLarge },
  primary: { backgroundColor: color.accent },
  secondary: { backgroundColor: color.card, borderColor: color.track },
  outline: { borderColor: color.accent },
  ghost: {},
  link: {},
  danger: { backgroundColor: color.dangerWash, borderColor: color.danger },
});
