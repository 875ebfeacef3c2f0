import { DAY, HOUR, SECOND } from '../../src/domain/time/durations';
import { createClock } from '../../src/services/clock/clock';
import { PHONE_HABITS } from '../../src/services/clock/jumps';
import { createInProcessReminders } from '../../src/services/reminders/inProcess';
import { settle } from '../support/device';

let show, takeDown, reminders;
beforeEach(() => {
  takeDown = jest.fn();
  show = jest.fn(async () => takeDown);
  reminders = createInProcessReminders(
    { clock: createClock(PHONE_HABITS), log: { caught: () => () => {} } },
    show,
    async () => 'granted',
  );
});
afterEach(() => reminders.cancel('due.1'));

test('one due in 60 days does not fire early', async () => {
  await reminders.scheduleDue('Taxes', Date.now() + 60 * DAY, 'due.1');
  jest.advanceTimersByTime(HOUR);
  globalThis.skipTime(60 * DAY - 2 * HOUR);
  jest.advanceTimersByTime(HOUR - 1);
  expect(show).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  expect(show).toHaveBeenCalledTimes(1);
});

test('one that came due during sleep fires soon after waking, once', async () => {
  await reminders.scheduleDue('Taxes', Date.now() + HOUR, 'due.1');
  jest.setSystemTime(Date.now() + 2 * HOUR);
  jest.advanceTimersByTime(15 * SECOND);
  expect(show).toHaveBeenCalledTimes(1);
  jest.advanceTimersByTime(2 * HOUR);
  expect(show).toHaveBeenCalledTimes(1);
});

test('scheduling again replaces, and cancelling takes a shown one down', async () => {
  await reminders.scheduleDue('Taxes', Date.now() + SECOND, 'due.1');
  await reminders.scheduleDue('Tax return', Date.now() + SECOND, 'due.1');
  jest.advanceTimersByTime(SECOND);
  expect(show.mock.calls.map(([{ body }]) => body)).toEqual(['Tax return']);
  await reminders.cancel('due.1');
  await settle();
  expect(takeDown).toHaveBeenCalled();
});
