import type { Instant, Records } from '../model/records';
import { Refusal } from '../model/refusal';
import { localStamp } from '../time/calendar';
import { pauseAt } from '../timer/timing';

export const COPY_FORMAT = 2;
const LARGEST_COPY_MB = 100;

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

export function writeCopy(records: Records, now: Instant): string {
  const { tasks, sessions, switches, settings } = withTimerStopped(
    records,
    now,
  );
  return JSON.stringify({
    format: COPY_FORMAT,
    tasks: tasks.map(toFileRecord),
    sessions: sessions.map(toFileRecord),
    switches: switches.map(toFileRecord),
    settings,
  });
}

/** To the second, so that a new copy never takes the place of an old one. */
export function copyFileName(now: Instant): string {
  return `task-timer-${localStamp(now).replace(/[T:]/g, '-')}.json`;
}

export function checkCopySize(bytes: number): void {
  if (bytes > LARGEST_COPY_MB * 1024 * 1024) {
    throw new Refusal(
      `That file is over ${LARGEST_COPY_MB} MB, which is too large to restore.`,
    );
  }
}
