import type { Change } from '../model/change';
import {
  DEFAULT_SETTINGS,
  type Instant,
  type Switch,
  type Task,
} from '../model/records';
import type { Rule } from '../model/rule';
import type { Workspace } from '../model/workspace';
import { SECOND } from '../time/durations';

export interface Reminder {
  /** Follows from the stored records, so scheduling again replaces and never doubles. */
  id: string;
  kind: 'return' | 'due';
  task: Task;
  fireAt: Instant;
  wasNotified: boolean;
}

const KINDS = ['return', 'due', 'more'] as const;
export type ReminderKind = (typeof KINDS)[number];

/** Undefined for a notification that is not a reminder. */
export function reminderKind(id: string): ReminderKind | undefined {
  return KINDS.find((kind) => id.startsWith(`${kind}.`));
}

const nudgeTime = ({ at }: Switch) =>
  at + DEFAULT_SETTINGS.returnDelaySec * SECOND;

/** `reached` is the latest that the clock has read. A nudge whose time had come is never sent again. */
export function moveSwitch(
  moving: Switch,
  at: Instant,
  reached: Instant,
): Switch {
  return {
    ...moving,
    at,
    nudgeNotified: moving.nudgeNotified || nudgeTime(moving) <= reached,
  };
}

export function isDueAnswered({ dueAt, dueAnsweredAt }: Task): boolean {
  return dueAt !== null && dueAnsweredAt !== null && dueAnsweredAt >= dueAt;
}

/** The unanswered nudge, whether or not its time has come. */
export function openNudge({
  lastSwitch,
  parked,
  settings,
}: Workspace): Reminder | null {
  if (
    !lastSwitch ||
    lastSwitch.nudgeDismissed ||
    lastSwitch.returnedAt !== null
  )
    return null;
  const task = parked.find(({ id }) => id === lastSwitch.fromTaskId);
  if (!task || !settings.returnRemindersOn) return null;
  return {
    id: `return.${lastSwitch.id}`,
    kind: 'return',
    task,
    fireAt: nudgeTime(lastSwitch),
    wasNotified: lastSwitch.nudgeNotified,
  };
}

export function dismissNudge({ lastSwitch }: Workspace): Change | null {
  return lastSwitch && !lastSwitch.nudgeDismissed
    ? { switches: [{ ...lastSwitch, nudgeDismissed: true }] }
    : null;
}

export function dismissNudgeFor(
  workspace: Workspace,
  taskId: string,
): Change | null {
  return workspace.lastSwitch?.fromTaskId === taskId
    ? dismissNudge(workspace)
    : null;
}

function dueReminder(task: Task): Reminder | null {
  return task.dueAt === null
    ? null
    : {
        id: `due.${task.id}.${task.dueAt}`,
        kind: 'due',
        task,
        fireAt: task.dueAt,
        wasNotified: task.dueNotified,
      };
}

/** Unanswered due reminders, soonest first. */
export function openDueReminders({
  backlog,
  parked,
  settings,
}: Workspace): Reminder[] {
  if (!settings.dueRemindersOn) return [];
  return [...backlog, ...parked]
    .filter((task) => task.dueAt !== null && !isDueAnswered(task))
    .flatMap((task) => dueReminder(task) ?? [])
    .sort((a, b) => a.fireAt - b.fireAt);
}

/** Stores on each record the id of the notification that the system holds for it. */
export function recordNotificationIds(heldIds: ReadonlySet<string>): Rule {
  const held = (reminder: Reminder | null) =>
    reminder && heldIds.has(reminder.id) ? reminder.id : null;
  return (workspace) => {
    const tasks = [...workspace.backlog, ...workspace.parked].flatMap(
      (task) => {
        const dueNotificationId = held(dueReminder(task));
        return dueNotificationId === task.dueNotificationId
          ? []
          : { ...task, dueNotificationId };
      },
    );
    const { lastSwitch } = workspace;
    const returnNotificationId = held(openNudge(workspace));
    const switches =
      lastSwitch && returnNotificationId && !lastSwitch.returnNotificationId
        ? [{ ...lastSwitch, returnNotificationId }]
        : [];
    return tasks.length + switches.length > 0 ? { tasks, switches } : null;
  };
}

/** Until a reminder has been called for, their being off is not worth a banner. */
export function needsReminders(workspace: Workspace): boolean {
  return (
    (workspace.settings.returnRemindersOn && workspace.lastSwitch !== null) ||
    openDueReminders(workspace).length > 0
  );
}
