import type { ReactNode } from 'react';

import { useNudgedTask } from '../../hooks/useNudgedTask';
import { useQuestions } from '../../hooks/useQuestions';
import { REMINDER_WORDS } from '../../services/reminders/notice';
import { useActions, useAppState } from '../../store/context';
import { Button } from '../../ui/Button';
import { DuePrompt } from './DuePrompt';
import { NudgeAnswers } from './NudgeAnswers';
import { Prompt } from './Prompt';

/** The one question that most needs an answer. */
export function Question({ showsNudge }: { showsNudge: boolean }): ReactNode {
  const { keepLongSession, trimLongSession } = useActions();
  const current = useAppState(({ workspace }) => workspace.current);
  const { isForgotten, due } = useQuestions();
  const nudged = useNudgedTask();

  if (isForgotten && current) {
    return (
      <Prompt
        question="Still on this?"
        title={current.title}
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
  if (!nudged || showsNudge) return null;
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
