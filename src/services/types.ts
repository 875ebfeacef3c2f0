import type { StateStorage } from 'zustand/middleware';

import type { DatabaseFiles } from '../db/files';
import type { Workspace } from '../domain/model/workspace';
import type { LiveActivityState } from '../domain/timer/liveActivity';
import type { Clock } from './clock/clock';
import type { Log } from './log';
import type { Reminders } from './reminders/types';

/** How one browser tab gives the database to another. */
export interface Handover {
  /** Another tab has it. `moveHere` asks for it. */
  onElsewhere(moveHere: () => void): void;
  /** The file was damaged, and has been put right with nothing lost. */
  onMended(): void;
  /** Settles when everything queued has been written. */
  finishWrites(): Promise<unknown>;
}

/**
 * The workspace as last committed, for a launch to show while the database
 * opens. It is dropped before each commit, so it is true or absent. No call rejects.
 */
export interface Preview {
  read(): Promise<Workspace | undefined>;
  keep(workspace: Workspace): void;
  drop(): Promise<void>;
}

export interface LiveActivity {
  /** Where it needs the permission to notify, and is dropped without a word until it has that. */
  isAllowed?(): Promise<boolean>;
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

/** Text, or one run of bytes. */
export type FileParts = string[] | [Uint8Array<ArrayBuffer>];

export interface Files {
  /** True if the file is known to have been written. */
  save(name: string, parts: FileParts): Promise<boolean>;
  /** Null if the user cancels. */
  pick(): Promise<PickedFile | null>;
}

/** What the other services are built on. */
export type Basics = Pick<Services, 'clock' | 'log'>;

/** Everything that differs between phone, browser, desktop and tests. */
export interface Services {
  clock: Clock;
  log: Log;
  /** Resolves once this run, and no other, may open the files. */
  claimDatabase(handover: Handover): Promise<void>;
  databaseFiles: DatabaseFiles;
  /** Where the database is slow to open. */
  preview?: Preview;
  /** Where the system may clear the data unless it is asked not to. */
  eviction?: { isGuarded(): Promise<boolean>; askToGuard(): Promise<boolean> };
  /** Where opening can be tried again only from the start. */
  restart?: () => void;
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
