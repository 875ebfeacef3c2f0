import type { Change } from '../model/change';
import type { EndReason, Instant, Session, Task } from '../model/records';
import type { Rule, RuleContext } from '../model/rule';
import type { Workspace } from '../model/workspace';

/** A stopped timer has no origin. A running one never reads less than it has banked. */
export function timerReading(
  bankedMs: number,
  origin: Instant | null,
  now: Instant,
): number {
  return origin === null ? bankedMs : Math.max(bankedMs, now - origin);
}

export function elapsedMs(workspace: Workspace, now: Instant): number {
  return timerReading(
    workspace.current?.accumulatedMs ?? 0,
    timerOrigin(workspace),
    now,
  );
}

/** When the running timer would have read zero, had it never stopped. */
export function timerOrigin({ current, session }: Workspace): Instant | null {
  return current && session && session.startedAt - current.accumulatedMs;
}

export interface TimedTask {
  task: Task;
  sessions: Session[];
}

export function startTiming(
  task: Task,
  { now, newId }: RuleContext,
): TimedTask {
  return {
    task: {
      ...task,
      status: 'active',
      firstStartedAt: task.firstStartedAt ?? now,
      parkedAt: null,
      keptAt: null,
      dueNotificationId: null,
    },
    sessions: [
      {
        id: newId(),
        taskId: task.id,
        startedAt: now,
        endedAt: null,
        endReason: null,
        keptAt: null,
        sleeps: null,
      },
    ],
  };
}

/** Closes the open session, if it is this task's, and banks its time. */
export function stopTiming(
  task: Task,
  open: Session | null,
  endReason: EndReason,
  at: Instant,
): TimedTask {
  if (open?.taskId !== task.id) return { task, sessions: [] };
  const endedAt = Math.max(at, open.startedAt);
  return {
    task: {
      ...task,
      accumulatedMs: task.accumulatedMs + endedAt - open.startedAt,
    },
    sessions: [{ ...open, endedAt, endReason }],
  };
}

export function pauseAt(
  running: Task,
  open: Session | null,
  at: Instant,
): Change {
  const { task, sessions } = stopTiming(running, open, 'pause', at);
  return { tasks: [{ ...task, status: 'paused' }], sessions };
}

export const pauseTimer: Rule = ({ current, session }, { now }) =>
  current && session && pauseAt(current, session, now);

export const continueTimer: Rule = ({ current }, context) => {
  if (current?.status !== 'paused') return null;
  const { task, sessions } = startTiming(current, context);
  return { tasks: [task], sessions };
};
