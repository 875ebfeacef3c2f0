/**
 * The shapes of phrase that plainly name a time. chrono-node finds a date in
 * most ordinary titles, so it is shown only what matches here.
 */

export const any = (...choices: string[]): string => `(?:${choices.join('|')})`;

export const NUMBER_WORD =
  'one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve';

/** Words that chrono-node does not know in every place, and what it is shown for them. */
export const PLAIN_SPELLINGS: Record<string, string> = {
  'an hour and a half': '90 minutes',
  'a couple of': '2',
  'a couple': '2',
  'forty-five': '45',
  'forty five': '45',
  forty: '40',
  thirty: '30',
  twenty: '20',
  fifteen: '15',
  ...Object.fromEntries(
    NUMBER_WORD.split('|').map((word, index) => [word, String(index + 1)]),
  ),
  'the day after tomorrow': 'in 2 days',
  'day after tomorrow': 'in 2 days',
  'later today': 'today',
  the: '',
  tmrw: 'tomorrow',
  tmr: 'tomorrow',
  tomoz: 'tomorrow',
  tommorow: 'tomorrow',
  tommorrow: 'tomorrow',
  tomorow: 'tomorrow',
  tues: 'tue',
  weds: 'wed',
  noon: '12pm',
  midday: '12pm',
};
const AMOUNT = any(
  '\\d{1,3}(?:\\.\\d)? ?',
  `(?:${NUMBER_WORD}|fifteen|twenty|thirty|forty(?:[ -]five)?|an?|a couple(?: of)?) `,
);
const HOURS = `${AMOUNT}(?:hours?|hrs?|h)`;
const MINUTES = `${AMOUNT}(?:minutes?|mins?|m)`;
const DURATION = any(
  `${HOURS}(?:(?: and)? ?${MINUTES}| ?[0-5]\\d)?`,
  MINUTES,
  'half an hour',
  'an hour and a half',
);

export const FULL_WEEKDAY = '(?:mon|tues|wednes|thurs|fri|satur|sun)day';
export const SHORT_WEEKDAY = '(?:mon|tues?|weds?|thu|thurs?|fri|sat|sun)';
const WEEKDAY = any(FULL_WEEKDAY, SHORT_WEEKDAY);
export const MONTH = any(
  'january|february|march|april|may|june|july|august|september|october|november|december',
  'jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec',
);
const DAY_NUMBER = '\\d{1,2}(?:st|nd|rd|th)?';
export const DATE = any(
  `(?:${WEEKDAY},? )?${any(`(?:the )?${DAY_NUMBER}(?: of)? ${MONTH}`, `${MONTH} ${DAY_NUMBER}`)}(?:,? 20\\d\\d)?`,
  '20\\d\\d-\\d\\d-\\d\\d',
);
export const TOMORROW = '(?:tomm?orr?ow|tmrw?|tomoz)';
const NEAR_DAY = `(?:(?:later )?today|tonight|(?:the )?day after tomorrow|${TOMORROW})`;
const NEXT_WEEKS_DAY = any(
  `${WEEKDAY},? next week`,
  `next week,? (?:on )?${WEEKDAY}`,
);
const DAYS_AHEAD = any(
  `in (?:\\d{1,2}|${NUMBER_WORD}|a couple(?: of)?) (?:days?|weeks?)`,
  'in a week',
  'next week',
);

// "By" belongs to the verb in "stop by", and "on" never goes with "tomorrow".
const BY = '(?<!\\b(?:stop|drop|swing|pop|come|pass) )by ';
const ON_OR_BY = any('(?:due )?on ', `(?:due )?${BY}`, 'due ');

/** A short weekday is an ordinary word unless a time or one of these comes with it. */
const day = (isAlone: boolean) =>
  any(
    `(?:${BY}|due )?(?<near>${NEAR_DAY}|${DAYS_AHEAD})`,
    `${ON_OR_BY}?(?<date>${DATE})`,
    `${ON_OR_BY}?(?<weekday>${any(NEXT_WEEKS_DAY, `(?:this |next )?${isAlone ? FULL_WEEKDAY : WEEKDAY}`, `(?:this |next |(?<=\\b(?:on|by|due) ))${SHORT_WEEKDAY}`)})`,
  );

const PART = '(?<part>morning|afternoon|evening|night)';
const AT = any('(?<!\\blook )at ', '@ ?');
const AT_OR_BY = any(AT, BY, '(?:at )?(?:about|around) ');
export const HOUR_12 = `(?:1[0-2]|0?[1-9]|${NUMBER_WORD})`;
const MINUTE = '[:.][0-5]\\d';
export const WITH_MERIDIEM = `${HOUR_12}(?:${MINUTE})? ?(?:[ap]\\.?m)`;
const HOUR_AND_MINUTE = any(
  '(?:[01]?\\d|2[0-3]):[0-5]\\d',
  'noon|midday|midnight',
  `${HOUR_12} o['’]?clock`,
);

/** With no day beside it, "3:16" could be a verse and "by 5" an amount. */
const time = (isAlone: boolean) =>
  `${AT_OR_BY}?(?<time>${any(
    WITH_MERIDIEM,
    `${isAlone ? '(?<=\\b(?:at|by|about|around) |@ ?)' : ''}${HOUR_AND_MINUTE}`,
    `(?<=\\b${isAlone ? 'at' : '(?:at|by|about|around)'} |@ ?)${any(HOUR_12, '(?:[01]?\\d|2[0-3])\\.(?:00|15|30|45)')}`,
  )})`;

const SHAPES = [
  `in (?:about )?(?<duration>${DURATION})`,
  `${day(false)}(?: (?:in the )?${PART})?,? ${time(false)}`,
  `${day(false)},? ${time(false)} (?:in the|at) ${PART}`,
  `${time(false)},? ${day(false)}(?: ${PART})?`,
  `${time(false)} (?:in the|at) ${PART},? ${day(false)}`,
  `(?:${BY})?(?<today>this) ${PART}(?: ${time(false)})?`,
  `${time(false)} (?:(?<today>this)|in the) ${PART}`,
  `${day(false)} (?:in the )?${PART}`,
  day(true),
  time(true),
].map(
  (shape) => new RegExp(` ${shape}(?:,? (?:please|pls|or so))?[.!?]*$`, 'i'),
);

export type PhraseParts = Partial<
  Record<
    'duration' | 'near' | 'date' | 'weekday' | 'today' | 'part' | 'time',
    string
  >
>;

export interface PhraseMatch {
  /** The text in front of the phrase. */
  before: string;
  /** The same, less the punctuation that led into the phrase. */
  title: string;
  phrase: string;
  parts: PhraseParts;
}

/** The longest phrase that ends the clean text, if a title is left before it. */
export function matchPhrase(text: string): PhraseMatch | null {
  // The leading space lets a phrase that is the whole text match, and so be left alone.
  const padded = ` ${text}`;
  const [longest] = SHAPES.flatMap((shape) => {
    const match = shape.exec(padded);
    return match ? [match] : [];
  }).sort((a, b) => a.index - b.index);
  if (!longest) return null;

  const before = padded.slice(1, longest.index);
  const title = before.replace(/[ ,;:–—-]+$/, '');
  return title
    ? { before, title, phrase: longest[0].trim(), parts: longest.groups ?? {} }
    : null;
}
