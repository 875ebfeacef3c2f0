import type { ReactNode } from 'react';

import { useActions } from '../../hooks/useRuntime';
import { Button } from '../../ui/Button';
import { QuestionCard, type QuestionProps } from './QuestionCard';

export function LongParkedQuestion({
  question: { task },
  stepper,
}: QuestionProps<'longParked'>): ReactNode {
  const { remove, keepParked } = useActions();
  return (
    <QuestionCard
      asks="Still want this?"
      task={task}
      detail={task.note}
      corner={stepper}
    >
      <Button label="Let it go" kind="ghost" onPress={() => remove(task.id)} />
      <Button label="Keep" kind="outline" onPress={() => keepParked(task.id)} />
    </QuestionCard>
  );
}
