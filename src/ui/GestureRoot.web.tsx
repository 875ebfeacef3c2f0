import type { ReactNode } from 'react';

/** A page's drags use its own pointer events. */
export function GestureRoot({ children }: { children: ReactNode }): ReactNode {
  return children;
}
