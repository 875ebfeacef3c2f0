const RECORDS: Record<PropertyKey, string> = {
  tasks: 'task',
  sessions: 'stretch of time',
  switches: 'switch',
};

const FIELDS: Record<PropertyKey, string> = {
  title: 'name',
  note: 'note',
  status: 'state',
  createdAt: 'date',
  firstStartedAt: 'start time',
  startedAt: 'start time',
  endedAt: 'end time',
  completedAt: 'finish time',
  parkedAt: 'parking time',
  dueAt: 'due time',
  at: 'time',
  accumulatedMs: 'total time',
  sessions: 'timed stretches',
  tasks: 'tasks',
  switches: 'switches',
};

/** ["tasks", 2, "title"] reads "task 3's name". */
export function describePlace([
  list = '',
  index,
  field,
]: PropertyKey[]): string {
  if (list === 'settings')
    return index ? 'one of its settings' : 'its settings';
  if (typeof index !== 'number') return `its ${FIELDS[list]}`;
  const record = `${RECORDS[list]} ${index + 1}`;
  if (!field) return record;
  return FIELDS[field]
    ? `${record}'s ${FIELDS[field]}`
    : `one of ${record}'s details`;
}
