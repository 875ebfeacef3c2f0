import type { ReactNode } from 'react';

import { REMINDER_WORDS } from '../../services/reminders/notice';
import { useActions } from '../../store/context';
import { Button } from '../../ui/Button';

export function NudgeAnswers({ taskId }: { taskId: string }): ReactNode {
  const { dismissNudge, pickUp } = useActions();
  return (
    <>
      <Button
        label={REMINDER_WORDS.return.later}
        kind="ghost"
        onPress={dismissNudge}
      />
      <Button
        label={REMINDER_WORDS.return.accept}
        kind="outline"
        shortcut="B"
        onPress={() => pickUp(taskId)}
      />
    </>
  );
}
