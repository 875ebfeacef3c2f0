import type { Task } from '../../domain/model/records';

export const isDated = (task?: Task): boolean | undefined =>
  task && task.dueAt !== null;

export const startsSection = (
  task: Task,
  index: number,
  all: Task[],
): boolean => isDated(task) !== isDated(all[index - 1]);
