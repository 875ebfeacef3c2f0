import { useFonts } from 'expo-font';
import { hide } from 'expo-splash-screen';
import { useEffect } from 'react';

import { FONT_FILES } from '../theme/typography';

/** Whether the screens can be drawn. A phone keeps its splash up until the fonts and data are in. */
export function useAssets(isOpening: boolean): boolean {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const canDraw = !isOpening && (hasFonts || fontError !== null);
  useEffect(() => {
    if (canDraw) hide();
  }, [canDraw]);
  return canDraw;
}
