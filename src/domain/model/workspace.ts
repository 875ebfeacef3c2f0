import type { Change } from './change';
import {
  DEFAULT_SETTINGS,
  isCurrent,
  type Session,
  type Settings,
  type Switch,
  type Task,
} from './records';

/** Everything unfinished. It does not grow with history, so neither does the cost of an action. */
export interface Workspace {
  current: Task | null;
  /** The current task's open session. */
  session: Session | null;
  /** Newest first. */
  parked: Task[];
  /** By due time, then oldest first. */
  backlog: Task[];
  lastSwitch: Switch | null;
  settings: Settings;
}

export const EMPTY_WORKSPACE: Workspace = {
  current: null,
  session: null,
  parked: [],
  backlog: [],
  lastSwitch: null,
  settings: DEFAULT_SETTINGS,
};

export function findTask(
  { current, parked, backlog }: Workspace,
  id: string | null | undefined,
): Task | undefined {
  const hasId = (task: Task) => task.id === id;
  return current && hasId(current)
    ? current
    : (parked.find(hasId) ?? backlog.find(hasId));
}

/** Also builds the workspace at launch, from the stored rows as one change. */
export function applyChange(before: Workspace, change: Change): Workspace {
  const { tasks = [], sessions = [], switches = [], returned } = change;

  let lastSwitch = switches.at(-1) ?? before.lastSwitch;
  if (returned && lastSwitch?.fromTaskId === returned.taskId) {
    lastSwitch = {
      ...lastSwitch,
      returnedAt: lastSwitch.returnedAt ?? returned.at,
    };
  }

  return {
    current: tasks.find(isCurrent) ?? unlessRewritten(before.current, tasks),
    session:
      sessions.find((session) => session.endedAt === null) ??
      unlessRewritten(before.session, sessions),
    parked: updateList(before.parked, tasks, 'parked', newestFirst(lastSwitch)),
    backlog: updateList(before.backlog, tasks, 'backlog', soonestFirst),
    lastSwitch,
    settings: change.settings ?? before.settings,
  };
}

type Order = (a: Task, b: Task) => number;

function unlessRewritten<T extends { id: string }>(
  record: T | null,
  written: T[],
): T | null {
  return written.some(({ id }) => id === record?.id) ? null : record;
}

function updateList(
  list: Task[],
  written: Task[],
  status: Task['status'],
  order: Order,
): Task[] {
  const byId = new Map(list.map((task) => [task.id, task]));
  const relevant = written.filter(
    (task) => task.status === status || byId.has(task.id),
  );
  // The same array back means that the list on screen does not redraw.
  if (relevant.length === 0) return list;
  for (const task of relevant) byId.set(task.id, task);
  return [...byId.values()]
    .filter((task) => task.status === status)
    .sort(order);
}

/** Within one millisecond, the task that the last switch parked leads. */
function newestFirst(lastSwitch: Switch | null): Order {
  const leads = (task: Task) => Number(task.id === lastSwitch?.fromTaskId);
  return (a, b) => (b.parkedAt ?? 0) - (a.parkedAt ?? 0) || leads(b) - leads(a);
}

const soonestFirst: Order = (a, b) =>
  (a.dueAt ?? Number.MAX_SAFE_INTEGER) - (b.dueAt ?? Number.MAX_SAFE_INTEGER) ||
  a.createdAt - b.createdAt;
