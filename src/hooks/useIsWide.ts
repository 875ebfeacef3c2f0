import { useWindowDimensions } from 'react-native';

import { size } from '../theme/metrics';

export function useIsWide(): boolean {
  return useWindowDimensions().width >= size.wideWindow;
}
