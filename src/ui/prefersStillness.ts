/** For a page's own animations. Reanimated asks the phone by itself. */
export const prefersStillness = (): boolean =>
  matchMedia('(prefers-reduced-motion: reduce)').matches;
