import { FORGOTTEN_SESSION_MS } from '../model/doubts';
import type { Instant } from '../model/records';

type Fields = Record<string, unknown> | null | undefined;

const each = (list: unknown): Fields[] => (Array.isArray(list) ? list : []);

/** Rewrites an unchecked format 1 file in place, as the database's second migration does its rows. */
export function upgradeFormat1(
  { tasks, sessions, switches }: Record<string, unknown>,
  now: Instant,
): void {
  for (const task of each(tasks)) {
    const wasStartedPast =
      task?.status !== 'backlog' && Date.parse(String(task?.dueAt)) <= now;
    if (task && (task.dueSeen === true || wasStartedPast))
      task.dueAnsweredAt = task.dueAt;
    if (task?.note) task.notedAtMs = task.accumulatedMs;
  }
  for (const session of each(sessions)) {
    const length =
      Date.parse(String(session?.endedAt)) -
      Date.parse(String(session?.startedAt));
    if (session && (session.kept === true || length === FORGOTTEN_SESSION_MS))
      session.keptAt = session.endedAt;
  }
  for (const replaced of each(switches).slice(0, -1))
    if (replaced?.nudgeDismissed === false) replaced.nudgeDismissed = true;
}
