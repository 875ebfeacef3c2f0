import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useAppState } from '../../store/context';
import { Toast } from './Toast';

/** Shows only on the topmost screen or sheet. */
export function MessageToast(): ReactNode {
  const message = useAppState((state) => state.message);
  return useIsFocused() && message && <Toast {...message} />;
}
