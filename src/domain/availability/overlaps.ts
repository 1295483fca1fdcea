import { sortBy } from 'remeda';

import { isMissedStatus } from '../appointments/appointmentStatus';
import type { Appointment } from '../schemas/appointment';

import { resolveChair, type ChairList } from './chairs';
import type { TimeSlot } from './timeSlot';

/** Identifies the visit that is being booked or moved. */
export interface BookingSubject {
  deskFileId?: string | null;
  /** The stored appointment that the booking replaces. */
  excludedAppointmentId?: string;
}

export type Booking = BookingSubject & TimeSlot;

/** Returns the appointments that occupy the chair or the desk file, whatever their times. */
export function filterBlockingAppointments(
  appointments: readonly Appointment[],
  chairs: ChairList,
  { chairId, deskFileId, excludedAppointmentId }: Omit<Booking, 'start' | 'end'>,
): Appointment[] {
  const chair = resolveChair(chairs, chairId);
  return appointments.filter(
    (other) =>
      other.id !== excludedAppointmentId &&
      !isMissedStatus(other.status) &&
      ((other.deskFileId !== null && other.deskFileId === deskFileId) ||
        resolveChair(chairs, other.chairId) === chair),
  );
}

/** Returns the overlaps earliest first. Touching ends do not overlap. */
export function findOverlappingAppointments(
  appointments: readonly Appointment[],
  chairs: ChairList,
  booking: Booking,
): Appointment[] {
  const concurrentAppointments = appointments.filter(
    ({ start, end }) => start < booking.end && booking.start < end,
  );
  return sortBy(
    filterBlockingAppointments(concurrentAppointments, chairs, booking),
    ({ start }) => start,
  );
}
