import type { AnyRecord, TableName } from '../../domain/schemas/tables';
import { getParentTableName, RELATIONS, type LinkedRecord } from '../relations';

import type { RecordMaps } from './Records';

type InternedRecord = LinkedRecord & {
  title?: string;
  label?: string;
  serviceLabel?: string | null;
  statusHistory?: string[];
};

/** Returns a function that returns the first value that it received with the same string form. */
function createValuePool<Value>(): (value: Value) => Value {
  const valuesByKey = new Map<string, Value>();
  return (value) => {
    const key = String(value);
    const sharedValue = valuesByKey.get(key);
    if (sharedValue === undefined) valuesByKey.set(key, value);
    return sharedValue ?? value;
  };
}

/**
 * Returns a function that makes a newly parsed record share its repeated values with other records:
 * each link with its loaded parent, and the other values with earlier calls. JSON.parse allocates a
 * copy of each, and those copies would be a tenth of the heap.
 */
export function createRecordInterner(
  records: RecordMaps,
  tableName: TableName,
): (record: AnyRecord) => void {
  const links = RELATIONS.filter((relation) => relation.tableName === tableName).map(
    (relation) => ({ field: relation.field, parents: records[getParentTableName(relation)] }),
  );
  const internText = createValuePool<string>();
  const internStatuses = createValuePool<string[]>();

  return (record: InternedRecord) => {
    for (const { field, parents } of links) {
      const parentId = record[field];
      if (parentId) record[field] = parents.get(parentId)?.id ?? parentId;
    }
    record.title &&= internText(record.title);
    record.label &&= internText(record.label);
    record.serviceLabel &&= internText(record.serviceLabel);
    record.statusHistory &&= internStatuses(record.statusHistory);
  };
}
