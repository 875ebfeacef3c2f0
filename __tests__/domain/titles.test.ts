import { formatClock, HOUR } from '../../src/domain/time/durations';
import { checkNote, checkTitle } from '../../src/domain/titles/titles';
import {
  hasEveryWord,
  markMatches,
  searchable,
  searchWords,
} from '../../src/domain/titles/wordSearch';

test.each([
  ['  Draft \t\r\n report\u00a0', 'Draft report'],
  ['Re\u0301sume\u0301', 'Résumé'],
  ['\ufeff\u200bPasted\u200e ', 'Pasted'],
  ['Null\0byte', 'Null byte'],
  ['Half \ud83d pair', 'Half \ufffd pair'],
  ['👩‍👩‍👧 ❤️', '👩‍👩‍👧 ❤️'],
  ['می‌خواهم', 'می‌خواهم'],
])('%j is stored as %j', (typed, text) => {
  expect(checkTitle(typed)).toMatchObject({ text, isValid: true });
});

test.each(['', ' \n', '\u200b\u200d', '\u3164', '\u2800 \ufe0f', '\u00ad'])(
  '%j is an empty title',
  (typed) => {
    expect(checkTitle(typed)).toMatchObject({ isValid: false, problem: null });
  },
);

test('limits count code points after cleaning', () => {
  expect(checkTitle(` ${'e\u0301'.repeat(120)} `)).toMatchObject({
    isValid: true,
    counter: '120/120',
  });
  expect(checkTitle('x'.repeat(121)).problem).toBe(
    "That's 1 character too long.",
  );
  expect(checkTitle('x'.repeat(99)).counter).toBeNull();
  expect(
    [200, 201].map((length) => checkNote('x'.repeat(length)).isValid),
  ).toEqual([true, false]);
});

test.each([
  ['rep dra', 'Draft report', true],
  ['port', 'Draft report', false],
  ['resume', 'RÉSUMÉ', true],
  ['lodz', 'Trip to Łódź', true],
  ['strasse', 'Straße fegen', true],
  ['mail', 'E-mail (Sam)', true],
  ["mum's", 'Mum’s gift', true],
  ['s', 'Mum’s gift', false],
  ['報告', '週次報告書を書く', true],
  ['งาน', 'ทำงานบ้าน', true],
  ['דוח', 'לכתוב דוח', true],
  ['_', 'Draft report', false],
  ['.*', 'Draft report', false],
])('typing %j finds %j: %s', (typed, title, isFound) => {
  expect(hasEveryWord(searchable(title), searchWords(typed))).toBe(isFound);
});

test('the marked part is the part that matched', () => {
  const parts = markMatches('😀 Große Résumé', searchWords('resu'));
  expect(
    parts.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join(''),
  ).toBe('😀 Große [Résu]mé');
});

test('hours do not wrap', () => {
  expect([100 * HOUR - 1, 100 * HOUR].map(formatClock)).toEqual([
    '99:59:59',
    '100:00:00',
  ]);
});
