import { OPEN_STATUSES } from '../../domain/appointments/appointmentStatus';
import { resolveChair } from '../../domain/availability/chairs';
import type { DateRange } from '../../domain/availability/dateRanges';
import type { Records } from '../records/Records';

import { listAppointmentsByStatus } from './appointmentStatusQueries';
import { listChairs } from './chairQueries';

export function countOpenAppointmentsInRange(records: Records, range: DateRange): number {
  return listAppointmentsByStatus(records, OPEN_STATUSES, range).length;
}

export function countOpenAppointmentsInChair(records: Records, chairId: string): number {
  const chairs = listChairs(records);
  return listAppointmentsByStatus(records, OPEN_STATUSES).filter(
    (appointment) => resolveChair(chairs, appointment.chairId).id === chairId,
  ).length;
}
