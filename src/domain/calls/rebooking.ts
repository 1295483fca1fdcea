import type { AppointmentPrefill } from '../appointments/AppointmentPrefill';
import { isMissedStatus } from '../appointments/appointmentStatus';
import { getDurationMinutes } from '../availability/timeSlot';
import { addDays, getDatePart } from '../localDate';
import type { Appointment } from '../schemas/appointment';

/**
 * True if `visit` was not missed, and starts no earlier than `missedVisit` or is a newer booking
 * that starts after the cancellation. `missedVisit.updatedAt` approximates the cancellation time.
 */
export function isReplacementVisit(visit: Appointment, missedVisit: Appointment): boolean {
  if (isMissedStatus(visit.status)) return false;
  if (visit.start >= missedVisit.start) return true;
  return visit.createdAt > missedVisit.createdAt && visit.start > missedVisit.updatedAt;
}

export function buildRebookingPrefill(missedVisit: Appointment): AppointmentPrefill {
  return {
    title: missedVisit.title,
    deskFileId: missedVisit.deskFileId ?? undefined,
    serviceId: missedVisit.serviceId ?? undefined,
    planId: missedVisit.planId ?? undefined,
    durationMinutes: getDurationMinutes(missedVisit),
    // The search skips the missed day, whose first free time can be the cancelled one.
    date: addDays(getDatePart(missedVisit.start), 1),
  };
}
