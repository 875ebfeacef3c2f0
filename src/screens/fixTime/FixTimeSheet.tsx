import type { StaticScreenProps } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Sheet } from '../../components/Sheet';
import type { Fix, NewEnds, Surroundings } from '../../domain/timer/fixes';
import { useClock } from '../../hooks/useClock';
import { useCloseSheet } from '../../hooks/useCloseSheet';
import { useRead } from '../../hooks/useRead';
import { useActions } from '../../hooks/useRuntime';
import { Button } from '../../ui/Button';
import { Problem } from '../../ui/Problem';
import { Text } from '../../ui/Text';
import { EndChooser } from './EndChooser';
import { isLong, previewFix, startChoices, stopChoices } from './fixWords';

function FixTimeForm({
  around,
  close,
}: {
  around: Surroundings;
  close: () => void;
}): ReactNode {
  const { fixSession } = useActions();
  const { session } = around;
  const [ends, setEnds] = useState<NewEnds>({});
  // "15 min ago" holds still while the sheet is open.
  const [openedAt] = useState(Date.now);
  const isChanged = (ends.startedAt ?? ends.endedAt) !== undefined;
  const words = useClock((now) => previewFix(around, ends, now).words);
  const isPossible = useClock(
    (now) => previewFix(around, ends, now).isPossible,
  );

  async function save(fix: Fix): Promise<void> {
    if (await fixSession(session.id, fix)) close();
  }

  const saveEnds = () => isChanged && isPossible && save(ends);

  const started = (
    <EndChooser
      key="started"
      name="Started"
      stored={session.startedAt}
      chosen={ends.startedAt}
      choices={startChoices(session)}
      onChoose={(startedAt) => setEnds({ ...ends, startedAt })}
      onSubmit={saveEnds}
    />
  );
  // It comes first for a timer that was left on.
  const stopped = (
    <EndChooser
      key="stopped"
      name="Stopped"
      stored={session.endedAt}
      chosen={ends.endedAt}
      choices={stopChoices(around, openedAt)}
      onChoose={(endedAt) => setEnds({ ...ends, endedAt })}
      onSubmit={saveEnds}
    />
  );

  return (
    <Sheet
      name="Fix the time"
      hasUnsaved={isChanged}
      onClose={close}
      footer={
        <>
          <View aria-live="polite">
            {isChanged &&
              (isPossible ? (
                <Text variant="caption" isUserText>
                  {words}
                </Text>
              ) : (
                <Problem>{words}</Problem>
              ))}
          </View>
          <Button
            label="Save"
            kind="primary"
            size="medium"
            disabled={!isChanged || !isPossible}
            onPress={saveEnds}
          />
        </>
      }
    >
      <Text variant="strong" isUserText>
        {around.tasks.find(({ id }) => id === session.taskId)?.title}
      </Text>
      {isLong(session, openedAt) ? [stopped, started] : [started, stopped]}
      <Button
        label="Remove this time"
        kind="ghost"
        onPress={() => save('remove')}
      />
    </Sheet>
  );
}

export function FixTimeSheet({
  route,
}: StaticScreenProps<{ sessionId?: string; taskId?: string }>): ReactNode {
  const { readSurroundings } = useActions();
  // A typed address may have no params.
  const { sessionId, taskId } = route.params ?? {};
  const around = useRead(
    useCallback(
      () => readSurroundings({ sessionId, taskId }),
      [readSurroundings, sessionId, taskId],
    ),
  );
  const close = useCloseSheet(around === null || around === 'unreadable');
  return (
    around &&
    typeof around !== 'string' && (
      <FixTimeForm key={around.session.id} around={around} close={close} />
    )
  );
}
