import { sortedIndex, sortedLastIndex } from 'remeda';

import { listChairs } from './chairQueries';
import { getDatePart, type LocalDate } from '../../domain/localDate';
import { findOverlappingAppointments, type Booking } from '../../domain/overlaps';
import type { Appointment } from '../../domain/schemas/appointment';
import type { Records } from '../records/Records';

/** Returns the appointments that end on `startDate` or later, and start on `endDate` or earlier. */
export function listAppointmentsDuring(
  records: Records,
  startDate: LocalDate,
  endDate: LocalDate,
): Appointment[] {
  const { byDate, overnightByEndDate } = records.indexes.appointments;
  const endDates = overnightByEndDate.getSortedKeys();
  const startDates = byDate.getSortedKeys();
  return [
    ...endDates
      .slice(sortedIndex(endDates, startDate))
      .flatMap(overnightByEndDate.get)
      .filter(({ start }) => getDatePart(start) < startDate),
    ...startDates
      .slice(sortedIndex(startDates, startDate), sortedLastIndex(startDates, endDate))
      .flatMap(byDate.get),
  ];
}

export function listOverlappingAppointments(records: Records, booking: Booking): Appointment[] {
  return findOverlappingAppointments(
    listAppointmentsDuring(records, getDatePart(booking.start), getDatePart(booking.end)),
    listChairs(records),
    booking,
  );
}
