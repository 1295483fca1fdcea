import { isOpenStatus } from '../appointments/appointmentStatus';
import type { Appointment } from '../schemas/appointment';
import type { CarePlan, PlanStatus } from '../schemas/plan';
import { joinDetails } from '../text';

export interface PlanProgress {
  doneCount: number;
  bookedCount: number;
  toBookCount: number;
}

/** False for a plan that is paused or closed. */
export function canBookVisits(status: PlanStatus): boolean {
  return status === 'Active' || status === 'Draft';
}

export function calculatePlanProgress(
  plannedVisits: number,
  appointments: readonly Pick<Appointment, 'status'>[],
): PlanProgress {
  const doneCount = appointments.filter(({ status }) => status === 'Completed').length;
  const bookedCount = appointments.filter(({ status }) => isOpenStatus(status)).length;
  const toBookCount = Math.max(plannedVisits - doneCount - bookedCount, 0);
  return { doneCount, bookedCount, toBookCount };
}

/** `1 of 4 visits done` */
export function formatVisitsDone(doneCount: number, plannedVisits: number): string {
  return `${doneCount} of ${plannedVisits} ${plannedVisits === 1 ? 'visit' : 'visits'} done`;
}

/** `1 of 4 visits done · 2 to book`, `5 of 8 visits done · all booked` */
export function formatPlanProgress(
  { plannedVisits, status }: Pick<CarePlan, 'plannedVisits' | 'status'>,
  { doneCount, bookedCount, toBookCount }: PlanProgress,
): string {
  const doneText = formatVisitsDone(doneCount, plannedVisits);
  if (!canBookVisits(status)) return doneText;
  if (toBookCount > 0) return joinDetails(doneText, `${toBookCount} to book`);
  return joinDetails(doneText, bookedCount > 0 && 'all booked');
}
