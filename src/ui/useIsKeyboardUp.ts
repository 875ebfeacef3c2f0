import { useKeyboardHeight } from './useKeyboardHeight';

export function useIsKeyboardUp(): boolean {
  return useKeyboardHeight() > 0;
}
