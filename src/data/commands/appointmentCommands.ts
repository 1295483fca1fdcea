import { applyAppointmentEdit } from '../../domain/appointments/appointmentEdit';
import { createAppointment } from '../../domain/appointments/createAppointment';
import type { Appointment } from '../../domain/schemas/appointment';
import type { AppointmentFormValues } from '../../domain/schemas/appointmentForm';
import { putRecord, removeRecord } from '../changes';
import type { Database } from '../storage/database';

import { updateAppointment } from './updateAppointment';

/** A repeated call with the same `id` replaces the record, so a retry adds no duplicate. */
export function addAppointment(
  database: Database,
  id: string,
  { status, isWaitlisted, ...values }: AppointmentFormValues,
): Promise<void> {
  const fields = { ...values, status: status ?? 'Scheduled', isWaitlisted: isWaitlisted ?? false };
  return database.commitChanges(
    (_records, { now }) => [putRecord('appointments', createAppointment(id, fields, now))],
    // A commit drops a new link whose parent has not loaded, and plans load with the history.
    { requiredStage: values.planId === null ? 'schedule' : 'history' },
  );
}

export function editAppointment(
  database: Database,
  id: string,
  values: AppointmentFormValues,
): Promise<void> {
  return updateAppointment(database, id, (appointment) =>
    applyAppointmentEdit(appointment, values),
  );
}

export function setAppointmentFields(
  database: Database,
  id: string,
  fields: Partial<Pick<Appointment, 'isWaitlisted' | 'lastContactAttemptAt'>>,
): Promise<void> {
  return updateAppointment(database, id, (appointment) => ({ ...appointment, ...fields }));
}

export function deleteAppointment(database: Database, id: string): Promise<void> {
  return database.commitChanges(() => [removeRecord('appointments', id)], {
    requiredStage: 'schedule',
  });
}
