import { quickChoices, resolveDue } from '../../src/domain/due/dueTimes';
import { fixture, lines, reading, rows, stamp } from '../support/dueTexts';

function read(typed) {
  const { outcome, title, due } = reading(typed);
  return outcome === 'set' ? `${title} @ ${stamp(due)}` : outcome;
}

const list = (text) => lines(text).flatMap((line) => line.split(' · '));

const PHRASES = fixture('phrases');

test.each(PHRASES)('%s', (typed, expected) =>
  expect(read(typed)).toBe(expected),
);

test('a length counts from saving, and a date gone by is next year’s', () => {
  expect(reading('Stretch in 20m')).toMatchObject({
    phrase: 'in 20m',
    due: { inMs: 20 * 60_000 },
  });
  expect(reading('Birthday card 25 Dec').due).toEqual({
    at: new Date(2027, 11, 25, 9).getTime(),
  });
  expect(reading('Card 3 Jan').due).toEqual({
    at: new Date(2028, 0, 3, 9).getTime(),
  });
});

test.each(
  rows(`
  14:00 | Lift to town tomorrow at 6:15 | Lift to town @ 01-07 18:15 | 01-07 06:15
  14:00 | Pub friday at 8 | Pub @ 01-08 08:00 | 01-08 20:00
  14:00 | Pub friday at 8pm | Pub @ 01-08 20:00 | none
  04:00 | Leave at 6 | Leave @ 01-06 06:00 | 01-06 18:00
  07:00 | Send form today | Send form @ 01-06 09:00 | none
  20:30 | Take meds tonight | Take meds @ 01-06 22:00 | none
  23:40 | Take meds tonight | Take meds @ 01-06 23:59 | none
  23:40 | Laundry at 12:15 | Laundry @ 01-07 00:15 | 01-07 12:15
  00:10 | Bed tonight at 1 | Bed @ 01-06 01:00 | none
  03:10 | Call mum tomorrow at 5 | Call mum @ 01-06 17:00 | 01-07 17:00
  00:30 | Call the plumber tomorrow at 10am | Call the plumber @ 01-06 10:00 | 01-07 10:00
`),
)('at %s, %s', (clock, typed, expected, other) => {
  jest.setSystemTime(new Date(`2027-01-06T${clock}`));
  expect(read(typed)).toBe(expected);
  expect(stamp(reading(typed).other) ?? 'none').toBe(other);
});

test.each(
  rows(`
  Slides for Monday | 01-11 09:00
  Prepare Monday slides | 01-11 09:00
  Plan for March | 03-01 09:00
  Meeting 3/4 | 04-03 09:00
  Bins every Tuesday at 7pm | 01-12 19:00
  Move the 3pm call tomorrow | 01-07 15:00
  Call at 5pm EST | 01-06 17:00
  Dentist Fri 14 Jan | 01-14 09:00
  Call Sam today or tomorrow | 01-06 15:00
  Fix what broke on Tuesday | 01-12 09:00
  Read John 3:16 | 01-06 15:16
  Shop for Black Friday | 01-08 09:00
  Run 5k in 30 minutes | 01-06 14:30
  Set thermostat at 20 | 01-06 20:00
  Cap retries at 3 | 01-06 15:00
  Look at 3 | 01-06 15:00
  Run a mile in 8 minutes | 01-06 14:08
  Reply yesterday at 5 | 01-06 17:00
  Email the man we met on Friday | 01-08 09:00
  Chase the form I sent them on 2 Feb | 02-02 09:00
  Write up what we agreed Monday | 01-11 09:00
`),
)('"%s" is offered, with its title whole', (typed, expected) => {
  expect(reading(typed)).toMatchObject({ outcome: 'offered', title: typed });
  expect(stamp(reading(typed).due)).toBe(expected);
});

test.each(
  list(`
  Pay start of next month · Wed 20th collect glasses · Pay 3 days after Friday
  Pay Friday after next · Call tomorrow after 5 · Call tomorrow 1430 · Call Bob after 3 on friday
`),
)('"%s" is only half understood, so it is not set', (typed) =>
  expect(read(typed)).toBe('offered'),
);

test('a month on from the 31st ends with the shorter month', () => {
  jest.setSystemTime(new Date(2027, 0, 31, 14));
  expect(['Pay next month', 'Pay in 2 months'].map(read)).toEqual([
    'Pay @ 02-28 09:00',
    'Pay @ 03-31 09:00',
  ]);
});

test('an ambiguous date follows the locale', () =>
  expect(stamp(reading('Meeting 3/4', false).due)).toBe('03-04 09:00'));

test('a habit is told that reminders do not repeat', () =>
  expect(reading('Bins every Tuesday at 7pm').remark).toMatch(/do not repeat/));

test.each(
  list(`
  Sit in the sun · Call May · Fix sat nav · Move the monitor · Wait a second · Do it now
  Run for 20 minutes · Order a 5m cable · Read 1984 · Read chapters 3-5 · Release 2.10 · Add 1/2 cup
  Review notes from yesterday · tomorrow · tomorrow at 5pm
  Tidy up in a bit · Tea in 0 minutes · Sing at 25:00 · Call 0800 123 456
  Snacks at 7-Eleven · Tickets for Twelfth Night
`),
)('"%s" is all title, and says nothing', (typed) =>
  expect(reading(typed)).toEqual({ outcome: 'nothing', remark: null }),
);

test.each(
  rows(`
  Dentist today at 9am | that time has passed
  Invoice 2026-12-31 | that time has passed
  Dentist 30 Feb | there is no such day
  Dentist 2027-02-30 at 5pm | there is no such day
`),
)('"%s" says why no reminder is set', (typed, why) =>
  expect(reading(typed)).toEqual({
    outcome: 'nothing',
    remark: `No reminder set: ${why}.`,
  }),
);

test('text far too long for a title is not read', () =>
  expect(read(`${'word '.repeat(1000)}at 5pm`)).toBe('nothing'));

test.each(['Pacific/Pago_Pago', 'Pacific/Kiritimati', 'America/St_Johns'])(
  'every phrase reads the same in %s',
  (zone) => {
    globalThis.setTimeZone(zone);
    jest.setSystemTime(new Date(2027, 0, 6, 14));
    expect(PHRASES.map(([typed]) => read(typed))).toEqual(
      PHRASES.map(([, expected]) => expected),
    );
  },
);

describe('around daylight saving in London', () => {
  const instant = (typed, now) => {
    jest.setSystemTime(new Date(now));
    return new Date(resolveDue(reading(typed).due, Date.now()))
      .toISOString()
      .slice(5, 16);
  };

  test.each([
    [
      'a length is real time',
      'Meds in 2 hours',
      '2027-03-28T00:30Z',
      '03-28T02:30',
    ],
    [
      'even into the skipped hour',
      'Meds in 1 hour',
      '2027-03-28T00:30Z',
      '03-28T01:30',
    ],
    [
      'tomorrow keeps its clock time',
      'Meds tomorrow',
      '2027-03-27T12:00Z',
      '03-28T08:00',
    ],
    [
      'a skipped time moves forward',
      'Meds tomorrow 1:30am',
      '2027-03-27T12:00Z',
      '03-28T01:30',
    ],
    [
      'a repeated time is its first',
      'Meds at 1:30am',
      '2027-10-30T23:00Z',
      '10-31T00:30',
    ],
    [
      'or its second, once the first has gone',
      'Meds at 1:30am',
      '2027-10-31T01:10Z',
      '10-31T01:30',
    ],
  ])('%s', (_, typed, now, expected) =>
    expect(instant(typed, now)).toBe(expected),
  );

  test('"Tomorrow morning" is 09:00 after the change', () => {
    expect(quickChoices(Date.parse('2027-10-30T12:00Z')).at(-1).due).toEqual({
      at: Date.parse('2027-10-31T09:00Z'),
    });
  });
});
