import type { Change } from '../model/change';
import { newTask, type Task } from '../model/records';
import type { Rule, RuleContext } from '../model/rule';
import { findTask, type Workspace } from '../model/workspace';
import { dismissNudge, openNudge } from '../reminders/reminders';
import { standingNote } from '../tasks/notes';
import { asParked } from '../tasks/waiting';
import { HOUR } from '../time/durations';
import { findToPickUp } from '../titles/namesakes';
import { requireNote, requireTitle } from '../titles/titles';
import { startTiming, stopTiming } from './timing';

/** Starts what was typed, or picks up the task that already has that name. */
export function startTitled(typed: string, note?: string): Rule {
  return (workspace, context) => {
    const title = requireTitle(typed);
    const task =
      findToPickUp(workspace, title, context.now) ??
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

/** Leaving a task that has been paused this long is no interruption. */
const LONG_PAUSE_MS = HOUR;

async function isLongPaused(
  task: Task,
  { now, past }: RuleContext,
): Promise<boolean> {
  if (task.status !== 'paused') return false;
  const pausedAt = (await past.sessionsOf([task.id])).reduce(
    (latest, { endedAt }) => Math.max(latest, endedAt ?? 0),
    task.createdAt,
  );
  return now - pausedAt >= LONG_PAUSE_MS;
}

/** `note` is for the task being parked. Without one, that task keeps a note that still stands. */
async function makeCurrent(
  next: Task,
  note: string | undefined,
  workspace: Workspace,
  context: RuleContext,
): Promise<Change | null> {
  const { current, session, parked, settings } = workspace;
  const { now, newId } = context;
  if (next.id === current?.id) return null;

  const isResume = next.status === 'parked';
  const started = startTiming(next, context);
  const returned =
    next.firstStartedAt === null ? undefined : { taskId: next.id, at: now };
  if (!current)
    return { tasks: [started.task], sessions: started.sessions, returned };

  const stopped = stopTiming(
    current,
    session,
    isResume ? 'resume_other' : 'switch',
    now,
  );
  const left: Task = {
    ...asParked(stopped.task, now),
    note: note === undefined ? standingNote(workspace, now) : requireNote(note),
    notedAtMs: stopped.task.accumulatedMs,
  };
  const change = {
    tasks: [left, started.task],
    sessions: [...stopped.sessions, ...started.sessions],
    returned,
  };
  if (await isLongPaused(current, context)) return change;

  const isGoingBack =
    next.id === parked[0]?.id || next.id === openNudge(workspace)?.task.id;
  return {
    ...change,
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
  };
}
