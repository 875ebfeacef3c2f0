import type { Mention } from './mentions';

/** Also an ordinary word or number: "sat", "morning", "3rd", "2.10", "3-5". */
const EVERYDAY =
  /^(?:sat|sun|wed|weekend|\w+ing|afternoon|night|(?:from )?[\d. –-]{1,9}(?:to \d+|st|[nr]d|th)?)$/;
const COUNTS_AHEAD = /^(?:in|within|after|next|end) (?!the |a day)|from now/;
const OPENS = /^$|\b(?:me|reminder|alarm) $/;
const CLOSES =
  /^(?:$|[-–—]|(?:to|at|on|in|for|from|with|about|re|and|or|so|if|as|when|that|because|before|after|until|by|i|we|my|the|an?|is|every|please|remind)\b)/;
/** What follows one of these is part of the task: "the 3pm call", "notes from Friday". */
const BINDS =
  /\b(?:the|an?|my|y?our|to|about|until|from|of|since|after(?: \d+)?|wh(?:at|o) \w+) $/;
/** "Black Friday", "John 3:16", "Play Tomorrow Never Knows". */
const NAME = / [A-Z]\w+(?: (?:in \d+ )?[A-Z][a-z]+\|| \d:\d\d\||\|[A-Z][a-z])/;
const PACE = /^(?:run|walk|swim|row|cycle|write|read|do) (?:\d|a mile)/;
/** When something happened: "the man we met on Friday", "yesterday at 5". */
const RECALLS =
  /\b(?:(?:I|we|they|s?he) (?:\w+(?<!ne|fe)ed|met|sent|bought|saw|had|made|got|took|wrote)(?: them| it| him| her)? (?:on \w+(?: \w+)?|\w{3,6}day)|yesterday(?: at)? \d\S*)\|/i;
/** Verbs with an "at" of their own: "Set thermostat at 20", "Look at 3". */
const OWN_AT =
  /^(?:set(?! off| up| out)|cap|keep|limit|price|rate) |\b(?:look|aim) $/;
/** More of the time than was understood: "tomorrow after 5", "5pm EST". */
const GOES_ON = /^(?:\d+$|of |after (?:next|\d)|(?:[ecmp][sd]?t|gmt|utc)\b)/;

const touch = (first?: Mention, second?: Mention): second is Mention =>
  first?.to === second?.from &&
  !/clock clock|length$/.test(`${first?.kind} ${second?.kind}`);
const closes = ({ after, typed }: Mention) =>
  CLOSES.test(after) || /[,;:.)]\|/.test(typed);
const isCounted = ({ start }: Mention) =>
  start.tags().has('result/relativeDate');
const isMonth = ({ start }: Mention) =>
  start.isCertain('month') && !start.isCertain('day');

export function mayBeTime(
  mention: Mention,
  at: number,
  all: Mention[],
): boolean {
  const [{ kind, before, lead, text }, next] = [mention, all[at + 1]];
  const follows = touch(all[at - 1], mention);
  const leadsOn = touch(mention, next) && mayBeTime(next, at + 1, all);
  const isApart = leadsOn || closes(mention) || OPENS.test(before);
  if (isCounted(mention))
    return COUNTS_AHEAD.test(text) || (!!lead && OPENS.test(before));
  if (isMonth(mention)) return isApart && !!lead;
  if (!EVERYDAY.test(text)) return isApart || !text.includes('/');
  if (kind !== 'day') return lead ? isApart || follows : isApart && follows;
  return follows || (isApart && (lead ? !/^in/.test(lead) : leadsOn));
}

/** Whether its place in the sentence leaves no doubt that it is the reminder's time. */
export function isSure(mention: Mention, at: number, all: Mention[]): boolean {
  const { kind, before, lead, text, after, typed } = mention;
  const [opens, follows] = [OPENS.test(before), touch(all[at - 1], mention)];
  const leadsOn = touch(mention, all[at + 1]);
  const isAsked = /remind|alarm|schedul|calend/.test(before + after);
  const isBacked = isAsked || follows || leadsOn;
  if (GOES_ON.test(after) || RECALLS.test(typed)) return false;
  if (isCounted(mention))
    return !(PACE.test(before) || BINDS.test(before) || NAME.test(typed));
  if (isMonth(mention)) return false;
  // "For 4", "by 5" and "at 350" may be amounts.
  if (kind === 'clock' && EVERYDAY.test(text) && !follows && !opens)
    return isBacked
      ? /^[ab]/.test(lead)
      : /^a/.test(lead) && !/^\d{3}$/.test(text) && !OWN_AT.test(before);
  if (/^for/.test(lead)) return isBacked || kind === 'clock';
  if (lead) return lead !== 'on' || !BINDS.test(before);
  if (leadsOn) return true;
  if (/['’]s\|/.test(typed) || (NAME.test(typed) && !follows)) return false;
  if (/^(?:to|this |next )/.test(text) || (follows && !EVERYDAY.test(text)))
    return true;
  return (
    !BINDS.test(before) &&
    (closes(mention) || (opens && (isAsked || /\d/.test(text))))
  );
}
