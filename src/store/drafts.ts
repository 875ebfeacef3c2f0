import {
  createJSONStorage,
  persist,
  type StateStorage,
} from 'zustand/middleware';
import { createStore, type Mutate, type StoreApi } from 'zustand/vanilla';

import type { DueChoice } from '../domain/due/dueTimes';
import type { Services } from '../services/types';

/** What the user has typed and not yet saved. It outlives screens and reloads. */
export interface Drafts {
  /** Shared by Focus and the Switch sheet. */
  task: string;
  /** For one spell of one task, so it cannot turn up on another. */
  note: { about: string; text: string } | null;
  backlog: string;
  backlogDue: DueChoice | null;
  /** A due phrase that the user wants kept as words. */
  declinedPhrase: string | null;
  /** Spares a user with a running task a flash of the empty field while the database opens. */
  hadCurrentTask: boolean;
}

export type DraftStore = Mutate<
  StoreApi<Drafts>,
  [['zustand/persist', unknown]]
>;

export const EMPTY_BACKLOG_DRAFT = {
  backlog: '',
  backlogDue: null,
  declinedPhrase: null,
};
export const NO_DRAFTS: Drafts = {
  ...EMPTY_BACKLOG_DRAFT,
  task: '',
  note: null,
  hadCurrentTask: false,
};

/** More than every field can hold. Drawing such a draft would freeze each launch. */
const MOST_STORED = 100_000;

export function createDraftStore({
  draftStorage: storage,
  log,
}: Services): DraftStore {
  const forgiving: StateStorage = {
    ...storage,
    getItem(key) {
      const stored = storage.getItem(key) as string | null;
      return stored && stored.length <= MOST_STORED ? stored : null;
    },
    setItem(key, value) {
      try {
        storage.setItem(key, value);
      } catch (error) {
        // A full disk must not stop the typing.
        log.error('keeping a draft', error);
      }
    },
  };
  return createStore(
    persist(() => NO_DRAFTS, {
      name: 'drafts',
      storage: createJSONStorage(() => forgiving),
    }),
  );
}
