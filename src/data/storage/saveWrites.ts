import { fromKeys } from 'remeda';
import type { DatabasePersisterConfig } from 'tinybase/persisters';
import type { Changes, Store } from 'tinybase/store';

import { createSerialExecutor } from './serialExecutor';
import type { WriteSet } from './storedData';
import type { DatabaseDriver, SqlExecutor } from '../../device/DatabaseDriver';
import type { ProgressListener } from '../../domain/batches';
import { TABLE_NAMES } from '../../domain/schemas/tables';

const PERSISTER_CONFIG: DatabasePersisterConfig = {
  mode: 'tabular',
  tables: { save: fromKeys(TABLE_NAMES, (tableName) => tableName) },
  values: { save: true, tableName: 'settings' },
};

const STATEMENTS_PER_PROGRESS_REPORT = 250;

interface SaveOptions {
  driver: DatabaseDriver;
  connection: SqlExecutor;
  store: Store;
  onProgress?: ProgressListener;
}

function toTinyBaseChanges({ rows, settings }: WriteSet): Changes {
  const tables: Changes[0] = {};
  for (const { tableName, id, json } of rows) {
    const table = (tables[tableName] ??= {});
    table[id] = json === null ? undefined : { record: json };
  }
  return [tables, settings, 1];
}

/** Writes `writes` to disk in one transaction. Does not change `store`. */
export async function saveWrites(
  writes: WriteSet,
  { driver, connection, store, onProgress }: SaveOptions,
): Promise<void> {
  const totalCount = writes.rows.length;
  let statementCount = 0;
  const executor = createSerialExecutor(connection, () => {
    statementCount += 1;
    if (statementCount % STATEMENTS_PER_PROGRESS_REPORT === 0) {
      onProgress?.({ completedCount: Math.min(statementCount, totalCount), totalCount });
    }
  });

  // save() resolves on failure, and reports the error to onIgnoredError only.
  const errors: unknown[] = [];
  const persister = driver.createPersister({
    store,
    executor,
    config: PERSISTER_CONFIG,
    onIgnoredError: (error) => errors.push(error),
  });
  // The `changes` parameter is in TinyBase 10.0.1's source but not in its types.
  const saveChanges = persister.save as (changes: Changes) => Promise<unknown>;
  await saveChanges(toTinyBaseChanges(writes));
  await persister.destroy();
  if (errors.length > 0) throw errors[0];
}
