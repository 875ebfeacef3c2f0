import { cleanText, TITLE_LIMIT } from '../titles/titles';
import { readDays } from './phrases/days';
import { isSure, mayBeTime } from './phrases/doubts';
import { findMentions, lengthOf } from './phrases/mentions';
import { readTimes } from './phrases/times';
import type { DueReading, ReadingContext } from './reading';

/** Room for a title of two-unit characters, and a phrase. */
const LONGEST_TEXT = 2 * TITLE_LIMIT + 80;
const REQUEST =
  /^(?:(?:hey|please|(?:can|could) you),? )*(?:remind me|(?:set|add|create|make)(?: up)?(?: a)? reminder)[,:]? (?:(?:to|about|of|that|for)(?: |$))?|^[-–—] |[ ,;:–—-]+$/gi;
const REPEATS =
  /\b(?:every|each) (?:other )?(?:day|week|month|year|morning|evening|night|\d|(?:mon|tue|wed|thu|fri|sat|sun)(?:\w*day)?\b)|\b(?:everyday|(?:mon|tues|wednes|thurs|fri|satur|sun|week)days)\b|\b(?:daily|weekly)(?: (?:at|on|reminder)\b|$)/i;
/** "An hour before the 5pm train". */
const OFFSET = /\b(?:min(?:ute)?|hour|day|week|night)s? (?:before|prior)\b/i;

const nothing = (why?: string): DueReading => ({
  outcome: 'nothing',
  remark: why ? `No reminder set: ${why}.` : null,
});

/** Reads a reminder time from anywhere in what was typed. */
export function readDue(typed: string, context: ReadingContext): DueReading {
  if (typed.length > LONGEST_TEXT) return nothing();
  const text = cleanText(typed);
  const words = text.split(' ');
  const all = findMentions(words, context.now).filter(mayBeTime);
  const sure = all.filter(isSure);
  // "Monday slides" stays in the title beside a plain day, but "in March at 5pm" is one time.
  const doubtful = all.filter(({ kind, from }) =>
    sure.every((by) => by.to === from || ![kind, 'length'].includes(by.kind)),
  );
  const used = [...sure, ...doubtful];
  const isUsed = (at: number) =>
    used.some(({ from, to }) => from <= at && at < to);
  const phrase = words.filter((_, at) => isUsed(at)).join(' ');
  const rest = words.filter((_, at) => !isUsed(at)).join(' ');
  const title = cleanText(rest.replace(REQUEST, ''));
  if (!title || !phrase) return nothing();

  const ofKind = (kind: string) => used.filter((each) => each.kind === kind);
  const [days, isPlain] = readDays(ofKind('day'), context);
  const [inMs] = ofKind('length').map(lengthOf);
  if (inMs === 0) return nothing();
  const [due, other = null] = inMs
    ? [{ inMs }]
    : readTimes(used, days, title, context.now).map((at) => ({ at }));
  const why = days[0] ? 'that time has passed' : 'there is no such day';
  if (!due) return nothing(sure[0] && why);

  const isOneTime =
    (inMs ? used : ofKind('clock')).length <= 1 && !OFFSET.test(text);
  const remark = REPEATS.test(text)
    ? 'Reminders do not repeat, so this is for the next one.'
    : null;
  return isPlain && isOneTime && !remark && doubtful.length === 0
    ? { outcome: 'set', title, phrase, due, other, remark }
    : { outcome: 'offered', title: text, phrase, due, other, remark };
}
