import { useIsFocused } from '@react-navigation/native';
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
  const text = useStoreState((state) => state.undoables.at(-1)?.text);
  // Only on the topmost screen or sheet.
  if (!useIsFocused() || !text) return null;
  return (
    <Toast text={text}>
      <UndoButton />
    </Toast>
  );
}
