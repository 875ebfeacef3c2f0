import {
  createJSONStorage,
  persist,
  type StateStorage,
} from 'zustand/middleware';
import { createStore, type Mutate, type StoreApi } from 'zustand/vanilla';

import { EMPTY_DUE_DRAFT, type DueDraft } from '../domain/due/draft';
import type { DueChoice } from '../domain/due/dueTimes';
import type { Services } from '../services/types';

/** What the user has typed and not yet saved. It outlives screens and reloads. */
export interface Drafts {
  /** On Focus. */
  task: string;
  /** In the Switch sheet and the menu bar. */
  interruption: DueDraft;
  /** For one parking of one task, so it cannot turn up on another. */
  note: { about: string; text: string } | null;
  /** In the Backlog field. */
  thought: DueDraft;
  pasted: DueDraft[];
  /** Thoughts that have left the field, and are not yet known to be stored. */
  unconfirmed: { id: string; draft: DueDraft }[];
}

export type DraftStore = Mutate<
  StoreApi<Drafts>,
  [['zustand/persist', unknown]]
>;

export const NO_DRAFTS: Drafts = {
  interruption: EMPTY_DUE_DRAFT,
  thought: EMPTY_DUE_DRAFT,
  pasted: [],
  unconfirmed: [],
  task: '',
  note: null,
};

/** A thought that was not stored goes back to the field, or beside it if that is in use. */
export function settleUnconfirmed(
  { unconfirmed, thought, pasted }: Drafts,
  id: string,
  isStored: boolean,
): Partial<Drafts> {
  const lost = !isStored && unconfirmed.find((each) => each.id === id)?.draft;
  return {
    unconfirmed: unconfirmed.filter((each) => each.id !== id),
    ...(lost &&
      (thought.text ? { pasted: [...pasted, lost] } : { thought: lost })),
  };
}

type FirstDrafts = Pick<Drafts, 'task'> & {
  backlog: string;
  backlogDue: DueChoice | null;
  declinedPhrase: string | null;
};

function upgradeDrafts({
  task,
  backlog,
  backlogDue,
  declinedPhrase,
}: FirstDrafts): Drafts {
  const thought = {
    text: backlog,
    readAt: Date.now(),
    chosen: { due: backlogDue, phrase: declinedPhrase },
  };
  return { ...NO_DRAFTS, task, thought };
}

/** More than every field can hold. Drawing such a draft would freeze each launch. */
const MOST_STORED = 150_000;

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
      version: 1,
      migrate: (stored) => upgradeDrafts(stored as FirstDrafts),
      storage: createJSONStorage(() => forgiving),
    }),
  );
}
