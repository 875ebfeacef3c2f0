import type { ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { layout } from '../../theme/layout';
import { size } from '../../theme/metrics';
import { MessageToast } from './MessageToast';
import { Question } from './Question';
import { UndoToast } from './UndoToast';

export function Notices({ isOnFocus }: { isOnFocus: boolean }): ReactNode {
  // A small phone browser's keyboard leaves room only for the field, so a question waits for it to go.
  const { width, height } = useWindowDimensions();
  const hasRoom = Math.max(width, height) >= size.dialog;
  return (
    <ScrollView style={styles.notices} keyboardShouldPersistTaps="handled">
      <View aria-live="polite" style={layout.column}>
        <MessageToast />
        <UndoToast />
        {hasRoom && <Question isOnFocus={isOnFocus} />}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  notices: { flexGrow: 0, flexShrink: 0, maxHeight: '66%' },
});
