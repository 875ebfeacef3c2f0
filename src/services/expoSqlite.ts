import { openDatabaseAsync } from 'expo-sqlite';

import { ClosedDatabaseError, type Sql } from '../db/sql';

export async function openExpoSqlite(): Promise<Sql> {
  const database = await openDatabaseAsync('tasks.db', {
    useNewConnection: true,
  });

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
    query: <Row>(statement: string, params = []) =>
      database.getAllAsync<Row>(statement, params).catch(explain),
  };
}
