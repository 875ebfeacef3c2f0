import { useWindowDimensions } from 'react-native';

import { size } from '../theme/metrics';
import { useTextScale } from './useTextScale';

/** A small phone, or a larger screen with large text. */
export function useIsCramped(
  neededWidth: number = size.crampedWindow,
): boolean {
  return useWindowDimensions().width / useTextScale() < neededWidth;
}
