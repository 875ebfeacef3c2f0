import { cleanText, TITLE_LIMIT } from '../titles/titles';
import { readDays } from './phrases/days';
import { judge } from './phrases/doubts';
import { findMentions, type Mention } from './phrases/mentions';
import { readTimes } from './phrases/times';
import { splitWords, type Word } from './phrases/words';
import type { DueReading, ReadingContext } from './reading';

/** Room for a title of two-unit characters, and a phrase. */
const LONGEST_TEXT = 2 * TITLE_LIMIT + 80;
/** More than this is a timetable, and slow to judge. */
const MOST_MENTIONS = 8;
const REQUEST =
  /^(?:(?:hey|please|(?:can|could) you),? )*(?:remind me|(?:set|add|create|make)(?: up)?(?: a)? reminder)[,:]? (?:(?:to|about|of|that|for)(?: |$))?/i;
const REPEATS =
  /\b(?:every|each) (?:other )?(?:day|week|month|year|morning|evening|night|\d|(?:mon|tue|wed|thu|fri|sat|sun)(?:\w*day)?\b)|\b(?:everyday|(?:mon|tues|wednes|thurs|fri|satur|sun|week)days)\b|\b(?:daily|weekly)(?: (?:at|on|reminder)\b|$)/i;
/** "An hour before the 5pm train". */
const OFFSET = /\b(?:min(?:ute)?|hour|day|week|night)s? (?:before|prior)\b/i;

const nothing = (why?: string): DueReading => ({
  outcome: 'nothing',
  remark: why ? `No reminder set: ${why}.` : null,
});

function cutOut(
  words: Word[],
  mentions: Mention[],
): [title: string, phrase: string] {
  const [title, phrase]: [string[], string[]] = [[], []];
  words.forEach(({ typed }, index) => {
    const isCut = mentions.some(({ from, to }) => from <= index && index < to);
    (isCut ? phrase : title).push(typed);
  });
  const rest = title.join(' ').replace(/[ ,;:–—-]+$/, '');
  return [cleanText(rest.replace(REQUEST, '')), phrase.join(' ')];
}

/** Reads a reminder time from anywhere in what was typed. */
export function readDue(typed: string, context: ReadingContext): DueReading {
  if (typed.length > LONGEST_TEXT) return nothing();
  const text = cleanText(typed);
  const words = splitWords(text);
  const all = findMentions(words, context.now);
  if (all.length > MOST_MENTIONS) return nothing();
  const verdicts = all.map((mention) => judge(mention, all, words));
  const sure = all.filter((_, index) => verdicts[index] === 'sure');
  // "Monday slides" stays in the title beside a plain day, but "in March at 5pm" is one time.
  const doubtful = all.filter(
    ({ kind }, index) =>
      verdicts[index] === 'doubtful' &&
      !sure.some((each) => each.kind === kind || each.kind === 'length'),
  );
  const used = [...sure, ...doubtful];
  const [title, phrase] = cutOut(words, used);
  if (!title || !phrase) return nothing();

  const ofKind = (kind: Mention['kind']): Mention[] =>
    used.filter((each) => each.kind === kind);
  const { days, isPlain } = readDays(ofKind('day'), context);
  const inMs = ofKind('length')[0]?.start.get('millisecond');
  if (inMs === 0) return nothing();
  const [due, other = null] = inMs
    ? [{ inMs }]
    : readTimes(used, days, title, context.now).map((at) => ({ at }));
  if (!due && sure.length === 0) return nothing();
  if (!due)
    return nothing(days[0] ? 'that time has passed' : 'there is no such day');

  const isOneTime =
    (inMs ? used : ofKind('clock')).length <= 1 && !OFFSET.test(text);
  const remark = REPEATS.test(text)
    ? 'Reminders do not repeat, so this is for the next one.'
    : null;
  return isPlain && isOneTime && !remark && doubtful.length === 0
    ? { outcome: 'set', title, phrase, due, other, remark }
    : { outcome: 'offered', title: text, phrase, due, other, remark };
}
