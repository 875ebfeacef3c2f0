import * as Notifications from 'expo-notifications';

import { formatDuration } from '../../domain/time/durations';
import type { LiveActivityState } from '../../domain/timer/liveActivity';
import { formatPastTime } from '../clock/dateWords';
import type { LiveActivity } from '../types';

const ID = 'current-task';

async function show({
  taskTitle,
  paused,
  startedAtEpoch,
  accumulatedMs,
}: LiveActivityState): Promise<void> {
  await Notifications.setNotificationChannelAsync(ID, {
    name: 'Current task',
    importance: Notifications.AndroidImportance.LOW,
    sound: null,
    enableVibrate: false,
    showBadge: false,
  });
  await Notifications.scheduleNotificationAsync({
    identifier: ID,
    content: {
      title: taskTitle,
      body: paused
        ? `Paused at ${formatDuration(accumulatedMs)}`
        : `Running since ${formatPastTime(startedAtEpoch + accumulatedMs, Date.now())}`,
      sound: false,
      sticky: true,
      autoDismiss: false,
    },
    trigger: { channelId: ID },
  });
}

/** Android's live activity. Its one id makes each showing replace the last. */
export const ongoingNotification: LiveActivity = {
  isAllowed: async () => (await Notifications.getPermissionsAsync()).granted,
  start: show,
  update: show,
  end: () => Notifications.dismissNotificationAsync(ID),
};

/** A tap that launches the app needs no listener, since it opens on Focus. */
export function onOngoingTap(listener: () => void): () => void {
  const subscription = Notifications.addNotificationResponseReceivedListener(
    ({ notification }) => notification.request.identifier === ID && listener(),
  );
  return () => subscription.remove();
}
