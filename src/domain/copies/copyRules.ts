import { isCurrent, type Records, type Task } from '../model/records';

function taskFault(task: Task, sessionMs: number): string | null {
  if (task.status === 'done' && task.completedAt === null)
    return 'is done but has no finish time';
  if (
    task.status !== 'done' &&
    task.status !== 'deleted' &&
    task.completedAt !== null
  )
    return 'has a finish time but is not done';
  if (task.status === 'parked' && task.parkedAt === null)
    return 'is parked but has no parking time';
  if (task.letGoAt !== null && isCurrent(task))
    return 'is both current and let go';
  if (task.accumulatedMs !== sessionMs)
    return 'has a total time that is not the sum of its stretches';
  return null;
}

/** The first way in which well-formed records break the data model, or null. */
export function findBrokenRule({
  tasks,
  sessions,
  switches,
}: Records): string | null {
  for (const [name, list] of Object.entries({ tasks, sessions, switches })) {
    if (new Set(list.map(({ id }) => id)).size < list.length)
      return `one of its ${name === 'sessions' ? 'timed stretches' : name} is there twice`;
  }
  if (tasks.filter(isCurrent).length > 1)
    return 'more than one task is running or paused';

  const open = sessions.filter(({ endedAt }) => endedAt === null);
  const runningId = tasks.find(({ status }) => status === 'active')?.id;
  if (open.length > 1) return 'more than one timer is running';

  const sessionMs = new Map(tasks.map(({ id }) => [id, 0]));
  for (const [index, { taskId, startedAt, endedAt }] of sessions.entries()) {
    const sum = sessionMs.get(taskId);
    if (sum === undefined)
      return `stretch of time ${index + 1} belongs to a task that is missing`;
    if (endedAt === null && taskId !== runningId)
      return `stretch of time ${index + 1} has no end, but its task is not running`;
    if (endedAt !== null && endedAt < startedAt)
      return `stretch of time ${index + 1} ends before it starts`;
    sessionMs.set(taskId, sum + (endedAt ?? startedAt) - startedAt);
  }

  const stray = switches.findIndex(
    ({ fromTaskId, toTaskId }) =>
      !sessionMs.has(fromTaskId) || !sessionMs.has(toTaskId),
  );
  if (stray >= 0) return `switch ${stray + 1} names a task that is missing`;

  for (const [index, task] of tasks.entries()) {
    const fault = taskFault(task, sessionMs.get(task.id) ?? 0);
    if (fault) return `task ${index + 1} ${fault}`;
  }
  return null;
}
