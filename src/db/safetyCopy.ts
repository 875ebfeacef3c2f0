import type { Instant } from '../domain/model/records';
import { MINUTE } from '../domain/time/durations';
import { DamageError, isDamage, isSound } from './damage';
import { MAIN_FILE, SET_ASIDE_FILE, type DatabaseFiles } from './files';
import { asStorageError, withStorageErrors, type Sql } from './sql';

/** They take turns, so the last good copy stands until a new one has passed its check. */
const SLOTS = ['safety-1.db', 'safety-2.db'] as const;

export interface SafetyCopy {
  name: string;
  takenAt: Instant;
}

export async function withFile<Result>(
  files: DatabaseFiles,
  name: string,
  work: (sql: Sql) => Promise<Result>,
): Promise<Result> {
  const connection = await files.open(name);
  try {
    return await work(withStorageErrors(connection));
  } finally {
    await connection.close();
  }
}

/** A copy is sealed, last of all, with the minute that it was taken. Zero is no seal. */
async function readSeal(sql: Sql): Promise<Instant> {
  const [row] = await sql.query<{ application_id: number }>(
    'PRAGMA application_id',
  );
  return (row?.application_id ?? 0) * MINUTE;
}

/** The latest sealed copy that also passes `test`. */
export async function findSafetyCopy(
  files: DatabaseFiles,
  test?: (sql: Sql) => Promise<boolean>,
): Promise<SafetyCopy | null> {
  let latest: SafetyCopy | null = null;
  for (const name of SLOTS) {
    if (!(await files.has(name))) continue;
    const takenAt = await withFile(files, name, async (sql) =>
      !test || (await test(sql)) ? readSeal(sql) : 0,
    ).catch((error) => {
      if (!isDamage(error)) throw error;
      return 0;
    });
    if (takenAt > (latest?.takenAt ?? 0)) latest = { name, takenAt };
  }
  return latest;
}

/** `whileStill` runs the backup with no write under way. Throws a `DamageError` if what it copied is damaged. */
export async function takeSafetyCopy(
  files: DatabaseFiles,
  now: Instant,
  whileStill: (backup: () => Promise<void>) => Promise<void>,
): Promise<void> {
  const [first, second] = SLOTS;
  const [name, older] =
    (await findSafetyCopy(files))?.name === first
      ? [second, first]
      : [first, second];
  await files.remove(name);
  try {
    await withFile(files, name, async (copy) => {
      await copy.exec('PRAGMA journal_mode = OFF');
      await whileStill(() =>
        files.backup(MAIN_FILE, name).catch(asStorageError),
      );
      await copy.exec('PRAGMA application_id = 0');
      if (!(await isSound(copy))) throw new DamageError();
      await copy.exec(`PRAGMA application_id = ${Math.floor(now / MINUTE)}`);
    });
  } catch (error) {
    await files.remove(name);
    throw error;
  }
  await files.remove(older);
}

export async function eraseCopies(files: DatabaseFiles): Promise<void> {
  for (const name of [...SLOTS, SET_ASIDE_FILE]) await files.remove(name);
}
