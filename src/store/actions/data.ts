import { MAIN_FILE } from '../../db/files';
import { configure, configureForBulk } from '../../db/pragmas';
import { countTasks, readRecords } from '../../db/reads';
import { eraseCopies } from '../../db/safetyCopy';
import type { MendedCopy } from '../../domain/copies/mending';
import type { Progress } from '../../domain/copies/progress';
import {
  checkCopySize,
  copyFileName,
  writeCopy,
} from '../../domain/copies/savedCopy';
import type { Change } from '../../domain/model/change';
import type { Toggle } from '../../domain/model/records';
import { Refusal } from '../../domain/model/refusal';
import { setToggle } from '../../domain/tasks/editing';
import type { PickedFile } from '../../services/types';
import { NO_DRAFTS } from '../drafts';
import { explainFailure } from '../failures';
import { confirmation, NO_TASK_REFERENCES, problem } from '../state';
import { Stopped } from '../work';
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
  database,
  safekeeping,
  loadHistory,
  showing,
}: ActionTools): DataActions {
  const { log, databaseFiles: files } = services;

  async function replaceEverything(
    records: Change,
    whenDone: string,
    report?: Progress,
  ): Promise<boolean> {
    // Queued together, so that nothing comes between them.
    const prepared = queue(configureForBulk);
    const committed = commit(
      () => prepared.then(() => ({ ...records, replacesEverything: true })),
      () => ({ ...NO_TASK_REFERENCES, ...confirmation(whenDone) }),
      report,
    );
    await Promise.all([prepared, queue(configure)]).catch(
      log.caught('configuring the database'),
    );
    const isSaved = await committed;
    if (isSaved) void loadHistory();
    return isSaved;
  }

  async function erase(): Promise<boolean> {
    await eraseCopies(files);
    const whenDone = 'All data is deleted.';
    // Overwriting needs room for a journal, and a sound file. Removing the file needs neither.
    if (
      !(await replaceEverything({}, whenDone)) &&
      !(await database.open(() => files.remove(MAIN_FILE)))
    )
      return false;
    store.setState(confirmation(whenDone));
    database.rememberHadData(false);
    drafts.setState(NO_DRAFTS);
    log.clear();
    return true;
  }

  return {
    setToggle: (toggle, isOn) => commit(setToggle(toggle, isOn)),

    async saveCopy() {
      try {
        const parts = await showing('Saving your copy', async (report) =>
          writeCopy(
            await queue((sql) =>
              readRecords(sql, (share) => report(share / 2)),
            ),
            Date.now(),
            (share) => report((1 + share) / 2),
          ),
        );
        if (await services.files.save(copyFileName(Date.now()), parts))
          store.setState(confirmation('Your copy is saved.'));
      } catch (error) {
        if (!(error instanceof Refusal)) log.error('saving a copy', error);
        store.setState(
          problem(
            error instanceof Refusal
              ? error.message
              : "Couldn't save the copy — try again",
          ),
        );
      }
    },

    async chooseCopy() {
      let file: PickedFile | null = null;
      try {
        const picked = (file = await services.files.pick());
        if (!picked) return null;
        checkCopySize(picked.size);
        const copy = await showing('Checking the copy', async (report) => {
          // Kept out of the first script, since it is seldom needed.
          const { readCopy } = await import('../../domain/copies/copyReader');
          return readCopy(await picked.read(), Date.now(), report);
        });
        const isReady = store.getState().phase.name === 'ready';
        return {
          ...copy,
          tasksHere: isReady ? await queue(countTasks) : 0,
        };
      } catch (error) {
        if (error instanceof Stopped) return null;
        if (error instanceof Refusal) throw error;
        log.error('reading a copy', error);
        throw new Refusal("That file couldn't be read. Try choosing it again.");
      } finally {
        file?.release?.();
      }
    },

    restoreCopy: ({ records }) =>
      showing('Restoring the copy', async (report) => {
        await safekeeping.takeNow();
        return replaceEverything(records, 'Your copy is restored.', report);
      }).catch((error) => {
        store.setState(problem(explainFailure(error, log)));
        return false;
      }),

    deleteAllData: () =>
      safekeeping.alone(erase).catch((error) => {
        log.error('deleting all data', error);
        store.setState(problem("Couldn't delete it all — try again"));
        return false;
      }),
  };
}
