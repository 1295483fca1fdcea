import { findOverlappingAppointments, type Booking } from '../../domain/availability/overlaps';
import { getDatePart, type LocalDate } from '../../domain/localDate';
import type { Appointment } from '../../domain/schemas/appointment';
import type { Records } from '../records/Records';

import { listChairs } from './chairQueries';

/** Returns the appointments that end on `startDate` or later, and start on `endDate` or earlier. */
export function listAppointmentsDuring(
  records: Records,
  startDate: LocalDate,
  endDate: LocalDate,
): Appointment[] {
  const { byDate, overnightByEndDate } = records.indexes.appointments;
  return [
    ...overnightByEndDate.listItems(startDate).filter(({ start }) => start < startDate),
    ...byDate.listItems(startDate, endDate),
  ];
}

export function listOverlappingAppointments(records: Records, booking: Booking): Appointment[] {
  return findOverlappingAppointments(
    listAppointmentsDuring(records, getDatePart(booking.start), getDatePart(booking.end)),
    listChairs(records),
    booking,
  );
}
