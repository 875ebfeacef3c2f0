import { useWindowDimensions } from 'react-native';

import { size } from '../../theme/metrics';

export function useHasColumns(): boolean {
  return useWindowDimensions().width >= size.twoColumnWindow;
}
