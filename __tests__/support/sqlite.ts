import { Database } from 'node-sqlite3-wasm';

/** Real SQLite, with a way to make one chosen statement fail. */
export function openSqlite(path?) {
  const database = new Database(path);
  const faults = { count: 0, failAt: 0, failAll: false };

  function run(statement, work) {
    faults.count += 1;
    if (
      faults.count === faults.failAt ||
      (faults.failAll && statement === 'COMMIT')
    )
      throw new Error('disk I/O error');
    return work();
  }

  return {
    database,
    faults,
    sql: {
      exec: async (statements) =>
        run(statements, () => database.exec(statements)),
      query: async (statement, params) =>
        run(statement, () => database.all(statement, params)),
    },
    /** Counting from the next statement. */
    failStatement: (position) =>
      (faults.failAt = position && faults.count + position),
    rows: (table) => database.all(`SELECT * FROM ${table} ORDER BY rowid`),
  };
}
