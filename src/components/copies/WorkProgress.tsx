import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useActions } from '../../hooks/useRuntime';
import type { Work } from '../../store/state';
import { color } from '../../theme/color';
import { layout } from '../../theme/layout';
import { radius, space } from '../../theme/metrics';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';

/** How far saving, checking or restoring has got. */
export function WorkProgress({
  work: { doing, share },
}: {
  work: Work;
}): ReactNode {
  const { stopWork } = useActions();
  const percent = Math.floor(share * 100);
  return (
    <Card style={layout.stack}>
      <Text>{doing}…</Text>
      <View
        role="progressbar"
        aria-label={doing}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
      <Button label="Cancel" disabled={share === 1} onPress={stopWork} />
    </Card>
  );
}

const styles = StyleSheet.create({
  track: {
    height: space.sm,
    borderRadius: radius.pill,
    backgroundColor: color.track,
    overflow: 'hidden',
  },
  done: { height: '100%', backgroundColor: color.accent },
});
