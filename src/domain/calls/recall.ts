import { isOpenStatus } from '../appointments/appointmentStatus';
import { addDays, getDatePart, type LocalDate } from '../localDate';
import type { Appointment } from '../schemas/appointment';

/**
 * Returns the first date on which `recallDate` has come and none of a desk file's `appointments`
 * is booked. Returns null if one of them was completed on or after `recallDate`.
 */
export function getRecallCallDate(
  recallDate: LocalDate,
  appointments: readonly Appointment[],
): LocalDate | null {
  let callDate = recallDate;
  for (const { status, start } of appointments) {
    if (status === 'Completed' && start >= recallDate) return null;
    if (start >= callDate && isOpenStatus(status)) callDate = addDays(getDatePart(start), 1);
  }
  return callDate;
}
