import {
  setLastContactAttempt,
  setRecallDate,
  setWaitlisted,
} from '../../data/commands/callCommands';
import { useDatabase } from '../../data/hooks';
import { useCurrentDate } from '../../device/CurrentTimeProvider';
import { useDevice } from '../../device/DeviceContext';
import { getContactRecord, type Call } from '../../domain/call';
import { addCalendarMonths, toLocalTimestamp, type LocalDate } from '../../domain/localDate';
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

  return {
    recordNoAnswer: (call) =>
      runCommand(() => setLastContactAttempt(database, call, toLocalTimestamp(getCurrentTime())), {
        message: 'No answer noted',
        undoCommand: () =>
          setLastContactAttempt(database, call, getContactRecord(call).lastContactAttemptAt),
      }),
    postponeRecall: (deskFileId, recallDate) =>
      runCommand(() => setRecallDate(database, deskFileId, postponedDate), {
        message: `Recall moved to ${formatShortDate(postponedDate, today)}`,
        undoCommand: () => setRecallDate(database, deskFileId, recallDate),
      }),
    removeFromWaitlist: (appointmentId) =>
      runCommand(() => setWaitlisted(database, appointmentId, false), {
        message: 'Removed from the list',
        undoCommand: () => setWaitlisted(database, appointmentId, true),
      }),
  };
}
