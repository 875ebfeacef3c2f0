import { NO_DUE_TIME, type Instant, type Task } from '../model/records';
import type { Rule } from '../model/rule';
import { dismissNudgeFor, isDueAnswered } from '../reminders/reminders';
import { DAY } from '../time/durations';
import { updateTask } from './editing';

const LONG_PARKED_MS = 7 * DAY;

/** When it asks "Still want this?". A reminder shows that it is wanted until then. */
export function longParkedFrom({ keptAt, parkedAt, dueAt }: Task): Instant {
  return Math.max(keptAt ?? parkedAt ?? Infinity, dueAt ?? 0) + LONG_PARKED_MS;
}

export function keepParked(taskId: string): Rule {
  return updateTask(taskId, (task, now) => ({ ...task, keptAt: now }));
}

/** Parked again, or out of Undo, it gets back a reminder that is still ahead. One that passed meanwhile is spent. */
export function asParked(task: Task, now: Instant): Task {
  const isSpent = task.dueAt !== null && task.dueAt <= now;
  return {
    ...task,
    ...(isSpent && { dueAnsweredAt: now }),
    status: 'parked',
    parkedAt: now,
    keptAt: null,
  };
}

export function moveToBacklog(taskId: string): Rule {
  return (workspace) => {
    const task = workspace.parked.find(({ id }) => id === taskId);
    return task
      ? {
          tasks: [
            {
              ...task,
              ...(isDueAnswered(task) && NO_DUE_TIME),
              status: 'backlog',
              parkedAt: null,
              keptAt: null,
            },
          ],
          ...dismissNudgeFor(workspace, taskId),
        }
      : null;
  };
}
