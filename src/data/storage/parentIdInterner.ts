import type { AnyRecord, TableName } from '../../domain/schemas/tables';
import type { RecordMaps } from '../records/Records';
import { getParentTableName, RELATIONS, type LinkedRecord } from '../relations';

/**
 * Returns a function that replaces each link of a newly parsed record with the equal string that
 * its loaded parent has. JSON.parse allocates a copy per link, which is a tenth of the heap.
 */
export function createParentIdInterner(
  records: RecordMaps,
  tableName: TableName,
): (record: AnyRecord) => void {
  const links = RELATIONS.filter((relation) => relation.tableName === tableName).map(
    (relation) => ({ field: relation.field, parents: records[getParentTableName(relation)] }),
  );
  return (record: LinkedRecord) => {
    for (const { field, parents } of links) {
      const parentId = record[field];
      if (parentId) record[field] = parents.get(parentId)?.id ?? parentId;
    }
  };
}
