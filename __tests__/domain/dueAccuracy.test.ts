import * as fc from 'fast-check';

import { resolveDue } from '../../src/domain/due/dueTimes';
import { readDue } from '../../src/domain/due/readDue';
import { cleanText } from '../../src/domain/titles/titles';
import { fixture, reading, stamp } from '../support/dueTexts';

describe.each(['', 'blind-'])('the %smodel-labelled texts', (batch) => {
  test('at least 85% are set rightly, at most 2% wrongly, and few are missed', () => {
    const results = fixture(`${batch}reminders`).map(([typed, label]) => {
      const { outcome, due } = reading(typed);
      if (outcome !== 'set') return outcome;
      return stamp(due).startsWith(label) ? 'right' : 'wrong';
    });
    const share = (result) =>
      results.filter((each) => each === result).length / results.length;
    expect(share('right')).toBeGreaterThanOrEqual(0.85);
    expect(share('wrong')).toBeLessThanOrEqual(0.02);
    expect(share('nothing')).toBeLessThanOrEqual(0.03);
  });

  test('at most 1 plain title in 200 is given a time', () => {
    const titles = fixture(`${batch}plain-titles`);
    const timed = titles.filter(([typed]) => reading(typed).outcome === 'set');
    expect(timed.length / titles.length).toBeLessThanOrEqual(1 / 200);
  });
});

test('it never throws, never gives a past time and loses no word', () => {
  const samples = fixture('reminders').map(([typed]) => typed);
  const vocabulary = samples.flatMap((typed) => typed.split(' '));
  const piece = fc.oneof(
    fc.constantFrom(...vocabulary.filter((word) => !/remind/i.test(word))),
    fc.constantFrom(
      ...fixture('phrases')
        .map(([typed]) => typed)
        .filter((typed) => !/remind/i.test(typed)),
    ),
    fc.nat(2500).map(String),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  const wordsOf = (text) => (text.match(/[\p{L}\p{N}]+/gu) ?? []).sort();
  const property = fc.property(
    fc.constantFrom('', 'Remind me to '),
    fc.array(piece, { maxLength: 5 }),
    fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2029, 0) }),
    fc.boolean(),
    (request, pieces, now, isDayFirst) => {
      const typed = `${request}${pieces.join(' ')}`;
      const found = readDue(typed, { now, isDayFirst });
      if (found.outcome === 'nothing') return;
      for (const due of [found.due, found.other ?? found.due])
        expect(resolveDue(due, now)).toBeGreaterThan(now);
      if (found.outcome === 'offered') {
        expect(found.title).toBe(cleanText(typed));
        return;
      }
      const kept = `${found.title} ${found.phrase}`;
      expect([wordsOf(kept), wordsOf(request + kept)]).toContainEqual(
        wordsOf(cleanText(typed)),
      );
    },
  );
  fc.assert(property, { seed: 20270106, numRuns: 5000 });
});
