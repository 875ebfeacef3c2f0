import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { DueLabel, useDueWords } from '../../components/DueLabel';
import { TaskSummary } from '../../components/TaskSummary';
import type { Task } from '../../domain/model/records';
import { shownDueAt } from '../../domain/tasks/due';
import { formatAgo, formatDuration } from '../../domain/time/durations';
import { useClock } from '../../hooks/useClock';
import { Text } from '../../ui/Text';

interface Props {
  task: Task;
  style?: StyleProp<ViewStyle>;
}

export function ParkedSummary({ task, style }: Props): ReactNode {
  const ago = useClock((now) => formatAgo(now - (task.parkedAt ?? now)));
  const due = useDueWords(shownDueAt(task));
  const facts = `parked ${ago} · ${formatDuration(task.accumulatedMs)} so far`;
  return (
    <TaskSummary
      task={task}
      spokenDetails={`${facts}. ${due?.words ?? ''} ${task.note ?? ''}`}
      style={style}
    >
      <Text variant="small" tone="textSecondary">
        {facts}
      </Text>

      {due && <DueLabel {...due} />}
      {task.note && (
        <Text variant="small" isUserText>
          {task.note}
        </Text>
      )}
    </TaskSummary>
  );
}
