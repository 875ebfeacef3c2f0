import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { answerJournal } from '../../../modules/answer-journal';
import { reminderKind } from '../../domain/reminders/reminders';
import type { Log } from '../log';
import {
  answerOf,
  bodyWithNote,
  REMINDER_WORDS,
  schedulers,
  type ReminderNotification,
} from './notification';
import type { AnswerListener, Permission, Reminders } from './types';
import { listenWhileClosed } from './whileClosed';

const CHANNEL_ID = 'reminders';

async function register(): Promise<void> {
  // Android asks for permission only once a channel exists.
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
  for (const [kind, { answers }] of Object.entries(REMINDER_WORDS)) {
    const actions = Object.entries<string>(answers).map(
      ([identifier, buttonTitle]) => ({
        identifier,
        buttonTitle,
        // On iOS, only a button that opens the app is sure to run it, and a new time has to be scheduled at once.
        options: {
          opensAppToForeground:
            identifier === 'accept' ||
            (identifier === 'snooze' && Platform.OS === 'ios'),
        },
      }),
    );
    if (actions.length > 0)
      await Notifications.setNotificationCategoryAsync(kind, actions);
  }
}

async function permissionStatus(): Promise<Permission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  // Blocking the channel leaves the app's permission granted.
  if (channel?.importance === Notifications.AndroidImportance.NONE)
    return 'denied';
  if (granted) return 'granted';
  // Android answers the same before asking as after a refusal. Our channel exists only once we have asked or scheduled.
  return canAskAgain && !channel ? 'undetermined' : 'denied';
}

function onAnswer(listener: AnswerListener, log: Log): () => void {
  const journal = answerJournal();

  async function report(
    id: string,
    action: string,
    pressedAt?: number,
  ): Promise<void> {
    if (!reminderKind(id)) return;
    const [isStored] = await Promise.all([
      listener(id, answerOf(action), pressedAt),
      // Android's action buttons leave their notification showing.
      Notifications.dismissNotificationAsync(id).catch(
        log.caught('dismissing a reminder'),
      ),
    ]);
    if (isStored) journal?.forget(id);
  }

  function hear({
    notification,
    actionIdentifier,
  }: Notifications.NotificationResponse): Promise<void> {
    // Left in place, it would be reported again at the next launch.
    Notifications.clearLastNotificationResponse();
    return report(notification.request.identifier, actionIdentifier);
  }

  const subscription =
    Notifications.addNotificationResponseReceivedListener(hear);
  listenWhileClosed(hear).catch(log.caught('listening while closed'));
  for (const [id, [action, pressedAt]] of Object.entries(journal?.read() ?? {}))
    void report(id, action, Number(pressedAt));
  const launching = Notifications.getLastNotificationResponse();
  if (launching) void hear(launching);
  return () => subscription.remove();
}

export function createPhoneReminders(log: Log): Reminders {
  Notifications.setNotificationHandler({
    handleNotification: async ({ request }) => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: reminderKind(request.identifier) !== undefined,
      shouldSetBadge: false,
    }),
  });

  let isRegistered = false;
  async function ensureRegistered(): Promise<void> {
    if (!isRegistered) await register();
    isRegistered = true;
  }

  async function schedule(content: ReminderNotification): Promise<void> {
    const { id, kind, fireAt, title, body, note } = content;
    await ensureRegistered();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        // Android would squeeze a subtitle into the header line.
        ...(Platform.OS === 'ios'
          ? { body, ...(note && { subtitle: note }) }
          : { body: bodyWithNote(content) }),
        interruptionLevel: 'timeSensitive',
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
    onAnswer: (listener) => onAnswer(listener, log),
    openSystemSettings: () => Linking.openSettings(),
  };
}
