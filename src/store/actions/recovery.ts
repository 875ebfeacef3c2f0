import { isSound } from '../../db/damage';
import { MAIN_FILE, SET_ASIDE_FILE } from '../../db/files';
import { findSafetyCopy, withFile, type SafetyCopy } from '../../db/safetyCopy';
import { confirmation, problem } from '../state';
import type { ActionTools } from './tools';

export interface RecoveryActions {
  /** One that has just passed its check. */
  findSafetyCopy(): Promise<SafetyCopy | null>;
  /** Sets the file aside, then carries on from the copy, or with nothing. */
  recover(from: SafetyCopy | null): Promise<boolean>;
  tryAgain(): Promise<boolean>;
  hasFileSetAside(): Promise<boolean>;
  saveDamagedFile(): Promise<void>;
}

export function createRecoveryActions({
  store,
  services,
  database,
  safekeeping,
}: ActionTools): RecoveryActions {
  const { databaseFiles: files, log } = services;

  async function replaceFile(from: SafetyCopy | null): Promise<void> {
    if (await files.has(MAIN_FILE)) await files.setAside();
    await files.remove(MAIN_FILE);
    if (from)
      await withFile(files, from.name, () =>
        withFile(files, MAIN_FILE, () => files.backup(from.name, MAIN_FILE)),
      );
  }

  return {
    findSafetyCopy: () =>
      safekeeping.alone(() => findSafetyCopy(files, isSound)),
    recover: (from) =>
      safekeeping.alone(() => database.open(() => replaceFile(from))),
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
