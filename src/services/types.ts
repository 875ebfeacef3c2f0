import type { StateStorage } from 'zustand/middleware';

import type { Sql } from '../db/sql';
import type { LiveActivityState } from '../domain/timer/liveActivity';
import type { Clock } from './clock/clock';
import type { Log } from './log';
import type { Reminders } from './reminders/types';

/** How one browser tab gives the database to another. */
export interface Handover {
  /** Another tab has it. `moveHere` asks for it. */
  onElsewhere(moveHere: () => void): void;
  /** Settles when everything queued has been written. */
  finishWrites(): Promise<unknown>;
}

export interface LiveActivity {
  /** Takes over an activity that outlived the last run, so there is never a second. */
  start(state: LiveActivityState): Promise<void>;
  update(state: LiveActivityState): Promise<void>;
  end(): Promise<void>;
}

export interface PickedFile {
  size: number;
  read(): Promise<ArrayBuffer>;
  /** Removes any copy that picking made. */
  release?(): void;
}

export interface Files {
  /** True if the file is known to have been written. */
  save(name: string, text: string): Promise<boolean>;
  /** Null if the user cancels. */
  pick(): Promise<PickedFile | null>;
}

/** What the other services are built on. */
export type Basics = Pick<Services, 'clock' | 'log'>;

/** Everything that differs between phone, browser, desktop and tests. */
export interface Services {
  clock: Clock;
  log: Log;
  openDatabase(handover: Handover): Promise<Sql>;
  reminders: Reminders;
  /** Null where the platform has none. */
  liveActivity: LiveActivity | null;
  files: Files;
  /** Desktop only. The system keeps this setting, not the database. */
  openAtLogin?: { isOn(): Promise<boolean>; set(isOn: boolean): Promise<void> };
  /** Holds half-typed text, and can be read before the database opens. */
  draftStorage: StateStorage;
  lightTap(): Promise<void>;
  newId(): string;
  /** Reports the link that launched the app, then each later one. */
  onLink(listener: (link: string) => Promise<void>): () => void;
}
