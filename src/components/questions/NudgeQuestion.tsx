import type { ReactNode } from 'react';

import { useActions } from '../../hooks/useRuntime';
import { REMINDER_WORDS } from '../../services/reminders/notification';
import { Button } from '../../ui/Button';
import { QuestionCard, type QuestionProps } from './QuestionCard';

export function NudgeQuestion({
  question: { task },
  stepper,
}: QuestionProps<'nudge'>): ReactNode {
  const { dismissNudge, pickUp } = useActions();
  const { title, later, accept } = REMINDER_WORDS.return;
  return (
    <QuestionCard
      asks={title}
      task={task}
      detail={task.note}
      opensEdit
      corner={stepper}
    >
      <Button label={later} kind="ghost" onPress={dismissNudge} />
      <Button
        label={accept}
        kind="outline"
        shortcut="B"
        onPress={() => pickUp(task.id)}
      />
    </QuestionCard>
  );
}
