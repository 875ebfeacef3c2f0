import type { ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';

import { DueChooser } from '../../components/due/DueChooser';
import { TitleField } from '../../components/TitleField';
import { useIsWide } from '../../hooks/useIsWide';
import { layout } from '../../theme/layout';
import { space } from '../../theme/metrics';
import { Button } from '../../ui/Button';
import { useCapture } from './useCapture';

export function CaptureForm(): ReactNode {
  const { text, check, due, addedCount, setText, setDue, add } = useCapture();
  // On a phone, a keyboard that came up unasked would hide the list.
  const takesFocus = useIsWide() && Platform.OS === 'web';

  return (
    <ScrollView
      style={styles.form}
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
      <DueChooser key={addedCount} due={due} onChange={setDue} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  form: { flexGrow: 0, flexShrink: 0, maxHeight: '70%' },
  content: { gap: space.sm, paddingVertical: space.xs },
  add: { marginRight: space.sm },
});
