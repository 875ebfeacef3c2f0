import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { layout } from '../../theme/layout';
import { MessageToast } from './MessageToast';
import { Question } from './Question';
import { UndoToast } from './UndoToast';

export function Notices({ isOnFocus }: { isOnFocus: boolean }): ReactNode {
  return (
    <ScrollView style={styles.notices} keyboardShouldPersistTaps="handled">
      <View aria-live="polite" style={layout.column}>
        <MessageToast />
        <UndoToast />
        <Question isOnFocus={isOnFocus} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  notices: { flexGrow: 0, flexShrink: 0, maxHeight: '50%' },
});
