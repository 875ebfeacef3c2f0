import type { ReactNode } from 'react';

import { SNOOZE } from '../../domain/due/dueTimes';
import { useActions } from '../../hooks/useRuntime';
import { REMINDER_WORDS } from '../../services/reminders/notification';
import { Button } from '../../ui/Button';
import { QuestionCard, type QuestionProps } from './QuestionCard';

export function DueQuestion({
  question: { task },
  stepper,
}: QuestionProps<'due'>): ReactNode {
  const { dismissDue, snoozeDue, pickUp } = useActions();
  return (
    <QuestionCard
      asks={REMINDER_WORDS.due.title}
      task={task}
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
        label={SNOOZE.label}
        kind="ghost"
        onPress={() => snoozeDue(task.id)}
      />
      <Button
        label={REMINDER_WORDS.due.accept}
        kind="outline"
        onPress={() => pickUp(task.id)}
      />
    </QuestionCard>
  );
}
