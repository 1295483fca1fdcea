import { processInBatches } from '../../domain/batches';
import type { LocalTimestamp } from '../../domain/localDate';
import type { Settings } from '../../domain/schemas/settings';
import type { Change, RecordChange } from '../changes';
import type { Records } from '../records/Records';

import { enforceRelations } from './enforceRelations';
import { serializeRecord, serializeSettings, type RowWrite, type WriteSet } from './storedData';

function isUserRecordChange(records: Records, { tableName, id, record }: RecordChange): boolean {
  // A line has no isSample flag, and changes together with its plan, quote or service.
  if (tableName === 'planLines' || tableName === 'quoteLines') return false;
  const changedRecord = record ?? records[tableName].get(id);
  return changedRecord !== undefined && !('isSample' in changedRecord && changedRecord.isSample);
}

function toRowWrite({ tableName, id, record }: RecordChange): RowWrite {
  if (record === null) return { tableName, id, json: null, record };
  // Parsing the JSON gives the record that the next load will give.
  const json = serializeRecord(tableName, record);
  return { tableName, id, json, record: JSON.parse(json) };
}

/** Validates and serializes `changes` with their cascades. Throws a ValiError on invalid data. */
export async function buildWriteSet(
  records: Records,
  changes: readonly Change[],
  now: LocalTimestamp,
): Promise<WriteSet> {
  const recordChanges = enforceRelations(
    records,
    changes.filter((change) => 'tableName' in change),
  );

  const rows: RowWrite[] = [];
  await processInBatches(recordChanges, (batch) => {
    rows.push(...batch.map(toRowWrite));
  });

  const isFirstChangeSinceBackup =
    records.settings.firstChangeSinceBackupAt === null &&
    recordChanges.some((change) => isUserRecordChange(records, change));
  let settings: Partial<Settings> = isFirstChangeSinceBackup
    ? { firstChangeSinceBackupAt: now }
    : {};
  for (const change of changes) {
    if ('settings' in change) settings = { ...settings, ...change.settings };
  }

  return { rows, settings: serializeSettings(settings) };
}
