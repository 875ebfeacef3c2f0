import { MAIN_FILE, SET_ASIDE_FILE } from '../../db/files';
import { migrate } from '../../db/migrations';
import { configureForBulk } from '../../db/pragmas';
import {
  fillSpareSlot,
  findSoundCopy,
  withFile,
  type SafetyCopy,
} from '../../db/safetyCopy';
import { salvage } from '../../db/salvage';
import { inTransaction, type Sql } from '../../db/sql';
import { replaceEverything } from '../../db/writes';
import type { Records } from '../../domain/model/records';
import { Refusal } from '../../domain/model/refusal';
import { explainFailure } from '../failures';
import { confirmation, problem } from '../state';
import type { ActionTools } from './tools';

export interface RecoveryActions {
  /** One that has just passed its check. */
  findSafetyCopy(): Promise<SafetyCopy | null>;
  /** Sets the file aside, then carries on from the copy, or with nothing. */
  recover(from: SafetyCopy | null): Promise<boolean>;
  /** The same, from a saved copy. */
  recoverWith(records: Records): Promise<boolean>;
  /** The same, from the damaged file's own records, if all can still be read. */
  mendFile(): Promise<boolean>;
  tryAgain(): Promise<boolean>;
  hasFileSetAside(): Promise<boolean>;
  saveDamagedFile(): Promise<void>;
}

export function createRecoveryActions({
  store,
  services,
  database,
  safekeeping,
  showing,
}: ActionTools): RecoveryActions {
  const { databaseFiles: files, log } = services;

  const carryOn = (from?: string) =>
    database.open(async () => {
      if (await files.has(MAIN_FILE)) await files.setAside();
      await files.remove(MAIN_FILE);
      store.setState({ message: null });
      if (from)
        await withFile(files, from, () =>
          withFile(files, MAIN_FILE, () => files.backup(from, MAIN_FILE)),
        );
    });

  /** The new database is made whole first, so a failure or a Cancel leaves every way out open. */
  const rebuild = (fill: (empty: Sql) => Promise<void>) =>
    safekeeping
      .alone(async () => {
        const name = await fillSpareSlot(files, fill);
        return carryOn(name).finally(() => files.remove(name));
      })
      .catch((error) => {
        store.setState(problem(explainFailure(error, log)));
        return false;
      });

  return {
    findSafetyCopy: () => safekeeping.alone(() => findSoundCopy(files)),
    recover: (from) => safekeeping.alone(() => carryOn(from?.name)),

    recoverWith: (records) =>
      showing('Restoring the copy', (report) =>
        rebuild(async (empty) => {
          await configureForBulk(empty);
          await migrate(empty, 0);
          await inTransaction(empty, (sql) =>
            replaceEverything(sql, records, report),
          );
        }),
      ),

    mendFile: () =>
      rebuild((empty) =>
        withFile(files, MAIN_FILE, (damaged) => salvage(damaged, empty)).catch(
          (error) => {
            log.error('mending the file', error);
            throw new Refusal('It couldn’t be mended. Nothing was changed.');
          },
        ),
      ),

    tryAgain: () => database.open(),
    hasFileSetAside: () => files.has(SET_ASIDE_FILE),

    async saveDamagedFile() {
      try {
        const name =
          store.getState().phase.name === 'ready' ? SET_ASIDE_FILE : MAIN_FILE;
        if (
          await services.files.save('task-timer-damaged.db', [
            await files.read(name),
          ])
        )
          store.setState(confirmation('The file is saved.'));
      } catch (error) {
        log.error('saving the damaged file', error);
        store.setState(problem("Couldn't save the file — try again"));
      }
    },
  };
}
