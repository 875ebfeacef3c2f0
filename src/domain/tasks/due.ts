import { requireFuture, type DueChoice } from '../due/dueTimes';
import { NO_DUE_TIME, type Instant, type Task } from '../model/records';
import { isDueAnswered } from '../reminders/reminders';

export function withDue(task: Task, due: DueChoice | null, now: Instant): Task {
  return {
    ...task,
    ...NO_DUE_TIME,
    dueAt: due && requireFuture(due, now),
    dueCountedFrom: due && 'inMs' in due ? now : null,
  };
}

/** A backlog task keeps showing a time that has passed. One that has been worked on since does not. */
export function shownDueAt(task: Task): Instant | null {
  return task.status !== 'backlog' && isDueAnswered(task) ? null : task.dueAt;
}
