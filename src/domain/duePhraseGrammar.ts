/**
 * The shapes of phrase that plainly name a time. chrono-node finds a date in
 * most ordinary titles, so it is shown only what matches here.
 */

const any = (...choices: string[]) => `(?:${choices.join('|')})`;

const NUMBER_WORD =
  'one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve';
export const NUMBER_WORDS = NUMBER_WORD.split('|');
const AMOUNT = any(
  '\\d{1,3}(?:\\.\\d)? ?',
  `(?:${NUMBER_WORD}|an?|a couple(?: of)?) `,
);
const HOURS = `${AMOUNT}(?:hours?|hrs?|h)`;
const MINUTES = `${AMOUNT}(?:minutes?|mins?|m)`;
const DURATION = any(
  `${HOURS}(?:(?: and)? ?${MINUTES})?`,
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
  '(?:today|tonight|(?:the )?day after tomorrow|tomorrow|tomm?orr?ow|tmrw?|tomoz)';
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
const AT = any('at ', '@ ?');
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
].map((shape) => new RegExp(` ${shape}[.!?]*$`, 'i'));

/** After these words a time is what the task is about, and not when it is due. */
const MAKES_IT_A_TOPIC = new RegExp(
  `(?:^| )${any(
    'for|from|of|about|since|until|till|to|and|or|than|before|after|between|is|was|at|@',
    'the|a|an|my|our|your|every|each|last|this|next|that',
    'black|good|cyber|easter|palm|ash|shrove|pancake|super|freaky|taco|ruby|blue|usa',
    `yesterday|${FULL_WEEKDAY}|\\d+[/.-]\\d+(?:[/.-]\\d+)?|\\d+(?:st|nd|rd|th)|\\d+(?::\\d\\d)? ?[ap]m(?: [-–])?|\\d+ [-–]`,
  )}$`,
  'i',
);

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
  if (!title || MAKES_IT_A_TOPIC.test(before)) return null;
  return { title, phrase: longest[0].trim(), parts: longest.groups ?? {} };
}
