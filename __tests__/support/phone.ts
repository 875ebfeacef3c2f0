import { Linking, Platform } from 'react-native';

import { MAIN_FILE } from '../../src/db/files';
import { createServices } from '../../src/services/platform';
import { createDevice, settle } from './device';
import { system } from './expoNotifications';

const mockPhone = { device: null, connections: [] };

jest.mock(
  'expo-notifications',
  () => jest.requireActual('./expoNotifications').library,
);
jest.mock('expo-task-manager', () => ({
  defineTask: (_, task) =>
    (jest.requireActual('./expoNotifications').system.backgroundTask = task),
}));
jest.mock('../../src/services/reminders/whileClosed', () => ({
  listenWhileClosed: (report) =>
    jest
      .requireActual('../../src/services/reminders/whileClosed.android')
      .listenWhileClosed(report),
}));
jest.mock('../../modules/answer-journal', () => {
  const { system: phone } = jest.requireActual('./expoNotifications');
  return {
    answerJournal: () => ({
      read: () => ({ ...phone.journal }),
      forget: (id) => delete phone.journal[id],
    }),
  };
});
jest.mock('../../src/services/liveActivity/dynamicIsland', () => ({
  createDynamicIsland: () => null,
}));
jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync() {
    const connection = { isClosed: false };
    const whileOpen =
      (work) =>
      async (...args) => {
        if (connection.isClosed) throw new Error('Access to closed resource');
        return work(...args);
      };
    mockPhone.connections.push(connection);
    const { sql } = mockPhone.device;
    return {
      closeAsync: sql.close,
      execAsync: whileOpen(sql.exec),
      prepareAsync: whileOpen((source) => ({
        executeAsync: async (params) => ({
          getAllAsync: () => sql.query(source, params),
        }),
        finalizeAsync: async () => {},
      })),
      isInTransactionAsync: whileOpen(() => false),
    };
  },
}));

/** The app on its real phone adapters, with stand-ins for the native libraries beneath them. */
export async function launchedPhone(os) {
  Platform.OS = os;
  system.reset();
  Linking.getInitialURL.mockResolvedValue(null);
  Linking.addEventListener.mockReturnValue({ remove() {} });

  const device = createDevice();
  const { launch, kill, services } = device;
  const { draftStorage, newId } = services;
  Object.assign(mockPhone, { device, connections: [] });
  Object.assign(device, {
    launch() {
      const real = createServices();
      const open = (name) =>
        (name === MAIN_FILE ? real.databaseFiles : device.files).open(name);
      device.services = {
        ...real,
        databaseFiles: { ...device.files, open },
        draftStorage,
        newId,
      };
      return launch();
    },
    kill() {
      kill();
      system.endProcess();
    },
    async wait(ms) {
      globalThis.skipTime(ms);
      system.fireDue();
      await settle();
    },
    async press(body, label?) {
      await system.press(body, label, device.launch);
      await settle();
    },
    closeConnections: () =>
      mockPhone.connections.forEach(
        (connection) => (connection.isClosed = true),
      ),
  });
  await device.launch();
  return device;
}
