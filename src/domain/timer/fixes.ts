import type { Change } from '../model/change';
import {
  FORGOTTEN_SESSION_MS,
  sleepInDoubt,
  unvouchedMs,
} from '../model/doubts';
import type { Past } from '../model/past';
import {
  idOf,
  type Instant,
  type Session,
  type Switch,
  type Task,
} from '../model/records';
import { Refusal } from '../model/refusal';
import type { Rule, RuleContext } from '../model/rule';
import { moveSwitch } from '../reminders/reminders';
import { overlay, withTotals } from './totals';

/** A session with all that a fix to it can touch. */
export interface Surroundings {
  session: Session;
  neighbours: Session[];
  switches: Switch[];
  tasks: Task[];
  /** Every session of those tasks. */
  allSessions: Session[];
}

/** An end that is left out stays where it is. */
export interface NewEnds {
  startedAt?: Instant;
  endedAt?: Instant;
}

export type Fix = NewEnds | 'remove' | 'trim' | 'leaveOutSleep';

export async function loadSurroundings(
  past: Past,
  sessionId: string,
): Promise<Surroundings | null> {
  const session = await past.session(sessionId);
  if (!session) return null;
  const { sessions: neighbours, switches } = await past.around(session);
  const taskIds = [
    ...[session, ...neighbours].map(({ taskId }) => taskId),
    ...switches.map(({ fromTaskId }) => fromTaskId),
  ];
  const [tasks, allSessions] = await Promise.all([
    past.tasks(taskIds),
    past.sessionsOf(taskIds),
  ]);
  return { session, neighbours, switches, tasks, allSessions };
}

interface Edits {
  sessions: Session[];
  switches?: Switch[];
  removedSessionIds?: string[];
}

function moveEnds(
  { session, neighbours, switches, tasks }: Surroundings,
  ends: NewEnds,
  now: Instant,
): Edits {
  const [oldStart, oldEnd] = [session.startedAt, session.endedAt ?? now];
  const { startedAt: start = oldStart, endedAt: end = oldEnd } = ends;
  if (Math.max(start, end) > now)
    throw new Refusal('That time hasn’t come yet. Pick an earlier one.');
  if (end <= start && (ends.endedAt !== undefined || session.endedAt !== null))
    throw new Refusal('That would stop it before it started.');

  const joining = switches.findLast(
    ({ at, toTaskId }) => at === oldStart && toTaskId === session.taskId,
  );
  const isJoined = ({ taskId, endedAt }: Session) =>
    taskId === joining?.fromTaskId && endedAt === oldStart;
  const joined = start > oldStart ? neighbours.findLast(isJoined) : undefined;

  const sessions: Session[] = joined ? [{ ...joined, endedAt: start }] : [];
  const removedSessionIds: string[] = [];
  for (const other of neighbours) {
    const [from, to] = [other.startedAt, other.endedAt ?? now];
    const isBefore = other.endedAt !== null && to <= oldStart;
    if (isBefore ? to <= start : from >= end) continue;
    if (isBefore ? from < start : to > end) {
      sessions.push(
        isBefore ? { ...other, endedAt: start } : { ...other, startedAt: end },
      );
      continue;
    }
    const owner = tasks.find(({ id }) => id === other.taskId);
    // Time that counts for nothing, or that nobody can see, does not stand in the way.
    if (owner && owner.status !== 'deleted' && to > from)
      throw new Refusal(
        `That would cover a whole stretch of “${owner.title}”. Pick a nearer time, or remove that one first in Stats.`,
      );
    removedSessionIds.push(other.id);
  }

  const stopped: Partial<Session> | false = ends.endedAt !== undefined && {
    endedAt: end,
    endReason: session.endReason ?? 'pause',
    keptAt: end,
  };
  return {
    sessions: [...sessions, { ...session, startedAt: start, ...stopped }],
    removedSessionIds,
    switches: switches.flatMap((each) => {
      if (
        (each.at > start && each.at <= oldStart) ||
        (joined && each.at >= oldStart && each.at < start)
      )
        return moveSwitch(each, start, now);
      return each.at >= oldEnd && each.at < end
        ? moveSwitch(each, end, now)
        : [];
    }),
  };
}

function leaveOutSleep(session: Session, newId: () => string): Edits {
  const sleep = sleepInDoubt(session);
  if (!sleep) return { sessions: [] };
  const before: Session = {
    ...session,
    endedAt: sleep.startedAt,
    endReason: 'pause',
  };
  return {
    sessions: [before, { ...session, id: newId(), startedAt: sleep.endedAt }],
  };
}

function edit(
  around: Surroundings,
  fix: Fix,
  { now, newId }: Omit<RuleContext, 'past'>,
): Edits {
  const { session } = around;
  if (fix === 'remove')
    return { sessions: [], removedSessionIds: [session.id] };
  if (fix === 'leaveOutSleep') return leaveOutSleep(session, newId);
  if (fix !== 'trim') return moveEnds(around, fix, now);
  return unvouchedMs(session, now) >= FORGOTTEN_SESSION_MS
    ? moveEnds(
        around,
        { endedAt: session.startedAt + FORGOTTEN_SESSION_MS },
        now,
      )
    : { sessions: [] };
}

/** The records as the fix leaves them, or a `Refusal` that says why it cannot be. */
export function planFix(
  around: Surroundings,
  fix: Fix,
  context: Omit<RuleContext, 'past'>,
): Change | null {
  const {
    sessions,
    switches = [],
    removedSessionIds = [],
  } = edit(around, fix, context);
  if (sessions.length + removedSessionIds.length === 0) return null;
  const after = overlay(around.allSessions, sessions, removedSessionIds);

  const tasks = withTotals(around.tasks, after).map((task): Task => {
    const own = after.filter(({ taskId }) => taskId === task.id);
    const parking = around.switches.find(
      ({ fromTaskId, at }) => fromTaskId === task.id && at === task.parkedAt,
    );
    return {
      ...task,
      status:
        task.status === 'active' && own.every(({ endedAt }) => endedAt !== null)
          ? 'paused'
          : task.status,
      parkedAt:
        switches.find(({ id }) => id === parking?.id)?.at ?? task.parkedAt,
      completedAt:
        task.completedAt &&
        own.reduce(
          (latest, { endedAt }) => Math.max(latest, endedAt ?? 0),
          task.completedAt,
        ),
    };
  });
  return { tasks, sessions, switches, removedSessionIds };
}

/** What puts back the records that `change` rewrote, for as long as nothing else has touched them. */
export function reversal(around: Surroundings, change: Change): Change {
  const written = new Set(
    [...(change.sessions ?? []), ...(change.switches ?? [])]
      .map(idOf)
      .concat(change.removedSessionIds ?? []),
  );
  const known = [around.session, ...around.neighbours];
  return {
    tasks: around.tasks,
    sessions: known.filter(({ id }) => written.has(id)),
    // A nudge that the fix let out stays sent.
    switches: around.switches.flatMap((each) => {
      const moved = change.switches?.find(({ id }) => id === each.id);
      return moved ? { ...each, nudgeNotified: moved.nudgeNotified } : [];
    }),
    removedSessionIds: change.sessions
      ?.map(idOf)
      .filter((id) => !known.some((session) => session.id === id)),
  };
}

export function keepSession(sessionId: string): Rule {
  return async (_, { now, past }) => {
    const session = await past.session(sessionId);
    return session
      ? { sessions: [{ ...session, keptAt: session.endedAt ?? now }] }
      : null;
  };
}
