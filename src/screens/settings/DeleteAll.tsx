import { useState, type ReactNode } from 'react';

import { Confirm } from '../../components/copies/Confirm';
import { cleanText } from '../../domain/titles/titles';
import { useActions } from '../../hooks/useRuntime';
import { Field } from '../../ui/Field';

export const DELETE_ALL_LABEL = 'Delete all data';

const confirms = (typed: string) => cleanText(typed).toLowerCase() === 'delete';

export function DeleteAll({ onEnd }: { onEnd: () => void }): ReactNode {
  const { deleteAllData } = useActions();
  const [typed, setTyped] = useState('');

  async function erase(text: string): Promise<void> {
    if (confirms(text) && (await deleteAllData())) onEnd();
  }

  return (
    <Confirm
      warning="This erases every task, all of its time, your settings and the safety copy from this device. It can’t be undone."
      action={DELETE_ALL_LABEL}
      isDisabled={!confirms(typed)}
      onConfirm={() => erase(typed)}
      onCancel={onEnd}
    >
      <Field
        label="Type “delete” to confirm"
        value={typed}
        onChange={setTyped}
        onSubmit={erase}
        focusOn
      />
    </Confirm>
  );
}
