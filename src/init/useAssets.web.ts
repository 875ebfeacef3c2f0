import { FontDisplay, loadAsync } from 'expo-font';
import { useEffect } from 'react';

import { formatDateTime } from '../services/clock/dateWords';
import { color } from '../theme/color';
import { size } from '../theme/metrics';
import { FONT_FILES } from '../theme/typography';

for (const [name, uri] of Object.entries(FONT_FILES)) {
  // Text shows in the system's font until, or unless, these arrive.
  void Promise.allSettled([
    loadAsync(name, { uri, display: FontDisplay.SWAP }),
  ]);
}

document.head.appendChild(document.createElement('style')).textContent = `
  :focus-visible:not(textarea) { outline: ${size.outline}px solid ${color.running}; outline-offset: ${size.outline}px }
  [data-landing]:focus-visible { outline: none }
  * { scrollbar-width: thin; scrollbar-color: ${color.track} ${color.clear} }
  ::placeholder { font-size: min(1em, 5.6vw) }
  ::backdrop { background: none }
`;

/** A page waits for neither fonts nor data, so the field takes typing at once. */
export function useAssets(): boolean {
  // The first date loads the locale's data, which is slow. The page is idle while the database opens.
  useEffect(() => {
    requestAnimationFrame(() => setTimeout(() => formatDateTime(0, 0)));
  }, []);
  return true;
}
