/**
 * The shapes of phrase that plainly name a time. chrono-node finds a date in
 * most ordinary titles, so it is shown only what matches here.
 */

const any = (...choices: string[]) => `(?:${choices.join('|')})`;

const NUMBER_WORD =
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

const FULL_WEEKDAY = '(?:mon|tues|wednes|thurs|fri|satur|sun)day';
const SHORT_WEEKDAY = '(?:mon|tues?|wed|thu|thurs?|fri|sat|sun)';
const WEEKDAY = any(FULL_WEEKDAY, SHORT_WEEKDAY);
const MONTH = any(
  'january|february|march|april|may|june|july|august|september|october|november|december',
  'jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec',
);
const DAY_NUMBER = '\\d{1,2}(?:st|nd|rd|th)?';
const DATE = any(
  `(?:${WEEKDAY},? )?${any(`(?:the )?${DAY_NUMBER}(?: of)? ${MONTH}`, `${MONTH} ${DAY_NUMBER}`)}(?:,? 20\\d\\d)?`,
  '20\\d\\d-\\d\\d-\\d\\d',
);
const NEAR_DAY =
  '(?:(?:later )?today|tonight|(?:the )?day after tomorrow|tomorrow|tomm?orr?ow|tmrw?|tomoz)';
const DAYS_AHEAD = any(
  `in (?:\\d{1,2}|${NUMBER_WORD}) (?:days?|weeks?)`,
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
    `${ON_OR_BY}?(?<weekday>${any(`(?:this |next )?${isAlone ? FULL_WEEKDAY : WEEKDAY}`, `(?:this |next |(?<=\\b(?:on|by|due) ))${SHORT_WEEKDAY}`)})`,
  );

const PART = '(?<part>morning|afternoon|evening|night)';
const AT = any('(?<!\\blook )at ', '@ ?');
const AT_OR_BY = any(AT, BY, '(?:at )?(?:about|around) ');
const HOUR_12 = `(?:1[0-2]|0?[1-9]|${NUMBER_WORD})`;
const MINUTE = '[:.][0-5]\\d';
const WITH_MERIDIEM = `${HOUR_12}(?:${MINUTE})? ?(?:[ap]\\.?m)`;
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
  `${day(false)}(?: ${PART})?,? ${time(false)}`,
  `${time(false)},? ${day(false)}(?: ${PART})?`,
  `(?:${BY})?(?<today>this) ${PART}(?: ${time(false)})?`,
  `${time(false)} (?:(?<today>this)|in the) ${PART}`,
  `${day(false)} (?:in the )?${PART}`,
  day(true),
  time(true),
].map(
  (shape) => new RegExp(` ${shape}(?:,? (?:please|pls|or so))?[.!?]*$`, 'i'),
);

const endsWith = (...words: string[]) =>
  new RegExp(`(?:^| )${any(...words)},?$`, 'i');

/** "Slides for Monday": the time is what the task is about. */
const PREPOSITION = endsWith(
  'for|from|of|about|since|until|till|to|and|or|than|before|after|between|is|was|at|@',
);
/** "Every Monday", "Black Friday", "the 9am": a name or a habit. */
const QUALIFIER = endsWith(
  'the|a|an|my|our|your|every|each|other|last|this|next|that',
  'black|good|cyber|easter|palm|ash|shrove|pancake|super|freaky|taco|ruby|blue',
);
/** "3/4 at 5pm", "2pm - 4pm": the time goes with a day or a range that was not read. */
const UNREAD_DATE = endsWith(
  `yesterday|daily|day|week|weekend|month|year|${FULL_WEEKDAY}s?|(?:\\d+|in) ${MONTH}|${MONTH} \\d+`,
  '\\d+[/-]\\d+(?:[/-]\\d+)?|\\d+\\.\\d+\\.\\d+|\\d+(?:st|nd|rd|th)|\\d+(?::\\d\\d)? ?(?:[ap]m(?: [-–])?|[-–])',
);

/** "Run 5k in 30 minutes": the length is a pace. */
const AMOUNT_OF_WORK = endsWith(
  '\\d[\\d,.]* ?(?:k|km|miles?|laps|lengths|steps|reps|push-?ups|words|pages)',
);
const PAST_VERB = any(
  '\\w\\w+[^e\\W]ed|agreed|used|did|was|were|had|got|went|came|saw|met|said|told|sent',
  'bought|brought|broke|made|took|gave|left|lost|found|wrote|spoke|paid|spent',
);
/** "Fix what broke on Tuesday": the day is in a clause about the past. */
const PAST_CLAUSE = new RegExp(
  `\\b(?:what|who|which|that|i|we|you|he|she|they) ${PAST_VERB}\\b[^,;:–—-]*$`,
  'i',
);

function belongsToTitle(
  before: string,
  phrase: string,
  parts: PhraseParts,
): boolean {
  const hasDay =
    parts.duration ?? parts.near ?? parts.date ?? parts.weekday ?? parts.today;
  if (!hasDay && UNREAD_DATE.test(before)) return true;
  if (parts.duration && AMOUNT_OF_WORK.test(before)) return true;
  const isBareDay =
    (parts.weekday ?? parts.date) &&
    !parts.time &&
    !/\b(?:by|due|next|this)\b/i.test(phrase);
  if (isBareDay && PAST_CLAUSE.test(before)) return true;
  if (/^(?:(?:in|at|on|by|due) |@)/i.test(phrase)) return false;
  const isAdverb = parts.near !== undefined && phrase.startsWith(parts.near);
  return PREPOSITION.test(before) || (!isAdverb && QUALIFIER.test(before));
}

export type PhraseParts = Partial<
  Record<
    'duration' | 'near' | 'date' | 'weekday' | 'today' | 'part' | 'time',
    string
  >
>;

export interface PhraseMatch {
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
  const phrase = longest[0].trim();
  const parts = longest.groups ?? {};
  return title && !belongsToTitle(before, phrase, parts)
    ? { title, phrase, parts }
    : null;
}
