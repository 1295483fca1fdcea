import { updateAppointment } from './updateAppointment';
import { isAppointmentCall, type Call } from '../../domain/call';
import type { LocalDate, LocalTimestamp } from '../../domain/localDate';
import type { DeskFile } from '../../domain/schemas/deskFile';
import { putRecord } from '../changes';
import { requireRecord } from '../records/Records';
import type { Database } from '../storage/database';

function updateDeskFile(database: Database, id: string, fields: Partial<DeskFile>): Promise<void> {
  return database.commitChanges(
    (records, { now }) => {
      const deskFile = requireRecord(records, 'deskFiles', id);
      return [putRecord('deskFiles', { ...deskFile, ...fields, updatedAt: now })];
    },
    { requiredStage: 'deskFiles' },
  );
}

export function setLastContactAttempt(
  database: Database,
  call: Call,
  lastContactAttemptAt: LocalTimestamp | null,
): Promise<void> {
  if (!isAppointmentCall(call))
    return updateDeskFile(database, call.deskFile.id, { lastContactAttemptAt });
  return updateAppointment(database, call.appointment.id, (appointment) => ({
    ...appointment,
    lastContactAttemptAt,
  }));
}

export function setRecallDate(
  database: Database,
  deskFileId: string,
  nextFollowUp: LocalDate,
): Promise<void> {
  return updateDeskFile(database, deskFileId, { nextFollowUp });
}

export function setWaitlisted(
  database: Database,
  appointmentId: string,
  isWaitlisted: boolean,
): Promise<void> {
  return updateAppointment(database, appointmentId, (appointment) => ({
    ...appointment,
    isWaitlisted,
  }));
}
