import { isCurrent, type Task } from '../model/records';
import type { Rule } from '../model/rule';
import { findTask } from '../model/workspace';
import { startTiming, stopTiming } from '../timer/timing';

export type Closing = 'done' | 'deleted';

export function closeTask(taskId: string, status: Closing): Rule {
  return (workspace, { now }) => {
    const open = findTask(workspace, taskId);
    if (!open) return null;
    const { task, sessions } = stopTiming(open, workspace.session, status, now);
    const completedAt = status === 'done' ? now : null;
    return {
      tasks: [{ ...task, status, completedAt, dueNotificationId: null }],
      sessions,
    };
  };
}

/** Undoes `closeTask`. It never displaces a task that has become current since. */
export function reopenTask(closed: Task, status: Task['status']): Rule {
  return (workspace, context) => {
    if (findTask(workspace, closed.id)) return null;
    const task = { ...closed, status, completedAt: null };
    if (workspace.current && isCurrent(task)) {
      return { tasks: [{ ...task, status: 'parked', parkedAt: context.now }] };
    }
    if (status !== 'active') return { tasks: [task] };
    const started = startTiming(task, context);
    return { tasks: [started.task], sessions: started.sessions };
  };
}
