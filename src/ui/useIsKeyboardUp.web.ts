import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

/** A browser's own bars come and go by less than this share. */
const LEAST_SHARE_TAKEN = 0.25;

/** A page is not told of a keyboard. It is one if a touch screen loses height while a field has focus. */
export function useIsKeyboardUp(): boolean {
  const { width, height } = useWindowDimensions();
  const [tallest, setTallest] = useState({ width, height });
  if (width !== tallest.width || height > tallest.height)
    setTallest({ width, height });
  return (
    height < tallest.height * (1 - LEAST_SHARE_TAKEN) &&
    matchMedia('(pointer: coarse)').matches &&
    document.activeElement instanceof HTMLTextAreaElement
  );
}
