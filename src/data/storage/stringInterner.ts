import type { AnyRecord, TableName } from '../../domain/schemas/tables';
import type { RecordMaps } from '../records/Records';
import { getParentTableName, RELATIONS, type LinkedRecord } from '../relations';

type InternedRecord = LinkedRecord & {
  title?: string;
  label?: string;
  serviceLabel?: string | null;
};

/**
 * Returns a function that makes a newly parsed record share its repeated strings with other records:
 * each link with its loaded parent, and titles and labels with earlier calls. JSON.parse allocates a
 * copy of each, and those copies would be a tenth of the heap.
 */
export function createStringInterner(
  records: RecordMaps,
  tableName: TableName,
): (record: AnyRecord) => void {
  const links = RELATIONS.filter((relation) => relation.tableName === tableName).map(
    (relation) => ({ field: relation.field, parents: records[getParentTableName(relation)] }),
  );
  const texts = new Map<string, string>();

  function internText(text: string): string {
    const sharedText = texts.get(text);
    if (sharedText === undefined) texts.set(text, text);
    return sharedText ?? text;
  }

  return (record: InternedRecord) => {
    for (const { field, parents } of links) {
      const parentId = record[field];
      if (parentId) record[field] = parents.get(parentId)?.id ?? parentId;
    }
    record.title &&= internText(record.title);
    record.label &&= internText(record.label);
    record.serviceLabel &&= internText(record.serviceLabel);
  };
}
