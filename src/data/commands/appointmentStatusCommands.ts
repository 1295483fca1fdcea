import { applyStatusMove, revertStatusMove } from '../../domain/appointments/appointmentStatus';
import type { AppointmentStatus } from '../../domain/schemas/appointment';
import type { Database } from '../storage/database';

import { updateAppointment } from './updateAppointment';

/** Does nothing if the appointment already has `status`, as after a double tap. */
export function changeAppointmentStatus(
  database: Database,
  id: string,
  status: AppointmentStatus,
): Promise<void> {
  return updateAppointment(database, id, (appointment) =>
    appointment.status === status ? appointment : applyStatusMove(appointment, status),
  );
}

/** Reverts one step. Does nothing unless the status is still `expectedStatus`. */
export function undoAppointmentStatus(
  database: Database,
  id: string,
  expectedStatus: AppointmentStatus,
): Promise<void> {
  return updateAppointment(database, id, (appointment) =>
    appointment.status === expectedStatus ? revertStatusMove(appointment) : appointment,
  );
}
