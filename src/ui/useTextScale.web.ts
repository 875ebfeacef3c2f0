import { useState } from 'react';

const DEFAULT_ROOT_PX = 16;

export function useTextScale(): number {
  return useState(
    () =>
      parseFloat(getComputedStyle(document.documentElement).fontSize) /
      DEFAULT_ROOT_PX,
  )[0];
}
