import { countTasks, readRecords } from '../../db/reads';
import { readStats } from '../../db/stats';
import { replaceRecords } from '../../db/writes';
import { setToggle } from '../../domain/editing';
import type { Records, Toggle } from '../../domain/records';
import { Refusal, type Change } from '../../domain/rule';
import { checkCopySize, copyFileName, writeCopy } from '../../domain/savedCopy';
import type { Period, Stats } from '../../domain/stats';
import type { Core } from '../core';
import { NO_DRAFTS } from '../drafts';
import { confirmation, NO_TASK_REFERENCES, problem } from '../state';

/** A copy that has passed every check, and waits for the user's Replace. */
export interface CheckedCopy {
  records: Records;
  tasksHere: number;
}

export interface DataActions {
  setToggle(toggle: Toggle, isOn: boolean): Promise<boolean>;
  readStats(period: Period): Promise<Stats>;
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
  sync,
  loadHistory,
}: Core): DataActions {
  function reportFailure(): false {
    store.setState(problem());
    return false;
  }

  function replaceEverything(
    records: Change,
    whenDone: string,
  ): Promise<boolean> {
    return queue(async (sql) => {
      const workspace = await replaceRecords(sql, records);
      store.setState({
        ...NO_TASK_REFERENCES,
        ...confirmation(whenDone),
        workspace,
      });
      void loadHistory();
      void sync.run('action');
      return true;
    }).catch(reportFailure);
  }

  return {
    setToggle: (toggle, isOn) => commit(setToggle(toggle, isOn)),

    readStats: (period) => queue((sql) => readStats(sql, period, Date.now())),

    async saveCopy() {
      try {
        const text = writeCopy(await queue(readRecords), Date.now());
        if (await services.files.save(copyFileName(Date.now()), text))
          store.setState(confirmation('Your copy is saved.'));
      } catch {
        reportFailure();
      }
    },

    async chooseCopy() {
      let file;
      try {
        file = await services.files.pick();
        if (!file) return null;
        checkCopySize(file.size);
        // Loaded on demand, since the schema library is large and seldom needed.
        const { readCopy } = await import('../../domain/copyReader');
        return {
          records: readCopy(await file.read()),
          tasksHere: await queue(countTasks),
        };
      } catch (error) {
        throw error instanceof Refusal
          ? error
          : new Refusal("That file couldn't be read. Try choosing it again.");
      } finally {
        file?.release?.();
      }
    },

    restoreCopy: ({ records }) =>
      replaceEverything(records, 'Your copy is restored.'),

    async deleteAllData() {
      const isErased = await replaceEverything({}, 'All data is deleted.');
      if (isErased) drafts.setState(NO_DRAFTS);
      return isErased;
    },
  };
}
