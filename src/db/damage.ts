import { RECORD_LISTS } from '../domain/copies/progress';
import { configureForBulk } from './pragmas';
import { StorageError, type Sql } from './sql';

/** The file cannot be trusted, and must not be written to. */
export class DamageError extends Error {
  name = 'DamageError';
}

const SIGNS =
  /malformed|not a database|corrupt|unsupported file format|no such (?:table|column)|duplicate column|already exists/i;

export function isDamage(error: unknown): boolean {
  return (
    error instanceof DamageError ||
    (error instanceof StorageError && SIGNS.test(error.message))
  );
}

/** Reads every record and index of a copy. A table at a time, so that other work can go in between. */
export async function isSound(sql: Sql): Promise<boolean> {
  try {
    await configureForBulk(sql);
    for (const check of [
      'quick_check(1)',
      ...RECORD_LISTS.map((table) => `integrity_check(${table})`),
    ]) {
      const [verdict = {}] = await sql.query<object>(`PRAGMA ${check}`);
      if (Object.values(verdict)[0] !== 'ok') return false;
    }
    return true;
  } catch (error) {
    if (isDamage(error)) return false;
    throw error;
  }
}
