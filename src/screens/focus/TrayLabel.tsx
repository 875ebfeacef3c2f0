import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../theme/layout';
import { space } from '../../theme/metrics';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';

export function TrayLabel({
  count,
  isEmptyShown,
}: {
  count: number;
  isEmptyShown: boolean;
}): ReactNode {
  if (count === 0 && !isEmptyShown) return null;
  return (
    <View style={[layout.tightStack, styles.label]}>
      <SectionLabel>{count > 0 ? `Parked · ${count}` : 'Parked'}</SectionLabel>
      {count === 0 && (
        <Text variant="small" tone="textSecondary">
          Nothing parked. When you switch, your task waits here.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: space.lg, paddingBottom: space.md },
});
