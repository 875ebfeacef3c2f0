import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { countTasksWords } from '../../domain/titles/titles';
import { useActions } from '../../hooks/useRuntime';
import type { CheckedCopy } from '../../store/actions/data';
import { layout } from '../../theme/layout';
import { Button } from '../../ui/Button';
import { Problem } from '../../ui/Problem';
import { Confirm } from './Confirm';

const mendedWords = (count: number) =>
  count > 0
    ? ` ${count.toLocaleString()} of its timed stretches overlapped or ran past now, and will be shortened so that no time counts twice.`
    : '';

/** `whileIdle` follows the buttons, except while a restore waits to be confirmed. */
export function Copies({ whileIdle }: { whileIdle: ReactNode }): ReactNode {
  const { saveCopy, chooseCopy, restoreCopy } = useActions();
  const [copy, setCopy] = useState<CheckedCopy | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const [isBusy, setBusy] = useState(false);

  async function whileBusy(work: () => Promise<unknown>): Promise<void> {
    setBusy(true);
    await work();
    setBusy(false);
  }

  function choose(): void {
    setCopy(null);
    setProblem(null);
    chooseCopy().then(setCopy, ({ message }: Error) =>
      setProblem(`${message} Nothing was changed.`),
    );
  }

  return (
    <>
      <View style={layout.wrappingRow}>
        <Button
          label="Save a copy"
          disabled={isBusy}
          style={layout.share}
          onPress={() => whileBusy(saveCopy)}
        />
        <Button
          label="Restore a copy"
          disabled={isBusy}
          style={layout.share}
          onPress={choose}
        />
      </View>
      {problem && <Problem>{problem}</Problem>}
      {!copy && whileIdle}
      {copy && (
        <Confirm
          warning={`This replaces everything here (${countTasksWords(copy.tasksHere)}, their time and your settings) with the copy’s ${countTasksWords(copy.records.tasks.length)}.${mendedWords(copy.mended)}`}
          action="Replace"
          isDisabled={isBusy}
          onConfirm={() =>
            whileBusy(async () => (await restoreCopy(copy)) && setCopy(null))
          }
          onCancel={() => setCopy(null)}
        />
      )}
    </>
  );
}
