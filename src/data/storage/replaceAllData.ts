import { isDeepEqual } from 'remeda';

import type { DatabaseDriver } from '../../device/DatabaseDriver';
import { processInBatches, type ProgressListener } from '../../domain/batches';
import { TABLE_NAMES } from '../../domain/schemas/tables';

import { createConnectionQueue, type ConnectionQueue } from './connectionQueue';
import type { DatabaseState } from './databaseState';
import { readAllData } from './readAllData';
import type { StoredData } from './storedData';
import { writeAllData } from './writeAllData';

interface ReplaceOptions {
  queue: ConnectionQueue;
  state: DatabaseState;
  driver: DatabaseDriver;
  onProgress?: ProgressListener;
}

// The JSON of a row is not validated: a backup keeps invalid rows, and the load reports them.
async function assertUniqueIds({ tables }: StoredData): Promise<void> {
  for (const tableName of TABLE_NAMES) {
    const ids = new Set<string>();
    await processInBatches(tables[tableName] ?? [], (rows) => {
      for (const { id } of rows) {
        if (ids.has(id)) throw new Error(`Duplicate id "${id}" in table ${tableName}`);
        ids.add(id);
      }
    });
  }
}

async function isDataOnDisk(queue: ConnectionQueue, data: StoredData): Promise<boolean> {
  const { tables, settings } = await readAllData(await queue.getConnection());
  return (
    isDeepEqual(settings, data.settings) &&
    TABLE_NAMES.every((tableName) => isDeepEqual(tables[tableName], data.tables[tableName] ?? []))
  );
}

async function replaceContent(
  data: StoredData,
  { queue, state, onProgress }: ReplaceOptions,
): Promise<void> {
  const connection = await queue.getConnection();
  try {
    await writeAllData(connection, data, onProgress);
  } catch (error) {
    // An error can follow a successful COMMIT, so the outcome is unknown until the rows are reread.
    await queue.closeConnection();
    const isOnDisk = await isDataOnDisk(queue, data).catch(() => null);
    if (isOnDisk === null) state.resetState();
    if (!isOnDisk) throw error;
  }
}

// The file is swapped only when complete: a launch would take an empty one for a new install.
async function replaceFile(
  data: StoredData,
  { queue, driver, onProgress }: ReplaceOptions,
): Promise<void> {
  const staging = createConnectionQueue({ openConnection: driver.openStagingConnection });
  try {
    await writeAllData(await staging.getConnection(), data, onProgress);
  } finally {
    await staging.closeConnection();
  }
  await queue.closeConnection();
  await driver.promoteStagingFile();
}

/**
 * Resets `state` whenever the disk may have changed, in the same task as the write, so that no
 * commit runs on the previous records. The caller must then load the records.
 */
export async function replaceAllData(data: StoredData, options: ReplaceOptions): Promise<void> {
  const { queue, state } = options;
  await assertUniqueIds(data);
  await queue.enqueueTask(async () => {
    if (state.getLoadError()) await replaceFile(data, options);
    else await replaceContent(data, options);
    state.resetState();
  });
}
