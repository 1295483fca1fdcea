import { sumBy, takeWhile } from 'remeda';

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
import type { Appointment } from '../../domain/schemas/appointment';
import type { DeskFile } from '../../domain/schemas/deskFile';
import type { Records } from '../records/Records';

const REBOOK_DAY_COUNT = 90;
const PENDING_CALL_REASONS: readonly CallReason[] = ['Confirm', 'Recall', 'Rebook'];

function isUpcomingVisit({ status, start }: Appointment, now: LocalDateTime): boolean {
  return (status === 'Scheduled' || status === 'Confirmed') && start > now;
}

/** Returns the Scheduled and Confirmed visits from `now` through the next open day, unordered. */
export function findConfirmationVisits(records: Records, now: LocalDateTime): Appointment[] {
  const today = getDatePart(now);
  const endDate = findNextOpenDay(records.settings, today) ?? addDays(today, 1);
  return listDates(today, getDaysBetween(today, endDate) + 1)
    .flatMap(records.indexes.appointments.byDate.get)
    .filter((appointment) => isUpcomingVisit(appointment, now));
}

/** Returns the files whose recall date has come, with no visit since and none booked. */
export function findRecallFiles(records: Records, today: LocalDate): DeskFile[] {
  const { deskFiles, appointments } = records.indexes;
  const dueDates = takeWhile(deskFiles.byRecallDate.getSortedKeys(), (date) => date <= today);
  return dueDates.flatMap((recallDate) =>
    deskFiles.byRecallDate.get(recallDate).filter(({ id }) => {
      const hasVisitedSince = appointments.byDeskFile
        .get(id)
        .some(({ status, start }) => status === 'Completed' && start >= recallDate);
      return !hasVisitedSince && !hasBookedVisit(records, id, today);
    }),
  );
}

/** Returns each file's latest visit of the last 90 days, if it was missed and none is booked. */
export function findRebookVisits(records: Records, today: LocalDate): Appointment[] {
  const { byMissedDate, byDeskFile } = records.indexes.appointments;
  const startDate = addDays(today, 1 - REBOOK_DAY_COUNT);
  const missedVisits = listDates(startDate, REBOOK_DAY_COUNT).flatMap(byMissedDate.get);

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
      return findRecallFiles(records, getDatePart(now)).length;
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
