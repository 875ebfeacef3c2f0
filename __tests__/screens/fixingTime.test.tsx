import { fireEvent, screen } from '@testing-library/react-native';

import { DAY, HOUR, MINUTE, SECOND } from '../../src/domain/time/durations';
import { PHONE_HABITS } from '../../src/services/clock/jumps';
import { DESKTOP_HABITS } from '../../src/services/clock/pageHabits';
import { createDevice } from '../support/device';
import {
  addForLater,
  andSettle,
  button,
  openApp,
  pass,
  press,
  quit,
  start,
  switchTo,
  timer,
} from '../support/screens';

const SINCE = /^Fix the time/;
const asks = (words) => screen.queryByText(words) !== null;
const pick = (label, date) =>
  andSettle(() =>
    fireEvent(screen.getByLabelText(label), 'valueChange', {}, date),
  );

let device;
async function startAt(time, habits = PHONE_HABITS) {
  jest.setSystemTime(new Date(time));
  device = await openApp(Object.assign(createDevice(), { habits }));
  await start('Draft report');
}
async function closedFor(ms, clockMovesBy = 0) {
  quit(device);
  await device.wait(ms);
  jest.setSystemTime(Date.now() + clockMovesBy);
  await openApp(device);
}
const moveClock = (ms) => andSettle(() => device.moveClock(ms));
async function expectToday(focus) {
  await press('Stats');
  expect(screen.getByLabelText(`Focus time: ${focus}`)).toBeOnTheScreen();
}

test('a fix sees a switch made since its sheet read the records', async () => {
  await startAt('2027-01-06T14:00');
  await closedFor(20 * MINUTE);
  const { id, startedAt } = device.state().workspace.session;
  const { actions } = device.runtime;
  await andSettle(() =>
    Promise.all([
      actions.readSurroundings({ sessionId: id }),
      actions.start('Call'),
      actions.fixSession(id, { startedAt: startedAt - 5 * MINUTE }),
    ]),
  );
  expect(device.task('Draft report')).toMatchObject({
    status: 'parked',
    accumulatedMs: 25 * MINUTE,
  });
});

test('a night left on is asked about, and can be dropped', async () => {
  await startAt('2027-01-06T23:00');
  await closedFor(9.5 * HOUR);
  expect(asks('Did you take a break?')).toBe(true);
  await press('I stopped earlier');
  await press('Stopped after 30 min');
  expect(asks('This becomes 30m. The timer pauses.')).toBe(true);
  await press('Save');
  expect([
    asks('Did you take a break?'),
    device.activity.showing.paused,
  ]).toEqual([false, true]);
  expect(timer()).toHaveTextContent('00:30:00');
  await expectToday('—');
});

describe('after 16 hours', () => {
  beforeEach(async () => {
    await startAt('2027-01-06T17:00');
    await switchTo('Call');
    await press('Resume Draft report');
    await closedFor(16 * HOUR);
  });

  test.each([
    ['Done', () => press('Done')],
    ['Pause', () => press('Pause')],
    ['Switch', () => switchTo('Mail')],
    ['Resume', () => press('Resume Call')],
    ['Done and Undo', () => press('Done').then(() => press('Undo'))],
  ])(
    '%s acts at once, and the question stays through a restart and a saved copy',
    async (_, act) => {
      await act();
      expect(device.task('Draft report').accumulatedMs).toBe(16 * HOUR);
      await closedFor(SECOND);
      expect(asks('Still on this?')).toBe(true);
      await andSettle(async () => {
        await device.act('saveCopy');
        device.offerFile(device.savedFile);
        await device.act('restoreCopy', await device.act('chooseCopy'));
      });
      await press('I stopped earlier');
      await press('Stopped after 1 hour');
      await press('Save');
      expect(
        Math.floor(device.task('Draft report').accumulatedMs / MINUTE),
      ).toBe(60);
      expect(asks('Still on this?')).toBe(false);
    },
  );

  test('Trim leaves 12 hours, paused, and can be undone', async () => {
    await press('Trim to 12h');
    expect(timer()).toHaveTextContent('12:00:00');
    expect([button('Continue'), asks('Still on this?')]).toEqual([
      expect.anything(),
      false,
    ]);
    await press('Undo');
    expect(timer()).toHaveTextContent('16:00:00');
  });

  test('Keep covers only the time so far', async () => {
    await press('Keep');
    await closedFor(3 * HOUR);
    expect(screen.queryByLabelText('Question')).toBeNull();
    await closedFor(81 * HOUR);
    expect(timer()).toHaveTextContent('100:00:00');
    expect(asks('Still on this?')).toBe(true);
  });

  test('the question about a finished task lapses after a week', async () => {
    await press('Done');
    await closedFor(7 * DAY);
    expect(asks('Still on this?')).toBe(false);
  });
});

describe('a switch pressed late', () => {
  beforeEach(async () => {
    await startAt('2027-01-06T14:00');
    await pass(device, 40 * MINUTE);
    await switchTo('Reply to landlord');
    await press(SINCE);
  });

  test('is backdated in three taps, for both tasks, the switch, the nudge and the live activity', async () => {
    await press('Started 15 min earlier');
    expect(
      asks(/This becomes 15m\. “Draft report” ends at 14.25, and has 25m\./),
    ).toBe(true);
    await press('Save');
    expect(timer()).toHaveTextContent('00:15:00');
    expect(device.rows('switches')[0].at).toBe(Date.now() - 15 * MINUTE);
    expect(device.activity.showing.startedAtEpoch).toBe(
      Date.now() - 15 * MINUTE,
    );
    expect(device.pendingBodies()).toEqual([]);
    await press('Later');
    expect(button('Edit Draft report')).toHaveTextContent(
      /parked 15m ago · 25m so far/,
    );
  });

  test('moved later, gives its time back to the task before', async () => {
    await pass(device, 10 * MINUTE);
    await press(/^Started: /);
    await pick('Started at', new Date('2027-01-06T14:45'));
    await press('Save');
    expect([
      device.task('Draft report').accumulatedMs,
      device.rows('switches')[0].at,
    ]).toEqual([45 * MINUTE, Date.now() - 5 * MINUTE]);
  });

  test.each([
    ['Started 1 hour earlier', /cover a whole stretch of “Draft report”/],
    ['Stopped 5 min ago', /stop it before it started/],
    [new Date('2027-01-06T18:00'), /hasn’t come yet/],
  ])('%s is explained, and cannot be saved', async (choice, why) => {
    if (typeof choice === 'string') await press(choice);
    else await press(/^Started: /).then(() => pick('Started at', choice));
    expect(asks(why)).toBe(true);
    expect(button('Save')).toBeDisabled();
  });

  test('removed, leaves the task paused at nothing', async () => {
    await pass(device, 10 * MINUTE);
    await press('Remove this time');
    expect(timer()).toHaveTextContent('00:00:00');
    await press('Undo');
    expect(timer()).toHaveTextContent('00:10:00');
  });
});

test('a start can be moved back over a task that was deleted', async () => {
  await startAt('2027-01-06T14:00');
  await pass(device, MINUTE);
  await press('Edit Draft report');
  await press('Delete');
  await start('Call');
  await press(SINCE);
  await press('Started 30 min earlier');
  await press('Save');
  expect(timer()).toHaveTextContent('00:30:00');
});

test.each([
  ['its steady clock stops', (ms) => device.moveClock(ms)],
  ['its steady clock runs on', (ms) => device.wait(ms)],
])('lunch with the laptop shut can be left out, where %s', async (_, sleep) => {
  await startAt('2027-01-06T12:00', DESKTOP_HABITS);
  await pass(device, 10 * MINUTE);
  await andSettle(() => sleep(2 * HOUR));
  await pass(device, SECOND);
  expect(asks(/asleep.* from 12.10 to 14.10/)).toBe(true);
  await press('Leave it out');
  await pass(device, 5 * SECOND);
  expect(timer()).toHaveTextContent(/^00:10:0[56]$/);
  expect(screen.queryByLabelText('Question')).toBeNull();
});

test('a phone in a pocket is not asleep', async () => {
  await startAt('2027-01-06T12:00');
  await andSettle(() => globalThis.setAppState('background'));
  await moveClock(2 * HOUR);
  await andSettle(() => globalThis.setAppState('active'));
  expect(timer()).toHaveTextContent('02:00:00');
  expect(screen.queryByLabelText('Question')).toBeNull();
});

describe.each([-HOUR, HOUR])('a clock wrong by %d ms', (ms) => {
  const move = { open: moveClock, closed: (by) => closedFor(0, by) };
  test.each([
    ['open', 'open'],
    ['open', 'closed'],
    ['closed', 'open'],
    ['closed', 'closed'],
  ])(
    'going wrong with the app %s and put right with it %s leaves ten minutes',
    async (goes, comes) => {
      await startAt('2027-01-06T14:00');
      await pass(device, 10 * MINUTE);
      await move[goes](ms);
      if (ms < 0) expect(timer()).toHaveTextContent('00:10:00');
      await move[comes](-ms);
      await pass(device, SECOND);
      expect(timer()).toHaveTextContent('00:10:01');
      expect(screen.queryByLabelText('Question')).toBeNull();
    },
  );
});

test.each(['Dismiss', 'In 15 min'])(
  'a reminder answered with %s under a fast clock still comes at its real time',
  async (answer) => {
    await startAt('2027-01-06T14:00');
    await press('Done');
    await press('Backlog');
    await addForLater('Taxes tomorrow at 9am');
    await moveClock(2 * DAY);
    await pass(device, SECOND);
    await press(answer);
    await moveClock(-2 * DAY);
    expect([...device.reminders.pending.values()]).toMatchObject([
      { fireAt: +new Date('2027-01-07T09:00') },
    ]);
    await pass(device, 19 * HOUR);
    expect(asks(/^Ready for this/)).toBe(true);
  },
);

test('a task finished by mistake is found the next day, and reopened with its time', async () => {
  await startAt('2027-01-06T14:00');
  await pass(device, 2 * HOUR);
  await press('Done');
  expect(asks('Finished “Draft report” in 2h')).toBe(true);
  await closedFor(20 * HOUR);
  await press('Stats');
  expect(button('Next day')).toBeDisabled();
  await press('Previous day');
  await press(/^Draft report, 2h, 14.00 to 16.00, done/);
  await press(SINCE);
  await press('Stopped 30 min earlier');
  await press('Save');
  await press('Reopen');
  await press('Focus');
  await press('Resume Draft report');
  expect(timer()).toHaveTextContent('01:30:00');
});

test.each([
  ['midnight', '2027-01-07T00:10Z', '15m'],
  ['the spring change', '2027-03-28T01:10Z', '1h 5m'],
  ['the autumn change', '2027-10-31T01:10Z', '1h 5m'],
])('an hour earlier is an hour across %s', async (_, time, today) => {
  await startAt(time);
  await pass(device, 5 * MINUTE);
  await press(SINCE);
  await press('Started 1 hour earlier');
  await press('Save');
  expect(timer()).toHaveTextContent('01:05:00');
  await expectToday(today);
});
