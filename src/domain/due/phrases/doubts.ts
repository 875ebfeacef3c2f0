import type { Mention } from './mentions';
import { join, type Word } from './words';

/** Also an ordinary word or number: "sat", "morning", "3rd", "2.10", "3-5". */
const EVERYDAY =
  /^(?:sat|sun|wed|weekend|\w+ing|afternoon|night|lunchtime|(?:from )?[\d. –-]{1,9}(?:to \d+|st|[nr]d|th)?)$/;
const COUNTS_AHEAD = /^(?:in|within|after|next) (?!the )|from now/;
/** The text asks for a reminder, so a time in it is not what the task is about. */
const ASKS = /remind|alarm|alert|notif|calend|schedule|appointment/;
/** After one of these, a time describes something: "the 3pm call", "notes from Friday". */
const DESCRIBES = /\b(?:the|an|my|y?our|to|about|until|from|of|since|was)$/;
/** These start a new clause, so the time before them describes nothing. */
const NEW_CLAUSE =
  /^(?:$|(?:to|at|on|in|for|from|with|about|re|and|or|so|if|as|when|that|because|before|after|until|by|i|we|my|the|an|is|every|please|remind)\b)/;
/** "Black Friday", "John 3:16", "Learn Tomorrow Never Knows". The bar marks the mention's end. */
const NAME =
  / [A-Z]\w+(?: (?:in \d+ )?[A-Z][a-z]+\|| \d:\d\d\||\|[A-Z][a-z]+$)/;
/** More of the time than is understood: "end of next month", "tomorrow after 5", "5pm EST". */
const MORE_TIME =
  /(?:(?:end|start|beginning|middle) of|days after) \||\|(?:\d{1,4}$|after (?:next|\d)|(?:[ecmp][sd]?t|gmt|utc|bst)\b)/;

/** The one step that decides whether a mention is the reminder's time, by its place in the sentence. Null means that it is no time at all. */
export function isSure(
  { kind, start, lead, text, from, to }: Mention,
  all: Mention[],
  words: Word[],
): boolean | null {
  const before = join(words.slice(0, from), 'plain');
  const after = join(words.slice(to), 'plain');
  const typed = join(words.slice(0, to), 'typed');
  const isAsked = ASKS.test(before + after);
  const next = all.find(
    (other) => other.from === to && other.kind !== 'length',
  );
  const leadsOn = next !== undefined && isSure(next, all, words) !== null;
  const follows = all.some((other) => other.to === from && other.kind !== kind);
  const isPaired = leadsOn || all.some((other) => other.to === from);
  const opens = /^$|\b(?:me|reminder|alarm)$/.test(before);
  const closes = leadsOn || NEW_CLAUSE.test(after) || /[,;:.)–—-]$/.test(typed);
  const isExact = kind === 'clock' && !EVERYDAY.test(text);
  const isMarked = /^for/.test(lead) ? isAsked || isPaired || isExact : !!lead;
  const isName = NAME.test(`${typed}|${words[to]?.typed ?? ''}`);
  const isPartial = MORE_TIME.test(`${before} ${lead}|${after}`);

  if (start.tags().has('result/relativeDate')) {
    if (!COUNTS_AHEAD.test(text) && !(opens && isMarked)) return null;
    // "Run 5k in 30 minutes".
    const isPace = /^(?:run|walk|swim|row|cycle|write|read|do) \d/.test(before);
    const isVague = /few|an day|\|of /.test(`${text}|${after}`);
    return !(isPace || isName || isPartial || isVague);
  }
  // A month alone may be a name, and "1/2" an amount.
  if (kind === 'day' && !start.isCertain('day') && !start.isCertain('weekday'))
    return lead && closes ? false : null;
  if (!closes && !opens && text.includes('/')) return null;
  if (EVERYDAY.test(text)) {
    if (kind === 'day' && /^in|the s/.test(lead + text)) return null;
    // "Tomorrow 9.30" and "10am Sat" finish a time, where "Release 2.10 tomorrow" does not start one.
    if (!lead && follows && kind !== 'part') return closes;
    if (!lead && !(closes && isPaired)) return opens && next ? false : null;
    if (!closes && !opens && !isPaired) return isAsked ? false : null;
    // "Set the oven at 20" is a level.
    const isLevel =
      /^(?:set|cap) /.test(before) || !/at (?!\d{3}$)/.test(lead + text);
    if (kind === 'clock') return lead ? isAsked || !isLevel : null;
  }
  if (isPartial) return false;
  // A day in a clause of its own: "what broke on Tuesday".
  if (isMarked) return !/\bwh(?:at|o) \w+ on $/.test(`${before} ${lead}`);

  if (lead || /['’]s$/.test(typed) || (isName && !isPaired)) return false;
  if (leadsOn || /^(?:to|this |next )/.test(text)) return true;
  if (DESCRIBES.test(before)) return false;
  return (
    isPaired ||
    closes ||
    (opens ? isAsked || /\d/.test(text) : isAsked && isExact)
  );
}
