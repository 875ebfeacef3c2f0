import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Task } from '../domain/model/records';
import type { Rule } from '../domain/model/rule';
import { EMPTY_WORKSPACE, type Workspace } from '../domain/model/workspace';
import type { TitleHistory } from '../domain/titles/titleHistory';
import { UnusableError } from '../services/database/unusable';
import type { Permission } from '../services/reminders/types';

export type Phase =
  | {
      name:
        | 'opening'
        // The screens show the preview, and actions wait their turn.
        | 'previewing'
        | 'ready'
        | 'damaged'
        | 'newer'
        | 'unreadable'
        | UnusableError['why'];
    }
  | { name: 'elsewhere'; moveHere: () => void };

export interface Undoable {
  /** What was done, for the toast. */
  text: string;
  undo: Rule;
  /** The task that undoing brings back. */
  task?: Task;
  /** It puts whole records back, so it holds only until something else is written. */
  isFix?: true;
}

/** Saving, checking or restoring a copy. */
export interface Work {
  doing: string;
  share: number;
}

export type Destination = 'Focus' | 'Backlog' | 'Settings';

export interface StoreState {
  phase: Phase;
  /** Only ever what has been committed. */
  workspace: Workspace;
  /** The map is too large to copy, so it changes in place and gets a new wrapper. */
  history: { titles: TitleHistory };
  permission: Permission;
  /** The user refused, or scheduling went wrong. */
  remindersBlocked: boolean;
  work: Work | null;
  /** The browser has not promised to keep the data. */
  mayBeCleared: boolean;
  /** A passing word on how the last action went. */
  message: { text: string; isProblem: boolean } | null;
  /** Oldest first. */
  undoables: Undoable[];
  /** Undo has the keyboard's focus, so it waits. */
  isUndoHeld: boolean;
  /** The parked task that Focus offers after Done. */
  offeredId: string | null;
  /** The backlog task to scroll to and mark. */
  highlighted: { taskId: string } | null;
  /** A tab that the navigator should show next. */
  destination: Destination | null;
}

export type AppStore = StoreApi<StoreState>;

/** What refers to particular tasks, and so goes when all data is replaced. */
export const NO_TASK_REFERENCES = {
  undoables: [],
  offeredId: null,
  highlighted: null,
} satisfies Partial<StoreState>;

export function problem(text: string): Pick<StoreState, 'message'> {
  return { message: { text, isProblem: true } };
}

export function confirmation(text: string): Pick<StoreState, 'message'> {
  return { message: { text, isProblem: false } };
}

export function createAppStore(): AppStore {
  return createStore<StoreState>(() => ({
    ...NO_TASK_REFERENCES,
    phase: { name: 'opening' },
    workspace: EMPTY_WORKSPACE,
    history: { titles: new Map() },
    permission: 'undetermined',
    remindersBlocked: false,
    work: null,
    mayBeCleared: false,
    message: null,
    isUndoHeld: false,
    destination: null,
  }));
}

export function withoutFixUndo({
  undoables,
}: StoreState): Pick<StoreState, 'undoables'> {
  return {
    undoables: undoables.some(({ isFix }) => isFix)
      ? undoables.filter(({ isFix }) => !isFix)
      : undoables,
  };
}

export function offerUndo(
  state: StoreState,
  undoable: Undoable,
): Pick<StoreState, 'undoables'> {
  return { undoables: [...withoutFixUndo(state).undoables, undoable] };
}
