import { invoke } from '@tauri-apps/api/core';
import { listen } from '@tauri-apps/api/event';

import type { Answer } from './reminders/types';

type WindowLabel = 'main' | 'popover';

/** What Rust tells the page. */
interface Events {
  heartbeat: null;
  'menu-row': string;
  'reminder-answer': [reminderId: string, answer: Answer];
}

export function on<Name extends keyof Events>(
  name: Name,
  listener: (payload: Events[Name]) => unknown,
): void {
  void listen<Events[Name]>(name, ({ payload }) => listener(payload));
}

export const showWindow = (label: WindowLabel): Promise<void> =>
  invoke('show_window', { label });

export const hideWindow = (label: WindowLabel): Promise<void> =>
  invoke('hide_window', { label });
