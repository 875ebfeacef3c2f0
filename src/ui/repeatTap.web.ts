import type { GestureResponderEvent } from 'react-native';

export function isRepeatTap(event?: GestureResponderEvent): boolean {
  return (event?.nativeEvent as unknown as UIEvent | undefined)?.detail === 2;
}
