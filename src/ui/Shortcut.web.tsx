import { useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { color } from '../theme/color';
import { radius, size, space } from '../theme/metrics';
import type { ShortcutProps } from './Shortcut';
import { Text } from './Text';
import { useKeyDown } from './useKeyDown';
import { useIsWide } from './windowSize';

const WORD_GAP_MS = 1000;

function letterOf({ key, code }: KeyboardEvent): string {
  // On a layout with no Latin letters, the key's place stands in.
  return /^[ -~]/.test(key) ? key.toUpperCase() : code.replace('Key', '');
}

function isPressed(event: KeyboardEvent, keys: string): boolean {
  const field = document.querySelector<HTMLInputElement>(
    'input:focus, textarea:focus',
  );
  const hasControl = event.ctrlKey || event.metaKey;
  // A chord types nothing, so it also works in a field that has no text of its own to act on.
  if (event.altKey || (field && (!hasControl || field.value))) return false;
  return keys === `${hasControl ? 'Control+' : ''}${letterOf(event)}`;
}

const isStrayLetter = ({ key, ctrlKey, metaKey, target }: KeyboardEvent) =>
  /^\S$/u.test(key) &&
  !ctrlKey &&
  !metaKey &&
  !(target as Element).matches('input, textarea');

/** Binds a key for as long as its button is on screen, and shows it on wide windows. */
export function Shortcut({ keys, tone, onPress }: ShortcutProps): ReactNode {
  const lastLetter = useRef<KeyboardEvent>(null);
  useKeyDown((event) => {
    if (isStrayLetter(event)) {
      const last = lastLetter.current;
      lastLetter.current = event;
      // After a letter that pressed nothing, this is a name typed with no field open. Its "d" must not finish the task.
      if (
        last?.defaultPrevented === false &&
        event.timeStamp - last.timeStamp < WORD_GAP_MS
      )
        return;
    }
    if (!isPressed(event, keys)) return;
    // Or the letter would be typed into the field that this opens.
    event.preventDefault();
    onPress();
  });

  if (!useIsWide()) return null;
  return (
    <Text
      variant="chip"
      tone={tone === 'onAccent' ? tone : 'textSecondary'}
      aria-hidden
      style={[styles.key, tone === 'onAccent' && styles.onAccent]}
    >
      {keys.replace(
        'Control+',
        navigator.userAgent.includes('Mac') ? '⌘' : 'Ctrl ',
      )}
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
