import { rescheduleAppointment, undoReschedule } from '../../data/commands/rescheduleCommands';
import { useDatabase } from '../../data/hooks';
import { findRecord } from '../../data/records/Records';
import { useCurrentDate } from '../../device/CurrentTimeProvider';
import { applyTimeSlot } from '../../domain/appointments/rescheduling';
import { formatVisitTime } from '../../domain/appointments/visitTimeLabels';
import type { TimeSlot } from '../../domain/availability/timeSlot';
import { getVisitSubject } from '../../domain/deskFileLabels';
import type { Appointment } from '../../domain/schemas/appointment';
import { useFormatters } from '../../ui/FormattersContext';
import { useRunCommand } from '../../ui/useRunCommand';

/** Resolves to whether the move was stored. Never rejects. */
type MoveAppointment = (appointment: Appointment, slot: TimeSlot) => Promise<boolean>;

/** Commits a move to another time, and shows a toast with Undo. */
export function useAppointmentReschedule(): MoveAppointment {
  const database = useDatabase();
  const today = useCurrentDate();
  const formatters = useFormatters();
  const runCommand = useRunCommand();

  return (appointment, slot) => {
    const deskFile = findRecord(database.getRecords(), 'deskFiles', appointment.deskFileId);
    const timeText = formatVisitTime(slot.start, today, formatters);
    const message = `${getVisitSubject(appointment, deskFile)} moved to ${timeText}`;
    const isUnconfirmed = applyTimeSlot(appointment, slot).status !== appointment.status;
    return runCommand(() => rescheduleAppointment(database, appointment.id, slot), {
      message: isUnconfirmed ? `${message}. It needs confirming again.` : message,
      undoCommand: () => undoReschedule(database, appointment, slot),
    });
  };
}
