import { useState, type ReactNode } from 'react';

import { useRuntime } from '../hooks/useRuntime';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

/** For error pages. The lines can be selected, so the user can choose to pass them on. */
export function LogDetails(): ReactNode {
  const { log } = useRuntime().services;
  const [isShown, setShown] = useState(false);
  if (log.lines().length === 0) return null;
  return isShown ? (
    <Text variant="caption" tone="textSecondary" selectable isUserText>
      {[...log.lines()].reverse().join('\n\n')}
    </Text>
  ) : (
    <Button label="Show details" kind="ghost" onPress={() => setShown(true)} />
  );
}
