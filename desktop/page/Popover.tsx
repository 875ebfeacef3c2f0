import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ENTRY_WORDS } from '../../src/components/entry/entryWords';
import { startHint } from '../../src/components/entry/hintWords';
import { TitleField } from '../../src/components/entry/TitleField';
import { WillWait } from '../../src/components/entry/WillWait';
import { EMPTY_WORKSPACE } from '../../src/domain/model/workspace';
import { checkTitle } from '../../src/domain/titles/titles';
import { hideThisWindow, on, send } from '../../src/services/desktopShell';
import { color } from '../../src/theme/color';
import { layout } from '../../src/theme/layout';
import { size, space } from '../../src/theme/metrics';
import { Button } from '../../src/ui/Button';
import { Problem } from '../../src/ui/Problem';
import { SectionLabel } from '../../src/ui/SectionLabel';

function hideOnEscape(event: KeyboardEvent): void {
  if (event.key !== 'Escape' || event.isComposing) return;
  // WebKitGTK passes an unhandled key on to the window. If that has hidden, it loses the next key instead.
  event.preventDefault();
  void hideThisWindow();
}

/** Takes a name and hands it to the main window, which holds the data. */
export function Popover(): ReactNode {
  const [workspace, setWorkspace] = useState(EMPTY_WORKSPACE);
  const [value, setValue] = useState('');
  const [problem, setProblem] = useState<string | null>(null);
  const { text, isValid } = checkTitle(value);
  const { current } = workspace;
  const words = ENTRY_WORDS[current ? 'switch' : 'start'];

  // This is the window's whole page, so it never unmounts.
  useEffect(() => {
    on('popover-opened', setWorkspace);
    on('start-result', (result) => {
      setProblem(result);
      if (result) return;
      setValue('');
      void hideThisWindow();
    });
    window.addEventListener('keydown', hideOnEscape, true);
  }, []);

  function start(typed: string): void {
    if (checkTitle(typed).isValid) void send('main', 'start-typed', typed);
  }

  return (
    <ScrollView
      style={styles.popover}
      contentContainerStyle={[layout.stack, styles.content]}
    >
      <SectionLabel>{words.name}</SectionLabel>
      <TitleField
        label={words.field}
        value={value}
        hint={isValid ? startHint(workspace, text, 0) : null}
        onChange={setValue}
        onSubmit={start}
        focusOn={workspace}
        selectsOnFocus
      />
      {problem ? (
        <Problem>{problem}</Problem>
      ) : (
        current && <WillWait title={current.title} typed={text} />
      )}
      <Button
        label={words.confirm}
        kind="primary"
        size="medium"
        disabled={!isValid}
        onPress={() => start(value)}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  popover: {
    backgroundColor: color.groundRaised,
    borderWidth: size.hairline,
    borderColor: color.borderStrong,
  },
  content: { flexGrow: 1, justifyContent: 'center', padding: space.lg },
});
