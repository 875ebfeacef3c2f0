import { isCurrent, type Instant, type Task } from '../model/records';
import type { Rule } from '../model/rule';
import { findTask } from '../model/workspace';
import { dismissNudgeFor } from '../reminders/reminders';
import { startTiming, stopTiming } from '../timer/timing';
import { asParked } from './waiting';

export type Closing = 'done' | 'deleted' | 'letGo';

export function closeTask(
  taskId: string,
  closing: Closing,
  pressedAt: Instant = Infinity,
): Rule {
  return (workspace, { now }) => {
    const open = findTask(workspace, taskId);
    if (!open || (closing === 'letGo' && open.status !== 'parked')) return null;
    if (closing === 'letGo')
      return { tasks: [{ ...open, letGoAt: now, dueNotificationId: null }] };
    const { task, sessions } = stopTiming(
      open,
      workspace.session,
      closing,
      now,
    );
    const completedAt = closing === 'done' ? Math.min(pressedAt, now) : null;
    return {
      tasks: [
        { ...task, status: closing, completedAt, dueNotificationId: null },
      ],
      sessions,
    };
  };
}

/** Undoes `closeTask`. It never displaces a task that has become current since. */
export function undoClosing(taskId: string, status: Task['status']): Rule {
  return async (workspace, context) => {
    const [closed] = await context.past.tasks([taskId]);
    if (!closed || findTask(workspace, taskId)) return null;
    const task = { ...closed, status, completedAt: null, letGoAt: null };
    if (workspace.current && isCurrent(task))
      return { tasks: [asParked(task, context.now)] };
    if (status !== 'active') return { tasks: [task] };
    const started = startTiming(task, context);
    return { tasks: [started.task], sessions: started.sessions };
  };
}

/** Brings back a task that was finished or let go, with its time. One that was never started goes to the backlog. */
export function reopenTask(taskId: string): Rule {
  return async (workspace, { now, past }) => {
    const [task] = await past.tasks([taskId]);
    if (!task || task.status === 'deleted' || findTask(workspace, taskId))
      return null;
    const open = { ...task, completedAt: null, letGoAt: null };
    return {
      tasks: [
        task.firstStartedAt === null
          ? { ...open, status: 'backlog' }
          : asParked(open, now),
      ],
      ...dismissNudgeFor(workspace, taskId),
    };
  };
}
