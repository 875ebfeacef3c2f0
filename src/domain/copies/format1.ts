import { FORGOTTEN_SESSION_MS } from '../model/doubts';

type Fields = Record<string, unknown> | null | undefined;

const each = (list: unknown): Fields[] => (Array.isArray(list) ? list : []);

/** Rewrites an unchecked format 1 file in place, as the database's second migration does its rows. */
export function upgradeFormat1({
  tasks,
  sessions,
  switches,
}: Record<string, unknown>): void {
  for (const task of each(tasks))
    if (task?.dueSeen === true) task.dueAnsweredAt = task.dueAt;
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
