import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useActions } from '../../hooks/useRuntime';
import { REMINDER_WORDS } from '../../services/reminders/notification';
import { Button } from '../../ui/Button';
import { QuestionCard, type QuestionProps } from './QuestionCard';

export function NudgeQuestion({
  question: { task },
  stepper,
}: QuestionProps<'nudge'>): ReactNode {
  const navigation = useNavigation();
  const { dismissNudge, pickUp } = useActions();
  const { title, answers } = REMINDER_WORDS.return;
  return (
    <QuestionCard
      asks={title}
      task={task}
      detail={task.note}
      opensEdit
      corner={stepper}
    >
      <Button label={answers.later} kind="ghost" onPress={dismissNudge} />
      <Button
        label="Remind me…"
        kind="ghost"
        onPress={() => navigation.navigate('Remind', { taskId: task.id })}
      />
      <Button
        label={answers.accept}
        kind="outline"
        shortcut="B"
        onPress={() => pickUp(task.id)}
      />
    </QuestionCard>
  );
}
