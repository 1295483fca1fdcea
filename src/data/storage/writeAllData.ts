import { chunk } from 'remeda';

import type { SqlExecutor } from '../../device/DatabaseDriver';
import { BATCH_SIZE, createRowCounter, type ProgressListener } from '../../domain/batches';
import { TABLE_NAMES } from '../../domain/schemas/tables';

import { runTransaction } from './runTransaction';
import { countRows, SETTING_NAMES, SETTINGS_ROW_ID, type StoredData } from './storedData';

const INSERT_SETTINGS_SQL = `INSERT INTO settings (_id, ${SETTING_NAMES.join(', ')})
  VALUES (?${', ?'.repeat(SETTING_NAMES.length)})`;

/** Deletes every row and setting and inserts those of `data`, in one transaction. */
export function writeAllData(
  executor: SqlExecutor,
  data: StoredData,
  onProgress?: ProgressListener,
): Promise<void> {
  const completeRows = createRowCounter(countRows(data), onProgress);
  return runTransaction(executor, async () => {
    for (const tableName of [...TABLE_NAMES, 'settings']) {
      await executor.getAllAsync(`DELETE FROM ${tableName}`, []);
    }
    for (const tableName of TABLE_NAMES) {
      for (const rows of chunk(data.tables[tableName] ?? [], BATCH_SIZE)) {
        await executor.getAllAsync(
          `INSERT INTO ${tableName} (_id, record) VALUES ${rows.map(() => '(?, ?)').join(', ')}`,
          rows.flatMap(({ id, json }) => [id, json]),
        );
        await completeRows(rows.length);
      }
    }
    await executor.getAllAsync(INSERT_SETTINGS_SQL, [
      SETTINGS_ROW_ID,
      ...SETTING_NAMES.map((name) => data.settings[name] ?? null),
    ]);
  });
}
