import { useRef, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';

import { DueChooser } from '../../components/due/DueChooser';
import { ReminderTrouble } from '../../components/due/ReminderTrouble';
import { TitleField } from '../../components/entry/TitleField';
import { useDraft, useStoreState } from '../../hooks/useRuntime';
import { layout } from '../../theme/layout';
import { size, space } from '../../theme/metrics';
import { Button } from '../../ui/Button';
import { useIsWide } from '../../ui/windowSize';
import { PastedList } from './PastedList';
import { useCapture } from './useCapture';

export function CaptureForm(): ReactNode {
  const { text, entry, hint, addedCount, add, paste } = useCapture();
  const [pasted] = useDraft('pasted');
  const addPasted = useRef<() => void>(null);
  const hasDated = useStoreState(
    ({ workspace }) => (workspace.backlog[0]?.dueAt ?? null) !== null,
  );
  // On a phone, a keyboard that came up unasked would hide the list.
  const takesFocus = useIsWide() && Platform.OS === 'web';
  const isTyping = Boolean(text || entry.due);

  return (
    <View
      style={[
        styles.form,
        isTyping && styles.inUse,
        pasted.length > 0 && styles.withList,
      ]}
    >
      <ScrollView
        style={styles.fields}
        contentContainerStyle={[layout.column, styles.content]}
        keyboardShouldPersistTaps="handled"
      >
        <TitleField
          label="Add something for later"
          value={text}
          check={entry.check}
          hint={hint}
          onChange={entry.setText}
          onLines={paste}
          onSubmit={(typed) => (typed ? add() : addPasted.current?.())}
          focusOn={addedCount || takesFocus}
        >
          <Button
            aria-label="Add"
            icon="add"
            kind="primary"
            disabled={!entry.check.isValid}
            style={styles.add}
            onPress={add}
          />
        </TitleField>
        {isTyping && (
          <DueChooser key={addedCount} entry={entry} onSubmit={add} />
        )}
        {!entry.due && hasDated && <ReminderTrouble />}
      </ScrollView>
      {pasted.length > 0 && (
        <View style={[layout.column, styles.pasted]}>
          <PastedList ref={addPasted} pasted={pasted} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Until it is typed in, it leaves the list most of the room.
  form: { minHeight: size.bar, maxHeight: '40%' },
  inUse: { maxHeight: '85%' },
  withList: { maxHeight: '100%' },
  fields: { flexGrow: 0, minHeight: size.bar },
  pasted: { flexShrink: 100 },
  content: { gap: space.sm, paddingVertical: space.xs },
  add: { marginRight: space.sm },
});
