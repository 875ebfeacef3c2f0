import * as v from 'valibot';

import {
  DEFAULT_SETTINGS,
  END_REASONS,
  TASK_SOURCES,
  TASK_STATUSES,
  type Records,
} from '../model/records';
import {
  checkNote,
  checkTitle,
  NOTE_LIMIT,
  TITLE_LIMIT,
  type TextCheck,
} from '../titles/titles';
import type { RecordList } from './progress';

export type Schema<Value> = v.GenericSchema<unknown, Value>;

// Each message follows a field's name, as in "title should be…".
const UNREADABLE = "is missing or isn't readable";
const id = v.pipe(
  v.string(UNREADABLE),
  v.regex(/^[\w.:-]{1,100}$/, UNREADABLE),
);

const NOT_A_TIME =
  'should be a date and time with a zone, like 2027-01-06T14:00:00Z';
// Other tools write a space for the T, and offsets such as +0100.
const INSTANT =
  /^(\d{4}-\d\d-(\d\d))[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?)(?:Z|([+-]\d\d):?(\d\d))$/;

function toInstant(text: string): number {
  const [, date = '', day, time, hours = '+00', minutes = '00'] =
    INSTANT.exec(text) ?? [];
  // Date.parse would carry 30 February over into March.
  const isRealDay =
    Number(day) <= 28 || new Date(date).getUTCDate() === Number(day);
  return isRealDay ? Date.parse(`${date}T${time}${hours}:${minutes}`) : NaN;
}

const instant = v.pipe(
  v.string(NOT_A_TIME),
  v.transform(toInstant),
  v.number(NOT_A_TIME),
);

const NOT_WHOLE = 'should be a whole number';
const length = v.pipe(
  v.number(NOT_WHOLE),
  v.safeInteger(NOT_WHOLE),
  v.minValue(0, 'should not be negative'),
);

const orNull = <Value>(schema: Schema<Value>) => v.nullish(schema, null);

const flag = (whenAbsent: boolean) =>
  v.nullish(v.boolean('should be on or off'), whenAbsent);

const oneOf = <const Names extends readonly string[]>(names: Names) =>
  v.picklist(names, "isn't one that the app knows");

const userText = (check: (typed: string) => TextCheck, message: string) =>
  v.pipe(
    v.string(message),
    v.transform(check),
    v.check(({ isValid }) => isValid, message),
    v.transform(({ text }) => text),
  );

/** Notification ids belong to the device that made them. */
const dropped = v.pipe(
  v.optional(v.unknown(), null),
  v.transform(() => null),
);

const listOf = <Shape extends v.ObjectEntries>(shape: Shape) =>
  v.array(v.object(shape, UNREADABLE), 'should be a list');

export const listSchemas: {
  [Name in RecordList]: Schema<Records[Name]>;
} = {
  tasks: listOf({
    id,
    title: userText(checkTitle, `should be 1 to ${TITLE_LIMIT} characters`),
    status: oneOf(TASK_STATUSES),
    createdAt: instant,
    firstStartedAt: orNull(instant),
    completedAt: orNull(instant),
    parkedAt: orNull(instant),
    dueAt: orNull(instant),
    dueNotificationId: dropped,
    accumulatedMs: length,
    notedAtMs: v.nullish(length, 0),
    letGoAt: orNull(instant),
    source: oneOf(TASK_SOURCES),
    note: orNull(
      userText(checkNote, `should be at most ${NOTE_LIMIT} characters`),
    ),
    keptAt: orNull(instant),
    dueAnsweredAt: orNull(instant),
    dueCountedFrom: orNull(instant),
    dueSnoozedFrom: orNull(instant),
    dueNotified: flag(false),
  }),
  sessions: listOf({
    id,
    taskId: id,
    startedAt: instant,
    endedAt: orNull(instant),
    endReason: orNull(oneOf(END_REASONS)),
    keptAt: orNull(instant),
    sleeps: orNull(listOf({ startedAt: instant, endedAt: instant })),
  }),
  switches: listOf({
    id,
    fromTaskId: id,
    toTaskId: id,
    at: instant,
    returnNotificationId: dropped,
    returnedAt: orNull(instant),
    nudgeDismissed: flag(true),
    nudgeNotified: flag(false),
  }),
};

const anyList = v.custom<unknown[]>(Array.isArray, 'are missing');
const { returnDelaySec } = DEFAULT_SETTINGS;

export const outlineSchema = v.object(
  {
    tasks: anyList,
    sessions: anyList,
    switches: anyList,
    settings: v.object(
      {
        returnRemindersOn: flag(DEFAULT_SETTINGS.returnRemindersOn),
        returnDelaySec: v.nullish(
          v.literal(returnDelaySec, `should be ${returnDelaySec}`),
          returnDelaySec,
        ),
        dueRemindersOn: flag(DEFAULT_SETTINGS.dueRemindersOn),
        liveActivityOn: flag(DEFAULT_SETTINGS.liveActivityOn),
      },
      UNREADABLE,
    ),
  },
  'are missing',
);
