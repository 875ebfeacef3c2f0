import {
  copyFileSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { Database } from 'node-sqlite3-wasm';

import { MAIN_FILE, SET_ASIDE_FILE } from '../../src/db/files';

const cleanUps = [];
afterEach(() => cleanUps.splice(0).forEach((cleanUp) => cleanUp()));

/** Real SQLite files, with a way to make one chosen statement fail. */
export function openSqlite(path?) {
  const folder = path ? dirname(path) : mkdtempSync(join(tmpdir(), 'timer-'));
  const at = (name) => join(folder, name);
  const faults = { count: 0, failAt: 0, failAll: false };
  const connections = new Map();

  function connection(name) {
    if (!connections.get(name)?.isOpen) {
      connections.set(name, new Database(at(name)));
      // Waiting on the disk would only slow the tests. It fails on a damaged file, which the app must find itself.
      if (!path) connections.get(name).exec('PRAGMA synchronous = OFF');
    }
    return connections.get(name);
  }
  const close = (name) =>
    connections.get(name)?.isOpen && connections.get(name).close();
  cleanUps.push(() => {
    [...connections.keys()].forEach(close);
    if (!path) rmSync(folder, { recursive: true });
  });

  function run(statement, work) {
    faults.count += 1;
    if (
      faults.count === faults.failAt ||
      (faults.failAll && statement === 'COMMIT')
    )
      throw new Error('disk I/O error');
    return work();
  }

  const sqlOf = (name) => ({
    exec: async (statements) =>
      run(statements, () => connection(name).exec(statements)),
    query: async (statement, params) =>
      run(statement, () => connection(name).all(statement, params)),
    close: async () => void close(name),
  });
  const sql = sqlOf(MAIN_FILE);

  return {
    database: {
      exec: (statements) => connection(MAIN_FILE).exec(statements),
      close: () => close(MAIN_FILE),
    },
    faults,
    sql,
    files: {
      open: async (name) => (name === MAIN_FILE ? sql : sqlOf(name)),
      // This build of SQLite has no backup call, which copies page for page as this does.
      async backup(from, to) {
        close(to);
        copyFileSync(at(from), at(to));
      },
      remove: async (name) =>
        [name, `${name}-journal`].forEach((file) =>
          rmSync(at(file), { force: true }),
        ),
      has: async (name) => existsSync(at(name)) && statSync(at(name)).size > 0,
      read: async (name) => Uint8Array.from(readFileSync(at(name))),
      setAside: async () => renameSync(at(MAIN_FILE), at(SET_ASIDE_FILE)),
    },
    /** Counting from the next statement. */
    failStatement: (position) =>
      (faults.failAt = position && faults.count + position),
    rows: (table) =>
      connection(MAIN_FILE).all(`SELECT * FROM ${table} ORDER BY rowid`),
  };
}
