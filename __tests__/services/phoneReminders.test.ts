import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

import { createPhoneReminders } from '../../src/services/reminders/phone';
import { settle } from '../support/device';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('../../src/services/reminders/whileClosed', () =>
  jest.requireActual('../../src/services/reminders/whileClosed.android'),
);
jest.mock('expo-notifications', () => {
  const calls =
    `getNotificationChannelAsync setNotificationHandler setNotificationChannelAsync setNotificationCategoryAsync getPermissionsAsync
    requestPermissionsAsync scheduleNotificationAsync cancelScheduledNotificationAsync dismissNotificationAsync
    getAllScheduledNotificationsAsync getPresentedNotificationsAsync addNotificationResponseReceivedListener
    getLastNotificationResponse clearLastNotificationResponse registerTaskAsync`.split(
      /\s+/,
    );
  return {
    ...Object.fromEntries(calls.map((name) => [name, jest.fn()])),
    ...jest.requireActual('expo-notifications/build/Notifications.types'),
    ...jest.requireActual(
      'expo-notifications/build/NotificationChannelManager.types',
    ),
  };
});

const response = (identifier, actionIdentifier) => ({
  actionIdentifier,
  notification: { request: { identifier } },
});

let reminders;
beforeEach(() => {
  Object.values(Notifications)
    .filter(jest.isMockFunction)
    .forEach((call) => call.mockReset());
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.registerTaskAsync.mockResolvedValue(null);
  reminders = createPhoneReminders();
});

test('a nudge has its words, its actions and a time that is never early', async () => {
  expect(
    await reminders.scheduleReturn(
      'Draft report',
      60_001,
      'return.1',
      'Page two',
    ),
  ).toBe('return.1');
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'return.1',
    content: {
      title: 'Go back to this?',
      body: 'Draft report',
      subtitle: 'Page two',
      categoryIdentifier: 'return',
      sound: true,
    },
    trigger: { type: 'date', date: 61_000, channelId: 'reminders' },
  });
  const buttons = Notifications.setNotificationCategoryAsync.mock.calls.map(
    ([id, actions]) => [
      id,
      ...actions.map(({ buttonTitle, options }) => [
        buttonTitle,
        options.opensAppToForeground,
      ]),
    ],
  );
  expect(buttons).toEqual([
    ['return', ['Go back', true], ['Later', false]],
    ['due', ['Start now', true], ['Later', false]],
  ]);
});

test('reminders show while the app is open', async () => {
  const [{ handleNotification }] =
    Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test.each([
  [{ granted: false, status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ granted: false, status: 'denied', canAskAgain: false }, 'denied'],
])('%j is %s, and nothing is scheduled', async (answer, permission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(answer);
  expect(await reminders.permissionStatus()).toBe(permission);
  expect(await reminders.scheduleDue('Taxes', 1, 'due.1')).toBeNull();
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('a refusal on Android is still a refusal at the next launch', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({
    granted: false,
    canAskAgain: true,
  });
  Notifications.getNotificationChannelAsync.mockResolvedValue({
    id: 'reminders',
  });
  expect(await reminders.permissionStatus()).toBe('denied');
});

test('the channel exists before permission is asked', async () => {
  await reminders.requestPermission();
  const order = (call) => call.mock.invocationCallOrder[0];
  expect(order(Notifications.setNotificationChannelAsync)).toBeLessThan(
    order(Notifications.requestPermissionsAsync),
  );
});

test('pending and delivered reminders are both held, and both cancelled', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: 'due.1' },
  ]);
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([
    { request: { identifier: 'return.1' } },
  ]);
  expect(await reminders.heldIds()).toEqual(['due.1', 'return.1']);
  await reminders.cancel('due.1');
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(
    'due.1',
  );
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('due.1');
});

test('the answer that launched the app is reported, then cleared', async () => {
  Notifications.getLastNotificationResponse.mockReturnValue(
    response('return.1', 'accept'),
  );
  const listener = jest.fn();
  reminders.onAnswer(listener);
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](
    response('due.1', 'expo.modules.notifications.actions.DEFAULT'),
  );
  await settle();
  expect(listener.mock.calls).toEqual([
    ['return.1', 'accept'],
    ['due.1', 'open'],
  ]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('on Android, Later dismisses the notification with the app closed', async () => {
  const listener = jest.fn();
  reminders.onAnswer(listener);
  const [name, task] = defineTask.mock.lastCall;
  await task({ data: response('return.1', 'later') });
  expect(Notifications.registerTaskAsync).toHaveBeenCalledWith(name);
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith(
    'return.1',
  );
  expect(listener).toHaveBeenCalledWith('return.1', 'later');
});
