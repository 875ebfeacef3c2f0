import type { ReactNode } from 'react';

import { Text } from './Text';

/** What is wrong with the input just above it. */
export function Problem({ children }: { children: string }): ReactNode {
  return (
    <Text variant="small" tone="danger" role="alert">
      {children}
    </Text>
  );
}
