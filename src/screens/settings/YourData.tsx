import { useContext, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Confirm, RevealEnd } from '../../components/copies/Confirm';
import {
  mendedWords,
  useChosenCopy,
} from '../../components/copies/useChosenCopy';
import { WorkProgress } from '../../components/copies/WorkProgress';
import { countTasksWords } from '../../domain/titles/titles';
import { useRead } from '../../hooks/useRead';
import { useActions, useStoreState } from '../../hooks/useRuntime';
import { layout } from '../../theme/layout';
import { space } from '../../theme/metrics';
import { Button } from '../../ui/Button';
import { Problem } from '../../ui/Problem';
import { Text } from '../../ui/Text';
import { DELETE_ALL_LABEL, DeleteAll } from './DeleteAll';

/** Saving, restoring and deleting. Only one is ever under way. */
export function YourData(): ReactNode {
  const { saveCopy, restoreCopy, hasFileSetAside, saveDamagedFile } =
    useActions();
  const work = useStoreState((state) => state.work);
  const mayBeCleared = useStoreState((state) => state.mayBeCleared);
  const hasDamagedFile =
    useRead(
      hasFileSetAside,
      useStoreState((state) => state.message),
    ) === true;
  const { copy, problem, choose, forget } = useChosenCopy();
  const [isDeleting, setDeleting] = useState(false);
  const reveal = useContext(RevealEnd);

  const instead = (act: () => unknown) => () => {
    forget();
    setDeleting(false);
    act();
  };

  function underWay(): ReactNode {
    if (work)
      return (
        <View onLayout={reveal}>
          <WorkProgress work={work} />
        </View>
      );
    if (isDeleting) return <DeleteAll onEnd={() => setDeleting(false)} />;
    if (!copy)
      return (
        <Button
          label={DELETE_ALL_LABEL}
          kind="danger"
          style={styles.apart}
          onPress={instead(() => setDeleting(true))}
        />
      );
    return (
      <Confirm
        warning={`This replaces everything here (${countTasksWords(copy.tasksHere)}, their time and your settings) with the copy’s ${countTasksWords(copy.records.tasks.length)}.${mendedWords(copy)}`}
        action="Replace"
        onCancel={forget}
        onConfirm={async () => (await restoreCopy(copy)) && forget()}
      />
    );
  }

  return (
    <>
      <Text variant="small" tone="textSecondary">
        Everything stays on this device.
        {mayBeCleared &&
          ' This browser may clear it to free space. Installing the app, or saving a copy, guards against that.'}
      </Text>
      <View style={layout.wrappingRow}>
        <Button
          label="Save a copy"
          disabled={work !== null}
          style={layout.share}
          onPress={instead(saveCopy)}
        />
        <Button
          label="Restore a copy"
          disabled={work !== null}
          style={layout.share}
          onPress={instead(choose)}
        />
      </View>
      {problem && (
        <View onLayout={reveal}>
          <Problem>{problem}</Problem>
        </View>
      )}
      {hasDamagedFile && (
        <Button
          label="Save the damaged file"
          kind="ghost"
          onPress={saveDamagedFile}
        />
      )}
      {underWay()}
    </>
  );
}

const styles = StyleSheet.create({ apart: { marginTop: space.md } });
