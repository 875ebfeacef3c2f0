import { screen } from '@testing-library/react-native';

import { MINUTE, SECOND } from '../../src/domain/time/durations';
import { createDevice } from '../support/device';
import {
  addForLater,
  andSettle,
  button,
  FOCUS_FIELD,
  heading,
  openApp,
  pass,
  press,
  quit,
  start,
  switchTo,
  timer,
  type,
} from '../support/screens';

async function switchAfterTwoMinutes(device?) {
  device = await openApp(device);
  await start('Draft report');
  await pass(device, 2 * MINUTE);
  await switchTo('Reply to landlord');
  return device;
}

test('check 1: start a task', async () => {
  const device = await openApp();
  await press('Stats');
  expect(screen.getByText('Start a task to see numbers.')).toBeOnTheScreen();
  await press('Focus');
  expect(button('Start')).toBeDisabled();

  await start('Draft report');
  expect(heading('Draft report')).toBeOnTheScreen();
  expect(timer()).toHaveTextContent('00:00:00');
  expect(screen.getByText(/^Nothing parked/)).toBeOnTheScreen();
  expect(device.services.lightTap).toHaveBeenCalledTimes(1);

  await press('Stats');
  expect(screen.getByText('Start a task to see numbers.')).toBeOnTheScreen();
  await press('Focus');
  await pass(device, SECOND);
  expect(timer()).toHaveTextContent('00:00:01');
});

test('check 2: switch', async () => {
  await switchAfterTwoMinutes();
  expect(heading('Reply to landlord')).toBeOnTheScreen();
  expect(timer()).toHaveTextContent('00:00:00');
  expect(button('Edit Draft report')).toHaveTextContent(
    /parked just now · 2m so far/,
  );
  await press('Stats');
  expect(screen.getByLabelText('Interruptions: 1')).toBeOnTheScreen();
});

test('check 3: the return reminder fires', async () => {
  const device = await switchAfterTwoMinutes();
  await andSettle(() => globalThis.setAppState('background'));
  await pass(device, 59 * SECOND);
  expect(device.reminders.sent).toEqual([]);
  await pass(device, SECOND);
  expect(device.reminders.sent).toMatchObject([
    { title: 'Go back to this?', body: 'Draft report' },
  ]);
  expect(device.rows('switches')[0].returnNotificationId).toBe(
    device.reminders.sent[0].id,
  );
});

test('check 4: resuming cancels the reminder', async () => {
  const device = await switchAfterTwoMinutes();
  await pass(device, 30 * SECOND);
  await press('Resume Draft report');
  expect(device.rows('switches')[0].returnedAt).toBe(Date.now());
  await pass(device, 5 * MINUTE);
  expect(device.reminders.sent).toEqual([]);
  expect(screen.queryByText('Go back to this?')).toBeNull();
});

test('check 5: Go back on the notification resumes, from a killed app and only once', async () => {
  const device = await switchAfterTwoMinutes();
  quit(device);
  await device.wait(MINUTE);
  const [{ id }] = device.reminders.sent;
  await device.reminders.answer(id, 'accept');

  await openApp(device);
  expect(heading('Draft report')).toBeOnTheScreen();
  expect(timer()).toHaveTextContent('00:02:00');
  expect(device.reminders.shown.size).toBe(0);

  await press('Resume Reply to landlord');
  await andSettle(() => device.reminders.answer(id, 'accept'));
  expect(heading('Reply to landlord')).toBeOnTheScreen();
});

test('check 6: a backlog task with a due reminder', async () => {
  const device = await openApp();
  await start('Draft report');
  const before = [device.task('Draft report'), device.rows('sessions')];
  await press('Backlog');
  await addForLater('Book dentist in 2 minutes');
  expect([device.task('Draft report'), device.rows('sessions')]).toEqual(
    before,
  );
  expect(button('Running: Draft report')).toBeOnTheScreen();

  await pass(device, 119 * SECOND);
  expect(device.reminders.sent).toEqual([]);
  await pass(device, SECOND);
  expect(device.reminders.sent).toMatchObject([
    { body: 'Book dentist', fireAt: Date.now() },
  ]);
  expect(device.reminders.shown.size).toBe(1);
  expect(device.task('Draft report').status).toBe('active');
});

test('check 7: deleting cancels the due reminder', async () => {
  const device = await openApp();
  await press('Backlog');
  await addForLater('Book dentist in 2 minutes');
  await press('Delete Book dentist');
  await andSettle(() => jest.advanceTimersByTime(4999));
  expect(button('Undo')).toBeOnTheScreen();
  await andSettle(() => jest.advanceTimersByTime(1));
  expect(screen.queryByText('Undo')).toBeNull();
  await pass(device, 5 * MINUTE);
  expect(device.reminders.sent).toEqual([]);
});

test('check 8: statistics', async () => {
  const device = await openApp();
  await start('Draft report');
  await pass(device, 4 * MINUTE);
  await switchTo('Reply to landlord');
  await pass(device, 6 * MINUTE);
  await press('Done');
  await press('Stats');
  for (const period of ['Today', 'All time']) {
    await press(period);
    for (const card of [
      'Focus time: 10m',
      'Tasks completed: 1',
      'Completion rate: 50%',
      'Average duration: 6m',
    ]) {
      expect(screen.getByLabelText(card)).toBeOnTheScreen();
    }
  }
});

test('check 9: relaunch mid-task', async () => {
  const device = await openApp();
  await start('Draft report');
  await pass(device, 10 * SECOND);
  quit(device);
  await device.wait(5 * MINUTE);
  await openApp(device);
  expect(timer()).toHaveTextContent('00:05:10');
});

test('check 10: notifications denied', async () => {
  const device = createDevice();
  Object.assign(device.reminders, {
    permission: 'undetermined',
    answerWhenAsked: 'denied',
  });
  await switchAfterTwoMinutes(device);
  expect(heading('Reply to landlord')).toBeOnTheScreen();
  expect(device.rows('switches')[0].returnNotificationId).toBeNull();

  await pass(device, MINUTE);
  expect(screen.getByText('Go back to this?')).toBeOnTheScreen();
  await press('Reminders are off');
  expect(screen.getByText('Not allowed')).toBeOnTheScreen();
  await press('System settings');
  expect(device.reminders.openSystemSettings).toHaveBeenCalled();
  await press('Go back');
  expect(heading('Draft report')).toBeOnTheScreen();
});

test('check 12: delete all data', async () => {
  const device = await switchAfterTwoMinutes();
  await press('Backlog');
  await addForLater('Book dentist tomorrow');
  await type('Add something for later', 'Half a thought');
  await press('Settings');
  await press('Delete all data');
  expect(button('Delete all data')).toBeDisabled();
  await type('Type “delete” to confirm', 'DeLete ');
  await press('Delete all data');

  expect(await device.reminders.heldIds()).toEqual([]);
  expect(device.activity.showing).toBeNull();
  await press('Focus');
  expect(screen.getByLabelText(FOCUS_FIELD)).toHaveDisplayValue('');
  expect(screen.queryByText(/^Parked/)).toBeNull();
  await press('Backlog');
  expect(screen.getByLabelText('Add something for later')).toHaveDisplayValue(
    '',
  );
  expect(
    screen.getByText('Nothing queued. Add something for later.'),
  ).toBeOnTheScreen();
  await press('Stats');
  expect(screen.getByLabelText('Focus time: —')).toBeOnTheScreen();
});
