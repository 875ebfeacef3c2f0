import { readDuePhrase } from '../../src/domain/due/duePhrases';
import { quickChoices, resolveDue } from '../../src/domain/due/dueTimes';
import { localStamp } from '../../src/domain/time/calendar';

function read(typed) {
  const found = readDuePhrase(typed, Date.now());
  return (
    found &&
    `${found.title} @ ${localStamp(resolveDue(found.due, Date.now())).slice(5, 16).replace('T', ' ')}`
  );
}

const lines = (text) => text.trim().split(/\s*\n\s*/);

// Now is Wednesday 6 January 2027, 14:00. The expected readings are model-labelled.
const PHRASES = lines(`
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
  Take 2 pills in 4 hours | Take 2 pills @ 01-06 18:00
  Invoice on monday next week | Invoice @ 01-11 09:00
  Invoice friday next week at 3pm | Invoice @ 01-15 15:00
  Invoice next week on friday | Invoice @ 01-15 09:00
  Invoice next week, tues 10am | Invoice @ 01-12 10:00
  Call Bob tomorrow at 7 in the evening | Call Bob @ 01-07 19:00
  Call Bob friday at 9 at night | Call Bob @ 01-08 21:00
  Call Bob tomorrow in the morning at 9 | Call Bob @ 01-07 09:00
  Call Bob in a couple of days at 5pm | Call Bob @ 01-08 17:00
  Call Bob weds at 1pm | Call Bob @ 01-13 13:00
  Pack for tomorrow's trip at 8 | Pack for tomorrow's trip @ 01-06 20:00
  Print the slides for Monday in 10 min | Print the slides for Monday @ 01-06 14:10
  Plan the week tomorrow | Plan the week @ 01-07 09:00
  Cancel that unused subscription on Friday | Cancel that unused subscription @ 01-08 09:00
  Tell Sam I said hi on Friday | Tell Sam I said hi @ 01-08 09:00
  Print 10 pages in 5 min | Print 10 pages @ 01-06 14:05
  Buy breakfast cereal at 5 | Buy breakfast cereal @ 01-06 17:00
  Wake the baby at 3 | Wake the baby @ 01-06 15:00
  Buy drinks tomorrow at 9 | Buy drinks @ 01-07 09:00
  Book dinner table tomorrow at 10 | Book dinner table @ 01-07 10:00
  Dinner with Sam tomorrow at 8 | Dinner with Sam @ 01-07 20:00
  Make breakfast at 7 | Make breakfast @ 01-07 07:00
  Call Bob at 7 in the evening on friday | Call Bob @ 01-08 19:00
  Move the 3pm call tomorrow | Move the 3pm call @ 01-07 09:00
  Look at 3 flats on Saturday | Look at 3 flats @ 01-09 09:00
  Run 5k at 6 | Run 5k @ 01-06 18:00
  Fix what broke tomorrow | Fix what broke @ 01-07 09:00
  Return the shoes I bought by friday | Return the shoes I bought @ 01-08 09:00
  Return the shoes I bought, friday | Return the shoes I bought @ 01-08 09:00
  Get the car fixed on Tuesday | Get the car fixed @ 01-12 09:00
  Buy what we need on Saturday | Buy what we need @ 01-09 09:00
`).map((line) => line.split(' | '));

const TITLES = lines(`
  Sit in the sun · Plan for March · Call May · Fix sat nav · Prepare Monday slides · Watch Saturday Night Live
  Order a 5m cable · Run for 20 minutes · Wait a second · Do it now · Review notes from yesterday · Read 1984
  Read chapters 3-5 · Release 2.10 · Add 1/2 cup · Meeting 3/4 · Dentist 30 Feb · tomorrow · tomorrow at 5pm
  Plan for tomorrow · Slides for Monday · Notes from Friday · Minutes of last Tuesday · Gym every Monday
  Shop for Black Friday · Watch Freaky Friday · Watch High Noon · Read John 3:16 · Increase dose by 5
  Set thermostat at 20 · Buy cable 5m · Meditate 10 min · Learn Rust in a day · Study for the SAT · Get wed
  Tidy up in a bit · Reply in a few minutes · Call mum today · Call mum today at 9am · Write up 3 Jan
  Invoice 2026-12-31 · Dentist 30 Feb at 5pm · Dentist 2027-02-30 · Meeting 3/4 at 5pm · Dentist on the 15th at 3pm
  Workshop 2pm - 4pm · Workshop 2-4pm · Move lunch to 1pm · Find the 9am · Sing at 25:00 · Party at 13pm
  Reply yesterday at 5 · Enjoy the evening · Plan date night · Say good morning · Call at 5pm EST · Tea in 0 minutes
  Prep for the meeting on Friday the 13th · Dentist Fri 14 Jan · Call Sam today or tomorrow · Look at 3 · Meds every day at 9
  Call Sam this weekend at 5 · Vet in March at 5pm · Swim Mondays at 7
  Run 5k in 30 minutes · Write 1,000 words in an hour · Fix what broke on Tuesday · Ask Sam what happened on Monday
  Email the man we met on Friday · Chase the form I sent them on 2 Feb · Write up what we agreed Monday
  Run a mile in 8 minutes · Row 2000m in 8 minutes · Do 50 squats in 5 minutes · Water plants every morning at 9
  Dentist a week on friday · Dentist a week tomorrow · Dentist on friday in 2 weeks · Dentist in 2 weeks on friday
  Call tomorrow lunchtime at 1 · Tomorrow call mum at 5 · Call mum friday about tickets at 5 · 31 Jan dentist at 5
  Call Bob in 2 months at 5pm · Call Bob next month on monday · Call Bob in a few days at 5
  Call Bob 5pm sharp tomorrow · Call Bob at half 5 tomorrow · Call Bob at 5ish tomorrow · Call Bob after 3 on friday
  Workshop 2-4pm tomorrow · Call Bob on sat about Rex at 10 · Call Bob on 3 Feb next week
`).flatMap((line) => line.split(' · '));

test.each(PHRASES)('%s', (typed, expected) =>
  expect(read(typed)).toBe(expected),
);

test.each(TITLES)('"%s" stays a title', (typed) =>
  expect(read(typed)).toBeNull(),
);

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
    return new Date(
      resolveDue(readDuePhrase(typed, Date.now()).due, Date.now()),
    )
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
