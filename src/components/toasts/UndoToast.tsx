import { useEffect, type ReactNode } from 'react';

import { useActions, useStoreState } from '../../hooks/useRuntime';
import { Button } from '../../ui/Button';
import { Toast } from './Toast';

function UndoButton(): ReactNode {
  const { undo, holdUndo } = useActions();
  // A button that goes while it has focus hears no blur.
  useEffect(() => () => holdUndo(false), [holdUndo]);
  return (
    <Button
      label="Undo"
      kind="link"
      shortcut="Control+Z"
      onPress={() => {
        holdUndo(false);
        void undo();
      }}
      onFocus={() => holdUndo(true)}
      onBlur={() => holdUndo(false)}
    />
  );
}

export function UndoToast(): ReactNode {
  const task = useStoreState((state) => state.undoables.at(-1)?.task);
  if (!task) return null;
  return (
    <Toast
      text={`${task.status === 'done' ? 'Finished' : 'Deleted'} “${task.title}”`}
    >
      <UndoButton />
    </Toast>
  );
}
