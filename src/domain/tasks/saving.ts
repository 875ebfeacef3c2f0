import { resolveDue, type DueChoice } from '../due/dueTimes';
import {
  isCurrent,
  newTask,
  NO_DUE_TIME,
  type Instant,
  type Task,
} from '../model/records';
import type { Rule } from '../model/rule';
import { unfinishedTasks, type Workspace } from '../model/workspace';
import { MINUTE } from '../time/durations';
import { titleKey } from '../titles/titles';
import { shownDueAt, withDue } from './due';

export interface Entry {
  id: string;
  title: string;
  due: DueChoice | null;
}

/** `known`: an unfinished task has that name, so nothing is added. `timed`: that task gets the time. */
export interface Saving {
  outcome: 'new' | 'timed' | 'known';
  task: Task;
}

/** Two tasks of one name are meant only if each has a time of its own, as with two doses. */
export function findTwin(
  namesakes: Task[],
  dueAt: Instant | null,
): Task | undefined {
  const minute = (at: Instant) => Math.floor(at / MINUTE);
  if (dueAt === null) return namesakes[0];
  return (
    namesakes.find((task) => minute(shownDueAt(task) ?? 0) === minute(dueAt)) ??
    namesakes.find((task) => shownDueAt(task) === null)
  );
}

/** What saving each entry in turn would do. Their titles are clean, and their times ahead. */
export function planSaving(
  workspace: Workspace,
  entries: Entry[],
  now: Instant,
): Saving[] {
  const byName = new Map(
    entries.map(({ title }) => [titleKey(title), [] as Task[]]),
  );
  for (const task of unfinishedTasks(workspace))
    byName.get(titleKey(task.title))?.push(task);

  return entries.map(({ id, title, due }) => {
    const namesakes = byName.get(titleKey(title)) ?? [];
    const twin = findTwin(namesakes, due && resolveDue(due, now));
    if (twin && (!due || shownDueAt(twin) !== null))
      return { outcome: 'known', task: twin };
    const task = withDue(twin ?? newTask(id, title, 'backlog', now), due, now);
    byName.set(titleKey(title), [
      ...namesakes.filter((each) => each !== twin),
      task,
    ]);
    return { outcome: twin ? 'timed' : 'new', task };
  });
}

/** "in your backlog", "parked", "your current task". */
export function placeWords(task: Task): string {
  if (isCurrent(task)) return 'your current task';
  return task.status === 'parked' ? 'parked' : 'in your backlog';
}

/** The current task has no reminder, so a time given to it waits. */
export const heldWords = (task: Task): string =>
  isCurrent(task) ? ' if you switch away' : '';

/** Takes back a saving: what it added is deleted, and what it gave a time loses it. */
export function undoSaving(savings: Saving[]): Rule {
  return (workspace) => {
    const added = new Set(
      savings
        .filter(({ outcome }) => outcome === 'new')
        .map(({ task }) => task.id),
    );
    const timed = new Set(
      savings
        .filter(({ outcome }) => outcome === 'timed')
        .map(({ task }) => task.id),
    );
    return {
      tasks: unfinishedTasks(workspace).flatMap((task): Task | [] => {
        if (added.has(task.id))
          return task.firstStartedAt === null
            ? { ...task, status: 'deleted' }
            : [];
        return timed.has(task.id) ? { ...task, ...NO_DUE_TIME } : [];
      }),
    };
  };
}
