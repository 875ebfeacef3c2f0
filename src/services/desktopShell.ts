import { invoke } from '@tauri-apps/api/core';
import { emitTo } from '@tauri-apps/api/event';
import { getCurrentWebviewWindow } from '@tauri-apps/api/webviewWindow';

import type { Workspace } from '../domain/model/workspace';
import type { Answer } from './reminders/types';

export type WindowLabel = 'main' | 'popover';

/** What Rust and the two windows say to one another. */
interface Events {
  heartbeat: null;
  'menu-row': string;
  'notice-answer': [reminderId: string, answer: Answer];
  'popover-opened': Workspace;
  'start-typed': string;
  /** What went wrong, or null. */
  'start-result': string | null;
}

export function on<Name extends keyof Events>(
  name: Name,
  listener: (payload: Events[Name]) => unknown,
): void {
  void getCurrentWebviewWindow().listen<Events[Name]>(name, ({ payload }) =>
    listener(payload),
  );
}

export function send<Name extends keyof Events>(
  to: WindowLabel,
  name: Name,
  payload: Events[Name],
): Promise<void> {
  return emitTo(to, name, payload);
}

export const thisWindow = (): WindowLabel =>
  getCurrentWebviewWindow().label as WindowLabel;

export const showWindow = (label: WindowLabel): Promise<void> =>
  invoke('show_window', { label });

export const hideThisWindow = (): Promise<void> => invoke('hide_window');
