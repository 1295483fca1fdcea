import type { TimeSlot } from '../availability/timeSlot';
import { getDatePart } from '../localDate';
import type { Appointment, AppointmentStatus } from '../schemas/appointment';

/** The statuses of a visit whose patient has not arrived yet. */
export const RESCHEDULABLE_STATUSES: readonly AppointmentStatus[] = ['Scheduled', 'Confirmed'];

/**
 * Returns `appointment` at `slot`. A confirmation applies to one day, a request for an earlier
 * time ends with any earlier start, and an unanswered call was about the old start.
 */
export function applyTimeSlot(
  appointment: Appointment,
  { start, end, chairId }: TimeSlot,
): Appointment {
  const movedAppointment: Appointment = {
    ...appointment,
    start,
    end,
    chairId,
    isWaitlisted: appointment.isWaitlisted && start >= appointment.start,
    lastContactAttemptAt: start === appointment.start ? appointment.lastContactAttemptAt : null,
  };
  const isOnAnotherDay = getDatePart(start) !== getDatePart(appointment.start);
  return appointment.status === 'Confirmed' && isOnAnotherDay
    ? { ...movedAppointment, status: 'Scheduled', statusHistory: [] }
    : movedAppointment;
}
