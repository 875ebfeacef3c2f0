import type { ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';

import { DueChooser } from '../../components/due/DueChooser';
import { ReminderTrouble } from '../../components/due/ReminderTrouble';
import { TitleField } from '../../components/entry/TitleField';
import { useStoreState } from '../../hooks/useRuntime';
import { layout } from '../../theme/layout';
import { size, space } from '../../theme/metrics';
import { Button } from '../../ui/Button';
import { useIsWide } from '../../ui/windowSize';
import { useCapture } from './useCapture';

export function CaptureForm(): ReactNode {
  const { text, check, due, addedCount, setText, setDue, add } = useCapture();
  const hasDated = useStoreState(
    ({ workspace }) => (workspace.backlog[0]?.dueAt ?? null) !== null,
  );
  // On a phone, a keyboard that came up unasked would hide the list.
  const takesFocus = useIsWide() && Platform.OS === 'web';

  return (
    <ScrollView
      style={[styles.form, (text || due) && styles.inUse]}
      contentContainerStyle={[layout.column, styles.content]}
      keyboardShouldPersistTaps="handled"
    >
      <TitleField
        label="Add something for later"
        value={text}
        check={check}
        onChange={setText}
        onSubmit={add}
        focusOn={addedCount || takesFocus}
      >
        <Button
          aria-label="Add"
          icon="add"
          kind="primary"
          disabled={!check.isValid}
          style={styles.add}
          onPress={add}
        />
      </TitleField>
      {(text || due) && (
        <DueChooser key={addedCount} due={due} onChange={setDue} />
      )}
      {!due && hasDated && <ReminderTrouble />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Until it is typed in, it leaves the list most of the room.
  form: { flexGrow: 0, flexShrink: 0, minHeight: size.bar, maxHeight: '40%' },
  inUse: { maxHeight: '80%' },
  content: { gap: space.sm, paddingVertical: space.xs },
  add: { marginRight: space.sm },
});
