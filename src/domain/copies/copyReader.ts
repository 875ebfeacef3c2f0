import type { Instant, Records } from '../model/records';
import { Refusal } from '../model/refusal';
import { findBrokenRule } from './copyRules';
import { copySchema } from './copySchema';
import { upgradeFormat1 } from './format1';
import { mendSessions, type MendedCopy } from './mending';
import { COPY_FORMAT, withTimerStopped } from './savedCopy';

const RECORD_NAMES: Record<PropertyKey, string> = {
  tasks: 'task',
  sessions: 'session',
  switches: 'switch',
};

function decode(bytes: ArrayBuffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Refusal("That file isn't a saved copy: it isn't UTF-8 text.");
  }
}

function parse(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new Refusal(
      text.trim()
        ? "That file isn't a saved copy, or it was cut short: it isn't valid JSON."
        : 'That file is empty.',
    );
  }
}

function bringUpToDate(file: unknown, now: Instant): void {
  const format = (file as { format?: unknown } | null)?.format;
  if (format === 1) return upgradeFormat1(file as Record<string, unknown>, now);
  if (format === COPY_FORMAT) return;
  throw new Refusal(
    typeof format === 'number' && format > COPY_FORMAT
      ? 'That copy comes from a newer version of the app. Update the app, then try again.'
      : `That file isn't a saved copy from this app: its "format" isn't ${COPY_FORMAT}.`,
  );
}

/** ["tasks", 2, "title"] reads "task 3's title". */
function describePath([list = '', index, field]: PropertyKey[]): string {
  if (typeof index !== 'number') return String(index ?? list);
  const record = `${RECORD_NAMES[list]} ${index + 1}`;
  return field ? `${record}'s ${String(field)}` : record;
}

/** The app pauses a running task as it saves. For a file that did not, this is the last moment known. */
function latestInstant({ tasks, sessions }: Records): Instant {
  return [
    ...tasks.map(({ createdAt, completedAt }) => completedAt ?? createdAt),
    ...sessions.map(({ startedAt, endedAt }) => endedAt ?? startedAt),
  ].reduce((latest, instant) => Math.max(latest, instant), 0);
}

/** Checks the whole file, and throws a `Refusal` that names the first fault. */
export function readCopy(bytes: ArrayBuffer, now: Instant): MendedCopy {
  const file = parse(decode(bytes));
  bringUpToDate(file, now);

  const { data: records, error } = copySchema.safeParse(file);
  const issue = error?.issues[0];
  const fault = records
    ? findBrokenRule(records)
    : `${describePath(issue?.path ?? [])} ${issue?.message}`;
  if (!records || fault) throw new Refusal(`That copy is damaged: ${fault}.`);

  return mendSessions(withTimerStopped(records, latestInstant(records)), now);
}
