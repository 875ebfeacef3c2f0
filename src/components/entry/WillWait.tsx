import type { ReactNode } from 'react';

import { titleKey } from '../../domain/titles/titles';
import { Text } from '../../ui/Text';

/** Names the task that is about to be parked, unless its own name has been typed. */
export function WillWait({
  title,
  typed,
}: {
  title: string;
  typed: string;
}): ReactNode {
  if (titleKey(title) === titleKey(typed)) return null;
  return (
    <Text variant="small" tone="textSecondary">
      <Text variant="smallStrong" isUserText>
        {title}
      </Text>{' '}
      will wait for you.
    </Text>
  );
}
