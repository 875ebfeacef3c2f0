import * as z from 'zod/mini';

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

// Each message follows a field's name, as in "title should be…".
const id = z
  .string("isn't readable")
  .check(z.regex(/^[\w.:-]{1,100}$/, "isn't readable"));

const NOT_A_TIME =
  'should be a date and time with a zone, like 2027-01-06T14:00:00Z';

const instant = z.pipe(
  z.pipe(
    // Other tools write a space for the T, and offsets such as +0100.
    z
      .string(NOT_A_TIME)
      .check(
        z.overwrite((text) =>
          text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'),
        ),
      ),
    z.iso.datetime({ offset: true, error: NOT_A_TIME }),
  ),
  z.transform((text) => Date.parse(text)),
);

const length = z
  .int('should be a whole number')
  .check(z.nonnegative('should not be negative'));

const orNull = <Value>(schema: z.ZodMiniType<Value>) =>
  z._default(z.nullable(schema), null);

const flag = (whenAbsent: boolean) =>
  z.pipe(
    z.nullish(z.boolean('should be on or off')),
    z.transform((value) => value ?? whenAbsent),
  );

const oneOf = <const Names extends readonly string[]>(names: Names) =>
  z.enum(names, "isn't one that the app knows");

const userText = (check: (typed: string) => TextCheck, message: string) =>
  z.pipe(
    z
      .pipe(z.string(message), z.transform(check))
      .check(z.refine(({ isValid }) => isValid, message)),
    z.transform(({ text }: TextCheck) => text),
  );

/** Notification ids belong to the device that made them. */
const dropped = z.pipe(
  z.optional(z.unknown()),
  z.transform(() => null),
);

const listOf = <Shape extends z.core.$ZodLooseShape>(shape: Shape) =>
  z.array(z.object(shape, "isn't readable"), 'should be a list');

export const listSchemas: {
  [Name in RecordList]: z.ZodMiniType<Records[Name]>;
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
    notedAtMs: z._default(length, 0),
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

const anyList = z.array(z.unknown(), 'are missing');

export const outlineSchema = z.object({
  tasks: anyList,
  sessions: anyList,
  switches: anyList,
  settings: z.object(
    {
      returnRemindersOn: flag(DEFAULT_SETTINGS.returnRemindersOn),
      returnDelaySec: z._default(
        z.literal(
          DEFAULT_SETTINGS.returnDelaySec,
          `should be ${DEFAULT_SETTINGS.returnDelaySec}`,
        ),
        DEFAULT_SETTINGS.returnDelaySec,
      ),
      dueRemindersOn: flag(DEFAULT_SETTINGS.dueRemindersOn),
      liveActivityOn: flag(DEFAULT_SETTINGS.liveActivityOn),
    },
    "isn't readable",
  ),
});
