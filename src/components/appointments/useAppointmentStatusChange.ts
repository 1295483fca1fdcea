import { useCallback } from 'react';

import {
  changeAppointmentStatus,
  undoAppointmentStatus,
} from '../../data/commands/appointmentStatusCommands';
import { useDatabase } from '../../data/hooks';
import { findRecord } from '../../data/records/Records';
import { getVisitSubject } from '../../domain/deskFileLabels';
import type { Appointment, AppointmentStatus } from '../../domain/schemas/appointment';
import { useRunCommand } from '../../ui/useRunCommand';

const RESULT_PHRASES: Record<AppointmentStatus, string> = {
  Scheduled: 'scheduled',
  Confirmed: 'confirmed',
  'Checked In': 'checked in',
  Completed: 'checked out',
  Cancelled: 'cancelled',
  'No Show': 'marked as a no-show',
};

/** Resolves to whether the status was stored. Never rejects. */
type ChangeStatus = (appointment: Appointment, status: AppointmentStatus) => Promise<boolean>;

/** Commits a status move, and shows a toast with Undo. The function's identity is stable. */
export function useAppointmentStatusChange(): ChangeStatus {
  const database = useDatabase();
  const runCommand = useRunCommand();

  return useCallback<ChangeStatus>(
    (appointment, status) => {
      const { id, deskFileId } = appointment;
      const deskFile = findRecord(database.getRecords(), 'deskFiles', deskFileId);
      return runCommand(() => changeAppointmentStatus(database, id, status), {
        message: `${getVisitSubject(appointment, deskFile)} ${RESULT_PHRASES[status]}`,
        undoCommand: () => undoAppointmentStatus(database, id, status),
      });
    },
    [database, runCommand],
  );
}
