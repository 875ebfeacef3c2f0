import type { ReactNode } from 'react';

import { useMinute } from '../../hooks/useClock';
import { useActions } from '../../hooks/useRuntime';
import { formatPastTime } from '../../services/clock/dateWords';
import { REMINDER_WORDS } from '../../services/reminders/notification';
import { Button } from '../../ui/Button';
import { QuestionCard, type QuestionProps } from './QuestionCard';

export function DueQuestion({
  question: { task, from },
  stepper,
}: QuestionProps<'due'>): ReactNode {
  const { dismissDue, snoozeDue, finish, pickUp } = useActions();
  const { title, answers } = REMINDER_WORDS.due;
  const when = formatPastTime(from, useMinute());
  return (
    <QuestionCard
      asks={`${title} · ${when}`}
      task={task}
      detail={task.note}
      corner={
        <>
          {stepper}
          <Button
            aria-label="Dismiss"
            icon="close"
            kind="ghost"
            onPress={() => dismissDue(task.id)}
          />
        </>
      }
    >
      <Button
        label={answers.done}
        aria-label={`${answers.done} ${task.title}`}
        kind="ghost"
        onPress={() => finish(task.id)}
      />
      <Button
        label={answers.snooze}
        kind="ghost"
        onPress={() => snoozeDue(task.id)}
      />
      <Button
        label={answers.accept}
        kind="outline"
        onPress={() => pickUp(task.id)}
      />
    </QuestionCard>
  );
}
