/** Milliseconds since the Unix epoch, so no time zone can move it. */
export type Instant = number;

/** A task with one of these is in the workspace, unless it was let go. */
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
  /** Its `accumulatedMs` when the note was last written or kept. */
  notedAtMs: number;
  /** It has left the lists, neither finished nor deleted. Its time stays in Stats. */
  letGoAt: Instant | null;
  /** When "Still want this?" was last answered with Keep. */
  keptAt: Instant | null;
  /** An answer counts only if it came at or after `dueAt`, which one given under a fast clock did not. */
  dueAnsweredAt: Instant | null;
  /** The moment that "in 20 minutes" was counted from, so that it follows a corrected clock. */
  dueCountedFrom: Instant | null;
  /** The due time that "In 15 min" put off. */
  dueSnoozedFrom: Instant | null;
  /** Its notification went out before the clock was set back, and must not go again. */
  dueNotified: boolean;
}

export interface Stretch {
  startedAt: Instant;
  endedAt: Instant;
}

export interface Session {
  id: string;
  taskId: string;
  startedAt: Instant;
  endedAt: Instant | null;
  endReason: EndReason | null;
  /** The user has vouched for its time up to here. */
  keptAt: Instant | null;
  /** When the computer slept, or its clock jumped, within it. */
  sleeps: Stretch[] | null;
}

export interface Switch {
  id: string;
  fromTaskId: string;
  toTaskId: string;
  at: Instant;
  returnNotificationId: string | null;
  returnedAt: Instant | null;
  /** The nudge was answered or replaced, or this switch never had one. */
  nudgeDismissed: boolean;
  /** Its notification went out before the switch was moved, and must not go again. */
  nudgeNotified: boolean;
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

export const NO_DUE_TIME = {
  dueAt: null,
  dueNotificationId: null,
  dueAnsweredAt: null,
  dueCountedFrom: null,
  dueSnoozedFrom: null,
  dueNotified: false,
} satisfies Partial<Task>;

/** The wall clock moved by `ms` more than the app saw pass. */
export interface ClockJump {
  /** What it would have read. */
  from: Instant;
  ms: number;
  /** The app was watching. Otherwise it was closed or in a pocket, and real time is mixed in. */
  isMeasured: boolean;
}

/** A jump that a later one the other way may prove to have been a mistake. */
export interface RememberedJump extends ClockJump {
  /** For a clock set back: records from here on were moved with it. */
  movedFrom?: Instant;
}

export interface ClockMemory {
  /** The last time that the app noted. */
  seenAt: Instant | null;
  /** Oldest first. */
  jumps: RememberedJump[];
}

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
    ...NO_DUE_TIME,
    accumulatedMs: 0,
    note: null,
    notedAtMs: 0,
    letGoAt: null,
    keptAt: null,
  };
}

export const idOf = ({ id }: { id: string }): string => id;
