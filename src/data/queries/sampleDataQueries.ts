import { countBy } from 'remeda';

import type { TableName } from '../../domain/schemas/tables';
import { getReferenceKey, removeRecord, type RecordChange, type RecordReference } from '../changes';
import { requireRecord, type Records } from '../records/Records';
import { enforceRelations } from '../storage/enforceRelations';

const SAMPLE_TABLE_NAMES = [
  'deskFiles',
  'services',
  'appointments',
  'plans',
  'quotes',
  'followUps',
] as const satisfies TableName[];

interface SampleDataSummary {
  sampleCount: number;
  sampleCountByTable: Partial<Record<TableName, number>>;
  /** The user's own records that lose a link. A line counts as its plan or quote. */
  unlinkedCount: number;
}

export function listSampleRemovals({ indexes }: Records): RecordChange[] {
  return SAMPLE_TABLE_NAMES.flatMap((tableName) =>
    indexes[tableName].samples.listKeys().map((id) => removeRecord(tableName, id)),
  );
}

export function hasSampleData(records: Records): boolean {
  return listSampleRemovals(records).length > 0;
}

function getOwnerReference(records: Records, { tableName, id }: RecordReference): RecordReference {
  switch (tableName) {
    case 'planLines':
      return { tableName: 'plans', id: requireRecord(records, tableName, id).planId };
    case 'quoteLines':
      return { tableName: 'quotes', id: requireRecord(records, tableName, id).quoteId };
    default:
      return { tableName, id };
  }
}

export function summarizeSampleData(records: Records): SampleDataSummary {
  const removals = listSampleRemovals(records);
  const unlinkedKeys = enforceRelations(records, removals)
    .filter(({ record }) => record !== null)
    .map((change) => getReferenceKey(getOwnerReference(records, change)));
  return {
    sampleCount: removals.length,
    sampleCountByTable: countBy(removals, ({ tableName }) => tableName),
    unlinkedCount: new Set(unlinkedKeys).size,
  };
}
