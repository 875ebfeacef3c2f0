import { Refusal } from '../model/refusal';

export const TITLE_LIMIT = 120;
export const NOTE_LIMIT = 200;
const COUNTER_LEAD = 20;

const SPACING = /[\s\p{Cc}]+/gu;
// Zero-width spaces and direction marks ride along with pasted text.
const BLANK_ENDS =
  /^[ \u200b\u200e\u200f\u2060]+|[ \u200b\u200e\u200f\u2060]+$/g;
const LONE_SURROGATE = /\p{Cs}/gu;
const VISIBLE = /[^ \u2800\p{Default_Ignorable_Code_Point}]/u;

export interface TextCheck {
  /** What would be stored. */
  text: string;
  isValid: boolean;
  /** "104/120", near the limit and past it. */
  counter: string | null;
  /** Set when the text is too long. */
  problem: string | null;
}

export function cleanText(typed: string): string {
  const text = typed
    .replace(SPACING, ' ')
    .replace(BLANK_ENDS, '')
    .replace(LONE_SURROGATE, '\ufffd')
    .normalize('NFC');
  return VISIBLE.test(text) ? text : '';
}

function checkText(typed: string, shortest: number, limit: number): TextCheck {
  const text = cleanText(typed);
  const length = [...text].length;
  const extra = length - limit;
  return {
    text,
    isValid: length >= shortest && extra <= 0,
    counter: extra >= -COUNTER_LEAD ? `${length}/${limit}` : null,
    problem:
      extra > 0
        ? `That's ${extra} ${extra === 1 ? 'character' : 'characters'} too long.`
        : null,
  };
}

export const checkTitle = (typed: string): TextCheck =>
  checkText(typed, 1, TITLE_LIMIT);

export const checkNote = (typed: string): TextCheck =>
  checkText(typed, 0, NOTE_LIMIT);

function accept({ text, isValid, problem }: TextCheck): string {
  if (!isValid) throw new Refusal(problem ?? 'Give it a name first.');
  return text;
}

export const requireTitle = (typed: string): string =>
  accept(checkTitle(typed));

export const requireNote = (typed: string): string | null =>
  accept(checkNote(typed)) || null;

/** Two clean titles with the same key name the same task. */
export function titleKey(title: string): string {
  // By way of upper case, so that "ß" and "SS" agree. Phones type curly apostrophes.
  return title.toUpperCase().toLowerCase().replaceAll('’', "'");
}

export const countTasksWords = (count: number): string =>
  `${count.toLocaleString()} ${count === 1 ? 'task' : 'tasks'}`;
