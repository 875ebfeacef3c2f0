import type { Change } from './change';
import { doubtFrom } from './doubts';
import {
  DEFAULT_SETTINGS,
  idOf,
  isCurrent,
  type Session,
  type Settings,
  type Switch,
  type Task,
} from './records';

export interface Doubtful {
  session: Session;
  task: Task;
}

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
  /** Closed sessions that still have a question to ask. Only the last week's are loaded. */
  doubtful: Doubtful[];
  settings: Settings;
}

export const EMPTY_WORKSPACE: Workspace = {
  current: null,
  session: null,
  parked: [],
  backlog: [],
  lastSwitch: null,
  doubtful: [],
  settings: DEFAULT_SETTINGS,
};

export function unfinishedTasks({
  current,
  parked,
  backlog,
}: Workspace): Task[] {
  return [...(current ? [current] : []), ...parked, ...backlog];
}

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
  const written = new Set([
    ...tasks.map(idOf),
    ...sessions.map(idOf),
    ...(change.removedSessionIds ?? []),
  ]);
  const isRewritten = (record: { id: string } | null) =>
    record !== null && written.has(record.id);

  let lastSwitch = switches.reduce(later, before.lastSwitch);
  if (returned && lastSwitch?.fromTaskId === returned.taskId) {
    lastSwitch = {
      ...lastSwitch,
      returnedAt: lastSwitch.returnedAt ?? returned.at,
    };
  }

  return {
    current:
      tasks.find(isCurrent) ??
      (isRewritten(before.current) ? null : before.current),
    session:
      sessions.find((session) => session.endedAt === null) ??
      (isRewritten(before.session) ? null : before.session),
    parked: updateList(before.parked, tasks, 'parked', newestFirst(lastSwitch)),
    backlog: updateList(before.backlog, tasks, 'backlog', soonestFirst),
    lastSwitch,
    doubtful: [
      ...before.doubtful
        .map(({ session }) => session)
        .filter((session) => !isRewritten(session)),
      ...sessions.filter(
        (session) => session.endedAt !== null && doubtFrom(session) !== null,
      ),
    ].flatMap((session) => {
      const task =
        tasks.find(({ id }) => id === session.taskId) ??
        before.doubtful.find((known) => known.task.id === session.taskId)
          ?.task ??
        findTask(before, session.taskId);
      return task ? { session, task } : [];
    }),
    settings: change.settings ?? before.settings,
  };
}

type Order = (a: Task, b: Task) => number;

/** By their times, and not by the order of writing, since a fix can rewrite an old one. */
function later(known: Switch | null, written: Switch): Switch | null {
  const isLater = !known || written.id === known.id || written.at >= known.at;
  return isLater ? written : known;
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
    .filter((task) => task.status === status && task.letGoAt === null)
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
