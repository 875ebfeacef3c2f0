import assert from 'node:assert/strict';

/** What must hold of a database after any kill. `query` gives the rows of a statement. */
export function assertSound(query) {
  assert.deepEqual(query('PRAGMA integrity_check'), [
    { integrity_check: 'ok' },
  ]);
  assert.deepEqual(query('PRAGMA foreign_key_check'), []);
  const [facts] = query(`SELECT
    (SELECT count(*) FROM tasks WHERE accumulatedMs != (SELECT total(endedAt - startedAt) FROM sessions WHERE taskId = tasks.id)) AS wrongTimes,
    (SELECT group_concat(id) FROM tasks WHERE status = 'active') IS (SELECT group_concat(taskId) FROM sessions WHERE endedAt IS NULL) AS isTimingActiveTask,
    (SELECT count(*) FROM switches) - (SELECT count(*) FROM sessions WHERE endReason IN ('switch', 'resume_other')) AS halfSwitches`);
  assert.deepEqual(
    { ...facts },
    { wrongTimes: 0, isTimingActiveTask: 1, halfSwitches: 0 },
  );
}
