import { DamageError, isDamage } from '../db/damage';
import { MAIN_FILE, type Connection } from '../db/files';
import {
  DATABASE_VERSION,
  migrate,
  NewerDatabaseError,
  readVersion,
} from '../db/migrations';
import { configure } from '../db/pragmas';
import { createQueue, type Queue } from '../db/queue';
import { readWorkspace } from '../db/reads';
import { listCopies, takeSafetyCopy } from '../db/safetyCopy';
import { StorageError, withStorageErrors, type Sql } from '../db/sql';
import type { Workspace } from '../domain/model/workspace';
import { UnusableError } from '../services/database/unusable';
import type { Services } from '../services/types';
import {
  confirmation,
  NO_TASK_REFERENCES,
  type AppStore,
  type Phase,
} from './state';

const HAD_DATA_KEY = 'had-data';
const MENDED =
  'Your data’s file was damaged, and has been mended. Nothing is lost.';

export interface Database {
  queue: Queue;
  /** Opens the file and loads the store, or sets the phase that says why not. `prepare` runs with the file closed. */
  open(prepare?: () => Promise<void>): Promise<boolean>;
  /** Stops all use of the file, and shows the ways out. */
  reportDamage(error: unknown): void;
  /** So that an empty file in its place is noticed. */
  rememberHadData(hadData: boolean): void;
}

interface Dependencies {
  store: AppStore;
  services: Services;
  /** Runs with the loaded workspace, just before the screens see it. */
  onLoading(workspace: Workspace, hasWaitedForTab: boolean): Promise<void>;
  onReady(): void;
}

export function createDatabase({
  store,
  services,
  onLoading,
  onReady,
}: Dependencies): Database {
  const { databaseFiles: files, draftStorage, log, preview } = services;
  let connection: Connection | undefined;
  let claimed: Promise<void> | undefined;

  async function connect(): Promise<Sql> {
    connection = await files.open(MAIN_FILE);
    return withStorageErrors(connection);
  }

  async function close(): Promise<void> {
    await connection?.close().catch(log.caught('closing the database'));
    connection = undefined;
  }

  const queue = createQueue({
    async reopen() {
      const sql = await connect();
      await configure(sql);
      return sql;
    },
    onError(error) {
      if (isDamage(error)) reportDamage(error);
    },
  });

  function reportDamage(error: unknown): void {
    if (store.getState().phase.name !== 'ready') return;
    log.error('using the database', error);
    store.setState({ phase: { name: 'damaged' }, message: null });
    void Promise.allSettled([
      queue.connect(() =>
        close().then(() =>
          Promise.reject(new StorageError('The file is damaged.')),
        ),
      ),
    ]);
  }

  async function claim(): Promise<void> {
    const [workspace] = await Promise.all([
      preview?.read(),
      services.claimDatabase({
        onElsewhere: (moveHere) =>
          store.setState({ phase: { name: 'elsewhere', moveHere } }),
        onMended: () => store.setState(confirmation(MENDED)),
        finishWrites: queue.idle,
      }),
    ]);
    if (workspace && store.getState().phase.name === 'opening')
      store.setState({ workspace, phase: { name: 'previewing' } });
  }

  async function load(isChosen: boolean): Promise<Sql> {
    const sql = await connect();
    const version = await readVersion(sql);
    if (
      version === 0 &&
      !isChosen &&
      (draftStorage.getItem(HAD_DATA_KEY) === 'true' ||
        (await listCopies(files)).length > 0)
    )
      throw new DamageError();
    await configure(sql);
    // The migration is one transaction, so with no room for a copy it can still go ahead.
    if (version > 0 && version < DATABASE_VERSION)
      await takeSafetyCopy(files, Date.now(), (backup) => backup()).catch(
        log.caught('taking a safety copy'),
      );
    await migrate(sql, version);
    const workspace = await readWorkspace(sql, Date.now());
    await onLoading(workspace, store.getState().phase.name === 'elsewhere');
    store.setState({
      ...NO_TASK_REFERENCES,
      workspace,
      phase: { name: 'ready' },
    });
    preview?.keep(workspace);
    return sql;
  }

  function phaseFor(error: unknown): Phase {
    if (isDamage(error)) return { name: 'damaged' };
    if (error instanceof NewerDatabaseError) return { name: 'newer' };
    return { name: error instanceof UnusableError ? error.why : 'unreadable' };
  }

  return {
    queue,
    reportDamage,

    async open(prepare) {
      try {
        await queue.connect(async () => {
          await (claimed ??= claim());
          await close();
          if (prepare) await preview?.drop();
          await prepare?.();
          return load(prepare !== undefined);
        });
      } catch (error) {
        log.error('opening the database', error);
        await close();
        store.setState({ phase: phaseFor(error) });
        await preview?.drop();
        return false;
      }
      onReady();
      return true;
    },

    rememberHadData(hadData) {
      try {
        if (draftStorage.getItem(HAD_DATA_KEY) !== String(hadData))
          draftStorage.setItem(HAD_DATA_KEY, String(hadData));
      } catch (error) {
        log.error('noting that there is data', error);
      }
    },
  };
}
