import { invoke } from '@tauri-apps/api/core';
import { register } from '@tauri-apps/plugin-global-shortcut';

import { on, showWindow } from '../../src/services/desktopShell';
import type { Runtime } from '../../src/store/runtime';
import { APP_ROWS, menuRows, trayTitle, type Command } from './menuRows';

// On Windows Ctrl+Alt is AltGr, and AltGr+S types a letter on Polish and other keyboards.
const shortcut = () =>
  navigator.userAgent.includes('Windows')
    ? 'Super+Alt+S'
    : 'CommandOrControl+Alt+S';

/** Gives a function that sends `command` only when its arguments have changed. */
function whenChanged(command: string): (args: Record<string, unknown>) => void {
  let last = '';
  return (args) => {
    const next = JSON.stringify(args);
    if (next !== last) void invoke(command, args);
    last = next;
  };
}

/** Runs the tray and the shortcut from the main window's store, whether or not that window shows. */
export function startMenuBar(
  { store, actions, services, finishWrites }: Runtime,
  openPopover: () => Promise<void>,
): void {
  const setTitle = whenChanged('set_tray_title');
  const setMenu = whenChanged('set_tray_menu');

  function refresh(): void {
    const { phase, workspace } = store.getState();
    setTitle({ title: trayTitle(workspace, Date.now()) });
    setMenu({
      rows: phase.name === 'ready' ? menuRows(workspace, Date.now()) : APP_ROWS,
    });
  }

  const commands: Record<Command, (taskId: string) => Promise<unknown>> = {
    popover: openPopover,
    pickUp: actions.pickUp,
    finish: actions.finish,
    pause: actions.pause,
    continue: actions.continueTimer,
    open: () => showWindow('main'),
    quit: () => finishWrites().then(() => invoke('quit')),
  };

  on('menu-row', async (id) => {
    const [command, taskId = ''] = id.split(' ');
    // A menu cannot say that a save failed, but the window can.
    if ((await commands[command as Command]?.(taskId)) === false)
      await showWindow('main');
  });
  on('heartbeat', refresh);
  store.subscribe(({ phase }, before) => {
    refresh();
    // With no window open, reminders would otherwise stop without a word.
    if (phase !== before.phase && phase.name !== 'ready')
      void showWindow('main');
  });

  // Another program may have the shortcut. The menu still opens the popover.
  register(
    shortcut(),
    ({ state }) => state === 'Pressed' && openPopover(),
  ).catch(services.log.caught('taking the shortcut'));
}
