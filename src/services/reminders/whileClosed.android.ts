import {
  registerTaskAsync,
  type NotificationResponse,
  type NotificationTaskPayload,
} from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'reminder-answered';

/** Only a background task hears the buttons that stay out of the app, when it is not running. Call it as the bundle loads. */
export function listenWhileClosed(
  report: (response: NotificationResponse) => Promise<void>,
): Promise<unknown> {
  defineTask<NotificationTaskPayload>(TASK_NAME, async ({ data }) => {
    if ('actionIdentifier' in data && data.actionIdentifier !== 'accept')
      await report(data);
  });
  return registerTaskAsync(TASK_NAME);
}
