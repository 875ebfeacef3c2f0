import * as fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { quickChoices, resolveDue } from '../../src/domain/due/dueTimes';
import { readDue } from '../../src/domain/due/readDue';
import { localStamp } from '../../src/domain/time/calendar';
import { cleanText } from '../../src/domain/titles/titles';

const reading = (typed, isDayFirst = true) =>
  readDue(typed, { now: Date.now(), isDayFirst });
const stamp = (due) =>
  due && localStamp(resolveDue(due, Date.now())).slice(5, 16).replace('T', ' ');

function read(typed) {
  const { outcome, title, due } = reading(typed);
  return outcome === 'set' ? `${title} @ ${stamp(due)}` : outcome;
}

const lines = (text) => text.trim().split(/\s*\n\s*/);
const rows = (text) => lines(text).map((line) => line.split(' | '));
const list = (text) => lines(text).flatMap((line) => line.split(' · '));

// Now is Wednesday 6 January 2027, 14:00. The expected readings are model-labelled.
const PHRASES = rows(`
  Book dentist in 2 minutes | Book dentist @ 01-06 14:02
  Stretch in 20m | Stretch @ 01-06 14:20
  Stretch in half an hour | Stretch @ 01-06 14:30
  Call mum at 5 | Call mum @ 01-06 17:00
  Call mum at 17:30 | Call mum @ 01-06 17:30
  Email Sam at 5.30pm | Email Sam @ 01-06 17:30
  Standup 9am | Standup @ 01-07 09:00
  Call the bank TOMORROW 3 PM | Call the bank @ 01-07 15:00
  Laundry tmrw | Laundry @ 01-07 09:00
  Bins tonight | Bins @ 01-06 20:00
  Pay rent by friday | Pay rent @ 01-08 09:00
  Pay rent fri 9am. | Pay rent @ 01-08 09:00
  Taxes on 31 Jan | Taxes @ 01-31 09:00
  Taxes 2027-01-31 10:00 | Taxes @ 01-31 10:00
  Prepare Monday slides tomorrow | Prepare Monday slides @ 01-07 09:00
  Check the oven in an hour | Check the oven @ 01-06 15:00
  Move the car in 1h30m | Move the car @ 01-06 15:30
  Move the car in 1h 30 | Move the car @ 01-06 15:30
  Move the car in 1.5 hours | Move the car @ 01-06 15:30
  Bread in 2 hours and 15 mins | Bread @ 01-06 16:15
  Bread in an hour and a half | Bread @ 01-06 15:30
  Tea in five minutes | Tea @ 01-06 14:05
  Tea in twenty minutes | Tea @ 01-06 14:20
  Tea in about 10 min! | Tea @ 01-06 14:10
  Chase Ana in a couple of hours | Chase Ana @ 01-06 16:00
  Chase the refund in 3 days | Chase the refund @ 01-09 09:00
  Chase the refund in 2 weeks at 4pm | Chase the refund @ 01-20 16:00
  Haircut next week | Haircut @ 01-13 09:00
  Haircut next friday | Haircut @ 01-15 09:00
  Haircut on wednesday | Haircut @ 01-13 09:00
  Haircut wednesday 5pm | Haircut @ 01-06 17:00
  Haircut on sat | Haircut @ 01-09 09:00
  Gym thurs at 7am | Gym @ 01-07 07:00
  Gym tues evening | Gym @ 01-12 18:00
  Meds at 9 | Meds @ 01-06 21:00
  Meds tomorrow at 9 | Meds @ 01-07 09:00
  Meds at 8 tomorrow night | Meds @ 01-07 20:00
  Meds at 6 in the morning | Meds @ 01-07 06:00
  Meds tonight at 9:30 | Meds @ 01-06 21:30
  Meds at 06:15 | Meds @ 01-07 06:15
  Lunch at noon | Lunch @ 01-07 12:00
  Lunch tomorrow at 12 | Lunch @ 01-07 12:00
  Submit essay by midnight | Submit essay @ 01-07 00:00
  Call Dad at five o'clock | Call Dad @ 01-06 17:00
  Call Dad @ 4 p.m. | Call Dad @ 01-06 16:00
  Call Dad, tomorrow morning | Call Dad @ 01-07 09:00
  Call Dad - this evening | Call Dad @ 01-06 18:00
  Call Dad 3pm tomorrow | Call Dad @ 01-07 15:00
  Call Dad later today at 4 | Call Dad @ 01-06 16:00
  Post the card the day after tomorrow | Post the card @ 01-08 09:00
  Put the washing on tomorrow | Put the washing on @ 01-07 09:00
  Stop by tomorrow | Stop by @ 01-07 09:00
  Check in at 3 | Check in @ 01-06 15:00
  Essay due Feb 2nd | Essay @ 02-02 09:00
  Essay on the 2nd of February at 10.30 | Essay @ 02-02 10:30
  Dentist Fri 15 Jan, 2:15pm | Dentist @ 01-15 14:15
  Read chapters 3-5 tonight | Read chapters 3-5 @ 01-06 20:00
  Ship release 2.10 tomorrow | Ship release 2.10 @ 01-07 09:00
  Review option A tomorrow | Review option A @ 01-07 09:00
  Sit in the sun tomorrow | Sit in the sun @ 01-07 09:00
  Fix this tomorrow | Fix this @ 01-07 09:00
  Find out where the meter is at 5pm | Find out where the meter is @ 01-06 17:00
  買い物 tomorrow | 買い物 @ 01-07 09:00
  Call May at 5 | Call May @ 01-06 17:00
  Wake up tomorrow at 6 | Wake up @ 01-07 06:00
  Dinner tomorrow at 8 | Dinner @ 01-07 20:00
  Call bank tomorrow 3pm please | Call bank @ 01-07 15:00
  Stretch in an hour or so | Stretch @ 01-06 15:00
  Invoice on monday next week | Invoice @ 01-11 09:00
  Invoice friday next week at 3pm | Invoice @ 01-15 15:00
  Invoice next week on friday | Invoice @ 01-15 09:00
  Invoice next week, tues 10am | Invoice @ 01-12 10:00
  Call Bob tomorrow at 7 in the evening | Call Bob @ 01-07 19:00
  Call Bob friday at 9 at night | Call Bob @ 01-08 21:00
  Call Bob tomorrow in the morning at 9 | Call Bob @ 01-07 09:00
  Call Bob in a couple of days at 5pm | Call Bob @ 01-08 17:00
  Call Bob weds at 1pm | Call Bob @ 01-13 13:00
  Print the slides for Monday in 10 min | Print the slides for Monday @ 01-06 14:10
  Plan the week tomorrow | Plan the week @ 01-07 09:00
  Cancel that unused subscription on Friday | Cancel that unused subscription @ 01-08 09:00
  Tell Sam I said hi on Friday | Tell Sam I said hi @ 01-08 09:00
  Take 2 pills in 4 hours | Take 2 pills @ 01-06 18:00
  Print 10 pages in 5 min | Print 10 pages @ 01-06 14:05
  Move the car in 1h30 | Move the car @ 01-06 15:30
  Buy breakfast cereal at 5 | Buy breakfast cereal @ 01-06 17:00
  Wake the baby at 3 | Wake the baby @ 01-06 15:00
  Buy drinks tomorrow at 9 | Buy drinks @ 01-07 09:00
  Book dinner table tomorrow at 10 | Book dinner table @ 01-07 10:00
  Dinner with Sam tomorrow at 8 | Dinner with Sam @ 01-07 20:00
  Make breakfast at 7 | Make breakfast @ 01-07 07:00
  Call Bob at 7 in the evening on friday | Call Bob @ 01-08 19:00
  Look at 3 flats on Saturday | Look at 3 flats @ 01-09 09:00
  Run 5k at 6 | Run 5k @ 01-06 18:00
  Fix what broke tomorrow | Fix what broke @ 01-07 09:00
  Return the shoes I bought by friday | Return the shoes I bought @ 01-08 09:00
  Return the shoes I bought, friday | Return the shoes I bought @ 01-08 09:00
  Get the car fixed on Tuesday | Get the car fixed @ 01-12 09:00
  Buy what we need on Saturday | Buy what we need @ 01-09 09:00
  Call mum at 17 | Call mum @ 01-06 17:00
  Call mum 17:30 | Call mum @ 01-06 17:30
  Call mum at 5.30pm | Call mum @ 01-06 17:30
  Call mum at half past 5 | Call mum @ 01-06 17:30
  Call mum at 17h30 | Call mum @ 01-06 17:30
  Standup at 09:30 | Standup @ 01-07 09:30
  Send form today | Send form @ 01-06 15:00
  Send deck by eod | Send deck @ 01-06 17:00
  Pay rent this weekend | Pay rent @ 01-09 09:00
  Taxes on the 27th | Taxes @ 01-27 09:00
  Taxes end of month | Taxes @ 01-31 09:00
  Taxes next month | Taxes @ 02-06 09:00
  Taxes in 2 months | Taxes @ 03-06 09:00
  Taxes 25/9 | Taxes @ 09-25 09:00
  Birthday card 25 Dec | Birthday card @ 12-25 09:00
  Tomorrow call the vet | call the vet @ 01-07 09:00
  5pm take out bins | take out bins @ 01-06 17:00
  On Friday at noon collect the parcel | collect the parcel @ 01-08 12:00
  Lunch on 4 Feb at the café at 1pm | Lunch at the café @ 02-04 13:00
  Book the dentist for Friday at 3 | Book the dentist @ 01-08 15:00
  Remind me to water the ferns in 1 hour | water the ferns @ 01-06 15:00
  Remind me at 4 to water the ferns | water the ferns @ 01-06 16:00
  Set a reminder for 5pm to call Jo | call Jo @ 01-06 17:00
  Dinner party friday at 8 | Dinner party @ 01-08 20:00
  Dentist a week on friday | Dentist @ 01-15 09:00
  Dentist on friday in 2 weeks | Dentist @ 01-22 09:00
  Standup tomorrow 9.30 | Standup @ 01-07 09:30
  Call at quarter to 12pm | Call @ 01-07 11:45
  Workshop 2-4pm tomorrow | Workshop @ 01-07 14:00
`);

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
`),
)('"%s" is offered, with its title whole', (typed, expected) => {
  expect(reading(typed)).toMatchObject({ outcome: 'offered', title: typed });
  expect(stamp(reading(typed).due)).toBe(expected);
});

test.each(
  list(`
  Pay end of next month · Pay end of next week · Pay 3 days after Friday
  Pay Friday after next · Call tomorrow after 5 · Call tomorrow 1430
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
  Tidy up in a bit · Tea in 0 minutes · Sing at 25:00 · Look at 3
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

const fixture = (name) =>
  rows(
    readFileSync(join(__dirname, `../fixtures/due/${name}.txt`), 'utf8'),
  ).filter(([text]) => !text.startsWith('#'));

describe.each(['', 'fresh-', 'blind-'])(
  'the %smodel-labelled texts',
  (batch) => {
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
      const timed = titles.filter(
        ([typed]) => reading(typed).outcome === 'set',
      );
      expect(timed.length / titles.length).toBeLessThanOrEqual(1 / 200);
    });
  },
);

test('it never throws, never gives a past time and loses no word', () => {
  const samples = fixture('reminders').map(([typed]) => typed);
  const vocabulary = samples.flatMap((typed) => typed.split(' '));
  const piece = fc.oneof(
    fc.constantFrom(...vocabulary.filter((word) => !/remind/i.test(word))),
    fc.constantFrom(
      ...PHRASES.map(([typed]) => typed).filter(
        (typed) => !/remind/i.test(typed),
      ),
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
