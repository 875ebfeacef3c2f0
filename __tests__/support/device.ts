import { randomUUID } from 'node:crypto';

import { startRuntime } from '../../src/init/runtime';
import { createClock } from '../../src/services/clock/clock';
import { PHONE_HABITS } from '../../src/services/clock/jumps';
import { createLog } from '../../src/services/log';
import { createMemoryReminders } from './memoryReminders';
import { openSqlite } from './sqlite';

const { setImmediate } = jest.requireActual('node:timers');

/** Lets every promise that can settle do so. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));

const runtimes = [];
afterEach(() => runtimes.splice(0).forEach((runtime) => runtime.stop()));

function createRecordingActivity() {
  const activity = { calls: [], showing: null };
  const record =
    (name) =>
    async (state = null) => {
      activity.calls.push(name);
      activity.showing = state;
    };
  return Object.assign(activity, {
    start: record('start'),
    update: record('update'),
    end: record('end'),
  });
}

/** A phone: what it stores and shows lasts across launches of the app. */
export function createDevice(databasePath?) {
  const storage = openSqlite(databasePath);
  const drafts = new Map();

  const device = {
    ...storage,
    reminders: createMemoryReminders(),
    activity: createRecordingActivity(),
    habits: PHONE_HABITS,
    savedFile: null,
    fileToPick: null,
    openLink: null,
    runtime: null,

    async launch() {
      device.runtime = startRuntime({
        clock: createClock(device.habits),
        log: createLog(device.services.draftStorage),
        ...device.services,
      });
      runtimes.push(device.runtime);
      await settle();
      return device.runtime;
    },
    kill: () => device.runtime.stop(),
    relaunch() {
      device.kill();
      return device.launch();
    },

    /** Time passes with the app's timers held, as in a pocket or with the app closed. */
    async wait(ms) {
      globalThis.skipTime(ms);
      device.reminders.fireDue();
      await settle();
    },

    /** The wall clock moves, and no time passes. To a computer, a move forward looks like sleep. */
    async moveClock(ms, app = 'open') {
      if (app === 'closed') device.kill();
      jest.setSystemTime(Date.now() + ms);
      if (app === 'closed') await device.launch();
      else device.runtime.services.clock.beat();
      await settle();
      device.reminders.fireDue();
    },

    add: (title, due = null) =>
      device.act('addAll', [{ id: randomUUID(), title, due }]),

    /** Runs an action and all that follows from it. */
    async act(name, ...args) {
      const result = await device.runtime.actions[name](...args);
      await settle();
      return result;
    },

    state: () => device.runtime.store.getState(),
    task: (title) =>
      storage.rows('tasks').findLast((task) => task.title === title),
    dump: () =>
      Object.fromEntries(
        ['tasks', 'sessions', 'switches', 'settings'].map((table) => [
          table,
          storage.rows(table),
        ]),
      ),
    pendingBodies: () =>
      [...device.reminders.pending.values()].map(({ body }) => body).sort(),
    offerFile(contents) {
      const bytes = Uint8Array.from(Buffer.from(contents));
      device.fileToPick = {
        size: bytes.length,
        read: async () => bytes.buffer,
      };
    },
  };

  device.services = {
    claimDatabase: async () => {},
    databaseFiles: storage.files,
    reminders: device.reminders,
    liveActivity: device.activity,
    files: {
      save: async (_, parts) =>
        Boolean(
          (device.savedFile =
            typeof parts[0] === 'string' ? parts.join('') : parts[0]),
        ),
      pick: async () => device.fileToPick,
    },
    draftStorage: {
      getItem: (key) => drafts.get(key) ?? null,
      setItem: (key, value) => drafts.set(key, value),
      removeItem: (key) => drafts.delete(key),
    },
    lightTap: jest.fn(async () => {}),
    newId: randomUUID,
    onLink(listener) {
      device.openLink = listener;
      return () => {};
    },
  };
  return device;
}

export async function launchedDevice(databasePath?) {
  const device = createDevice(databasePath);
  await device.launch();
  return device;
}
