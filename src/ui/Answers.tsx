import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../theme/layout';
import { space } from '../theme/metrics';
import { CompactButtons } from './Button';
import { useIsCramped } from './windowSize';

/** The buttons at the foot of a card. On a small phone they close up, so that three fit on a line. */
export function Answers({ children }: { children: ReactNode }): ReactNode {
  const isCramped = useIsCramped();
  return (
    <View
      style={[layout.wrappingRow, styles.answers, isCramped && styles.close]}
    >
      <CompactButtons value>{children}</CompactButtons>
    </View>
  );
}

const styles = StyleSheet.create({
  answers: { justifyContent: 'flex-end', rowGap: 0, marginLeft: -space.md },
  close: { columnGap: 0 },
});
