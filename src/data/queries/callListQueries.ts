import { sortedLastIndex, sumBy } from 'remeda';

import { hasBookedVisit } from './deskFileQueries';
import { isMissedStatus, OPEN_STATUSES } from '../../domain/appointmentStatus';
import type { CallReason } from '../../domain/call';
import {
  addDays,
  getDatePart,
  getDaysBetween,
  listDates,
  type LocalDate,
  type LocalDateTime,
} from '../../domain/localDate';
import { findNextOpenDay } from '../../domain/openingHours';
import { RESCHEDULABLE_STATUSES } from '../../domain/rescheduling';
import { APPOINTMENT_STATUSES, type Appointment } from '../../domain/schemas/appointment';
import type { Recall } from '../records/recallIndex';
import type { Records } from '../records/Records';

const REBOOK_DAY_COUNT = 90;
const PENDING_CALL_REASONS: readonly CallReason[] = ['Confirm', 'Recall', 'Rebook'];

function isUpcomingVisit({ status, start }: Appointment, now: LocalDateTime): boolean {
  return RESCHEDULABLE_STATUSES.includes(status) && start > now;
}

/** Returns the Scheduled and Confirmed visits from `now` through the next open day, unordered. */
export function findConfirmationVisits(records: Records, now: LocalDateTime): Appointment[] {
  const today = getDatePart(now);
  const endDate = findNextOpenDay(records.settings, today) ?? addDays(today, 1);
  return listDates(today, getDaysBetween(today, endDate) + 1)
    .flatMap(records.indexes.appointments.byDate.get)
    .filter((appointment) => isUpcomingVisit(appointment, now));
}

/** Returns the due recalls with no visit since and none booked: one group per date, ascending. */
export function findRecallGroups(records: Records, today: LocalDate): (readonly Recall[])[] {
  const callDateIndex = records.indexes.deskFiles.recalls.getCallDateIndex();
  const callDates = callDateIndex.getSortedKeys();
  return callDates.slice(0, sortedLastIndex(callDates, today)).map(callDateIndex.get);
}

/** Returns each file's latest visit of the last 90 days, if it was missed and none is booked. */
export function findRebookVisits(records: Records, today: LocalDate): Appointment[] {
  const { byStatusAndDate, byDeskFile } = records.indexes.appointments;
  const dates = listDates(addDays(today, 1 - REBOOK_DAY_COUNT), REBOOK_DAY_COUNT);
  const missedVisits = APPOINTMENT_STATUSES.filter(isMissedStatus).flatMap((status) =>
    dates.flatMap(byStatusAndDate.getDateIndex(status).get),
  );

  const latestVisitsByFileId = new Map<string, Appointment>();
  for (const visit of missedVisits) {
    if (visit.deskFileId === null) continue;
    const latestVisit = latestVisitsByFileId.get(visit.deskFileId);
    if (!latestVisit || visit.start > latestVisit.start)
      latestVisitsByFileId.set(visit.deskFileId, visit);
  }

  return [...latestVisitsByFileId]
    .filter(([deskFileId, missedVisit]) => {
      const hasLaterVisit = byDeskFile
        .get(deskFileId)
        .some(({ status, start }) => start >= missedVisit.start && !isMissedStatus(status));
      return !hasLaterVisit && !hasBookedVisit(records, deskFileId, today);
    })
    .map(([, missedVisit]) => missedVisit);
}

/** Returns the upcoming waitlisted visits, unordered. */
export function findWaitlistedVisits(records: Records, now: LocalDateTime): Appointment[] {
  return OPEN_STATUSES.flatMap(records.indexes.appointments.byOpenStatus.get).filter(
    (appointment) => appointment.isWaitlisted && isUpcomingVisit(appointment, now),
  );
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
