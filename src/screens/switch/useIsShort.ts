import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { useTextScale } from '../../hooks/useTextScale';

const HEIGHT_FOR_ALL = 440;

/**
 * Above the keyboard, the note would push the main button and the first match out of sight.
 * It stays true once the keyboard goes, so that nothing moves twice.
 */
export function useIsShort(): boolean {
  const room = useWindowDimensions().height - useKeyboardHeight();
  const isShortNow = room / useTextScale() < HEIGHT_FOR_ALL;
  const [wasShort, setWasShort] = useState(false);
  if (isShortNow && !wasShort) setWasShort(true);
  return isShortNow || wasShort;
}
