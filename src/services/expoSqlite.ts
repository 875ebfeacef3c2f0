import { openDatabaseAsync } from 'expo-sqlite';

import type { Sql } from '../db/sql';

export async function openExpoSqlite(): Promise<Sql> {
  const database = await openDatabaseAsync('tasks.db');
  return {
    exec: (statements) => database.execAsync(statements),
    query: (statement, params = []) => database.getAllAsync(statement, params),
  };
}
