import type { ServiceFields } from '../../domain/schemas/serviceForm';
import { putRecord, removeRecord } from '../changes';
import type { Database } from '../storage/database';

/** Creates or updates a service. Appointments and lines keep their own label and fee. */
export function saveService(database: Database, id: string, fields: ServiceFields): Promise<void> {
  return database.commitChanges(() => [putRecord('services', { id, ...fields, isSample: false })], {
    requiredStage: 'schedule',
  });
}

export function deleteService(database: Database, id: string): Promise<void> {
  return database.commitChanges(() => [removeRecord('services', id)]);
}
