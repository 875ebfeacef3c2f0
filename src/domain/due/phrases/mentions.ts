import { casual, Chrono } from 'chrono-node/en';
import type { Parser, ParsingComponents, Refiner } from 'chrono-node/en';

import { reword, spacesIn } from './rewording';

/** Words that may name a time, or one half of one. */
export interface Mention {
  kind: 'day' | 'clock' | 'part' | 'length';
  start: ParsingComponents;
  before: string;
  /** The words that lead in, such as "by the". */
  lead: string;
  text: string;
  after: string;
  /** As typed, up to the next word. A bar marks its end. */
  typed: string;
  /** Its first word and the one after its last, by position. */
  from: number;
  to: number;
}

/** What chrono-node lacks: "eod", "28th", and a clock time of digits alone. */
const bareForms: Parser = {
  pattern: () => /\b(?:eod|(\d\d??)(?:([0-5]\d)|(st|[nr]d|th))?)\b/,
  extract: (_, [, digits, minute = 0, isDay]) => {
    if (!digits) return {};
    if (isDay) return { day: +digits };
    return +digits < 24 ? { hour: +digits, minute: +minute } : null;
  },
};

const PAST = /^(?:now|yesterday|weekday|past|this (?:week|year)$)|last (?!day)/;

/** Leaves out the past, and parts of words: "monday.com", "£4.50". */
const usable: Refiner = {
  refine: ({ text }, results) =>
    results.filter((found) => {
      found.index += found.text.search(/\S/);
      found.text = found.text.trim();
      const isWhole = ` ${text} `.startsWith(` ${found.text} `, found.index);
      return isWhole && !PAST.test(found.text);
    }),
};

// "Ago" and "henceforth" name no reminder, and each of those patterns takes 100 ms to compile.
const isWanted = (each: Parser) =>
  !/ago|henceforth/.test(each.pattern({ option: {} } as never).source);

const chrono = new Chrono({
  parsers: [...casual.parsers.filter(isWanted), bareForms],
  // Its first two read "end of", and keep the longest of results that overlap.
  refiners: [usable, ...casual.refiners.slice(0, 2)],
});

/** Counted from a day with no clock change, which chrono-node would add. */
export const lengthOf = ({ text }: Mention): number =>
  Number(chrono.parseDate(text, new Date(0), { forwardDate: true }));

const PREPOSITIONS = {
  day: 'on(?! to)|in',
  clock: 'at|around|(?:at )?about',
  part: 'at|in|on',
  length: 'in',
};
const DEADLINE = '(?<!(?:stop|drop|come) )by|before|for';
const OFFSET =
  'later|early|(?:this )?coming|(?:the )?day after|(?:a|\\d) weeks?(?: on| from)?|[+-]\\d+';
const TRAIL = /^ (?:from now|of \w+ month|or so|sharp|please$)\b|/;

function kindOf(start: ParsingComponents): Mention['kind'] {
  if (start.tags().has('result/relativeDateAndTime')) return 'length';
  if (start.isCertain('hour')) return 'clock';
  return start.isOnlyTime() ? 'part' : 'day';
}

export function findMentions(words: string[], now: number): Mention[] {
  const plain = reword(words);
  const results = chrono.parse(plain, new Date(now), { forwardDate: true });
  return results.map((found) => {
    const start = found.start as ParsingComponents;
    const [kind, end] = [kindOf(start), found.index + found.text.length];
    const own = found.text.replace(/^(?:on|at|for) +/, '');
    const leadIn = ` *(?:due )?(?:(?:${DEADLINE}|${PREPOSITIONS[kind]}) (?:the )? *)?(?:(?:${OFFSET}) +)?`;
    const ending = RegExp(`(?<!\\S)${leadIn}.{${own.length}}$`);
    const before = plain.slice(0, end).replace(ending, '');
    const lead = plain.slice(before.length, end - own.length).trim();
    const trail = String(TRAIL.exec(plain.slice(end)));
    const [text, after] = [own + trail, plain.slice(end + trail.length + 1)];
    const from = spacesIn(before);
    const to = spacesIn(plain.slice(0, end) + trail) + 1;
    const typed = `${words.slice(0, to).join(' ')}|${words[to] ?? ''}`;
    return { kind, start, before, lead, text, after, typed, from, to };
  });
}
