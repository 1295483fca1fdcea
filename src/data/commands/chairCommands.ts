import { last } from 'remeda';

import { FieldError } from '../../domain/FieldError';
import { isSameName } from '../../domain/isSameName';
import { putRecord, putRecords, removeRecord } from '../changes';
import { listChairs } from '../queries/chairQueries';
import type { Database } from '../storage/database';

/** Adds or renames a chair. Rejects with a FieldError if another chair has `name`. */
export function saveChair(database: Database, id: string, name: string): Promise<void> {
  return database.commitChanges(
    (records) => {
      const chairs = listChairs(records);
      const isNameTaken = chairs.some((chair) => chair.id !== id && isSameName(chair.name, name));
      if (isNameTaken) throw new FieldError('name', 'Enter a name that no other chair has');

      const sortIndex =
        chairs.find((chair) => chair.id === id)?.sortIndex ?? last(chairs).sortIndex + 1;
      // DEFAULT_CHAIR is implied only while the table is empty, so the first write must store it.
      const unstoredChairs = chairs.filter((chair) => !records.chairs.has(chair.id));
      return [
        ...putRecords({ chairs: unstoredChairs }),
        putRecord('chairs', { id, name, sortIndex }),
      ];
    },
    { requiredStage: 'schedule' },
  );
}

/** The chair's appointments are unlinked, and then count as in the first remaining chair. */
export function deleteChair(database: Database, id: string): Promise<void> {
  return database.commitChanges((records) => {
    if (listChairs(records).every((chair) => chair.id === id)) {
      throw new Error(`Cannot delete chair "${id}": it is the only chair`);
    }
    return [removeRecord('chairs', id)];
  });
}
