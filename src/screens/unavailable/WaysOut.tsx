import { useState, type ReactNode } from 'react';

import { Confirm } from '../../components/copies/Confirm';
import {
  mendedWords,
  useChosenCopy,
} from '../../components/copies/useChosenCopy';
import { WorkProgress } from '../../components/copies/WorkProgress';
import { countTasksWords } from '../../domain/titles/titles';
import { useMinute } from '../../hooks/useClock';
import { useRead } from '../../hooks/useRead';
import { useActions, useStoreState } from '../../hooks/useRuntime';
import { formatDateTime } from '../../services/clock/dateWords';
import { layout } from '../../theme/layout';
import { Button } from '../../ui/Button';
import { Problem } from '../../ui/Problem';
import { Text } from '../../ui/Text';

/** Each sets the present file aside, whole, and carries on with another. */
export function WaysOut(): ReactNode {
  const { findSafetyCopy, recover, recoverWith, mendFile, saveDamagedFile } =
    useActions();
  const work = useStoreState((state) => state.work);
  const found = useRead(findSafetyCopy);
  const { copy, problem, choose, forget } = useChosenCopy();
  const [isStartingAfresh, setStartingAfresh] = useState(false);
  const [isBusy, setBusy] = useState(false);
  const now = useMinute();

  const whileBusy = (act: () => Promise<unknown>) => () => {
    setBusy(true);
    void act().finally(() => setBusy(false));
  };

  if (work) return <WorkProgress work={work} />;
  if (found === 'loading' || isBusy)
    return (
      <Text tone="textSecondary" style={layout.centredText}>
        One moment…
      </Text>
    );
  if (copy) {
    return (
      <Confirm
        warning={`This carries on with the copy’s ${countTasksWords(copy.records.tasks.length)}.${mendedWords(copy)}`}
        action="Replace"
        onCancel={forget}
        onConfirm={whileBusy(() => recoverWith(copy.records))}
      />
    );
  }
  if (isStartingAfresh) {
    return (
      <Confirm
        warning="You’ll start with no tasks. The old file is kept, and Settings can save it out."
        action="Start afresh"
        onCancel={() => setStartingAfresh(false)}
        onConfirm={whileBusy(() => recover(null))}
      />
    );
  }
  return (
    <>
      {found && found !== 'unreadable' ? (
        <Button
          label={`Use the safety copy from ${formatDateTime(found.takenAt, now)}`}
          kind="primary"
          size="large"
          onPress={whileBusy(() => recover(found))}
        />
      ) : (
        <>
          <Text tone="textSecondary" style={layout.centredText}>
            There is no safety copy that can be used.
          </Text>
          <Button
            label="Try to mend it"
            kind="primary"
            size="large"
            onPress={whileBusy(mendFile)}
          />
        </>
      )}
      <Button label="Restore a copy" size="medium" onPress={choose} />
      {problem && <Problem>{problem}</Problem>}
      <Button
        label="Start afresh"
        size="medium"
        onPress={() => setStartingAfresh(true)}
      />
      <Button
        label="Save the damaged file"
        kind="ghost"
        onPress={saveDamagedFile}
      />
    </>
  );
}
