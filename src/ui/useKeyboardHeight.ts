import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribe(onChange: () => void): () => void {
  const subscriptions = (['keyboardDidShow', 'keyboardDidHide'] as const).map(
    (name) => Keyboard.addListener(name, onChange),
  );
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** KeyboardAvoidingView misses a keyboard that was up before it mounted. A page resizes, and needs neither. */
export function useKeyboardHeight(): number {
  return useSyncExternalStore(subscribe, () =>
    Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0,
  );
}
