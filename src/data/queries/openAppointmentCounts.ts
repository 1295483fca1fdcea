import { sumBy } from 'remeda';

import { listChairs } from './chairQueries';
import { OPEN_STATUSES } from '../../domain/appointmentStatus';
import { resolveChair } from '../../domain/chairs';
import type { DateRange } from '../../domain/dateRanges';
import { getDatePart } from '../../domain/localDate';
import type { Appointment } from '../../domain/schemas/appointment';
import type { Records } from '../records/Records';

function countOpenAppointments(
  records: Records,
  isCounted: (appointment: Appointment) => boolean,
): number {
  const { byOpenStatus } = records.indexes.appointments;
  return sumBy(OPEN_STATUSES, (status) => byOpenStatus.get(status).filter(isCounted).length);
}

export function countOpenAppointmentsInRange(records: Records, range: DateRange): number {
  return countOpenAppointments(
    records,
    ({ start }) => range.startDate <= start && getDatePart(start) <= range.endDate,
  );
}

export function countOpenAppointmentsInChair(records: Records, chairId: string): number {
  const chairs = listChairs(records);
  return countOpenAppointments(
    records,
    (appointment) => resolveChair(chairs, appointment.chairId).id === chairId,
  );
}
