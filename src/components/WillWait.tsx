import type { ReactNode } from 'react';

import { Text } from '../ui/Text';

/** Names the task that is about to be parked. */
export function WillWait({ title }: { title: string }): ReactNode {
  return (
    <Text variant="small" tone="textSecondary">
      <Text variant="smallStrong" isUserText>
        {title}
      </Text>{' '}
      will wait for you.
    </Text>
  );
}
