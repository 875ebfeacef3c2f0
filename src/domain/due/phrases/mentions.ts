import {
  casual,
  Chrono,
  type ParsedResult,
  type Refiner,
} from 'chrono-node/en';

import { parsersFor } from './parsers';
import type { Word } from './words';

type Kind = 'day' | 'clock' | 'part' | 'length';

/** Words that may name a time, or one half of one. */
export interface Mention {
  kind: Kind;
  start: ParsedResult['start'];
  /** The plain words that lead in, such as "by the ", and those that follow them. */
  lead: string;
  text: string;
  /** Its first word and the one after its last, by position. */
  from: number;
  to: number;
}

// "By" belongs to the verb in "stop by", and "on" never goes with "tomorrow".
const LEADS: Record<Kind | 'nearDay', RegExp> = {
  nearDay:
    /\b(?:due )?(?:(?<!(?:stop|drop|swing|pop|come) )by |before |for )?(?:later |early |sometime |1th thing |(?:the )?day after |(?:in )?(?:an|\d) weeks? (?:from )?)?$/,
  day: /\b(?:due )?(?:(?:in )?(?:an|\d) weeks? (?:on|from) |(?:on|by|before|for|in|at|over|(?<=ning |noon |night )of) (?:the )?)?(?:1th thing |(?:this )?coming )?$/,
  clock:
    /\b(?:due )?(?:(?<!look(?:ing)? )at |by |before |after |for |from )?(?:about |around )?$/,
  part: /\b(?:(?:by|at|before|for) (?:the )?|(?:1th thing )?[io]n the )?(?:(?:later )?this )?$/,
  length: /\b(?:for )?$/,
};

const TRAIL = /^ (?:or so|sharp)(?= |$)|^ (?:please|pls)$/;
const NEVER_DUE =
  /^(?:now|yesterday|last (?!day)|past|weekday|in an day$|next (?!week|month|year|\w+day|mon|tue|wed|thu|fri|sat|sun))|(?:last|past) week/;

/** Leaves out "Monday's", "monday.com" and "£4.50", and chrono-node's own prepositions. */
const wholeWords: Refiner = {
  refine: ({ text }, results) =>
    results
      .filter((result) => {
        const words = result.text.replace(/^ ?(?:on|at|from) /, '').trim();
        result.index += result.text.indexOf(words);
        result.text = words;
        return ` ${text} `.startsWith(` ${words} `, result.index);
      })
      .sort((a, b) => a.index - b.index),
};
/** chrono-node's second refiner keeps the longest of results that overlap. */
const REFINERS = [wholeWords, ...casual.refiners.slice(1, 2)];

function kindOf({ start, text }: ParsedResult): Kind {
  if (!start.isCertain('hour'))
    return start.isCertain('millisecond') ? 'length' : 'day';
  return /\d|^(?:noon|mid)/.test(text) ? 'clock' : 'part';
}

const wordCount = (text: string): number => text.split(' ').length - 1;

export function findMentions(words: Word[], now: number): Mention[] {
  const plain = words.map((word) => word.plain).join(' ');
  const parsers = parsersFor(plain);
  if (parsers.length === 0) return [];
  return new Chrono({ parsers, refiners: REFINERS })
    .parse(plain, new Date(now))
    .map((found) => {
      const { index, text, start } = found;
      const kind = kindOf(found);
      const leads = LEADS[/^(?:to|next |in )/.test(text) ? 'nearDay' : kind];
      const lead = leads.exec(plain.slice(0, index))?.[0] ?? '';
      const trail = TRAIL.exec(plain.slice(index + text.length))?.[0] ?? '';
      const from = wordCount(plain.slice(0, index - lead.length));
      const to = from + wordCount(`${lead}${text}${trail} `);
      return { kind, start, lead, text, from, to };
    })
    .filter(
      ({ lead, text }) => !NEVER_DUE.test(text) && !/^\d+$/.test(lead + text),
    );
}
