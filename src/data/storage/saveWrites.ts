import { chunk, mapValues } from 'remeda';
import type { Changes, Store } from 'tinybase/store';

import type { DatabaseDriver, SqlExecutor } from '../../device/DatabaseDriver';
import type { ProgressListener } from '../../domain/batches';

import { runTransaction } from './runTransaction';
import { createSerialExecutor } from './serialExecutor';
import type { RowWrite, WriteSet } from './storedData';

// The persister builds all the statements of a save before it returns to the event loop.
const ROWS_PER_SAVE = 250;

interface SaveOptions {
  driver: DatabaseDriver;
  connection: SqlExecutor;
  store: Store;
  onProgress?: ProgressListener;
}

function toChangedTables(rows: readonly RowWrite[]): Changes[0] {
  const tables: Changes[0] = {};
  for (const { tableName, id, json } of rows) {
    const table = (tables[tableName] ??= {});
    table[id] = json === null ? undefined : { record: json };
  }
  return tables;
}

async function saveBatch(
  { rows, settings }: WriteSet,
  { driver, connection, store }: SaveOptions,
): Promise<void> {
  const tables = toChangedTables(rows);
  // save() resolves on failure, and reports the error to onIgnoredError only.
  const errors: unknown[] = [];
  const persister = driver.createPersister({
    store,
    executor: createSerialExecutor(connection),
    // Each save queries the schema of every configured table.
    config: {
      mode: 'tabular',
      tables: { save: mapValues(tables, (_table, tableName) => tableName) },
      values: { save: true, tableName: 'settings' },
    },
    onIgnoredError: (error) => errors.push(error),
  });
  // The `changes` parameter is in TinyBase 10.0.1's source but not in its types.
  const saveChanges = persister.save as (changes: Changes) => Promise<unknown>;
  await saveChanges([tables, settings, 1]);
  await persister.destroy();
  if (errors.length > 0) throw errors[0];
}

/** Writes the rows and the settings to disk in one transaction. Does not change `store`. */
export function saveWrites({ rows, settings }: WriteSet, options: SaveOptions): Promise<void> {
  const [firstBatch = [], ...laterBatches] = chunk(rows, ROWS_PER_SAVE);
  return runTransaction(options.connection, async () => {
    await saveBatch({ rows: firstBatch, settings }, options);
    let completedCount = firstBatch.length;
    for (const batch of laterBatches) {
      options.onProgress?.({ completedCount, totalCount: rows.length });
      await saveBatch({ rows: batch, settings: {} }, options);
      completedCount += batch.length;
    }
  });
}
