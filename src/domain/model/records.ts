/** Milliseconds since the Unix epoch, so no time zone can move it. */
export type Instant = number;

/** A task with one of these is in the workspace. */
export const UNFINISHED_STATUSES = [
  'backlog',
  'active',
  'paused',
  'parked',
] as const;
export const TASK_STATUSES = [
  ...UNFINISHED_STATUSES,
  'done',
  'deleted',
] as const;
export const TASK_SOURCES = ['typed', 'backlog'] as const;
export const END_REASONS = [
  'switch',
  'done',
  'pause',
  'resume_other',
  'deleted',
] as const;

export type EndReason = (typeof END_REASONS)[number];

export interface Task {
  id: string;
  title: string;
  status: (typeof TASK_STATUSES)[number];
  createdAt: Instant;
  firstStartedAt: Instant | null;
  completedAt: Instant | null;
  parkedAt: Instant | null;
  dueAt: Instant | null;
  dueNotificationId: string | null;
  accumulatedMs: number;
  source: (typeof TASK_SOURCES)[number];
  /** Where the user left off. */
  note: string | null;
  /** When "Still want this?" was last answered with Keep. */
  keptAt: Instant | null;
  /** The reminder for this `dueAt` has been answered. */
  dueSeen: boolean;
}

export interface Session {
  id: string;
  taskId: string;
  startedAt: Instant;
  endedAt: Instant | null;
  endReason: EndReason | null;
  /** "Still on this?" was answered with Keep. */
  kept: boolean;
}

export interface Switch {
  id: string;
  fromTaskId: string;
  toTaskId: string;
  at: Instant;
  returnNotificationId: string | null;
  returnedAt: Instant | null;
  /** The nudge was answered with Later, or this switch never had one. */
  nudgeDismissed: boolean;
}

export interface Settings {
  returnRemindersOn: boolean;
  returnDelaySec: number;
  dueRemindersOn: boolean;
  liveActivityOn: boolean;
}

export type Toggle = Exclude<keyof Settings, 'returnDelaySec'>;

export interface Records {
  tasks: Task[];
  sessions: Session[];
  switches: Switch[];
  settings: Settings;
}

export const DEFAULT_SETTINGS: Settings = {
  returnRemindersOn: true,
  returnDelaySec: 60,
  dueRemindersOn: true,
  liveActivityOn: true,
};

export function isCurrent(task: Task): boolean {
  return task.status === 'active' || task.status === 'paused';
}

export function newTask(
  id: string,
  title: string,
  source: Task['source'],
  now: Instant,
): Task {
  return {
    id,
    title,
    source,
    status: 'backlog',
    createdAt: now,
    firstStartedAt: null,
    completedAt: null,
    parkedAt: null,
    dueAt: null,
    dueNotificationId: null,
    accumulatedMs: 0,
    note: null,
    keptAt: null,
    dueSeen: false,
  };
}

export const idOf = ({ id }: { id: string }): string => id;
