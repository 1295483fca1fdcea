import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { RescheduleSheet } from '../../components/appointments/RescheduleSheet';
import { useAppointmentStatusChange } from '../../components/appointments/useAppointmentStatusChange';
import { useWaitlistSheet } from '../../components/appointments/useWaitlistSheet';
import { useOverlapWarning } from '../../components/availability/useOverlapWarning';
import { useTimeSlotLabel } from '../../components/availability/useTimeSlotLabel';
import { CheckOutSheet } from '../../components/check-out/CheckOutSheet';
import { StatusBadge } from '../../components/StatusBadge';
import { deleteAppointment } from '../../data/commands/appointmentCommands';
import { useDatabase } from '../../data/hooks';
import { getCheckOut } from '../../data/queries/checkOutQueries';
import { useCurrentDate } from '../../device/CurrentTimeProvider';
import type { AppointmentPrefill } from '../../domain/appointments/AppointmentPrefill';
import { isOpenStatus } from '../../domain/appointments/appointmentStatus';
import { buildNextVisitPrefill } from '../../domain/appointments/checkOut';
import { buildRebookingPrefill } from '../../domain/calls/rebooking';
import { getDatePart } from '../../domain/localDate';
import type { Appointment, AppointmentStatus } from '../../domain/schemas/appointment';
import type { StackNavigation } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import { DeleteButton } from '../../ui/DeleteButton';
import { NotesRow } from '../../ui/NotesRow';
import { RowGroup } from '../../ui/RowGroup';
import { DetailHeading } from '../../ui/screen/DetailHeading';
import { ScrollContent } from '../../ui/screen/ScrollContent';

import { AppointmentLinks } from './AppointmentLinks';
import { EarlyCheckInNotice } from './EarlyCheckInNotice';
import { FillTimeRow } from './FillTimeRow';
import { StatusCard } from './StatusCard';
import { VisitPayments } from './VisitPayments';

export function AppointmentDetails({ appointment }: { appointment: Appointment }): ReactNode {
  const { id, title, deskFileId, start, status, notes } = appointment;
  const { navigate } = useNavigation<StackNavigation>();
  const database = useDatabase();
  const today = useCurrentDate();
  const timeLabel = useTimeSlotLabel(appointment);
  const changeStatus = useAppointmentStatusChange();
  const overlapWarning = useOverlapWarning({ ...appointment, excludedAppointmentId: id });
  const [openSheet, setOpenSheet] = useState<'checkOut' | 'reschedule' | null>(null);
  const { waitlistSheet, openWaitlistSheet } = useWaitlistSheet();

  const closeSheet = (): void => setOpenSheet(null);
  const openEditor = (prefill: AppointmentPrefill): void => navigate('AppointmentEditor', prefill);

  async function moveToStatus(target: AppointmentStatus): Promise<void> {
    if (target === 'Completed') return setOpenSheet('checkOut');
    const hasChanged = await changeStatus(appointment, target);
    if (hasChanged && target === 'Cancelled') openWaitlistSheet(appointment);
  }

  function bookAgain(): void {
    if (status !== 'Completed') return openEditor(buildRebookingPrefill(appointment));
    const checkOut = getCheckOut(database.getRecords(), appointment);
    openEditor(buildNextVisitPrefill(checkOut, checkOut.deskFile?.nextFollowUp ?? null, today));
  }

  return (
    <ScrollContent>
      <DetailHeading
        title={title}
        subtitle={timeLabel}
        isSample={appointment.isSample}
        trailing={<StatusBadge status={status} />}
      />
      <StatusCard appointment={appointment} onMove={moveToStatus} onBookAgain={bookAgain} />
      <EarlyCheckInNotice appointment={appointment} />
      {isOpenStatus(status) && overlapWarning !== null && (
        <Banner kind="warning" message={overlapWarning} />
      )}
      {status === 'Cancelled' && (
        <FillTimeRow cancelledVisit={appointment} onPress={openWaitlistSheet} />
      )}
      <AppointmentLinks appointment={appointment} onReschedule={() => setOpenSheet('reschedule')} />
      {notes !== '' && (
        <RowGroup>
          <NotesRow label="Desk notes" notes={notes} />
        </RowGroup>
      )}
      {status === 'Completed' && deskFileId !== null && (
        <VisitPayments deskFileId={deskFileId} date={getDatePart(start)} />
      )}
      <DeleteButton
        recordKind="appointment"
        recordName={`“${title}”`}
        message={`${timeLabel}\nIt will be permanently removed from the schedule and the visit history.`}
        onDelete={() => deleteAppointment(database, id)}
      />
      {openSheet === 'checkOut' && (
        <CheckOutSheet
          appointmentId={id}
          onBookNextVisit={openEditor}
          onOpenReceipt={(paymentId) => navigate('Receipt', { paymentId })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'reschedule' && (
        <RescheduleSheet appointment={appointment} onClose={closeSheet} />
      )}
      {waitlistSheet}
    </ScrollContent>
  );
}
