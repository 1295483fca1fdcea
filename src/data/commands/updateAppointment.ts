import type { Appointment } from '../../domain/schemas/appointment';
import { putRecord } from '../changes';
import { requireRecord } from '../records/Records';
import type { Database } from '../storage/database';

/** Commits the result of `applyUpdate`, unless it returns the appointment itself. */
export function updateAppointment(
  database: Database,
  id: string,
  applyUpdate: (appointment: Appointment) => Appointment,
): Promise<void> {
  return database.commitChanges(
    (records, { now }) => {
      const appointment = requireRecord(records, 'appointments', id);
      const updatedAppointment = applyUpdate(appointment);
      if (updatedAppointment === appointment) return [];
      return [putRecord('appointments', { ...updatedAppointment, updatedAt: now })];
    },
    { requiredStage: database.getRecords().appointments.has(id) ? 'schedule' : 'history' },
  );
}
