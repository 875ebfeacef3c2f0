import type { Change } from '../model/change';
import type { Past } from '../model/past';
import { idOf, NO_DUE_TIME, type Instant, type Task } from '../model/records';
import { isDueAnswered, moveSwitch } from '../reminders/reminders';
import { overlay, withTotals } from '../timer/totals';

/** Gives each recorded time its new value. It never changes their order. */
export interface Move {
  /** Nothing earlier is touched. */
  from: Instant;
  to(at: Instant): Instant;
}

/** Takes out the `ms` that lead up to `end`. */
export const closeGap = (end: Instant, ms: number): Move => ({
  from: end - ms,
  to: (at) => (at > end - ms ? Math.max(end - ms, at - ms) : at),
});

interface Moment {
  now: Instant;
  /** The latest that the clock has read. */
  reached: Instant;
  /** The clock is known to have run ahead, so reminders that it set off had not really come. */
  ranAhead: boolean;
}

const moveIfSet = ({ to }: Move, at: Instant | null) =>
  at === null ? null : to(at);

function moveDue(
  task: Task,
  move: Move,
  { now, reached, ranAhead }: Moment,
): Partial<Task> {
  const { dueAt: was, dueCountedFrom, dueSnoozedFrom } = task;
  if (was === null) return {};
  const countedFrom = moveIfSet(move, dueCountedFrom);
  if (
    ranAhead &&
    dueSnoozedFrom !== null &&
    (countedFrom ?? 0) < dueSnoozedFrom
  )
    return { ...NO_DUE_TIME, dueAt: dueSnoozedFrom };

  const dueAt = was + (countedFrom ?? 0) - (dueCountedFrom ?? 0);
  const answeredAt = moveIfSet(move, task.dueAnsweredAt);
  const wasAnswered = isDueAnswered(task);
  return {
    dueAt,
    dueCountedFrom: countedFrom,
    dueAnsweredAt:
      wasAnswered && dueAt <= now
        ? Math.max(answeredAt ?? 0, dueAt)
        : answeredAt,
    dueNotified:
      task.dueNotified || (!ranAhead && !wasAnswered && was <= reached),
  };
}

/** Moves what was recorded under a clock that has changed. A time that the user named stays. */
export async function moveRecords(
  past: Past,
  move: Move,
  moment: Moment,
): Promise<Required<Pick<Change, 'tasks' | 'sessions' | 'switches'>>> {
  const { to } = move;
  const found = await past.since(Math.min(move.from, moment.now));
  const sessions = found.sessions.map((session) => ({
    ...session,
    startedAt: to(session.startedAt),
    endedAt: moveIfSet(move, session.endedAt),
    keptAt: moveIfSet(move, session.keptAt),
    sleeps:
      session.sleeps?.map(({ startedAt, endedAt }) => ({
        startedAt: to(startedAt),
        endedAt: to(endedAt),
      })) ?? null,
  }));
  const taskIds = [
    ...found.tasks.map(idOf),
    ...sessions.map(({ taskId }) => taskId),
  ];
  const tasks = (await past.tasks(taskIds)).map((task) => ({
    ...task,
    ...moveDue(task, move, moment),
    createdAt: to(task.createdAt),
    completedAt: moveIfSet(move, task.completedAt),
    parkedAt: moveIfSet(move, task.parkedAt),
    keptAt: moveIfSet(move, task.keptAt),
    letGoAt: moveIfSet(move, task.letGoAt),
  }));
  return {
    tasks: withTotals(tasks, overlay(await past.sessionsOf(taskIds), sessions)),
    sessions,
    switches: found.switches.map((each) => ({
      ...moveSwitch(each, to(each.at), moment.reached),
      returnedAt: moveIfSet(move, each.returnedAt),
    })),
  };
}
