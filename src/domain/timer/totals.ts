import { idOf, type Instant, type Session, type Task } from '../model/records';

/** Sessions are the truth: each task's time and first start are worked out from all of its own. */
export function withTotals(tasks: Task[], sessions: Session[]): Task[] {
  const totals = new Map<string, { ms: number; first: Instant }>();
  for (const { taskId, startedAt, endedAt } of sessions) {
    const { ms, first } = totals.get(taskId) ?? { ms: 0, first: startedAt };
    totals.set(taskId, {
      ms: ms + (endedAt ?? startedAt) - startedAt,
      first: Math.min(first, startedAt),
    });
  }
  return tasks.map((task) => {
    const total = totals.get(task.id);
    return {
      ...task,
      accumulatedMs: total?.ms ?? 0,
      firstStartedAt: total?.first ?? null,
    };
  });
}

/** `records` with each of `written` in place of its namesake. */
export function overlay<Row extends { id: string }>(
  records: Row[],
  written: Row[],
  removedIds: string[] = [],
): Row[] {
  const gone = new Set([...written.map(idOf), ...removedIds]);
  return [...records.filter(({ id }) => !gone.has(id)), ...written];
}
