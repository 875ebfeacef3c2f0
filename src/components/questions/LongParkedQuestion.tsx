import type { ReactNode } from 'react';

import { useActions } from '../../hooks/useRuntime';
import { Button } from '../../ui/Button';
import { QuestionCard, type QuestionProps } from './QuestionCard';

export function LongParkedQuestion({
  question: { task },
  stepper,
}: QuestionProps<'longParked'>): ReactNode {
  const { letGo, moveToBacklog, keepParked } = useActions();
  return (
    <QuestionCard
      asks="Still want this?"
      task={task}
      detail={task.note}
      corner={stepper}
    >
      <Button label="Let it go" kind="ghost" onPress={() => letGo(task.id)} />
      <Button
        label="Move to backlog"
        kind="ghost"
        onPress={() => moveToBacklog(task.id)}
      />
      <Button label="Keep" kind="outline" onPress={() => keepParked(task.id)} />
    </QuestionCard>
  );
}
