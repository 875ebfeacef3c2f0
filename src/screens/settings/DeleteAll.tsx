import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { cleanText } from '../../domain/titles/titles';
import { useActions } from '../../hooks/useRuntime';
import { space } from '../../theme/metrics';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { Confirm } from './Confirm';

const LABEL = 'Delete all data';

const confirms = (typed: string) => cleanText(typed).toLowerCase() === 'delete';

export function DeleteAll(): ReactNode {
  const { deleteAllData } = useActions();
  const [typed, setTyped] = useState<string | null>(null);

  async function erase(text: string): Promise<void> {
    if (confirms(text) && (await deleteAllData())) setTyped(null);
  }

  if (typed === null)
    return (
      <Button
        label={LABEL}
        kind="danger"
        style={styles.apart}
        onPress={() => setTyped('')}
      />
    );
  return (
    <Confirm
      warning="This erases every task and all of its time from this device. It can’t be undone."
      action={LABEL}
      isDisabled={!confirms(typed)}
      onConfirm={() => erase(typed)}
      onCancel={() => setTyped(null)}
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

const styles = StyleSheet.create({ apart: { marginTop: space.md } });
