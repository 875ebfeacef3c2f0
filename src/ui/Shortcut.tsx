import type { ReactNode } from 'react';

import type { Tone } from '../theme/color';

export interface ShortcutProps {
  /** A capital letter, after "Control+" if it is a chord. */
  keys: string;
  tone: Tone;
  onPress: () => void;
}

/** React Native reports no key presses outside a text field. */
export const Shortcut: (props: ShortcutProps) => ReactNode = () => null;
