import { FieldError } from '../../domain/FieldError';
import { isSameName } from '../../domain/isSameName';
import type { ServiceFields } from '../../domain/schemas/serviceForm';
import { putRecord, removeRecord } from '../changes';
import type { Records } from '../records/Records';
import type { Database } from '../storage/database';

/** Ignores samples. An import can store two services with one name, and each may keep it. */
function isNameTaken(records: Records, id: string, name: string): boolean {
  const matches = [...records.services.values()].filter((service) =>
    isSameName(service.name, name),
  );
  return matches.every((service) => service.id !== id) && matches.some(({ isSample }) => !isSample);
}

/**
 * Creates or updates a service. Appointments and lines keep their own label and fee. Rejects with a
 * FieldError if another service has its name.
 */
export function saveService(database: Database, id: string, fields: ServiceFields): Promise<void> {
  return database.commitChanges(
    (records) => {
      if (isNameTaken(records, id, fields.name))
        throw new FieldError('name', 'Enter a name that no other service has');
      return [putRecord('services', { id, ...fields, isSample: false })];
    },
    { requiredStage: 'schedule' },
  );
}

export function deleteService(database: Database, id: string): Promise<void> {
  return database.commitChanges(() => [removeRecord('services', id)]);
}
