/** Reasons to leave a phrase of the right shape in the title. No reminder is better than one at the wrong time. */

import {
  any,
  DATE,
  FULL_WEEKDAY,
  HOUR_12,
  MONTH,
  NUMBER_WORD,
  SHORT_WEEKDAY,
  TOMORROW,
  WITH_MERIDIEM,
  type PhraseMatch,
} from './duePhraseGrammar';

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

function isNamedByTitle({ before, phrase, parts }: PhraseMatch): boolean {
  if (/^(?:(?:in|at|on|by|due) |@)/i.test(phrase)) return false;
  const isAdverb = parts.near !== undefined && phrase.startsWith(parts.near);
  return PREPOSITION.test(before) || (!isAdverb && QUALIFIER.test(before));
}

const DAY_NAME = any(
  `${FULL_WEEKDAY}s?`,
  `on ${SHORT_WEEKDAY}`,
  TOMORROW,
  'tonight',
  DATE,
);
const COUNT = any('\\d+', NUMBER_WORD, 'a(?: few| couple(?: of)?)?');
const SPAN = any(
  `in ${COUNT} (?:day|week|fortnight|month|year)s?`,
  '(?:next|this|every|each) (?:week|weekend|month|year)',
);

/** "3/4 at 5pm", "2pm - 4pm": the time goes with a day or a range that was not read. */
const UNREAD_DATE = endsWith(
  `yesterday|daily|day|week|weekend|month|year|${DAY_NAME}|(?:\\d+|in) ${MONTH}|${MONTH} \\d+`,
  '\\d+[/-]\\d+(?:[/-]\\d+)?|\\d+\\.\\d+\\.\\d+|\\d+(?:st|nd|rd|th)|\\d+(?::\\d\\d)? ?(?:[ap]m(?: [-–])?|[-–])',
  '(?:every|each|in the) (?:morning|afternoon|evening|night)|mornings|afternoons|evenings|nights',
);
/** "Tomorrow call mum at 5". A day after "for", or in "Monday's", only describes the task. */
const DAY_ELSEWHERE = new RegExp(
  `(?<!\\b(?:for|from|of|about) )\\b${any(DAY_NAME, SPAN)}\\b(?!['’])`,
  'i',
);
/** "At half 5 tomorrow", which would otherwise be 09:00. "The 3pm call" only describes the task. */
const TIME_ELSEWHERE = new RegExp(
  `\\b${any(
    `(?<!\\blook )(?:at|after|before|around) (?:half (?:past )?)?${any('\\d\\d?:\\d\\d', HOUR_12)}(?:ish)?`,
    `(?<!\\b(?:the|my|our|a) |:)${WITH_MERIDIEM}`,
  )}\\b`,
  'i',
);
/** "A week on Friday", "Friday in 2 weeks": the two halves make one date. */
const SPAN_BEFORE = endsWith(SPAN, `${COUNT} (?:weeks?|fortnight)(?: from)?`);
const DAY_BEFORE = endsWith(`(?<!\\b(?:for|from|of|about) )${DAY_NAME}`);

function isPartOfLongerTime({ before, phrase, parts }: PhraseMatch): boolean {
  const hasDay =
    parts.duration ?? parts.near ?? parts.date ?? parts.weekday ?? parts.today;
  if (!hasDay) return UNREAD_DATE.test(before) || DAY_ELSEWHERE.test(before);
  if (!parts.time && !parts.duration && TIME_ELSEWHERE.test(before))
    return true;
  return /^(?:in|next) /i.test(phrase)
    ? DAY_BEFORE.test(before)
    : SPAN_BEFORE.test(before);
}

/** "Run 5k in 30 minutes". */
const PACE =
  /^(?:run|jog|walk|row|swim|cycle|ride|read|write|do) (?:\d[\d,.]* ?[a-z-]+|a mile)$/i;

function isPace({ title, parts }: PhraseMatch): boolean {
  return parts.duration !== undefined && PACE.test(title);
}

const PAST_VERB = any(
  '\\w\\w+[^e\\W]ed|agreed|used|did|was|were|had|got|went|came|saw|met|said|told|sent',
  'bought|brought|broke|made|took|gave|left|lost|found|wrote|spoke|paid|spent',
);
/** "Fix what broke on Tuesday". */
const PAST_CLAUSE = new RegExp(
  `\\b(?:what|who|which|that|i|we|you|he|she|they) ${PAST_VERB}(?: (?:me|us|you|him|her|it|them))?$`,
  'i',
);

function isPastDay({ before, phrase, parts }: PhraseMatch): boolean {
  const isBareDay =
    (parts.weekday ?? parts.date) &&
    !parts.time &&
    !/\b(?:by|due|next|this)\b/i.test(phrase);
  return Boolean(isBareDay) && PAST_CLAUSE.test(before);
}

export function belongsToTitle(match: PhraseMatch): boolean {
  return [isNamedByTitle, isPartOfLongerTime, isPace, isPastDay].some((doubt) =>
    doubt(match),
  );
}
