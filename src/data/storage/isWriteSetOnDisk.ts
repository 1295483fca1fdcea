import { entries, groupBy } from 'remeda';

import type { SqlExecutor } from '../../device/DatabaseDriver';

import { readRowsById, readSettings } from './readRows';
import type { WriteSet } from './storedData';

/** Rereads the rows and settings of `writes`, and compares them with what it would have written. */
export async function isWriteSetOnDisk(executor: SqlExecutor, writes: WriteSet): Promise<boolean> {
  for (const [tableName, rows] of entries(groupBy(writes.rows, (row) => row.tableName))) {
    const ids = rows.map(({ id }) => id);
    const storedRows = await readRowsById(executor, tableName, ids);
    const storedJsonById = new Map(storedRows.map(({ id, json }) => [id, json]));
    if (rows.some(({ id, json }) => (storedJsonById.get(id) ?? null) !== json)) return false;
  }
  const storedSettings = await readSettings(executor);
  return entries(writes.settings).every(([name, json]) => storedSettings[name] === json);
}
