import type { ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { layout } from '../../theme/layout';
import { size } from '../../theme/metrics';
import { MessageToast } from './MessageToast';
import { Question } from './Question';
import { UndoToast } from './UndoToast';

export function Notices({ showsNudge }: { showsNudge: boolean }): ReactNode {
  // A small phone's keyboard leaves room only for the field, so a question waits for it to go.
  const { width, height } = useWindowDimensions();
  const hasRoom = Math.max(width, height - useKeyboardHeight()) >= size.dialog;
  return (
    <ScrollView style={styles.notices} keyboardShouldPersistTaps="handled">
      <View aria-live="polite" style={layout.column}>
        <MessageToast />
        <UndoToast />
        {hasRoom && <Question showsNudge={showsNudge} />}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  notices: { flexGrow: 0, flexShrink: 0, maxHeight: '66%' },
});
