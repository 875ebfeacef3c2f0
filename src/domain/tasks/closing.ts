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
export function undoClosing(taskId: string, status: Task['status']): Rule {
  return async (workspace, context) => {
    const [closed] = await context.past.tasks([taskId]);
    if (!closed || findTask(workspace, taskId)) return null;
    const task = { ...closed, status, completedAt: null };
    if (workspace.current && isCurrent(task)) {
      return { tasks: [{ ...task, status: 'parked', parkedAt: context.now }] };
    }
    if (status !== 'active') return { tasks: [task] };
    const started = startTiming(task, context);
    return { tasks: [started.task], sessions: started.sessions };
  };
}

/** Brings a finished task back with its time. One that was never started goes to the backlog. */
export function reopenTask(taskId: string): Rule {
  return async (workspace, { now, past }) => {
    const [task] = await past.tasks([taskId]);
    if (!task || task.status === 'deleted' || findTask(workspace, taskId))
      return null;
    const place =
      task.firstStartedAt === null
        ? ({ status: 'backlog' } as const)
        : ({ status: 'parked', parkedAt: now, keptAt: null } as const);
    return { tasks: [{ ...task, ...place, completedAt: null }] };
  };
}
