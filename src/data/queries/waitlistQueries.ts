import { sortBy } from 'remeda';

import { isWithinOpeningHours } from '../../domain/availability/openingHours';
import {
  createTimeRange,
  getDurationMinutes,
  type TimeSlot,
} from '../../domain/availability/timeSlot';
import type { LocalDateTime } from '../../domain/localDate';
import type { Appointment } from '../../domain/schemas/appointment';
import type { Records } from '../records/Records';

import { findWaitlistedVisits } from './callListQueries';
import { listOverlappingAppointments } from './overlapQueries';

export interface WaitlistOffer {
  appointment: Appointment;
  slot: TimeSlot;
}

/**
 * Returns the later waitlisted visits that can start at `freedSlot`, longest-waiting first. A
 * longer visit fits if the open time after `freedSlot` is free too. The patient who freed the slot
 * gets no offer.
 */
export function listWaitlistOffers(
  records: Records,
  freedSlot: TimeSlot & { deskFileId?: string | null },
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

  const offers = findWaitlistedVisits(records, freedSlot.start)
    .filter(({ deskFileId }) => deskFileId === null || deskFileId !== freedSlot.deskFileId)
    .map(createOffer)
    .filter(isSlotFree);
  return sortBy(
    offers,
    ({ appointment }) => appointment.createdAt,
    ({ appointment }) => appointment.start,
  );
}
