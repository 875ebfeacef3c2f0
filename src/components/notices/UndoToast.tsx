import type { ReactNode } from 'react';

import { useActions, useAppState } from '../../store/context';
import { Button } from '../../ui/Button';
import { Toast } from './Toast';

export function UndoToast(): ReactNode {
  const { undo } = useActions();
  const task = useAppState((state) => state.undoables.at(-1)?.task);
  if (!task) return null;
  return (
    <Toast
      text={`${task.status === 'done' ? 'Finished' : 'Deleted'} “${task.title}”`}
    >
      <Button label="Undo" kind="link" shortcut="Control+Z" onPress={undo} />
    </Toast>
  );
}
