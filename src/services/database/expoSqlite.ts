import {
  backupDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
  type SQLiteStatement,
} from 'expo-sqlite';

import type { DatabaseFiles } from '../../db/files';
import { ClosedDatabaseError, type SqlValue } from '../../db/sql';

/** What phones and browsers share. */
export function createExpoSqlite(): Pick<DatabaseFiles, 'open' | 'backup'> {
  const opened = new Map<string, SQLiteDatabase>();

  function named(name: string): SQLiteDatabase {
    const database = opened.get(name);
    if (!database) throw new ClosedDatabaseError();
    return database;
  }

  return {
    async open(name) {
      const database = await openDatabaseAsync(name, {
        useNewConnection: true,
      });
      opened.set(name, database);
      // The app has a few dozen statements, and each is prepared once. Closing frees them.
      const idle = new Map<string, SQLiteStatement>();

      // Android closes the connection when a background task ends, though JavaScript may live on.
      async function explain(error: unknown): Promise<never> {
        const isOpen = await database.isInTransactionAsync().then(
          () => true,
          () => false,
        );
        throw isOpen ? error : new ClosedDatabaseError();
      }

      return {
        exec: (statements) => database.execAsync(statements).catch(explain),
        async query<Row>(source: string, params: SqlValue[] = []) {
          const statement =
            idle.get(source) ??
            (await database.prepareAsync(source).catch(explain));
          idle.delete(source);
          try {
            const result = await statement.executeAsync<Row>(params);
            const rows = await result.getAllAsync();
            idle.set(source, statement);
            return rows;
          } catch (error) {
            // After a failed step this fails too, in words that would hide the cause.
            await Promise.allSettled([statement.finalizeAsync()]);
            return explain(error);
          }
        },
        close: () => database.closeAsync(),
      };
    },
    backup: (from, to) =>
      backupDatabaseAsync({
        sourceDatabase: named(from),
        destDatabase: named(to),
      }),
  };
}
