import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsWide } from '../hooks/useIsWide';
import { color } from '../theme/color';
import { radius, size, space } from '../theme/metrics';
import type { ShortcutProps } from './Shortcut';
import { Text } from './Text';

function letterOf({ key, code }: KeyboardEvent): string {
  // On a layout with no Latin letters, the key's place stands in.
  return /^[ -~]/.test(key) ? key.toUpperCase() : code.replace('Key', '');
}

/** Binds a key for as long as its button is on screen, and shows it on wide windows. */
export function Shortcut({ letter, tone, onPress }: ShortcutProps): ReactNode {
  const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const isBusy = document.querySelector(
      'dialog[open], input:focus, textarea:focus',
    );
    const isChord = event.ctrlKey || event.metaKey || event.altKey;
    if (isBusy || isChord || event.repeat || letterOf(event) !== letter) return;
    // Or the letter would be typed into the field that this opens.
    event.preventDefault();
    onPress();
  });

  useEffect(() => {
    const listener = (event: KeyboardEvent) => onKeyDown(event);
    window.addEventListener('keydown', listener);
    return () => window.removeEventListener('keydown', listener);
  }, []);

  if (!useIsWide()) return null;
  return (
    <Text
      variant="chip"
      tone={tone === 'onAccent' ? tone : 'textSecondary'}
      aria-hidden
      style={[styles.key, tone === 'onAccent' && styles.onAccent]}
    >
      {letter}
    </Text>
  );
}

const styles = StyleSheet.create({
  key: {
    borderWidth: size.hairline,
    borderColor: color.borderStrong,
    borderRadius: radius.sm / 2,
    paddingHorizontal: space.xs,
    marginLeft: space.xs,
  },
  onAccent: { borderColor: color.onAccent },
});
