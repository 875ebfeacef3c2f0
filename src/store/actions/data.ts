import { countTasks, readRecords } from '../../db/reads';
import type { MendedCopy } from '../../domain/copies/mending';
import {
  checkCopySize,
  copyFileName,
  writeCopy,
} from '../../domain/copies/savedCopy';
import type { Change } from '../../domain/model/change';
import type { Toggle } from '../../domain/model/records';
import { Refusal } from '../../domain/model/refusal';
import { setToggle } from '../../domain/tasks/editing';
import { NO_DRAFTS } from '../drafts';
import { confirmation, NO_TASK_REFERENCES, problem } from '../state';
import type { ActionTools } from './tools';

/** A copy that has passed every check, and waits for the user's Replace. */
export interface CheckedCopy extends MendedCopy {
  tasksHere: number;
}

export interface DataActions {
  setToggle(toggle: Toggle, isOn: boolean): Promise<boolean>;
  saveCopy(): Promise<void>;
  /** Null if the user cancels. Rejects with a `Refusal` that names what is wrong with the file. */
  chooseCopy(): Promise<CheckedCopy | null>;
  restoreCopy(copy: CheckedCopy): Promise<boolean>;
  deleteAllData(): Promise<boolean>;
}

export function createDataActions({
  commit,
  queue,
  store,
  drafts,
  services,
  loadHistory,
}: ActionTools): DataActions {
  const { log } = services;

  async function replaceEverything(
    records: Change,
    whenDone: string,
  ): Promise<boolean> {
    const isSaved = await commit(
      () => ({ ...records, replacesEverything: true }),
      () => ({ ...NO_TASK_REFERENCES, ...confirmation(whenDone) }),
    );
    if (isSaved) void loadHistory();
    return isSaved;
  }

  return {
    setToggle: (toggle, isOn) => commit(setToggle(toggle, isOn)),

    async saveCopy() {
      try {
        const text = writeCopy(await queue(readRecords), Date.now());
        if (await services.files.save(copyFileName(Date.now()), text))
          store.setState(confirmation('Your copy is saved.'));
      } catch (error) {
        log.error('saving a copy', error);
        store.setState(problem("Couldn't save the copy — try again"));
      }
    },

    async chooseCopy() {
      let file;
      try {
        file = await services.files.pick();
        if (!file) return null;
        checkCopySize(file.size);
        // Loaded on demand, since the schema library is large and seldom needed.
        const { readCopy } = await import('../../domain/copies/copyReader');
        return {
          ...readCopy(await file.read(), Date.now()),
          tasksHere: await queue(countTasks),
        };
      } catch (error) {
        if (error instanceof Refusal) throw error;
        log.error('reading a copy', error);
        throw new Refusal("That file couldn't be read. Try choosing it again.");
      } finally {
        file?.release?.();
      }
    },

    restoreCopy: ({ records }) =>
      replaceEverything(records, 'Your copy is restored.'),

    async deleteAllData() {
      const isErased = await replaceEverything({}, 'All data is deleted.');
      if (!isErased) return false;
      drafts.setState(NO_DRAFTS);
      log.clear();
      return true;
    },
  };
}
