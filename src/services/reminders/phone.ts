import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import { listenWhileClosed } from './whileClosed';
import { REMINDER_WORDS, schedulers, type Notice } from './notice';
import type { Answer, AnswerListener, Permission, Reminders } from './types';

const CHANNEL_ID = 'reminders';

async function register(): Promise<void> {
  // Android asks for permission only once a channel exists.
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
  for (const [kind, words] of Object.entries(REMINDER_WORDS)) {
    await Notifications.setNotificationCategoryAsync(kind, [
      {
        identifier: 'accept',
        buttonTitle: words.accept,
        options: { opensAppToForeground: true },
      },
      {
        identifier: 'later',
        buttonTitle: words.later,
        options: { opensAppToForeground: false },
      },
    ]);
  }
}

async function permissionStatus(): Promise<Permission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  // Android answers the same before asking as after a refusal. Our channel exists only once we have asked or scheduled.
  const hasBeenNeeded =
    await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return canAskAgain && !hasBeenNeeded ? 'undetermined' : 'denied';
}

function answerOf({
  actionIdentifier,
}: Notifications.NotificationResponse): Answer {
  return actionIdentifier === 'accept' || actionIdentifier === 'later'
    ? actionIdentifier
    : 'open';
}

function onAnswer(listener: AnswerListener): () => void {
  async function report(
    response: Notifications.NotificationResponse,
  ): Promise<void> {
    const id = response.notification.request.identifier;
    // Left in place, it would be reported again at the next launch.
    Notifications.clearLastNotificationResponse();
    // Android's action buttons leave their notification showing.
    await Promise.allSettled([
      Notifications.dismissNotificationAsync(id),
      listener(id, answerOf(response)),
    ]);
  }
  const subscription =
    Notifications.addNotificationResponseReceivedListener(report);
  listenWhileClosed(report);
  const launching = Notifications.getLastNotificationResponse();
  if (launching) void report(launching);
  return () => subscription.remove();
}

export function createPhoneReminders(): Reminders {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  let isRegistered = false;
  async function ensureRegistered(): Promise<void> {
    if (!isRegistered) await register();
    isRegistered = true;
  }

  async function schedule({
    id,
    kind,
    fireAt,
    title,
    body,
    note,
  }: Notice): Promise<void> {
    await ensureRegistered();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        ...(note && { subtitle: note }),
        categoryIdentifier: kind,
        sound: true,
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        // iOS drops the milliseconds, and would otherwise fire before the app thinks it is time.
        date: Math.ceil(fireAt / 1000) * 1000,
        channelId: CHANNEL_ID,
      },
    });
  }

  return {
    ...schedulers(permissionStatus, schedule),
    async cancel(id) {
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.dismissNotificationAsync(id);
    },
    async heldIds() {
      const pending = await Notifications.getAllScheduledNotificationsAsync();
      const shown = await Notifications.getPresentedNotificationsAsync();
      return [...pending, ...shown.map(({ request }) => request)].map(
        ({ identifier }) => identifier,
      );
    },
    async requestPermission() {
      await ensureRegistered();
      await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
    },
    onAnswer,
    openSystemSettings: () => Linking.openSettings(),
  };
}
