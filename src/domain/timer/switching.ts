import type { Change } from '../model/change';
import { newTask, type Task } from '../model/records';
import type { Rule, RuleContext } from '../model/rule';
import { findTask, unfinishedTasks, type Workspace } from '../model/workspace';
import { dismissNudge } from '../reminders/reminders';
import { requireNote, requireTitle, titleKey } from '../titles/titles';
import { startTiming, stopTiming } from './timing';

/** The unfinished task that a clean title names, ignoring case. */
export function findByTitle(
  workspace: Workspace,
  title: string,
): Task | undefined {
  const key = titleKey(title);
  return unfinishedTasks(workspace).find(
    (task) => titleKey(task.title) === key,
  );
}

/** Starts what was typed, or picks up the task that already has that name. */
export function startTitled(typed: string, note?: string): Rule {
  return (workspace, context) => {
    const title = requireTitle(typed);
    const task =
      findByTitle(workspace, title) ??
      newTask(context.newId(), title, 'typed', context.now);
    return makeCurrent(task, note, workspace, context);
  };
}

/** Resumes a parked task or starts one from the backlog. */
export function pickUp(taskId: string, note?: string): Rule {
  return (workspace, context) => {
    const task = findTask(workspace, taskId);
    return task ? makeCurrent(task, note, workspace, context) : null;
  };
}

/** `note` is for the task being parked. Without one, that task keeps the note it has. */
function makeCurrent(
  next: Task,
  note: string | undefined,
  workspace: Workspace,
  context: RuleContext,
): Change | null {
  const { current, session, parked, settings } = workspace;
  const { now, newId } = context;
  if (next.id === current?.id) return null;

  const isResume = next.status === 'parked';
  const started = startTiming(next, context);
  const returned = isResume ? { taskId: next.id, at: now } : undefined;
  if (!current)
    return { tasks: [started.task], sessions: started.sessions, returned };

  const stopped = stopTiming(
    current,
    session,
    isResume ? 'resume_other' : 'switch',
    now,
  );
  const isGoingBack = next.id === parked[0]?.id;
  return {
    tasks: [
      {
        ...stopped.task,
        status: 'parked',
        parkedAt: now,
        note: note === undefined ? current.note : requireNote(note),
      },
      started.task,
    ],
    sessions: [...stopped.sessions, ...started.sessions],
    switches: [
      // Only the latest parked task is nudged.
      ...(dismissNudge(workspace)?.switches ?? []),
      {
        id: newId(),
        fromTaskId: current.id,
        toTaskId: next.id,
        at: now,
        returnNotificationId: null,
        returnedAt: null,
        nudgeDismissed: isGoingBack || !settings.returnRemindersOn,
        nudgeNotified: false,
      },
    ],
    returned,
  };
}
