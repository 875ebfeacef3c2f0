import type { GestureResponderEvent } from 'react-native';

const WITHIN_MS = 350;
const WITHIN_PX = 24;

let last = { timestamp: -Infinity, pageX: 0, pageY: 0 };

export function isRepeatTap(event?: GestureResponderEvent): boolean {
  // A press by screen reader or keyboard has no place.
  if (event?.nativeEvent?.pageX === undefined) return false;
  const { timestamp, pageX, pageY } = event.nativeEvent;
  const isRepeat =
    timestamp - last.timestamp < WITHIN_MS &&
    Math.hypot(pageX - last.pageX, pageY - last.pageY) < WITHIN_PX;
  if (!isRepeat) last = { timestamp, pageX, pageY };
  return isRepeat;
}
