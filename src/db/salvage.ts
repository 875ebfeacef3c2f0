import { RECORD_LISTS } from '../domain/copies/progress';
import { migrate, readVersion } from './migrations';
import { configure } from './pragmas';
import { queryJson, type Sql } from './sql';

/** Copies every record into an empty database, reading no index. It throws unless all can be read, and agree. */
export async function salvage(damaged: Sql, empty: Sql): Promise<void> {
  await configure(empty);
  await migrate(empty, 0, await readVersion(damaged));
  for (const table of [...RECORD_LISTS, 'settings']) {
    const columns = await queryJson<string>(
      empty,
      'name',
      `pragma_table_info('${table}')`,
    );
    const rows = await queryJson(
      damaged,
      `json_array(${columns})`,
      `${table} NOT INDEXED`,
    );
    await empty.query(
      `INSERT INTO ${table} SELECT ${columns.map((_, index) => `value ->> ${index}`)} FROM json_each(?)`,
      [JSON.stringify(rows)],
    );
  }
}
