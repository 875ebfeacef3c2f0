import type { Instant, Task } from '../model/records';
import { unfinishedTasks, type Workspace } from '../model/workspace';
import { dayStart } from '../time/calendar';
import { titleKey } from './titles';
import { fold } from './wordSearch';

/** The unfinished task that Enter picks up for a clean title. A reminder on a later day is left alone. */
export function findToPickUp(
  workspace: Workspace,
  title: string,
  now: Instant,
): Task | undefined {
  const tomorrow = dayStart(now, 1);
  return namesakesOf(workspace, title).find(
    ({ status, dueAt }) => status !== 'backlog' || (dueAt ?? 0) < tomorrow,
  );
}

export function namesakesOf(workspace: Workspace, title: string): Task[] {
  const key = titleKey(title);
  return unfinishedTasks(workspace).filter(
    (task) => titleKey(task.title) === key,
  );
}

/** An unfinished task whose name differs only in accents, hyphens, apostrophes or spaces. */
export function findNearTwin(
  workspace: Workspace,
  title: string,
): Task | undefined {
  const bare = (text: string) => fold(text).replaceAll(' ', '');
  const [key, wanted] = [titleKey(title), bare(title)];
  return unfinishedTasks(workspace).find(
    (task) => bare(task.title) === wanted && titleKey(task.title) !== key,
  );
}
