import { sumBy } from 'remeda';

import { isMissedStatus } from '../../domain/appointments/appointmentStatus';
import { RESCHEDULABLE_STATUSES } from '../../domain/appointments/rescheduling';
import { findNextOpenDay } from '../../domain/availability/openingHours';
import type { CallReason } from '../../domain/calls/call';
import { isReplacementVisit } from '../../domain/calls/rebooking';
import { addDays, getDatePart, type LocalDate, type LocalDateTime } from '../../domain/localDate';
import { APPOINTMENT_STATUSES, type Appointment } from '../../domain/schemas/appointment';
import type { Recall } from '../records/recallIndex';
import type { Records } from '../records/Records';

import { listAppointmentsByStatus } from './appointmentStatusQueries';
import { hasBookedVisit } from './deskFileQueries';

const REBOOK_DAY_COUNT = 90;
const MISSED_STATUSES = APPOINTMENT_STATUSES.filter(isMissedStatus);
const PENDING_CALL_REASONS: readonly CallReason[] = ['Confirm', 'Recall', 'Rebook'];

function listUpcomingVisits(
  records: Records,
  now: LocalDateTime,
  endDate?: LocalDate,
): Appointment[] {
  const range = { startDate: getDatePart(now), endDate };
  return listAppointmentsByStatus(records, RESCHEDULABLE_STATUSES, range).filter(
    ({ start }) => start > now,
  );
}

/** Returns the Scheduled and Confirmed visits from `now` through the next open day, unordered. */
export function findConfirmationVisits(records: Records, now: LocalDateTime): Appointment[] {
  const today = getDatePart(now);
  const endDate = findNextOpenDay(records.settings, today) ?? addDays(today, 1);
  return listUpcomingVisits(records, now, endDate);
}

/** Returns the due recalls with no visit since and none booked: one group per date, ascending. */
export function findRecallGroups(records: Records, today: LocalDate): (readonly Recall[])[] {
  const callDateIndex = records.indexes.deskFiles.recalls.getCallDateIndex();
  return callDateIndex.listKeys(undefined, today).map(callDateIndex.get);
}

/** Returns each file's latest missed visit from 90 days ago on, unless replaced or one is booked. */
export function findRebookVisits(records: Records, today: LocalDate): Appointment[] {
  const { byDeskFile } = records.indexes.appointments;
  const missedVisits = listAppointmentsByStatus(records, MISSED_STATUSES, {
    startDate: addDays(today, 1 - REBOOK_DAY_COUNT),
  });

  const latestVisitsByFileId = new Map<string, Appointment>();
  for (const visit of missedVisits) {
    if (visit.deskFileId === null) continue;
    const latestVisit = latestVisitsByFileId.get(visit.deskFileId);
    if (!latestVisit || visit.start > latestVisit.start)
      latestVisitsByFileId.set(visit.deskFileId, visit);
  }

  return [...latestVisitsByFileId]
    .filter(([deskFileId, missedVisit]) => {
      const isReplaced = byDeskFile
        .get(deskFileId)
        .some((visit) => isReplacementVisit(visit, missedVisit));
      return !isReplaced && !hasBookedVisit(records, deskFileId, today);
    })
    .map(([, missedVisit]) => missedVisit);
}

/** Returns the waitlisted visits that start after `now`, unordered. */
export function findWaitlistedVisits(records: Records, now: LocalDateTime): Appointment[] {
  return listUpcomingVisits(records, now).filter(({ isWaitlisted }) => isWaitlisted);
}

/** Requires the `history` stage. */
export function countCalls(records: Records, reason: CallReason, now: LocalDateTime): number {
  switch (reason) {
    case 'Confirm':
      return findConfirmationVisits(records, now).filter(({ status }) => status === 'Scheduled')
        .length;
    case 'Recall':
      return sumBy(findRecallGroups(records, getDatePart(now)), ({ length }) => length);
    case 'Rebook':
      return findRebookVisits(records, getDatePart(now)).length;
    case 'Wants earlier':
      return findWaitlistedVisits(records, now).length;
  }
}

/** Excludes the waitlisted visits, which need no call until a time is free. */
export function countPendingCalls(records: Records, now: LocalDateTime): number {
  return sumBy(PENDING_CALL_REASONS, (reason) => countCalls(records, reason, now));
}
