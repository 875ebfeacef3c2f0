import type { NotificationResponse } from 'expo-notifications';

/** iOS has no such task. Its answers wait in the journal. */
export const listenWhileClosed: (
  report: (response: NotificationResponse) => Promise<void>,
) => Promise<unknown> = async () => {};
