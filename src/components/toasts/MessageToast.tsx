import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useStoreState } from '../../hooks/useRuntime';
import { Toast } from './Toast';

/** Shows only on the topmost screen or sheet. */
export function MessageToast(): ReactNode {
  const message = useStoreState((state) => state.message);
  return useIsFocused() && message && <Toast {...message} />;
}
