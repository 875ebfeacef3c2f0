import { fireEvent, screen } from '@testing-library/react-native';

import { HOUR, MINUTE } from '../../src/domain/time/durations';
import { createDevice } from '../support/device';
import {
  addForLater,
  andSettle,
  button,
  openApp,
  pass,
  press,
  start,
  switchTo,
  timer,
} from '../support/screens';

const flip = (name) =>
  andSettle(() => fireEvent.press(screen.getByRole('switch', { name })));

test('Stats counts the running task, describes its charts and rolls over at midnight', async () => {
  const device = await openApp();
  await start('Draft report');
  await press('Stats');
  await pass(device, 9 * HOUR);
  expect(screen.getByLabelText('Focus time: 9h')).toBeOnTheScreen();
  expect(
    screen.getByLabelText(/Focus rose from nothing at 14.00 to 9h/),
  ).toBeOnTheScreen();
  await pass(device, 90 * MINUTE);
  expect(screen.getByLabelText('Focus time: 30m')).toBeOnTheScreen();
  expect(screen.getByLabelText('Completion rate: —')).toBeOnTheScreen();
  await press('All time');
  expect(
    screen.getByLabelText(/Focus by day.*: 10h;.*: 30m/),
  ).toBeOnTheScreen();
});

test('each toggle acts at once on what is scheduled or showing', async () => {
  const device = await openApp();
  await start('Draft report');
  await switchTo('Call');
  await press('Backlog');
  await addForLater('Taxes tomorrow');
  await press('Settings');

  await flip('Return reminders');
  expect(device.pendingBodies()).toEqual(['Taxes']);
  await flip('Due reminders');
  await flip('Live activity');
  expect([device.pendingBodies(), device.activity.showing]).toEqual([[], null]);

  for (const name of ['Return reminders', 'Due reminders', 'Live activity'])
    await flip(name);
  expect(device.pendingBodies()).toEqual(['Draft report', 'Taxes']);
  expect(device.activity.showing.taskTitle).toBe('Call');
});

test('there is no live activity toggle where there is no live activity', async () => {
  const device = createDevice();
  device.services.liveActivity = null;
  await openApp(device);
  await press('Settings');
  expect(screen.getAllByRole('switch')).toHaveLength(2);
});

test('permission withdrawn and granted while the app runs is followed on return', async () => {
  const device = await openApp();
  await press('Backlog');
  await addForLater('Taxes tomorrow');
  await press('Settings');
  for (const [permission, status, pending] of [
    ['denied', 'Not allowed', []],
    ['granted', 'Allowed', ['Taxes']],
  ]) {
    device.reminders.permission = permission;
    await andSettle(() => globalThis.setAppState('active'));
    expect(screen.getByText(status)).toBeOnTheScreen();
    expect(device.pendingBodies()).toEqual(pending);
  }
});

test('a copy moves to another phone, with the running task paused and reminders armed', async () => {
  const old = await openApp();
  await start('Draft report');
  await pass(old, 5 * MINUTE);
  await press('Backlog');
  await addForLater('Taxes tomorrow');
  await press('Settings');
  await press('Save a copy');
  expect(old.task('Draft report').status).toBe('active');
  screen.unmount();
  await old.wait(HOUR);

  const next = await openApp();
  await start('Something else');
  await press('Settings');
  next.offerFile(old.savedFile);
  await press('Restore a copy');
  expect(
    screen.getByText(/replaces everything here \(1 task,.*copy’s 2 tasks/),
  ).toBeOnTheScreen();
  await press('Replace');
  await press('Focus');
  expect(timer()).toHaveTextContent('00:05:00');
  expect(button('Continue')).toBeOnTheScreen();
  expect(next.pendingBodies()).toEqual(['Taxes']);
});

test('a file over 500 MB is refused without being read', async () => {
  const device = await openApp();
  await press('Settings');
  device.fileToPick = {
    size: 501 * 1024 * 1024,
    read: jest.fn(),
    release: jest.fn(),
  };
  await press('Restore a copy');
  expect(
    screen.getByText(/over 500 MB.*Nothing was changed/),
  ).toBeOnTheScreen();
  expect(device.fileToPick.read).not.toHaveBeenCalled();
  expect(device.fileToPick.release).toHaveBeenCalled();
});

test('data from a newer version is explained', async () => {
  const device = createDevice();
  device.database.exec('PRAGMA user_version = 99');
  await openApp(device);
  expect(
    screen.getByText('Your data is from a newer version'),
  ).toBeOnTheScreen();
});
