import type { Instant } from '../domain/model/records';
import { MINUTE } from '../domain/time/durations';
import { isDamage, isSound } from './damage';
import { MAIN_FILE, SET_ASIDE_FILE, type DatabaseFiles } from './files';
import { NewerDatabaseError, readVersion } from './migrations';
import { asStorageError, withStorageErrors, type Sql } from './sql';

/** They take turns, so the last good copy stands until a new one has passed its check. */
const SLOTS = ['safety-1.db', 'safety-2.db'] as const;

export interface SafetyCopy {
  name: string;
  takenAt: Instant;
  isChecked: boolean;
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

/** A copy is stamped with the minute that it was taken, which is negative until it has passed its check. */
const stamp = (sql: Sql, { takenAt, isChecked }: SafetyCopy) =>
  sql.exec(
    `PRAGMA application_id = ${isChecked ? '' : '-'}${Math.floor(takenAt / MINUTE)}`,
  );

async function readStamp(sql: Sql): Promise<number> {
  // A copy from a newer version is of no use to this one.
  await readVersion(sql);
  const [row] = await sql.query<{ application_id: number }>(
    'PRAGMA application_id',
  );
  return (row?.application_id ?? 0) * MINUTE;
}

/** Latest first. */
export async function listCopies(files: DatabaseFiles): Promise<SafetyCopy[]> {
  const copies: SafetyCopy[] = [];
  for (const name of SLOTS) {
    if (!(await files.has(name))) continue;
    const at = await withFile(files, name, readStamp).catch((error) => {
      if (isDamage(error) || error instanceof NewerDatabaseError) return 0;
      throw error;
    });
    if (at) copies.push({ name, takenAt: Math.abs(at), isChecked: at > 0 });
  }
  return copies.sort(
    (a, b) => b.takenAt - a.takenAt || +a.isChecked - +b.isChecked,
  );
}

/** The latest copy that passes its check now. */
export async function findSoundCopy(
  files: DatabaseFiles,
): Promise<SafetyCopy | null> {
  for (const copy of await listCopies(files))
    if (await withFile(files, copy.name, isSound)) return copy;
  return null;
}

/** Makes a database in the slot that the last good copy is not in, and gives its name. If `fill` throws, nothing is left. */
export async function fillSpareSlot(
  files: DatabaseFiles,
  fill: (sql: Sql, name: string) => Promise<unknown>,
): Promise<string> {
  const good = (await listCopies(files)).find(({ isChecked }) => isChecked);
  const name = SLOTS[good?.name === SLOTS[0] ? 1 : 0];
  await files.remove(name);
  try {
    await withFile(files, name, async (sql) => {
      await sql.exec('PRAGMA journal_mode = OFF');
      await fill(sql, name);
    });
    return name;
  } catch (error) {
    await files.remove(name);
    throw error;
  }
}

/** Quick, since the check comes later. `whileStill` runs the backup with no write under way. */
export async function takeSafetyCopy(
  files: DatabaseFiles,
  takenAt: Instant,
  whileStill: (backup: () => Promise<void>) => Promise<void>,
): Promise<void> {
  await fillSpareSlot(files, async (sql, name) => {
    await whileStill(() => files.backup(MAIN_FILE, name).catch(asStorageError));
    await stamp(sql, { name, takenAt, isChecked: false });
  });
}

/** A new copy that is sound replaces the older one. One that is not is removed, and this gives false. */
export async function checkNewCopy(files: DatabaseFiles): Promise<boolean> {
  const copy = (await listCopies(files)).find(({ isChecked }) => !isChecked);
  if (!copy) return false;
  const isChecked = await withFile(files, copy.name, async (sql) => {
    if (!(await isSound(sql))) return false;
    await stamp(sql, { ...copy, isChecked: true });
    return true;
  });
  for (const name of SLOTS)
    if ((name === copy.name) !== isChecked) await files.remove(name);
  return isChecked;
}

export async function eraseCopies(files: DatabaseFiles): Promise<void> {
  for (const name of [...SLOTS, SET_ASIDE_FILE]) await files.remove(name);
}
