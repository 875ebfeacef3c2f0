import { casual, Chrono } from 'chrono-node/en';
import type { Parser, ParsingComponents, Refiner } from 'chrono-node/en';

import { PART_OF_DAY_HOURS } from '../dueTimes';
import { join, type Word } from './words';

/** Words that may name a time, or one half of one. */
export interface Mention {
  kind: 'day' | 'clock' | 'part' | 'length';
  start: ParsingComponents;
  /** The words that lead in, such as "by the ". */
  lead: string;
  text: string;
  /** Its first word and the one after its last, by position. */
  from: number;
  to: number;
}

const HOURS = { ...PART_OF_DAY_HOURS, eod: 17, midnight: 24 };

const parser = (
  pattern: RegExp,
  read: (groups: string[]) => ReturnType<Parser['extract']>,
): Parser => ({ pattern: () => pattern, extract: (_, match) => read(match) });

/** What chrono-node lacks. Of equal matches the first wins, so these come before its own. */
const OUR_PARSERS = [
  // "Half past 5", "quarter to 6", "half 5".
  parser(
    /\b(?:at )?(?:an )?(half|quarter|(?:5|10|20|25)(?:(?<=at \d+)|(?= past)))(?: (past|after|to)|(?<=half)) (1[0-2]|[1-9])(?: ?[ap]m)?\b/,
    ([, amount, side, hour]) => {
      const minute = Number(amount) || (amount === 'half' ? 30 : 15);
      return side === 'to'
        ? { hour: Number(hour) - 1 || 12, minute: 60 - minute }
        : { hour: Number(hour), minute };
    },
  ),
  // "17h30", "at 1745", "at five thirty", "by 5".
  parser(
    /\b(?:at |(?<=\b(?:by|for|around|about|before) )|(?<!in )(?=\d\d?(?:h\d\d| \d\d ?[ap]m)))(2[0-3]|[01]?\d)(?:(?:h| |(?<=\d\d|at \d))([0-5]\d)|h)?(?: ?[ap]m)?\b/,
    ([, hour, minute = 0]) => ({ hour: Number(hour), minute: Number(minute) }),
  ),
  parser(
    /\b(?:12 |this )?(morning|(?:after)?noon|midday|lunchtime|eod|evening|(?:mid)?night)\b/,
    ([, name]) => ({ hour: HOURS[name as keyof typeof HOURS] ?? 12 }),
  ),
  parser(/\b([1-3]?\d)(?:st|[nr]d|th)\b(?! thing)/, ([, day]) => ({
    day: Number(day),
  })),
];

/** Leaves out "monday.com" and "£4.50". */
const wholeWords: Refiner = {
  refine: ({ text }, results) =>
    results.filter((result) => {
      result.index += result.text.search(/\S/);
      result.text = result.text.trim();
      return ` ${text} `.startsWith(` ${result.text} `, result.index);
    }),
};

// "Ago" and "henceforth" name no reminder, and each of those patterns takes 100 ms to compile.
const isWanted = (each: Parser) =>
  !/ago|henceforth/.test(each.pattern({ option: {} } as never).source);

const chrono = new Chrono({
  parsers: [...OUR_PARSERS, ...casual.parsers.filter(isWanted)],
  // Its second refiner keeps the longest of results that overlap.
  refiners: [wholeWords, ...casual.refiners.slice(1, 2)],
});

// "By" belongs to the verb in "stop by", and "on" never goes with "tomorrow". The bar marks the mention's start.
const LEAD =
  /\b(?:due )?(?:(?:(?<!(?:stop|drop|swing|pop|come) )by|before|for|(?<=ning |noon |night )of|(?:on|in|over|(?<!look )at)(?! \|(?:to|in )))(?: the)? )?(?:later |early |about |around |1th thing (?:in the |on )?|(?:this )?coming |(?:the )?day after |(?:an|\d) weeks? (?:on |from |(?=\|to)))?(?=\|)/;
const TRAIL =
  /^ (?:from now|of (?:the|this|next) month|or so|sharp)\b|^ (?:please|pls)$/;
const NEVER_DUE = /^(?:now|yesterday|weekday|last (?!day)|past)|last week/;

const wordCount = (text: string): number => text.split(' ').length - 1;

export function findMentions(words: Word[], now: number): Mention[] {
  const plain = join(words, 'plain');
  const results = chrono.parse(plain, new Date(now), { forwardDate: true });
  return results.flatMap((found) => {
    const start = found.start as ParsingComponents;
    const own = found.text.replace(/^(?:on|at|for) /, '');
    const end = found.index + found.text.length;
    const before = plain.slice(0, end - own.length);
    const lead = LEAD.exec(`${before}|${own}`)?.[0] ?? '';
    const text = own + (TRAIL.exec(plain.slice(end))?.[0] ?? '');
    const from = wordCount(before) - wordCount(lead);
    const to = from + wordCount(`${lead}${text} `);
    let kind: Mention['kind'] = /\d|\bnoon|mid/.test(text) ? 'clock' : 'part';
    if (!start.isCertain('hour')) kind = 'day';
    if (start.tags().has('result/relativeDateAndTime')) kind = 'length';
    return NEVER_DUE.test(text) ? [] : { kind, start, lead, text, from, to };
  });
}
