import type { AnyRecord, TableName } from '../domain/schemas/tables';

import type { Indexes } from './records/indexes';
import type { Records } from './records/Records';

const PARENT_TABLE_BY_FIELD = {
  deskFileId: 'deskFiles',
  serviceId: 'services',
  planId: 'plans',
  quoteId: 'quotes',
  chairId: 'chairs',
} as const satisfies Record<string, TableName>;

type LinkField = keyof typeof PARENT_TABLE_BY_FIELD;

export type LinkedRecord = { id: string } & Partial<Record<LinkField, string | null>>;

/** A foreign key: `field` of a record in `tableName` holds the id of a parent record. */
export interface Relation {
  tableName: TableName;
  field: LinkField;
  /** If true, removing the parent removes the child. Otherwise it sets `field` to null. */
  isCascading?: boolean;
  /** Without an index, finding the children scans the table. */
  getIndex?: (indexes: Indexes) => { get: (parentId: string) => readonly AnyRecord[] };
}

export const RELATIONS: readonly Relation[] = [
  {
    tableName: 'appointments',
    field: 'deskFileId',
    getIndex: ({ appointments }) => appointments.byDeskFile,
  },
  {
    tableName: 'appointments',
    field: 'planId',
    getIndex: ({ appointments }) => appointments.byPlan,
  },
  { tableName: 'appointments', field: 'serviceId' },
  { tableName: 'appointments', field: 'chairId' },
  { tableName: 'plans', field: 'deskFileId', getIndex: ({ plans }) => plans.byDeskFile },
  {
    tableName: 'planLines',
    field: 'planId',
    isCascading: true,
    getIndex: ({ planLines }) => planLines.byPlan,
  },
  { tableName: 'planLines', field: 'serviceId' },
  { tableName: 'quotes', field: 'deskFileId', getIndex: ({ quotes }) => quotes.byDeskFile },
  {
    tableName: 'quoteLines',
    field: 'quoteId',
    isCascading: true,
    getIndex: ({ quoteLines }) => quoteLines.byQuote,
  },
  { tableName: 'quoteLines', field: 'serviceId' },
  { tableName: 'payments', field: 'deskFileId', getIndex: ({ payments }) => payments.byDeskFile },
  { tableName: 'payments', field: 'quoteId', getIndex: ({ payments }) => payments.byQuote },
  {
    tableName: 'followUps',
    field: 'deskFileId',
    getIndex: ({ followUps }) => followUps.byDeskFile,
  },
];

export function getParentTableName({ field }: Relation): TableName {
  return PARENT_TABLE_BY_FIELD[field];
}

export function getParentId(child: LinkedRecord, { field }: Relation): string | null {
  return child[field] ?? null;
}

export function findChildren(
  records: Records,
  relation: Relation,
  parentIds: readonly string[],
): readonly AnyRecord[] {
  if (parentIds.length === 0) return [];
  const index = relation.getIndex?.(records.indexes);
  if (index) return parentIds.flatMap((parentId) => index.get(parentId));

  const parentIdSet = new Set<string | null>(parentIds);
  const candidates: AnyRecord[] = [...records[relation.tableName].values()];
  return candidates.filter((child) => parentIdSet.has(getParentId(child, relation)));
}
