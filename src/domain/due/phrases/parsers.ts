import { casual, type Parser } from 'chrono-node/en';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';

import { DAY, HOUR, MINUTE, SECOND } from '../../time/durations';
import { PART_OF_DAY_HOURS } from '../dueTimes';

const PART_HOURS: Record<string, number> = {
  ...PART_OF_DAY_HOURS,
  lunchtime: 12,
  eod: 17,
};

type Found = ReturnType<Parser['extract']>;
const parser = (
  pattern: RegExp,
  read: (groups: (string | undefined)[], now: Date) => Found,
): Parser => ({
  pattern: () => pattern,
  extract: ({ refDate }, match) => read(match.slice(1), refDate),
});
const onDay = (date: Date): Found => ({
  year: date.getFullYear(),
  month: date.getMonth() + 1,
  day: date.getDate(),
});

const AMOUNTS: Record<string, number> = {
  half: 0.5,
  quarter: 0.25,
  couple: 2,
  few: 3,
};
const UNITS: Record<string, number> = {
  s: SECOND,
  m: MINUTE,
  h: HOUR,
  d: DAY,
  w: 7 * DAY,
  f: 14 * DAY,
};

/** chrono-node's own parsers for lengths take up to 80 ms to compile. A length under a day is held as `millisecond`. */
const length = parser(
  /(?:\b(?:in|within|after|next|(?<=reminder |alarm )for(?= \d+ ?[mh]))(?: about| around)? |\b(?=(?:\S+ ){1,6}from now))(?:an )?(?:(\d{1,3}(?:\.\d+)?) ?|(half|quarter|couple|few) (?:of )?(?:an )?|(?<=\b(?:an|next) ))(and an half )?(months?|years?|fortnight|weeks?|days?|hours?|hrs?|h|minutes?|mins?|m|seconds|secs?)( and an half)?(?:(?<=h|hours?|hrs?)(?: and)? ?(\d\d?)(?: ?m(?:in(?:ute)?s?)?)?)?(?: from now| time)?\b/,
  ([digits, word = '', half, unit = '', halfAfter, minutes = 0], now) => {
    const amount =
      Number(digits ?? AMOUNTS[word] ?? 1) + ((half ?? halfAfter) ? 0.5 : 0);
    if (/^(?:mo|y)/.test(unit))
      return onDay(addMonths(now, amount * (unit[0] === 'y' ? 12 : 1)));
    const ms = Math.round(
      amount * (UNITS[unit.charAt(0)] ?? 0) + Number(minutes) * MINUTE,
    );
    return /^[dwf]/.test(unit)
      ? onDay(addDays(now, ms / DAY))
      : { millisecond: ms };
  },
);

const MERIDIEM_HOURS: Record<string, number> = { am: 0, pm: 12 };
function onClock(hour: number, minute: number, meridiem = ''): Found {
  const shift = MERIDIEM_HOURS[meridiem];
  return { hour: shift === undefined ? hour : (hour % 12) + shift, minute };
}

const spokenClock = parser(
  /\b(?:at )?(?:(?:an )?(half|quarter|(?<=at )(?:5|10|20|25)) (past|after|to)|(half)) (1[0-2]|[1-9])(?: ?([ap]m))?\b/,
  ([amount = 'half', side, , hour, meridiem]) => {
    const minutes = Number(amount) || 60 * (AMOUNTS[amount] ?? 0);
    return side === 'to'
      ? onClock(Number(hour) - 1 || 12, 60 - minutes, meridiem)
      : onClock(Number(hour), minutes, meridiem);
  },
);
/** "17h30", "at 1745", "at five thirty", "by 5". */
const colonlessClock = parser(
  /\b(?:(?<=\b(?:at|by|for|around|about|before|after) )|(?=\d\d?(?:h\d\d| \d\d ?[ap]m)))(2[0-3]|[01]?\d)(?:(?:h| |(?<=\d\d))([0-5]\d)|h)?(?: ?([ap]m))?\b/,
  ([hour, minute = 0, meridiem]) =>
    onClock(Number(hour), Number(minute), meridiem),
);
const namedHour = parser(
  /\b(?:(?:12 )?(?:noon|midday|(midnight))|(morning|afternoon|evening|night|lunchtime)|(eod|cob|end of (?:the )?day))\b/,
  ([midnight, part, eod]) => ({
    hour: midnight ? 24 : (PART_HOURS[eod ? 'eod' : (part ?? '')] ?? 12),
    minute: 0,
  }),
);
const dayOfMonth = parser(
  /\b(3[01]|[12]?\d)(?:st|nd|rd|th)(?! thing)(?: of (?:the|this|(next)) month)?\b/,
  ([day, next], now) => ({
    ...(next ? onDay(addMonths(now, 1)) : {}),
    day: Number(day),
  }),
);
/** chrono-node's own takes over 10 ms to compile. */
const dayMonth = parser(
  /\b([0-3]?\d)(?:st|nd|rd|th)?(?: of |[ -])?(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:r?uary|ch|il|e|y|ust|t|t?ember|ober)?(?:[ -](20\d\d))?\b/,
  ([day, name = '', year]) => ({
    day: Number(day),
    month:
      'jan feb mar apr may jun jul aug sep oct nov dec'.indexOf(name) / 4 + 1,
    ...(year && { year: Number(year) }),
  }),
);
const endOfWeek = parser(
  /\b(?:eow|this week|end of (?:the |this |(next )?)week)\b/,
  ([next], now) =>
    onDay(addDays(now, Math.max(0, 5 - (now.getDay() || 7)) + (next ? 7 : 0))),
);

// chrono-node exports no parser by name, and a minifier renames their classes.
const {
  0: isoDate,
  2: slashDate,
  5: monthDay,
  6: weekday,
  8: clock,
} = casual.parsers;
const { 12: nearDay, 14: endOfMonth, 15: month } = casual.parsers;

/** A pattern is compiled on first use, so each waits for text with its cue. Of equal matches the first wins. */
const CUES: [RegExp, (Parser | undefined)[]][] = [
  [/\b(?:in|within|after|next|now|reminder|alarm)\b/, [length]],
  [/\d/, [spokenClock, colonlessClock, clock, dayOfMonth, isoDate, slashDate]],
  [
    /\b(?:jan|feb|mar(?:ch)?\b|apr|may\b|ju[nl]|aug|sep|oct|nov|dec(?:ember)?\b)/,
    [dayMonth, monthDay, month],
  ],
  [/\b(?:mon|tue|wed|thu|fri|sat|sun|weekend)/, [weekday]],
  [
    /day|night|noon|morning|evening|morrow|lunchtime|eod|cob/,
    [nearDay, namedHour],
  ],
  [/week|month|eow/, [endOfWeek, endOfMonth]],
];

export const parsersFor = (plain: string): Parser[] =>
  CUES.flatMap(([cue, parsers]) => (cue.test(plain) ? parsers : [])).filter(
    (each) => each !== undefined,
  );
