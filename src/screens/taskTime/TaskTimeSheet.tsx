import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';

import { Sheet } from '../../components/Sheet';
import { UndoToast } from '../../components/toasts/UndoToast';
import { findTask } from '../../domain/model/workspace';
import { dayStart } from '../../domain/time/calendar';
import { formatDuration } from '../../domain/time/durations';
import { useMinute } from '../../hooks/useClock';
import { useCloseSheet } from '../../hooks/useCloseSheet';
import { useRead } from '../../hooks/useRead';
import { useActions, useStoreState } from '../../hooks/useRuntime';
import { formatDay, formatPastTime } from '../../services/clock/dateWords';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';

const PAGE = 50;

/** A task's sessions on one day, each of which can be fixed. */
export function TaskTimeSheet({
  route,
}: StaticScreenProps<{ taskId: string; day: number }>): ReactNode {
  const navigation = useNavigation();
  const { readTaskTime, reopen } = useActions();
  // A typed address may have no params, and gives those that it has as text.
  const [taskId, day] = [route.params?.taskId ?? '', Number(route.params?.day)];
  const found = useRead(
    useCallback(() => readTaskTime(taskId), [readTaskTime, taskId]),
  );
  const isUnfinished = useStoreState(
    ({ workspace }) => findTask(workspace, taskId) !== undefined,
  );
  const close = useCloseSheet(found === null || found === 'unreadable');
  const now = useMinute();
  const [shown, setShown] = useState(PAGE);
  if (!found || typeof found === 'string') return null;

  const nextDay = dayStart(day, 1);
  const sessions = found.sessions
    .filter(
      ({ startedAt, endedAt }) =>
        startedAt < nextDay && (endedAt ?? Infinity) > day,
    )
    .sort((a, b) => a.startedAt - b.startedAt);
  const hasOtherDays = sessions.length < found.sessions.length;

  return (
    <Sheet
      name={Number.isNaN(day) ? 'Time' : formatDay(day, now)}
      closeLabel="Close"
      footer={<UndoToast />}
      onClose={close}
    >
      <Text variant="strong" isUserText>
        {found.task.title}
      </Text>
      {sessions.slice(0, shown).map(({ id, startedAt, endedAt }) => {
        const words =
          endedAt === null
            ? `since ${formatPastTime(startedAt, day)}`
            : `${formatPastTime(startedAt, day)} to ${formatPastTime(endedAt, day)}, ${formatDuration(endedAt - startedAt)}`;
        return (
          <Button
            key={id}
            label={words}
            aria-label={`Fix the time, ${words}`}
            icon="edit"
            onPress={() => navigation.navigate('FixTime', { sessionId: id })}
          />
        );
      })}
      {sessions.length > shown && (
        <Button
          label="Show more"
          kind="ghost"
          onPress={() => setShown(shown + PAGE)}
        />
      )}
      {hasOtherDays && (
        <Text variant="small" tone="textSecondary">
          With its other days, it has {formatDuration(found.task.accumulatedMs)}
          .
        </Text>
      )}
      {!isUnfinished && (
        <Button
          label="Reopen"
          kind="outline"
          size="medium"
          onPress={async () => (await reopen(taskId)) && close()}
        />
      )}
    </Sheet>
  );
}
