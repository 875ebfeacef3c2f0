import type { Sql } from './sql';

export const MAIN_FILE = 'tasks.db';
/** Where a damaged database is kept, whole, once the user has chosen a way out. */
export const SET_ASIDE_FILE = 'damaged.db';

export const withJournal = (name: string): string[] => [
  name,
  `${name}-journal`,
];

export interface Connection extends Sql {
  close(): Promise<void>;
}

/** The database files in the app's own storage, which is kept out of cloud backups. */
export interface DatabaseFiles {
  /** Makes the file if there is none. */
  open(name: string): Promise<Connection>;
  /** SQLite's own backup, between two files that are open. */
  backup(from: string, to: string): Promise<void>;
  /** With its journal. It must be closed, and need not exist. */
  remove(name: string): Promise<void>;
  has(name: string): Promise<boolean>;
  read(name: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Moves the closed main file to `SET_ASIDE_FILE`. */
  setAside(): Promise<void>;
}
