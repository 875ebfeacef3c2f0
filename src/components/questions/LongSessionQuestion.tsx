import type { ReactNode } from 'react';

import { useActions } from '../../hooks/useRuntime';
import { Button } from '../../ui/Button';
import { QuestionCard, type QuestionProps } from './QuestionCard';

export function LongSessionQuestion({
  question: { task },
  stepper,
}: QuestionProps<'longSession'>): ReactNode {
  const { trimLongSession, keepLongSession } = useActions();
  return (
    <QuestionCard
      asks="Still on this?"
      task={task}
      detail="The timer has run for over 12 hours."
      corner={stepper}
    >
      <Button label="Trim to 12h" kind="ghost" onPress={trimLongSession} />
      <Button label="Keep" kind="outline" onPress={keepLongSession} />
    </QuestionCard>
  );
}
