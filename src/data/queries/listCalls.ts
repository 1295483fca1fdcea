import type { AppointmentCall, Call, CallReason } from '../../domain/calls/call';
import { getDatePart, type LocalDate, type LocalDateTime } from '../../domain/localDate';
import { compareText, sortByStart } from '../../domain/recordOrder';
import type { Appointment } from '../../domain/schemas/appointment';
import { findRecord, type Records } from '../records/Records';

import {
  findConfirmationVisits,
  findRebookVisits,
  findRecallGroups,
  findWaitlistedVisits,
} from './callListQueries';

function listAppointmentCalls(
  records: Records,
  reason: AppointmentCall['reason'],
  appointments: Appointment[],
): Call[] {
  return sortByStart(appointments).map((appointment) => ({
    reason,
    appointment,
    deskFile: findRecord(records, 'deskFiles', appointment.deskFileId),
  }));
}

function listRecallCalls(records: Records, today: LocalDate): Call[] {
  return findRecallGroups(records, today)
    .reverse()
    .flatMap((recalls) =>
      [...recalls].sort((first, second) =>
        compareText(first.deskFile.fileCode, second.deskFile.fileCode),
      ),
    )
    .map(({ deskFile, recallDate }) => ({ reason: 'Recall', deskFile, recallDate }));
}

function listRebookCalls(records: Records, today: LocalDate): Call[] {
  return sortByStart(findRebookVisits(records, today))
    .reverse()
    .flatMap((appointment) => {
      const deskFile = findRecord(records, 'deskFiles', appointment.deskFileId);
      return deskFile ? { reason: 'Rebook', appointment, deskFile } : [];
    });
}

/** Returns the calls whose date is nearest to `now` first. Confirm includes Confirmed visits. */
export function listCalls(records: Records, reason: CallReason, now: LocalDateTime): Call[] {
  switch (reason) {
    case 'Confirm':
      return listAppointmentCalls(records, reason, findConfirmationVisits(records, now));
    case 'Recall':
      return listRecallCalls(records, getDatePart(now));
    case 'Rebook':
      return listRebookCalls(records, getDatePart(now));
    case 'Wants earlier':
      return listAppointmentCalls(records, reason, findWaitlistedVisits(records, now));
  }
}
