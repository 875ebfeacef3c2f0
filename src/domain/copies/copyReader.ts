import { safeParse } from 'valibot';

import type { Instant, Records } from '../model/records';
import { Refusal } from '../model/refusal';
import { findBrokenRule } from './copyRules';
import { listSchemas, outlineSchema, type Schema } from './copySchema';
import { describePlace } from './faultWords';
import { upgradeFormat1 } from './format1';
import { mendSessions, withNothingAhead, type MendedCopy } from './mending';
import { inBatches, type Progress } from './progress';
import { COPY_FORMAT, withTimerStopped } from './savedCopy';

function decode(bytes: ArrayBuffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Refusal(
      "That file isn't a saved copy, or it was saved again in another text encoding.",
    );
  }
}

function parse(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new Refusal(
      text.trim()
        ? "That file isn't a saved copy, or it was cut short."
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
      : "That file isn't a saved copy from this app.",
  );
}

/** The app pauses a running task as it saves. For a file that did not, this is the last moment known. */
function latestInstant({ tasks, sessions }: Records): Instant {
  return [
    ...tasks.map(({ createdAt, completedAt }) => completedAt ?? createdAt),
    ...sessions.map(({ startedAt, endedAt }) => endedAt ?? startedAt),
  ].reduce((latest, instant) => Math.max(latest, instant), 0);
}

const damaged = (fault: string) =>
  new Refusal(`That copy is damaged: ${fault}.`);

function accept<Value>(
  schema: Schema<Value>,
  part: unknown,
  place = (path: PropertyKey[]) => path,
): Value {
  const result = safeParse(schema, part, { abortEarly: true });
  if (result.success) return result.output;
  const [{ path = [], message }] = result.issues;
  const keys = path.map(({ key }) => key as PropertyKey);
  throw damaged(`${describePlace(place(keys))} ${message}`);
}

/** Checks the whole file, and throws a `Refusal` that names the first fault. */
export async function readCopy(
  bytes: ArrayBuffer,
  now: Instant,
  report?: Progress,
): Promise<MendedCopy> {
  const file = parse(decode(bytes));
  bringUpToDate(file, now);

  const outline = accept(outlineSchema, file);
  const records: Records = {
    tasks: [],
    sessions: [],
    switches: [],
    settings: outline.settings,
  };
  await inBatches(outline, report, (name, batch, start) =>
    (records[name] as unknown[]).push(
      ...accept<unknown[]>(listSchemas[name], batch, ([index, ...rest]) => [
        name,
        start + Number(index),
        ...rest,
      ]),
    ),
  );
  const fault = findBrokenRule(records);
  if (fault) throw damaged(fault);
  const stopped = withTimerStopped(records, latestInstant(records));
  return mendSessions(withNothingAhead(stopped, now), now);
}
