import { fireEvent, screen } from '@testing-library/react-native';

import { HOUR, MINUTE } from '../../src/domain/time/durations';
import {
  addForLater,
  andSettle,
  BACKLOG_FIELD,
  button,
  FOCUS_FIELD,
  heading,
  openApp,
  pass,
  press,
  quit,
  start,
  switchTo,
  type,
} from '../support/screens';

const SWITCH_FIELD = 'What came up?';
const NOTE_FIELD = 'Where did you leave off? (optional)';
const shows = (words) => screen.queryByText(words) !== null;
const at = (time) => +new Date(`2027-01-${time}Z`);
const picker = () => screen.getByLabelText('Due date and time');
const backlog = () =>
  device.state().workspace.backlog.map(({ title, dueAt }) => [title, dueAt]);

let device;
beforeEach(async () => {
  device = await openApp();
  await start('Draft report');
});

async function saveForLater(text) {
  await press('Switch');
  await type(SWITCH_FIELD, text);
  await press('Save for later instead');
}

test('the Switch sheet shows the chip and saves the reminder, but starts with every word', async () => {
  await press('Switch');
  await type(SWITCH_FIELD, 'Call mum at 5');
  expect(shows(/^Today 17.00$/)).toBe(true);
  await press('Save for later instead');
  expect(backlog()).toEqual([['Call mum', at('06T17:00')]]);
  await switchTo('Bins at 6');
  expect(heading('Bins at 6')).toBeOnTheScreen();
});

test('a time given to the current task is promised only for once it is parked', async () => {
  await saveForLater('Draft report at 5');
  expect(shows(/set for Today 17.00 if you switch away/)).toBe(true);
  await switchTo('Call');
  expect([...device.reminders.pending.values()]).toContainEqual(
    expect.objectContaining({ body: 'Draft report', fireAt: at('06T17:00') }),
  );
});

test('no field makes a twin of a running, parked or backlog task', async () => {
  await switchTo('Call');
  await saveForLater('Taxes');
  for (const [name, place] of [
    ['call', 'your current task'],
    ['DRAFT REPORT', 'parked'],
    ['taxes', 'in your backlog'],
  ]) {
    await saveForLater(name);
    expect(shows(new RegExp(`is already ${place}\\.`))).toBe(true);
  }
  await press('Backlog');
  await type(BACKLOG_FIELD, 'taxes at 5');
  expect(shows(/so that one gets this time/)).toBe(true);
  for (const text of ['taxes at 5', 'Taxes at 5pm', 'Post'])
    await addForLater(text);
  await press('Edit Post');
  await type('Title', 'Draft report');
  await press('Save');
  expect(shows(/is already parked. Give this one another name/)).toBe(true);
  await press('Cancel');
  await addForLater('Taxes at 9pm');
  expect(backlog()).toEqual([
    ['Taxes', at('06T17:00')],
    ['Taxes', at('06T21:00')],
    ['Post', null],
  ]);
});

test('a time typed into Task edit moves the reminder, and one already in the name does not', async () => {
  await press('Backlog');
  await addForLater('Call mum at 5');
  await press('Edit Call mum');
  await type('Title', 'Call mum at 6pm');
  expect(shows(/^Today 18.00$/)).toBe(true);
  await press('Save');
  await andSettle(() => device.add('Notes from the 9am'));
  await andSettle(() => device.add('Bins at 6'));
  await press('Edit Bins at 6');
  await type('Title', 'Green bins at 6');
  await press('Save');
  expect(backlog()).toEqual([
    ['Call mum', at('06T18:00')],
    ['Notes from the 9am', null],
    ['Green bins at 6', null],
  ]);
});

describe('in the Backlog field', () => {
  beforeEach(() => press('Backlog'));

  test('a picked time takes the typed one’s place, and later words move the picker', async () => {
    await type(BACKLOG_FIELD, 'Call mum at 5');
    await press('Pick a time');
    await andSettle(() =>
      fireEvent(picker(), 'valueChange', {}, new Date(at('06T18:30'))),
    );
    await press('Add');
    expect(backlog()).toEqual([['Call mum', at('06T18:30')]]);

    await type(BACKLOG_FIELD, 'Swim');
    await press('Pick a time');
    await type(BACKLOG_FIELD, 'Swim on Saturday');
    expect(+new Date(picker().props.date)).toBe(at('09T09:00'));
  });

  test('a doubtful time and the other half of the day are each one tap away', async () => {
    await type(BACKLOG_FIELD, 'Slides for Monday');
    await press(/^Remind me Mon/);
    await press('Add');
    await type(BACKLOG_FIELD, 'Pub friday at 8');
    await press(/^20.00 instead/);
    await press('Add');
    expect(backlog()).toEqual([
      ['Pub', at('08T20:00')],
      ['Slides for Monday', at('11T09:00')],
    ]);
    await type(BACKLOG_FIELD, 'Dentist 30 Feb');
    expect(shows(/^No reminder set/)).toBe(true);
  });

  test('"tomorrow" left past midnight is the day that the chip showed', async () => {
    await type(BACKLOG_FIELD, 'Plumber tomorrow at 10am');
    quit(device);
    await device.wait(11 * HOUR);
    await openApp(device);
    await press('Backlog');
    await addForLater('The plumber tomorrow at 10am');
    expect(backlog()).toEqual([['The plumber', at('07T10:00')]]);
  });

  test('a thought whose save never ended is back in the field', async () => {
    const { query } = device.sql;
    device.sql.query = () => new Promise(() => {});
    await addForLater('Call mum at 5');
    expect(screen.getByLabelText(BACKLOG_FIELD)).toHaveDisplayValue('');
    quit(device);
    device.sql.query = query;
    device.database.exec('ROLLBACK');
    await openApp(device);
    await press('Backlog');
    expect(screen.getByLabelText(BACKLOG_FIELD)).toHaveDisplayValue(
      'Call mum at 5',
    );
  });

  test.each(['\n', '\r\n', '\r', '\u2028'])(
    'a list with %j line ends is added at once, and undone at once',
    async (end) => {
      await addForLater('Pay rent');
      const long = 'x'.repeat(130);
      await type(
        BACKLOG_FIELD,
        [
          '- [ ] Buy stamps',
          '',
          '2) Ring the vet tomorrow at 10am',
          '•\t1.5 kg flour',
          '☐ pay rent',
          long,
          '',
        ].join(end),
      );
      expect([
        shows('Already in your backlog'),
        shows("That's 10 characters too long."),
      ]).toEqual([true, true]);
      await press('Add 3 tasks');
      expect(backlog()).toEqual([
        ['Ring the vet', at('07T10:00')],
        ['Pay rent', null],
        ['Buy stamps', null],
        ['1.5 kg flour', null],
      ]);
      await press('Undo');
      expect(backlog()).toEqual([['Pay rent', null]]);
      await press('Edit this line');
      expect(screen.getByLabelText(BACKLOG_FIELD)).toHaveDisplayValue(long);
    },
  );

  test('a list can be one task, and one of over 200 lines is refused', async () => {
    await type(BACKLOG_FIELD, 'line\n'.repeat(201));
    expect(shows(/more than 200 lines/)).toBe(true);
    await type(BACKLOG_FIELD, 'Write to\nthe council');
    await press('As one task');
    await press('Add');
    expect(backlog()).toEqual([['Write to the council', null]]);
  });
});

test('starting a name leaves tomorrow’s task of that name alone, and says so', async () => {
  await saveForLater('Take meds tomorrow at 8am');
  await press('Switch');
  await type(SWITCH_FIELD, 'Take meds');
  expect([
    shows(/This starts a new one/),
    button(/^Take meds, Tomorrow/),
  ]).toEqual([true, expect.anything()]);
  await press('Park and start');
  expect(backlog()).toEqual([['Take meds', at('07T08:00')]]);
});

test('search ignores hyphens and apostrophes, and a near twin is pointed out', async () => {
  for (const title of [
    'Mum’s birthday',
    'E-mail Sam',
    'Follow-up call',
    'Café order',
  ])
    await andSettle(() => device.add(title));
  await press('Switch');
  for (const [typed, found] of [
    ['mums', /^Mum’s/],
    ['email', /^E-mail/],
    ['followup', /^Follow-up/],
    ['up call', /^Follow-up/],
  ]) {
    await type(SWITCH_FIELD, typed);
    expect([shows('1 suggestion'), button(found)]).toEqual([
      true,
      expect.anything(),
    ]);
  }
  await type(SWITCH_FIELD, 'cafe order');
  expect(shows(/“Café order” is already in your backlog/)).toBe(true);
});

test('the Switch sheet keeps its text and note to itself', async () => {
  await press('Switch');
  await type(SWITCH_FIELD, 'Call');
  await type(NOTE_FIELD, 'Page two');
  await andSettle(() =>
    fireEvent.press(
      screen.getByTestId('scrim', { includeHiddenElements: true }),
    ),
  );
  await pass(device, MINUTE);
  await press('Done');
  expect(screen.getByLabelText(FOCUS_FIELD)).toHaveDisplayValue('');
  await press('Undo');
  await press('Switch');
  expect(screen.getByLabelText(SWITCH_FIELD)).toHaveDisplayValue('Call');
  expect(screen.getByLabelText(NOTE_FIELD)).toHaveDisplayValue('Page two');
});

test('what the first release left half-typed is still there', async () => {
  quit(device);
  const state = {
    task: '',
    note: null,
    backlog: 'Stretch',
    backlogDue: { inMs: HOUR },
    declinedPhrase: null,
    hadCurrentTask: true,
  };
  device.services.draftStorage.setItem(
    'drafts',
    JSON.stringify({ state, version: 0 }),
  );
  await openApp(device);
  await press('Backlog');
  await press('Add');
  expect(backlog()).toEqual([['Stretch', at('06T15:00')]]);
});
