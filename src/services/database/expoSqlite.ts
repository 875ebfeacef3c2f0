import {
  backupDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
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
          const statement = await database.prepareAsync(source).catch(explain);
          try {
            return await (
              await statement.executeAsync<Row>(params)
            ).getAllAsync();
          } catch (error) {
            return await explain(error);
          } finally {
            // After a failed step this fails too, in words that would hide the cause. Nothing need wait for it.
            void Promise.allSettled([statement.finalizeAsync()]);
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
