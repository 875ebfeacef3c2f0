// The desktop adapters and Tauri's own JavaScript, over a stand-in for the Rust side.
import { clearMocks, mockWindows } from '@tauri-apps/api/mocks';
import { fireEvent, screen } from '@testing-library/react-native';

import { permissions } from '../../desktop/capabilities/main.json';
import { startMenuBar } from '../../desktop/page/menuBar';
import { MINUTE } from '../../src/domain/time/durations';
import { createServices } from '../../src/services/platform.desktop';
import { createDevice, settle } from '../support/device';
import {
  andSettle,
  openApp,
  pass,
  press,
  start,
  switchTo,
} from '../support/screens';

const PATH = '/home/ola/Moje kopie/zadań 100%.json';

/** "plugin:fs|read_file" needs "fs:allow-read-file". */
const permissionFor = (command) =>
  command
    .replace(/^(?:plugin:(.*)\|)?/, (_, plugin) =>
      plugin ? `${plugin}:allow-` : 'allow-',
    )
    .replace(/^event:/, 'core:event:')
    .replaceAll('_', '-');

function createDesktop() {
  const listeners = [];
  const shell = {
    disk: new Map(),
    chosenPath: PATH,
    opensAtLogin: false,
    failing: null,
    calls: [],
    argsOf: (name) =>
      shell.calls.flatMap(([command, args]) =>
        command === name ? [args] : [],
      ),
    emit: (name, payload) =>
      listeners.forEach(
        ({ event, handler }) => event === name && handler({ payload }),
      ),
  };
  const commands = {
    'plugin:event|listen': (listener) => listeners.push(listener),
    'plugin:dialog|save': () => shell.chosenPath,
    'plugin:dialog|open': () => shell.chosenPath,
    'plugin:fs|write_file': (bytes, { headers }) =>
      shell.disk.set(decodeURIComponent(headers.path), bytes),
    'plugin:fs|stat': ({ path }) => ({ size: shell.disk.get(path).length }),
    'plugin:fs|read_file': ({ path }) =>
      Uint8Array.from(shell.disk.get(path)).buffer,
    'plugin:autostart|is_enabled': () => shell.opensAtLogin,
    'plugin:autostart|enable': () => (shell.opensAtLogin = true),
    'plugin:autostart|disable': () => (shell.opensAtLogin = false),
  };
  mockWindows('main');
  Object.assign(window.__TAURI_INTERNALS__, {
    transformCallback: (callback) => callback,
    // Tauri rejects with a string.
    async invoke(command, args, options) {
      if (!permissions.includes(permissionFor(command)))
        throw `${command} not allowed`;
      if (command === shell.failing) throw 'Permission denied (os error 13)';
      shell.calls.push([command, args]);
      return commands[command]?.(args, options);
    },
  });

  const device = createDevice();
  const { files, reminders, openAtLogin, liveActivity } = createServices();
  Object.assign(device.services, {
    files,
    reminders,
    openAtLogin,
    liveActivity,
  });
  return { device, shell };
}

afterEach(clearMocks);

describe('copies', () => {
  async function withATask() {
    const desktop = createDesktop();
    await desktop.device.launch();
    await desktop.device.act('start', 'Zażółć 🦊');
    await desktop.device.act('pause');
    return desktop;
  }

  test('one saved where the user chose restores everything', async () => {
    const { device, shell } = await withATask();
    await device.act('setToggle', 'dueRemindersOn', false);
    const before = device.dump();
    await device.act('saveCopy');
    expect(shell.argsOf('plugin:dialog|save')).toEqual([
      {
        options: { defaultPath: expect.stringMatching(/2027-01-06.*\.json$/) },
      },
    ]);
    expect([...shell.disk.keys()]).toEqual([PATH]);
    expect(device.state().message.text).toBe('Your copy is saved.');

    await device.act('deleteAllData');
    expect(device.dump().tasks).toEqual([]);
    await device.act('restoreCopy', await device.act('chooseCopy'));
    expect(device.dump()).toEqual(before);
  });

  test('cancelling either dialog does and says nothing', async () => {
    const { device, shell } = await withATask();
    shell.chosenPath = null;
    await device.act('saveCopy');
    expect(await device.act('chooseCopy')).toBeNull();
    expect([shell.disk.size, device.state().message]).toEqual([0, null]);
  });

  test('a failed write or read is reported', async () => {
    const { device, shell } = await withATask();
    await device.act('saveCopy');
    shell.failing = 'plugin:fs|write_file';
    await device.act('saveCopy');
    expect(device.state().message.text).toMatch(/couldn.t/i);
    shell.failing = 'plugin:fs|read_file';
    await expect(device.act('chooseCopy')).rejects.toThrow(/couldn't be read/);
  });

  test('a huge file is refused unread', async () => {
    const { device, shell } = await withATask();
    shell.disk.set(PATH, { length: 2 ** 32 });
    await expect(device.act('chooseCopy')).rejects.toThrow(/over 500 MB/);
    expect(shell.argsOf('plugin:fs|read_file')).toEqual([]);
  });
});

test.each([
  ['accept', 'Draft report', []],
  ['later', 'Call', []],
  ['open', 'Call', [{ label: 'main' }]],
])(
  'a nudge answered with %s leaves %s running',
  async (answer, title, shown) => {
    const { device, shell } = createDesktop();
    await openApp(device);
    await start('Draft report');
    await switchTo('Call');
    await pass(device, MINUTE);
    await andSettle(() => shell.emit('heartbeat'));
    const [{ reminder }] = shell.argsOf('show_reminder');
    expect(reminder.buttons).toEqual([
      ['accept', 'Go back'],
      ['later', 'Later'],
    ]);

    await andSettle(() => shell.emit('reminder-answer', [reminder.id, answer]));
    expect(device.state().workspace.current.title).toBe(title);
    expect(shell.argsOf('show_window')).toEqual(shown);
    expect(shell.argsOf('close_reminder')).toEqual(
      answer === 'open' ? [] : [{ id: reminder.id }],
    );
  },
);

test.each([
  ['Windows NT 10.0; Win64; x64', 'Super+Alt+S'],
  ['Macintosh; Intel Mac OS X 10_15_7', 'CommandOrControl+Alt+S'],
  ['X11; Linux x86_64', 'CommandOrControl+Alt+S'],
])('on %s the shortcut is %s', async (system, keys) => {
  globalThis.navigator = { userAgent: `Mozilla/5.0 (${system})` };
  const { device, shell } = createDesktop();
  startMenuBar(await device.launch(), async () => {});
  await settle();
  expect(shell.argsOf('plugin:global-shortcut|register')).toMatchObject([
    { shortcuts: [keys] },
  ]);
});

describe('Open at login', () => {
  const row = () => screen.queryByRole('switch', { name: 'Open at login' });
  const flip = () => andSettle(() => fireEvent.press(row()));

  async function openSettings(failing = null) {
    const { device, shell } = createDesktop();
    shell.failing = failing;
    await openApp(device);
    await press('Settings');
    return shell;
  }

  test('is off until chosen, and can be turned off again', async () => {
    const shell = await openSettings();
    expect(row()).not.toBeChecked();
    expect(shell.opensAtLogin).toBe(false);
    await flip();
    expect(row()).toBeChecked();
    expect(shell.opensAtLogin).toBe(true);
    await flip();
    expect(row()).not.toBeChecked();
    expect(shell.opensAtLogin).toBe(false);
  });

  test('follows a change made outside the app', async () => {
    const shell = await openSettings();
    shell.opensAtLogin = true;
    await andSettle(() => globalThis.setAppState('active'));
    expect(row()).toBeChecked();
    await press('Stats');
    shell.opensAtLogin = false;
    await press('Settings');
    expect(row()).not.toBeChecked();
  });

  test('stays off and says so when the system refuses', async () => {
    const shell = await openSettings('plugin:autostart|enable');
    await flip();
    expect(row()).not.toBeChecked();
    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be changed/);
    shell.failing = null;
    await flip();
    expect(row()).toBeChecked();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('says when it cannot be read', async () => {
    await openSettings('plugin:autostart|is_enabled');
    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be read/);
  });

  test('is not offered on a phone', async () => {
    await openApp();
    await press('Settings');
    expect(screen.getByRole('switch', { name: 'Due reminders' })).toBeChecked();
    expect(row()).toBeNull();
  });
});
