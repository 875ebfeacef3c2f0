// A real Linux desktop around the real binary: window manager, tray and notification daemon.
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import sqlite from 'node-sqlite3-wasm';

const BINARY =
  process.env.DESKTOP_BINARY ?? 'desktop/target/release/task-switching-timer';
const DAEMONS = [
  'openbox',
  'dunst',
  '/usr/libexec/ayatana-indicator-application/ayatana-indicator-application-service',
  'xfce4-panel',
];
const WATCHER = [
  'org.kde.StatusNotifierWatcher',
  '/StatusNotifierWatcher',
  'org.kde.StatusNotifierWatcher',
];

export const MAIN_WINDOW = 'Task Switching Timer';
export const POPOVER = 'New task';
export const HOME = process.env.TEST_HOME;

const children = [];
export const run = (command, ...args) =>
  execFileSync(command, args, { encoding: 'utf8', stdio: 'pipe' }).trim();
const bus = (...args) =>
  JSON.parse(run('busctl', '--user', '--json=short', '--', ...args) || '{}')
    .data;

export function start(command, ...args) {
  const child = spawn(command, args, { stdio: 'ignore' });
  children.push(child);
  return child;
}

/** Gives a function that counts the windows shown from now on, however briefly. */
export async function watchWindows() {
  const spy = spawn('xprop', ['-root', '-spy', '_NET_CLIENT_LIST']);
  children.push(spy);
  const ids = (text) => String(text).match(/0x\w+/g) ?? [];
  const seen = new Set(ids(await once(spy.stdout, 'data')));
  const atFirst = seen.size;
  spy.stdout.on('data', (text) => ids(text).forEach((id) => seen.add(id)));
  return () => seen.size - atFirst;
}

/** Gives the first truthy result of `check`. */
export async function until(check, seconds = 30) {
  const deadline = performance.now() + seconds * 1000;
  let lastError;
  while (performance.now() < deadline) {
    try {
      const result = check();
      if (result) return result;
    } catch (error) {
      lastError = error;
    }
    await sleep(20);
  }
  throw new Error(`Never came true: ${check}`, { cause: lastError });
}

export async function openDesk() {
  // dunst offers a notification's buttons through a menu program. This one always picks Go back.
  writeFileSync(join(HOME, 'pick'), '#!/bin/sh\ngrep "Go back ("\n', {
    mode: 0o755,
  });
  mkdirSync(join(HOME, '.config/dunst'));
  writeFileSync(
    join(HOME, '.config/dunst/dunstrc'),
    `[global]\ndmenu = ${HOME}/pick\nmarkup = full\n[urgency_normal]\ntimeout = 0\n`,
  );
  DAEMONS.forEach((daemon) => start(daemon));
  await until(() =>
    bus('get-property', ...WATCHER, 'RegisteredStatusNotifierItems'),
  );
}

export const closeDesk = () =>
  children.forEach((child) => child.kill('SIGKILL'));

function trayItem() {
  const [, name, path] = /^(:[\d.]+)(.*)$/.exec(
    bus('get-property', ...WATCHER, 'RegisteredStatusNotifierItems').at(-1),
  );
  return [name, path];
}

export const trayTitle = () =>
  bus(
    'get-property',
    ...trayItem(),
    'org.kde.StatusNotifierItem',
    'XAyatanaLabel',
  );

function callMenu(...args) {
  const [name, path] = trayItem();
  return bus('call', name, `${path}/Menu`, 'com.canonical.dbusmenu', ...args);
}

/** Labels as they show: on the bus, "_" marks a mnemonic and "__" is an underscore. */
function menuItems() {
  const [, [, , items]] = callMenu('GetLayout', 'iias', '0', '1', '0');
  return items.flatMap(({ data: [id, { label, type }] }) =>
    label && !type ? { id, label: label.data.replace(/_(.)/g, '$1') } : [],
  );
}

export const menu = () => menuItems().map(({ label }) => label);

export function choose(label) {
  return until(() => {
    const { id } = menuItems().find((item) => item.label === label);
    callMenu('Event', 'isvu', String(id), 'clicked', 's', '', '0');
    return true;
  });
}

export const remindersShowing = () =>
  Number(run('dunstctl', 'count', 'displayed'));

export const activeWindow = () =>
  run('xdotool', 'getactivewindow', 'getwindowname');

export function isShowing(name) {
  try {
    return Boolean(
      run('xdotool', 'search', '--onlyvisible', '--name', `^${name}$`),
    );
  } catch {
    return false;
  }
}

export const startApp = (command = [BINARY]) => start(...command);

export async function launch(command) {
  const app = startApp(command);
  await until(() => menu().some((label) => label.endsWith('…')));
  return app;
}

export async function kill(app) {
  app.kill('SIGKILL');
  await once(app, 'exit');
  await until(
    () =>
      bus('get-property', ...WATCHER, 'RegisteredStatusNotifierItems')
        .length === 0,
  );
}

/** A tab in the text moves to the next control. */
export async function typeInto(window, text) {
  await until(() => activeWindow() === window);
  // The web view takes the keyboard a moment after its window does.
  await sleep(400);
  run('xdotool', 'type', '--delay', '20', text);
  run('xdotool', 'key', 'Return');
  await until(() => !isShowing(window));
}

export const dataFile = (name) =>
  join(process.env.XDG_DATA_HOME, 'app.taskswitchingtimer.desktop', name);

/** Reads a copy, since this SQLite build does not share the app's file locks. */
export function query(statement, file = 'tasks.db') {
  const copy = join(HOME, 'copy.db');
  cpSync(dataFile(file), copy);
  const database = new sqlite.Database(copy);
  try {
    return database.all(statement);
  } finally {
    database.close();
  }
}
