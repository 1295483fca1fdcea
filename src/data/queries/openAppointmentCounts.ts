import { listAppointmentsByStatus } from './appointmentStatusQueries';
import { listChairs } from './chairQueries';
import { OPEN_STATUSES } from '../../domain/appointmentStatus';
import { resolveChair } from '../../domain/chairs';
import type { DateRange } from '../../domain/dateRanges';
import type { Records } from '../records/Records';

export function countOpenAppointmentsInRange(records: Records, range: DateRange): number {
  return listAppointmentsByStatus(records, OPEN_STATUSES, range).length;
}

export function countOpenAppointmentsInChair(records: Records, chairId: string): number {
  const chairs = listChairs(records);
  return listAppointmentsByStatus(records, OPEN_STATUSES).filter(
    (appointment) => resolveChair(chairs, appointment.chairId).id === chairId,
  ).length;
}
