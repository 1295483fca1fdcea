import { clamp, sumBy } from 'remeda';

import { isMissedStatus } from '../../domain/appointments/appointmentStatus';
import { getOpenIntervals } from '../../domain/availability/openingHours';
import { getMinutesBetween, type LocalDate, type LocalDateTime } from '../../domain/localDate';
import type { Appointment } from '../../domain/schemas/appointment';
import { hasLoaded, type Records } from '../records/Records';

import { listChairs } from './chairQueries';

const MAX_LOAD_LEVEL = 3;

/** A day before `today` has only its open appointments until the history has loaded. */
export function hasLoadedDate(records: Records, date: LocalDate, today: LocalDate): boolean {
  return date >= today || hasLoaded(records, 'history');
}

/** Returns the appointments that start on `date` and occupy chair time, unordered. */
export function listBookedAppointments(records: Records, date: LocalDate): Appointment[] {
  return records.indexes.appointments.byDate
    .get(date)
    .filter(({ status }) => !isMissedStatus(status));
}

function sumMinutes(intervals: readonly { start: LocalDateTime; end: LocalDateTime }[]): number {
  return sumBy(intervals, ({ start, end }) => getMinutesBetween(start, end));
}

/** Returns 0 for a day without bookings, otherwise its booked thirds of chair time, rounded up. */
export function getLoadLevel(records: Records, date: LocalDate): number {
  const bookedMinutes = sumMinutes(listBookedAppointments(records, date));
  if (bookedMinutes === 0) return 0;
  const openMinutes = sumMinutes(getOpenIntervals(records.settings, date));
  if (openMinutes === 0) return 1;
  const bookedRatio = bookedMinutes / (openMinutes * listChairs(records).length);
  return clamp(Math.ceil(bookedRatio * MAX_LOAD_LEVEL), { max: MAX_LOAD_LEVEL });
}
