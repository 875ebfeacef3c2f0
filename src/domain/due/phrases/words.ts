export interface Word {
  typed: string;
  /** What chrono-node is shown: lower case, digits, no punctuation, no spaces. */
  plain: string;
}

const ONES =
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen';
const TENS = 'ten twenty thirty forty fifty sixty seventy eighty ninety';
const ORDINALS =
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth';
const NUMBERS = new Map(
  Object.entries({ '': ONES, 0: TENS, th: ORDINALS }).flatMap(([end, names]) =>
    names.split(' ').map((name, index) => [name, `${index + 1}${end}`]),
  ),
);

const SPELLINGS: [RegExp, string][] = [
  [/^(?:tomm?[oa]rr?ow?|tomoz|tmrw?|tmw|2moro)(?:['’]s)?$/, 'tomorrow'],
  [/^(?:to|2)nite$/, 'tonight'],
  [/^(tue|thu)(?:r?s|\w{0,2}days?(?:['’]s)?)$/, '$1'],
  [/^(?:weds|we[dn]\w{1,4}days?)$/, 'wednesday'],
  [/^(mon|fri|satur|sun)day['’]?s$/, '$1day'],
  [/^febuary$/, 'feb'],
  [/^(\d)0[ -](\d(?:th)?)$/, '$1$2'],
  [/^cob$|^end of .*day$/, 'eod'],
  [/^eow$|^end of .*week$|^firday$/, 'friday'],
  [/^a fortnight$/, '2weeks'],
  [/^a couple.*/, '2'],
  [/^a quarter of.*/, '15min'],
  [/^an hour and.*/, '90min'],
  [/ and a half$/, '.5'],
  [/^([1-4]h) ?(\d\d)$/, '$1$2m'],
  [/^@$/, 'at'],
  [/^@(\d\d?)$/, '$1:00'],
  [/^@|(?<=\d|pm|noon)-?ish$|(?<=[ap])\. ?(?=m$)|(?<=o)['’](?=clock)/g, ''],
  // chrono-node reads "at 5 a" as 5am.
  [/^a$/, 'an'],
  [/[^!-~–]|^$|^24\/7$/g, '_'],
];

/** "The 28th", "forty five" and "end of the day" are one word each, and a dash goes with the word before it. */
const WORD =
  /(?:the (?=end of (?:the )?[dw]|\d+(?:st|nd|rd)|\w+th\b(?<!month)|first|second|third|twenty|thirty))?(?:(?:twenty|thirty|forty|fifty) (?=one|two|thr|third|four|fi[vfr]|six|se[vc]|eight|nin)|end of (?:the |this )?(?=day|week\b)|a (?:couple (?=of)|quarter of an |(?=couple|fortnight))|(?:an hour|\w+) and a (?=half)|\dh (?=\d\d\b)|[ap]\. (?=m\b))?\S+(?: [-–—](?= ))?/gi;
const WRAPPING = /^(?:the |[("“])|(?: [-–—]|[.,;:!?)"”]+)$/g;

function respell(typed: string): string {
  const bare = typed.toLowerCase().replace(WRAPPING, '');
  return SPELLINGS.reduce(
    (word, [odd, usual]) => word.replace(odd, usual),
    bare.replace(/[a-z]+/g, (name) => NUMBERS.get(name) ?? name),
  );
}

export const splitWords = (text: string): Word[] =>
  (text.match(WORD) ?? []).map((typed) => ({ typed, plain: respell(typed) }));

export const join = (words: Word[], form: keyof Word): string =>
  words.map((word) => word[form]).join(' ');
