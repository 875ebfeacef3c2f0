import type { NotificationResponse } from 'expo-notifications';

/** iOS wakes the app for an action button, so its ordinary listener hears it. */
export const listenWhileClosed: (
  report: (response: NotificationResponse) => Promise<void>,
) => void = () => {};
