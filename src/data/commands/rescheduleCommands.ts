import { pick } from 'remeda';

import { applyTimeSlot } from '../../domain/appointments/rescheduling';
import type { TimeSlot } from '../../domain/availability/timeSlot';
import type { Appointment } from '../../domain/schemas/appointment';
import type { Database } from '../storage/database';

import { updateAppointment } from './updateAppointment';

const RESCHEDULED_FIELDS = [
  'start',
  'end',
  'chairId',
  'status',
  'statusHistory',
  'isWaitlisted',
  'lastContactAttemptAt',
] as const;

export function rescheduleAppointment(
  database: Database,
  id: string,
  slot: TimeSlot,
): Promise<void> {
  return updateAppointment(database, id, (appointment) => applyTimeSlot(appointment, slot));
}

/** Reverts the move of `original` to `slot`, unless its start or status has changed since. */
export function undoReschedule(
  database: Database,
  original: Appointment,
  slot: TimeSlot,
): Promise<void> {
  const expected = applyTimeSlot(original, slot);
  return updateAppointment(database, original.id, (appointment) =>
    appointment.start === expected.start && appointment.status === expected.status
      ? { ...appointment, ...pick(original, RESCHEDULED_FIELDS) }
      : appointment,
  );
}
