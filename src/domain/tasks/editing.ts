import { isAhead, SNOOZE, type DueChoice } from '../due/dueTimes';
import type { Instant, Task, Toggle } from '../model/records';
import { Refusal } from '../model/refusal';
import type { Rule } from '../model/rule';
import { findTask } from '../model/workspace';
import { dismissNudgeFor } from '../reminders/reminders';
import { elapsedMs } from '../timer/timing';
import { namesakesOf } from '../titles/namesakes';
import {
  checkTitle,
  requireNote,
  requireTitle,
  titleKey,
} from '../titles/titles';
import { shownDueAt, withDue } from './due';
import { findTwin, placeWords } from './saving';

export interface TaskEdit {
  title?: string;
  note?: string;
  /** Null clears the due time. Left out, it stays exactly, even if it has passed. */
  due?: DueChoice | null;
}

/** Lets a form hold back what these rules would refuse, since its fields already say why. */
export function canSave(
  title: string,
  due: TaskEdit['due'],
  now: Instant,
): boolean {
  return checkTitle(title).isValid && (!due || isAhead(due, now));
}

export function updateTask(
  taskId: string,
  update: (task: Task, now: Instant) => Task,
): Rule {
  return (workspace, { now }) => {
    const task = findTask(workspace, taskId);
    return task ? { tasks: [update(task, now)] } : null;
  };
}

export function editTask(taskId: string, { title, note, due }: TaskEdit): Rule {
  return (workspace, { now }) => {
    let task = findTask(workspace, taskId);
    if (!task) return null;
    const timedMs =
      task === workspace.current
        ? elapsedMs(workspace, now)
        : task.accumulatedMs;
    if (title !== undefined) task = { ...task, title: requireTitle(title) };
    if (note !== undefined)
      task = { ...task, note: requireNote(note), notedAtMs: timedMs };
    if (due !== undefined) task = withDue(task, due, now);
    const isRenamed =
      titleKey(task.title) !==
      titleKey(findTask(workspace, taskId)?.title ?? '');
    const twin =
      isRenamed &&
      findTwin(namesakesOf(workspace, task.title), shownDueAt(task));
    if (twin)
      throw new Refusal(
        `“${twin.title}” is already ${placeWords(twin)}. Give this one another name.`,
      );
    // A time for it answers its nudge.
    return { tasks: [task], ...(due && dismissNudgeFor(workspace, taskId)) };
  };
}

export function dismissDue(taskId: string): Rule {
  return updateTask(taskId, (task, now) => ({ ...task, dueAnsweredAt: now }));
}

export function snoozeDue(taskId: string): Rule {
  return updateTask(taskId, (task, now) => ({
    ...withDue(task, SNOOZE.due, now),
    dueSnoozedFrom: task.dueSnoozedFrom ?? task.dueAt,
  }));
}

export function setToggle(toggle: Toggle, isOn: boolean): Rule {
  return ({ settings }) => ({ settings: { ...settings, [toggle]: isOn } });
}
