import type { Instant, Records } from '../model/records';
import { Refusal } from '../model/refusal';
import { localStamp } from '../time/calendar';
import { pauseAt } from '../timer/timing';
import {
  inBatches,
  RECORD_LISTS,
  type Progress,
  type RecordList,
} from './progress';

export const COPY_FORMAT = 2;
/** Just under the longest text that JavaScript engines can hold: about 350,000 tasks. */
const LARGEST_COPY_MB = 500;

/** A copy cannot keep timing, so its running task is paused at `at`. */
export function withTimerStopped(records: Records, at: Instant): Records {
  const running = records.tasks.find(({ status }) => status === 'active');
  if (!running) return records;
  const open = records.sessions.find(({ endedAt }) => endedAt === null) ?? null;
  const { tasks: [paused] = [], sessions: [closed] = [] } = pauseAt(
    running,
    open,
    at,
  );
  return {
    ...records,
    tasks: records.tasks.map((task) => (task === running && paused) || task),
    sessions: records.sessions.map(
      (session) => (session === open && closed) || session,
    ),
  };
}

const INSTANT_NAME = /^at$|At$|From$/;

/** Instants become ISO 8601. Nulls go, and so do notification ids, which mean nothing elsewhere. */
function toFileRecord(record: object): object {
  const fields: Record<string, unknown> = {};
  for (const [name, value] of Object.entries(record)) {
    if (
      value === null ||
      name.endsWith('NotificationId') ||
      (value === false && name.endsWith('Notified')) ||
      (value === 0 && name === 'notedAtMs')
    )
      continue;
    if (Array.isArray(value)) fields[name] = value.map(toFileRecord);
    else
      fields[name] = INSTANT_NAME.test(name)
        ? new Date(value).toISOString()
        : value;
  }
  return fields;
}

/** The file's text, in parts. It refuses to write what could not be restored. */
export async function writeCopy(
  records: Records,
  now: Instant,
  report?: Progress,
): Promise<string[]> {
  const stopped = withTimerStopped(records, now);
  const lists: Record<RecordList, string[]> = {
    tasks: [],
    sessions: [],
    switches: [],
  };
  await inBatches(stopped, report, (name, batch, start) =>
    lists[name].push(
      (start > 0 ? ',' : '') +
        JSON.stringify((batch as object[]).map(toFileRecord)).slice(1, -1),
    ),
  );
  const parts = [
    `{"format":${COPY_FORMAT}`,
    ...RECORD_LISTS.flatMap((name) => [`,"${name}":[`, ...lists[name], ']']),
    `,"settings":${JSON.stringify(stopped.settings)}}`,
  ];
  checkCopySize(
    parts.reduce(
      (bytes, part) => bytes + new TextEncoder().encode(part).length,
      0,
    ),
  );
  return parts;
}

/** To the second, so that a new copy never takes the place of an old one. */
export function copyFileName(now: Instant): string {
  return `task-timer-${localStamp(now).replace(/[T:]/g, '-')}.json`;
}

export function checkCopySize(bytes: number): void {
  if (bytes > LARGEST_COPY_MB * 1024 * 1024) {
    throw new Refusal(
      `That copy is over ${LARGEST_COPY_MB} MB, which is more than the app can handle.`,
    );
  }
}
