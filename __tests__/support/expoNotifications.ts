import { Platform } from 'react-native';

const actual = {
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual(
    'expo-notifications/build/NotificationChannelManager.types',
  ),
};
const TAP = 'expo.modules.notifications.actions.DEFAULT';

/** A phone's notifications, behaving as expo-notifications' native source does. It outlives the app. */
export const system = {
  reset() {
    Object.assign(system, {
      permission: { granted: true, canAskAgain: true },
      pending: new Map(),
      shown: new Map(),
      channels: new Map(),
      categories: new Map(),
      /** What the iOS module writes down. */
      journal: {},
    });
    system.endProcess();
  },

  endProcess: () =>
    Object.assign(system, {
      listeners: new Set(),
      last: null,
      backgroundTask: null,
    }),

  fireDue() {
    for (const [id, request] of system.pending) {
      if (request.trigger.date > Date.now()) continue;
      system.pending.delete(id);
      system.shown.set(id, request);
    }
  },

  /** Presses a button, or with no label the notification. `start` runs the app's JavaScript, if the system would. */
  async press(body, label, start) {
    const request = [...system.shown.values()].find(({ content }) =>
      content.body.startsWith(body),
    );
    const action =
      label &&
      system.categories
        .get(request.content.categoryIdentifier)
        .find(({ buttonTitle }) => buttonTitle === label);
    const actionIdentifier = action?.identifier ?? TAP;
    const opensApp = action?.options.opensAppToForeground ?? true;
    const response = { actionIdentifier, notification: { request } };
    const isAndroid = Platform.OS === 'android';

    if (!isAndroid || (!action && request.content.autoDismiss !== false))
      system.shown.delete(request.identifier);
    if (!isAndroid)
      system.journal[request.identifier] = [
        actionIdentifier,
        String(Date.now()),
      ];

    const isRunning = system.listeners.size > 0;
    // With scenes, iOS runs no JavaScript for a button that stays out of the app.
    if (!isRunning && !opensApp && !isAndroid) return;
    system.last = response;
    if (isRunning) system.listeners.forEach((listener) => listener(response));
    else await start();
    if (isAndroid && action) await system.backgroundTask?.({ data: response });
  },
};

export const library = {
  ...actual,
  setNotificationHandler: (handler) => (system.handler = handler),
  getPermissionsAsync: async () => system.permission,
  async requestPermissionsAsync() {
    // Android shows no prompt until there is a channel.
    if (Platform.OS === 'ios' || system.channels.size > 0)
      system.permission = { granted: true };
  },
  getNotificationChannelAsync: async (id) => system.channels.get(id) ?? null,
  async setNotificationChannelAsync(id, channel) {
    // Once made, a channel's importance is the user's.
    if (Platform.OS === 'android' && !system.channels.has(id))
      system.channels.set(id, channel);
  },
  setNotificationCategoryAsync: async (id, actions) =>
    system.categories.set(id, actions),
  async scheduleNotificationAsync(request) {
    if (request.trigger.date) system.pending.set(request.identifier, request);
    else if (system.permission.granted)
      system.shown.set(request.identifier, request);
  },
  cancelScheduledNotificationAsync: async (id) => system.pending.delete(id),
  dismissNotificationAsync: async (id) => system.shown.delete(id),
  getAllScheduledNotificationsAsync: async () => [...system.pending.values()],
  getPresentedNotificationsAsync: async () =>
    [...system.shown.values()].map((request) => ({ request })),
  addNotificationResponseReceivedListener(listener) {
    system.listeners.add(listener);
    return { remove: () => system.listeners.delete(listener) };
  },
  getLastNotificationResponse: () => system.last,
  clearLastNotificationResponse: () => (system.last = null),
  registerTaskAsync: async () => null,
};
