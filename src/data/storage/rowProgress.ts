import { sumBy } from 'remeda';

import type { StoredData } from './storedData';
import { BATCH_SIZE, yieldToEventLoop, type ProgressListener } from '../../domain/batches';
import { TABLE_NAMES } from '../../domain/schemas/tables';

export function countRows({ tables }: StoredData): number {
  return sumBy(TABLE_NAMES, (tableName) => tables[tableName]?.length ?? 0);
}

/** Returns a function that reports a completed batch of `rowCount` rows, and yields after a full one. */
export function createRowCounter(
  totalCount: number,
  onProgress?: ProgressListener,
): (rowCount: number) => Promise<void> {
  let completedCount = 0;
  return async (rowCount) => {
    completedCount += rowCount;
    onProgress?.({ completedCount, totalCount });
    if (rowCount === BATCH_SIZE) await yieldToEventLoop();
  };
}
