import { sortBy } from 'remeda';

import { listOverlappingAppointments } from './overlapQueries';
import type { LocalDateTime } from '../../domain/localDate';
import { isWithinOpeningHours } from '../../domain/openingHours';
import { RESCHEDULABLE_STATUSES } from '../../domain/rescheduling';
import type { Appointment } from '../../domain/schemas/appointment';
import { createTimeRange, getDurationMinutes, type TimeSlot } from '../../domain/timeSlot';
import type { Records } from '../records/Records';

export interface WaitlistOffer {
  appointment: Appointment;
  slot: TimeSlot;
}

/**
 * Returns the later waitlisted visits that can start at `freedSlot`, longest-waiting first. A
 * longer visit fits if the open time after `freedSlot` is free too.
 */
export function listWaitlistOffers(
  records: Records,
  freedSlot: TimeSlot,
  now: LocalDateTime,
): WaitlistOffer[] {
  if (freedSlot.start < now) return [];

  function createOffer(appointment: Appointment): WaitlistOffer {
    const range = createTimeRange(freedSlot.start, getDurationMinutes(appointment));
    return { appointment, slot: { ...range, chairId: freedSlot.chairId } };
  }

  function isSlotFree({ appointment: { id, deskFileId }, slot }: WaitlistOffer): boolean {
    const isOpen = slot.end <= freedSlot.end || isWithinOpeningHours(records.settings, slot);
    const booking = { ...slot, deskFileId, excludedAppointmentId: id };
    return isOpen && listOverlappingAppointments(records, booking).length === 0;
  }

  const offers = RESCHEDULABLE_STATUSES.flatMap(records.indexes.appointments.byOpenStatus.get)
    .filter(({ isWaitlisted, start }) => isWaitlisted && start > freedSlot.start)
    .map(createOffer)
    .filter(isSlotFree);
  return sortBy(
    offers,
    ({ appointment }) => appointment.createdAt,
    ({ appointment }) => appointment.start,
  );
}
