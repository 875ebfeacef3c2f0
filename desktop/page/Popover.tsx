import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ENTRY_WORDS } from '../../src/components/entry/entryWords';
import { SwitchForm } from '../../src/components/entry/SwitchForm';
import { useStoreState } from '../../src/hooks/useRuntime';
import { color } from '../../src/theme/color';
import { layout } from '../../src/theme/layout';
import { size, space } from '../../src/theme/metrics';
import { Problem } from '../../src/ui/Problem';
import { SectionLabel } from '../../src/ui/SectionLabel';

/** The Switch sheet's form, over whatever window the user is in. */
export function Popover({ onDone }: { onDone(): void }): ReactNode {
  const current = useStoreState(({ workspace }) => workspace.current);
  const message = useStoreState((state) => state.message);
  return (
    <ScrollView
      style={styles.popover}
      contentContainerStyle={[layout.stack, styles.content]}
    >
      <SectionLabel>
        {ENTRY_WORDS[current ? 'switch' : 'start'].name}
      </SectionLabel>
      {message?.isProblem && <Problem>{message.text}</Problem>}
      <SwitchForm leaving={current} onDone={onDone} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  popover: {
    backgroundColor: color.groundRaised,
    borderWidth: size.hairline,
    borderColor: color.borderStrong,
  },
  content: { padding: space.gutter },
});
