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
const count = (names: string, suffix: string): [string, string][] =>
  names.split(' ').map((name, index) => [name, `${index + 1}${suffix}`]);
const NUMBERS = new Map([
  ...count(ONES, ''),
  ...count(TENS, '0'),
  ...count(ORDINALS, 'th'),
]).set('thirtieth', '30th');

const SPELLINGS: [RegExp, string][] = [
  [/^(?:tomm?[oa]rr?ow?|tomoz|tmrw?|tmw|2moro)$/, 'tomorrow'],
  [/^(?:to|2)nite$/, 'tonight'],
  [/^(?:tues|t[ue]{1,2}sdays?)$/, 'tuesday'],
  [/^(?:weds|we[dn]\w{1,4}days?)$/, 'wednesday'],
  [/^th[ur]\w{1,2}days?$/, 'thursday'],
  [/^f[ri]{2}days?$/, 'friday'],
  [/^sat\w{1,2}days?$/, 'saturday'],
  [/^(mon|sun)days$/, '$1day'],
  [/(?<=(?<!to|yester)day|tomorrow)['’]s$/, ''],
  [/^@$/, 'at'],
  [/^@(\d\d?)$/, '$1:00'],
  [/^@|(?<=\d|pm|noon)-?ish$|(?<=[ap])\.(?=m$)|(?<=o)['’](?=clock)/g, ''],
  // chrono-node reads "at 5 a" as 5am.
  [/^a$/, 'an'],
  [/[^!-~–]|^$|^24\/7$/g, '_'],
];

/** "The 28th" and "forty five" are one word each, and a dash goes with the word before it. */
const WORD =
  /(?:the (?=\d+(?:st|nd|rd)|\w+th\b(?<!month)|first|second|third|twenty|thirty))?(?:(?:twenty|thirty|forty|fifty) (?=one|two|thr|third|four|fi[vfr]|six|se[vc]|eight|nin))?\S+(?: [-–—](?= ))?/gi;
const WRAPPING = /^(?:the |[("“])|(?: [-–—]|[.,;:!?)"”]+)$/g;

function respell(typed: string): string {
  const bare = typed.toLowerCase().replace(WRAPPING, '');
  const [tens = '', ones = ''] = bare.split(/[ -]/).map((n) => NUMBERS.get(n));
  if (/^\d0 \d(?:th)?$/.test(`${tens} ${ones}`)) return tens[0] + ones;
  return SPELLINGS.reduce(
    (word, [odd, usual]) => word.replace(odd, usual),
    NUMBERS.get(bare) ?? bare,
  );
}

export const splitWords = (text: string): Word[] =>
  (text.match(WORD) ?? []).map((typed) => ({ typed, plain: respell(typed) }));
