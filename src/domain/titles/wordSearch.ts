import { titleKey } from './titles';

const PLAIN_ASCII = /^[ -~]*$/;
// Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points. Other scripts' marks are letters.
const ACCENTS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]/g;
const STROKED_LETTERS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ς: 'σ',
  æ: 'ae',
  œ: 'oe',
};
const STROKED = new RegExp(`[${Object.keys(STROKED_LETTERS).join('')}]`, 'g');
const WORD_CHARACTER = /[\p{L}\p{N}\p{M}]/u;
// Thai and Lao, Myanmar, Khmer, kana, and Han in both planes.
const UNSPACED_SCRIPT =
  /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff\ud840-\ud87f]/;

const JOINERS = /['’ʼ`\u2010\u2011-]/g;
const HYPHEN = /[\u2010\u2011-]/;

function withoutAccents(text: string): string {
  if (PLAIN_ASCII.test(text)) return text.toLowerCase();
  return titleKey(text.normalize('NFKD'))
    .replace(ACCENTS, '')
    .replace(STROKED, (letter) => STROKED_LETTERS[letter] ?? letter);
}

/** Text without case, accents, hyphens or apostrophes. */
export function fold(text: string): string {
  return withoutAccents(text).replace(JOINERS, '');
}

/** A title to search in. "Follow-up" is there both as one word and as two. */
export function searchable(title: string): string {
  return HYPHEN.test(title)
    ? `${fold(title)} ${fold(title.split(HYPHEN).join(' '))}`
    : fold(title);
}

export function searchWords(typed: string): string[] {
  return fold(typed).split(' ').filter(Boolean);
}

function startsWord(folded: string, index: number): boolean {
  const before = folded.charAt(index - 1);
  return (
    !WORD_CHARACTER.test(before) ||
    UNSPACED_SCRIPT.test(before + folded.charAt(index))
  );
}

function findWord(folded: string, word: string): number {
  let index = folded.indexOf(word);
  while (index > 0 && !startsWord(folded, index))
    index = folded.indexOf(word, index + 1);
  return index;
}

export function hasEveryWord(folded: string, words: string[]): boolean {
  return words.every((word) => findWord(folded, word) >= 0);
}

export interface TitlePart {
  text: string;
  isMatch: boolean;
}

/** Splits a title into the runs that the words matched and the runs between. */
export function markMatches(title: string, words: string[]): TitlePart[] {
  const folded = fold(title);
  const spans = words.map((word) => ({
    start:
      findWord(folded, word) < 0
        ? folded.indexOf(word)
        : findWord(folded, word),
    length: word.length,
  }));
  const parts: TitlePart[] = [];
  let position = 0;
  for (const character of title) {
    const isMatch = spans.some(
      ({ start, length }) =>
        start >= 0 && position >= start && position < start + length,
    );
    const last = parts.at(-1);
    if (last?.isMatch === isMatch) last.text += character;
    else parts.push({ text: character, isMatch });
    position += fold(character).length;
  }
  return parts;
}
