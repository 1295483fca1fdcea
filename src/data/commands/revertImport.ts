import { isDeepEqual } from 'remeda';

import { processInBatches, type ProgressListener } from '../../domain/batches';
import type { AnyRecord } from '../../domain/schemas/tables';
import type { RecordChange } from '../changes';
import type { Records } from '../records/Records';
import { findChildren, getParentId, getParentTableName, RELATIONS } from '../relations';
import type { Database } from '../storage/database';

export interface ImportChange extends RecordChange {
  /** The sample that the import overwrote, or null if it added the record. */
  previousRecord: AnyRecord | null;
}

/** Returns the ids, among `changes`, that another record links to. */
function findLinkedIds(records: Records, changes: readonly ImportChange[]): Set<string | null> {
  return new Set(
    RELATIONS.flatMap((relation) => {
      const parentTableName = getParentTableName(relation);
      const ids = changes
        .filter(({ tableName }) => tableName === parentTableName)
        .map(({ id }) => id);
      return findChildren(records, relation, ids).map((child) => getParentId(child, relation));
    }),
  );
}

/** Keeps each record that was edited or linked after the import, and resolves to their number. */
export async function revertImport(
  database: Database,
  importChanges: readonly ImportChange[],
  onProgress?: ProgressListener,
): Promise<number> {
  let keptCount = 0;

  async function buildChanges(records: Records): Promise<RecordChange[]> {
    const linkedIds = findLinkedIds(records, importChanges);
    const changes: RecordChange[] = [];
    await processInBatches(importChanges, (batch) => {
      for (const { tableName, id, record, previousRecord } of batch) {
        const currentRecord = records[tableName].get(id);
        if (!currentRecord) continue;
        const isLinkLost = previousRecord === null && linkedIds.has(id);
        if (isLinkLost || !isDeepEqual(record, currentRecord)) keptCount += 1;
        else changes.push({ tableName, id, record: previousRecord });
      }
    });
    return changes;
  }

  await database.commitChanges(buildChanges, { onProgress });
  return keptCount;
}
