import { setAppointmentFields } from '../../data/commands/appointmentCommands';
import { setDeskFileFields } from '../../data/commands/deskFileCommands';
import { useDatabase } from '../../data/hooks';
import { useCurrentDate } from '../../device/CurrentTimeProvider';
import { useDevice } from '../../device/DeviceContext';
import { getContactRecord, isAppointmentCall, type Call } from '../../domain/calls/call';
import {
  addCalendarMonths,
  toLocalTimestamp,
  type LocalDate,
  type LocalTimestamp,
} from '../../domain/localDate';
import { useFormatters } from '../../ui/FormattersContext';
import { useRunCommand } from '../../ui/useRunCommand';

interface CallOutcomes {
  recordNoAnswer: (call: Call) => Promise<boolean>;
  postponeRecall: (deskFileId: string, recallDate: LocalDate) => Promise<boolean>;
  removeFromWaitlist: (appointmentId: string) => Promise<boolean>;
}

/** Each function commits one outcome of a call, and shows a toast with Undo. */
export function useCallOutcomes(): CallOutcomes {
  const database = useDatabase();
  const runCommand = useRunCommand();
  const today = useCurrentDate();
  const { getCurrentTime } = useDevice();
  const { formatShortDate } = useFormatters();
  const postponedDate = addCalendarMonths(today, 1);

  function setContactAttempt(
    call: Call,
    lastContactAttemptAt: LocalTimestamp | null,
  ): Promise<void> {
    return isAppointmentCall(call)
      ? setAppointmentFields(database, call.appointment.id, { lastContactAttemptAt })
      : setDeskFileFields(database, call.deskFile.id, { lastContactAttemptAt });
  }

  return {
    recordNoAnswer: (call) =>
      runCommand(() => setContactAttempt(call, toLocalTimestamp(getCurrentTime())), {
        message: 'No answer noted',
        undoCommand: () => setContactAttempt(call, getContactRecord(call).lastContactAttemptAt),
      }),
    postponeRecall: (deskFileId, recallDate) =>
      runCommand(() => setDeskFileFields(database, deskFileId, { nextFollowUp: postponedDate }), {
        message: `Recall moved to ${formatShortDate(postponedDate, today)}`,
        undoCommand: () => setDeskFileFields(database, deskFileId, { nextFollowUp: recallDate }),
      }),
    removeFromWaitlist: (appointmentId) =>
      runCommand(() => setAppointmentFields(database, appointmentId, { isWaitlisted: false }), {
        message: 'Removed from the list',
        undoCommand: () => setAppointmentFields(database, appointmentId, { isWaitlisted: true }),
      }),
  };
}
