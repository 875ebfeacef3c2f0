import { casual as chrono } from 'chrono-node/en';

import type { Instant } from '../model/records';
import { atTimeOfDay, calendarDaysBetween, dayStart } from '../time/calendar';
import { cleanText, TITLE_LIMIT } from '../titles/titles';
import { belongsToTitle } from './duePhraseDoubts';
import {
  matchPhrase,
  PLAIN_SPELLINGS,
  type PhraseMatch,
  type PhraseParts,
} from './duePhraseGrammar';
import { isAhead, PART_OF_DAY_HOURS, type DueChoice } from './dueTimes';

/** A date with no year that is further off than this has just gone by, and is not next year's. */
const FURTHEST_DAYS = 305;
const LONGEST_PHRASE = 80;
// No zone changes its clocks near here, so chrono's local arithmetic gives true lengths.
const STEADY_DAY = new Date(2021, 5, 1, 12);

export interface DuePhrase {
  /** The text without the phrase. */
  title: string;
  phrase: string;
  due: DueChoice;
}

const ODD_SPELLING = new RegExp(
  `\\b(?:${Object.keys(PLAIN_SPELLINGS).join('|')})\\b`,
  'g',
);

function respell(words: string): string {
  return words
    .toLowerCase()
    .replace(ODD_SPELLING, (odd) => PLAIN_SPELLINGS[odd] ?? odd)
    .replace(/^next week,? (?:on )?(\w+)$|^(\w+),? next week$/, 'next $1$2')
    .replace('  ', ' ')
    .trim();
}

/** chrono's reading of the whole of `words`. Reading only a part would be a guess. */
function readWhole(words: string, reference: Date) {
  const [result] = chrono.parse(words, reference, { forwardDate: true });
  return result?.text.length === words.length ? result.start : null;
}

function readDuration(duration: string): DueChoice | null {
  const words = respell(duration).replace(/\d$/, '$&m');
  const end = readWhole(`in ${words}`, STEADY_DAY);
  return end && { inMs: end.date().getTime() - STEADY_DAY.getTime() };
}

/** The days that the phrase may mean, nearest first. */
function readDays(
  { near, date, weekday, today }: PhraseParts,
  now: Instant,
): Instant[] {
  const named = near ?? date ?? weekday;
  if (today) return [now];
  if (!named) return [now, dayStart(now, 1)];

  // From the start of today, so that today's own date or weekday is not pushed on.
  const reading = readWhole(respell(named), new Date(dayStart(now)));
  if (!reading) return [];
  const day = reading.date().getTime();
  if (
    reading.isCertain('weekday') &&
    reading.get('weekday') !== reading.date().getDay()
  )
    return [];
  if (
    date &&
    !/\d{4}/.test(date) &&
    calendarDaysBetween(day, now) > FURTHEST_DAYS
  )
    return [];
  return weekday ? [day, dayStart(day, 7)] : [day];
}

/** The task is the meal itself, and not "Buy breakfast cereal". */
const meal = (names: string) =>
  new RegExp(
    `(?:^|\\b(?:have|eat|make|cook|for|to) )(?:${names})(?:$| (?:with|at) )`,
    'i',
  );
const MORNING_TASKS = [meal('breakfast'), /\b(?:wake|get) up\b/i];
const EVENING_TASK = meal('dinner|supper|drinks');

type TimeOfDay = [hours: number, minutes: number];

/** The times of day that the phrase may mean, earliest first. Hours past 23 are in the night that follows. */
function readTimes(
  { time, part: namedPart, near }: PhraseParts,
  title: string,
): TimeOfDay[] {
  const part = (
    near?.toLowerCase() === 'tonight' ? 'night' : namedPart?.toLowerCase()
  ) as keyof typeof PART_OF_DAY_HOURS | undefined;
  if (!time) return [[PART_OF_DAY_HOURS[part ?? 'morning'], 0]];
  if (/midnight/i.test(time)) return [[24, 0]];

  const digits = respell(time)
    .replace(/ o.?clock/i, '')
    .replace(/\.(?=\d)/, ':')
    .replace('.', '');
  const clock = readWhole(`at ${digits}`, STEADY_DAY);
  if (!clock) return [];
  const [hours, minutes] = [clock.get('hour') ?? 0, clock.get('minute') ?? 0];

  const isExact = /m$|^0/i.test(digits) || hours > 12;
  if (part === 'night' && (isExact ? hours : hours % 12) < 5)
    return [[(hours % 12) + 24, minutes]];
  if (isExact) return [[hours, minutes]];
  const [am, pm]: [TimeOfDay, TimeOfDay] = [
    [hours, minutes],
    [(hours % 12) + 12, minutes],
  ];
  if (part) return [part === 'morning' ? am : pm];
  if (
    hours >= 4 &&
    hours < 12 &&
    MORNING_TASKS.some((task) => task.test(title))
  )
    return [am];
  if (EVENING_TASK.test(title)) return [pm];
  // Nobody means 5 in the morning by "at 5".
  return hours <= 6 ? [pm] : [am, pm];
}

function readChoices({ parts, title }: PhraseMatch, now: Instant): DueChoice[] {
  if (parts.duration) {
    const due = readDuration(parts.duration);
    return due ? [due] : [];
  }
  const times = readTimes(parts, title);
  return readDays(parts, now).flatMap((day) =>
    times.map((time) => ({ at: atTimeOfDay(day, ...time) })),
  );
}

/** Reads a future time from the end of what was typed. Null means that it is all title. */
export function readDuePhrase(typed: string, now: Instant): DuePhrase | null {
  const text = cleanText(typed);
  // The patterns are slow on first use, so an empty field does not run them.
  const match =
    text &&
    text.length <= 2 * TITLE_LIMIT + LONGEST_PHRASE &&
    matchPhrase(text);
  if (!match || belongsToTitle(match)) return null;
  const due = readChoices(match, now).find((choice) => isAhead(choice, now));
  return due ? { title: match.title, phrase: match.phrase, due } : null;
}
