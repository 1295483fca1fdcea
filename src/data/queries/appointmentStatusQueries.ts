import type { LocalDate } from '../../domain/localDate';
import type { Appointment, AppointmentStatus } from '../../domain/schemas/appointment';
import type { Records } from '../records/Records';

/** Returns the appointments that have one of `statuses`, unordered. Both dates are inclusive. */
export function listAppointmentsByStatus(
  { indexes }: Records,
  statuses: readonly AppointmentStatus[],
  { startDate, endDate }: { startDate?: LocalDate; endDate?: LocalDate } = {},
): Appointment[] {
  const { getPartition } = indexes.appointments.byStatusAndDate;
  return statuses.flatMap((status) => getPartition(status).listItems(startDate, endDate));
}
