import { useWindowDimensions } from 'react-native';

import { size } from '../theme/metrics';
import { useKeyboardHeight } from './useKeyboardHeight';
import { useTextScale } from './useTextScale';

/** Tabs go to the top, and sheets become dialogs. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= size.wideWindow;
}

/** A small phone, or a larger screen with large text. */
export function useIsCramped(
  neededWidth: number = size.crampedWindow,
): boolean {
  return useWindowDimensions().width / useTextScale() < neededWidth;
}

/** A phone on its side, or with its keyboard up, or with large text. */
export function useIsShort(neededHeight: number = size.shortWindow): boolean {
  const height = useWindowDimensions().height - useKeyboardHeight();
  return height / useTextScale() < neededHeight;
}

/** About as tall as the smallest phones, or less. */
export const useIsSmallPhone = (): boolean =>
  useIsShort(size.smallPhone + size.target);
