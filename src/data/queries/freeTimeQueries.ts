import { listChairs } from './chairQueries';
import { findFreeTimes, type FreeTime, type FreeTimeRequest } from '../../domain/findFreeTimes';
import { getStartOfDay, type LocalDate } from '../../domain/localDate';
import type { Appointment } from '../../domain/schemas/appointment';
import type { Records } from '../records/Records';

/** Returns the appointments that start before `date` and end after its midnight. */
function listContinuingAppointments(records: Records, date: LocalDate): Appointment[] {
  const midnight = getStartOfDay(date);
  return [...records.appointments.values()].filter(
    ({ start, end }) => start < midnight && midnight < end,
  );
}

export function listFreeTimes(records: Records, request: FreeTimeRequest): FreeTime[] {
  const listAppointments = (date: LocalDate): Appointment[] => [
    ...listContinuingAppointments(records, date),
    ...records.indexes.appointments.byDate.get(date),
  ];
  return findFreeTimes(
    { hours: records.settings, chairs: listChairs(records), listAppointments },
    request,
  );
}
