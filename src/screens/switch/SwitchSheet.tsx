import type { ReactNode } from 'react';

import { ENTRY_WORDS } from '../../components/entry/entryWords';
import { SwitchForm } from '../../components/entry/SwitchForm';
import { Sheet } from '../../components/Sheet';
import { EMPTY_DUE_DRAFT } from '../../domain/due/draft';
import { useRuntime } from '../../hooks/useRuntime';
import { useSheetTask } from '../../hooks/useSheetTask';

export function SwitchSheet(): ReactNode {
  const { drafts } = useRuntime();
  const [leaving, close] = useSheetTask(({ current }) => current);

  function cancel(): void {
    drafts.setState({ interruption: EMPTY_DUE_DRAFT, note: null });
    close();
  }

  return (
    leaving && (
      <Sheet name={ENTRY_WORDS.switch.name} onClose={close} onCancel={cancel}>
        <SwitchForm leaving={leaving} onDone={close} />
      </Sheet>
    )
  );
}
