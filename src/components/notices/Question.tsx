import { useMemo, type ReactNode } from 'react';

import { openDueReminders } from '../../domain/reminders';
import { isLongSession } from '../../domain/timing';
import { useClock } from '../../hooks/useClock';
import { useNudgedTask } from '../../hooks/useNudgedTask';
import { REMINDER_WORDS } from '../../services/reminders/notice';
import { useActions, useAppState } from '../../store/context';
import { Button } from '../../ui/Button';
import { DuePrompt } from './DuePrompt';
import { NudgeAnswers } from './NudgeAnswers';
import { Prompt } from './Prompt';

/** The one question that most needs an answer. On Focus, the nudge is in the parked row instead. */
export function Question({ isOnFocus }: { isOnFocus: boolean }): ReactNode {
  const { keepLongSession, trimLongSession } = useActions();
  const workspace = useAppState((state) => state.workspace);
  const promptedId = useAppState((state) => state.promptedId);

  const isLong = useClock((now) => isLongSession(workspace.session, now));
  const reminders = useMemo(
    () => openDueReminders(workspace, promptedId),
    [workspace, promptedId],
  );
  const firstAhead = useClock((now) =>
    reminders.findIndex(({ fireAt }) => fireAt > now),
  );
  const due = firstAhead < 0 ? reminders : reminders.slice(0, firstAhead);
  const nudged = useNudgedTask();

  if (isLong && workspace.current) {
    return (
      <Prompt
        question="Still on this?"
        title={workspace.current.title}
        detail="The timer has run for over 12 hours."
      >
        <Button label="Trim to 12h" kind="ghost" onPress={trimLongSession} />
        <Button label="Keep" kind="outline" onPress={keepLongSession} />
      </Prompt>
    );
  }
  if (due[0])
    return (
      <DuePrompt
        reminder={due[0]}
        dueTaskIds={due.map(({ task }) => task.id)}
      />
    );
  if (!nudged || isOnFocus) return null;
  return (
    <Prompt
      question={REMINDER_WORDS.return.title}
      title={nudged.title}
      detail={nudged.note}
    >
      <NudgeAnswers taskId={nudged.id} />
    </Prompt>
  );
}
