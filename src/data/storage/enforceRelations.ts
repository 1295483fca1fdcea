import type { AnyRecord } from '../../domain/schemas/tables';
import { getReferenceKey, type RecordChange, type RecordReference } from '../changes';
import type { Records } from '../records/Records';
import {
  findChildren,
  getParentId,
  getParentTableName,
  RELATIONS,
  type Relation,
} from '../relations';

/**
 * Returns one change per record: `changes`, plus the unlinks and cascading removals that keep
 * every link valid.
 */
export function enforceRelations(
  records: Records,
  changes: readonly RecordChange[],
): RecordChange[] {
  const changesByKey = new Map(changes.map((change) => [getReferenceKey(change), change]));

  function getResultingRecord(reference: RecordReference): AnyRecord | null {
    const change = changesByKey.get(getReferenceKey(reference));
    return change ? change.record : (records[reference.tableName].get(reference.id) ?? null);
  }

  function detachIfOrphaned(relation: Relation, id: string): void {
    const { tableName, field, isCascading } = relation;
    const child = getResultingRecord({ tableName, id });
    const parentId = child && getParentId(child, relation);
    if (!child || parentId === null) return;

    const parent = { tableName: getParentTableName(relation), id: parentId };
    if (getResultingRecord(parent)) return;

    // A stored link is kept unless this commit removes its parent: a parent that is not in memory
    // can be an invalid row, or a row that has not loaded yet.
    const storedChild = records[tableName].get(id);
    const isStoredLink = storedChild && getParentId(storedChild, relation) === parentId;
    if (isStoredLink && !changesByKey.has(getReferenceKey(parent))) return;

    const change = { tableName, id, record: isCascading ? null : { ...child, [field]: null } };
    changesByKey.set(getReferenceKey(change), change);
  }

  const removals = changes.filter(({ record }) => record === null);
  for (const relation of RELATIONS) {
    for (const { tableName, id } of changes) {
      if (tableName === relation.tableName) detachIfOrphaned(relation, id);
    }
    const removedParentIds = removals
      .filter(({ tableName }) => tableName === getParentTableName(relation))
      .map(({ id }) => id);
    for (const child of findChildren(records, relation, removedParentIds)) {
      detachIfOrphaned(relation, child.id);
    }
  }
  return [...changesByKey.values()];
}
