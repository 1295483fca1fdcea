import { FieldError } from '../../domain/FieldError';
import type { DeskFile, DeskFileFields } from '../../domain/schemas/deskFile';
import { putRecord, removeRecord } from '../changes';
import { getFileCodeConflictMessage } from '../queries/deskFileQueries';
import { requireRecord } from '../records/Records';
import type { Database } from '../storage/database';

/** Creates or updates a desk file. Rejects with a FieldError if another file has its code. */
export function saveDeskFile(
  database: Database,
  id: string,
  fields: DeskFileFields,
): Promise<void> {
  return database.commitChanges(
    (records, { now }) => {
      const conflictMessage = getFileCodeConflictMessage(records, id, fields.fileCode);
      if (conflictMessage) throw new FieldError('fileCode', conflictMessage);

      const base = records.deskFiles.get(id) ?? { id, lastContactAttemptAt: null, createdAt: now };
      return [putRecord('deskFiles', { ...base, ...fields, isSample: false, updatedAt: now })];
    },
    { requiredStage: 'deskFiles' },
  );
}

/** Unlike `saveDeskFile`, keeps `isSample`. */
export function setDeskFileFields(
  database: Database,
  id: string,
  fields: Partial<Pick<DeskFile, 'nextFollowUp' | 'lastContactAttemptAt'>>,
): Promise<void> {
  return database.commitChanges(
    (records, { now }) => {
      const deskFile = requireRecord(records, 'deskFiles', id);
      return [putRecord('deskFiles', { ...deskFile, ...fields, updatedAt: now })];
    },
    { requiredStage: 'deskFiles' },
  );
}

export function deleteDeskFile(database: Database, id: string): Promise<void> {
  return database.commitChanges(() => [removeRecord('deskFiles', id)]);
}
