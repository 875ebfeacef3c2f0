import type { ReactNode } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps,
  type TextStyle,
} from 'react-native';

import { color, type Tone } from '../theme/color';
import { MOST_SCALE, typography, type TextVariant } from '../theme/typography';
import { webOnly } from './webOnly';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  /** The user's own words, which set their own direction. Ours always read left to right. */
  isUserText?: boolean;
  headingLevel?: 1 | 2;
}

const mostScale: Partial<Record<TextVariant, number>> = MOST_SCALE;

export function Text({
  variant = 'body',
  tone = 'text',
  isUserText,
  headingLevel,
  style,
  ...props
}: Props): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={mostScale[variant]}
      role={headingLevel && 'heading'}
      {...webOnly({
        dir: isUserText ? 'auto' : 'ltr',
        'aria-level': headingLevel,
      })}
      {...props}
      style={[
        variants[variant],
        tones[tone],
        isUserText && styles.wrapsAnywhere,
        style,
      ]}
    />
  );
}

const variants = StyleSheet.create(typography);
const tones = StyleSheet.create<Record<string, TextStyle>>(
  Object.fromEntries(
    Object.entries(color).map(([name, value]) => [name, { color: value }]),
  ),
);
// A pasted address has no space to break at.
const styles = StyleSheet.create({
  wrapsAnywhere: webOnly({ overflowWrap: 'anywhere', minWidth: 0 }),
});
