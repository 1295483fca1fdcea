import type { SqlExecutor } from '../../device/DatabaseDriver';
import { createRowCounter, type ProgressListener } from '../../domain/batches';
import { TABLE_NAMES } from '../../domain/schemas/tables';

import { FIRST_PAGE_CURSOR, readRowPage, readSettings, type RowPage } from './readRows';
import type { StoredData, StoredRow } from './storedData';

async function readRowCount(executor: SqlExecutor): Promise<number> {
  const subqueries = TABLE_NAMES.map((tableName) => `(SELECT count(*) FROM ${tableName})`);
  const [row] = await executor.getAllAsync<{ rowCount: number }>(
    `SELECT ${subqueries.join(' + ')} AS rowCount`,
    [],
  );
  return row?.rowCount ?? 0;
}

/** The result is a consistent snapshot only if the whole call is one task of the connection queue. */
export async function readAllData(
  executor: SqlExecutor,
  onProgress?: ProgressListener,
): Promise<StoredData> {
  const completeRows = createRowCounter(await readRowCount(executor), onProgress);
  const tables: StoredData['tables'] = {};
  for (const tableName of TABLE_NAMES) {
    const rows: StoredRow[] = [];
    let cursor: number | null = FIRST_PAGE_CURSOR;
    while (cursor !== null) {
      const page: RowPage = await readRowPage(executor, tableName, cursor);
      for (const { id, json } of page.rows) rows.push({ id, json });
      await completeRows(page.rows.length);
      cursor = page.nextCursor;
    }
    tables[tableName] = rows;
  }
  return { tables, settings: await readSettings(executor) };
}
