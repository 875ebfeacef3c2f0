import { useEffect, type ReactNode } from 'react';

import { SNOOZE } from '../../domain/dueTimes';
import type { Reminder } from '../../domain/reminders';
import { isOnScreen } from '../../services/ticker';
import { useClock } from '../../hooks/useClock';
import { REMINDER_WORDS } from '../../services/reminders/notice';
import { useActions } from '../../store/context';
import { Button } from '../../ui/Button';
import { Prompt } from './Prompt';

/** More than anyone wants to answer one by one. */
const MANY = 3;

interface Props {
  reminder: Reminder;
  /** Every task whose time has come, this one included. */
  dueTaskIds: string[];
}

export function DuePrompt({
  reminder: { id, task },
  dueTaskIds,
}: Props): ReactNode {
  const { showDuePrompt, dismissDue, edit, pickUp } = useActions();
  const isSeen = useClock(isOnScreen);
  const others = dueTaskIds.length - 1;

  useEffect(() => {
    if (isSeen) void showDuePrompt(task.id);
  }, [isSeen, id, task.id, showDuePrompt]);

  return (
    <Prompt
      question={
        REMINDER_WORDS.due.title +
        (others > 0 ? ` 1 of ${dueTaskIds.length}` : '')
      }
      title={task.title}
    >
      {others >= MANY && (
        <Button
          label="Dismiss all"
          kind="ghost"
          onPress={() => dismissDue(dueTaskIds)}
        />
      )}
      <Button
        aria-label="Dismiss"
        icon="close"
        kind="ghost"
        onPress={() => dismissDue([task.id])}
      />
      <Button
        label={SNOOZE.label}
        kind="ghost"
        onPress={() => edit(task.id, { due: SNOOZE.due })}
      />
      <Button
        label={REMINDER_WORDS.due.accept}
        kind="outline"
        onPress={() => pickUp(task.id)}
      />
    </Prompt>
  );
}
