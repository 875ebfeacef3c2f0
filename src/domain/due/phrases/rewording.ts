const NUMBERS = new Map(
  Object.entries({
    '': 'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen',
    0: 'ten twenty thirty forty fifty sixty seventy eighty ninety',
    th: 'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth',
  }).flatMap(([end, names]) =>
    names.split(' ').map((name, index) => [name, `${index + 1}${end}`]),
  ),
);

/** The form that is read, and what people write for it. "Quarter to 6" becomes "-15 6". */
const SYNONYMS = [
  ['tomorrow', /tomm?[oa]rr?ow?|tomoz|tmrw?|tmw|2moro/],
  ['tonight', /tonite/],
  ['wednesday', /weds|we[dn]\w+days?/],
  ['saturday', /sat\w+days?/],
  ['$1', /(mon|tue|thu|fri)(?:(?<=e)s|\w*days?)/],
  ['$1friday', /eow|(?:the )?end of (?:the |this |(next ))?week/],
  ['noon', /12 noon|lunchtime/],
  ['midnight', /12 midnight/],
  ['eod', /cob|(?:the )?end of (?:the )?day/],
  ['this weekend', /(?:at|on|over) the weekend/],
  ['end of', /at the end of/],
  ['in morning', /1th thing(?: in the morning)?/],
  ['$1$2', /(\d)0[ -](\d(?:th)?)/],
  ['2 weeks', /a fortnight/],
  ['15min', /a quarter of an hour/],
  ['90min', /an hour and a half/],
  ['$1.5', /(\d) and a half/],
  ['$1$2m', /(?<=in )(\dh) ?(\d\d)/],
  ['$1', /the (\d+(?:st|[nr]d|th))/],
  ['$1', /(morning|afternoon|evening|night) of/],
  ['+15', /(?:a )?quarter past/],
  ['-15', /(?:a )?quarter to/],
  ['+30', /half(?: past)?(?= \d)/],
  ['+$1', /(\d+) past(?= \d)/],
  ['-$1', /(?<=at )([12]?[05]) to(?= \d)/],
  ['at', /@/],
  ['$1:00', /@(\d\d?)/],
  ['0$1', /(\dh\d\d)/],
  ['$1:$2', /(\d\d)h(\d\d)/],
  ['$1:$2', /(?<=(?:at|by|for) )(\d\d?) (\d\d(?:[ap]m)?)/],
  ['$1', /@?(\d\S*?)(?:-?ish|(?<=at \d+)h)?/],
  ['$1m', /([\d:.]*[ap])[. ]m/],
  ['an', /(?<=\d )a/],
] as const;

const WRAPPING = /^[("“]|(?:['’]s)?[.,;:!?)"”]*$/g;

export const spacesIn = (text: string): number => text.split(' ').length - 1;

/** Keeps every space, so that counting them leads back to the typed words. */
const swap = (text: string, [usual, { source }]: (typeof SYNONYMS)[number]) =>
  text.replace(RegExp(`(?<!\\S)(?:${source})(?!\\S)`, 'g'), (...found) => {
    const filled = usual.replace(/\$(\d)/g, (_, group) => found[group] ?? '');
    return ' '.repeat(spacesIn(found[0]) - spacesIn(filled)) + filled;
  });

export function reword(words: string[]): string {
  const bare = words.map((word) => word.replace(WRAPPING, '')).join(' ');
  const digits = (name: string) => NUMBERS.get(name.toLowerCase()) ?? name;
  // A capital makes a number a name: "Twelfth Night".
  const plain = bare.replace(/^\w+|\b[a-z]+/g, digits).toLowerCase();
  return SYNONYMS.reduce(swap, plain);
}
