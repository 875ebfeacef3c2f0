import {
  registerTaskAsync,
  type NotificationResponse,
  type NotificationTaskPayload,
} from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'reminder-answered';

/** Only a background task hears "Later" when the app is not running. Call it as the bundle loads. */
export function listenWhileClosed(
  report: (response: NotificationResponse) => Promise<void>,
): Promise<unknown> {
  defineTask<NotificationTaskPayload>(TASK_NAME, async ({ data }) => {
    if ('actionIdentifier' in data && data.actionIdentifier === 'later')
      await report(data);
  });
  return registerTaskAsync(TASK_NAME);
}
