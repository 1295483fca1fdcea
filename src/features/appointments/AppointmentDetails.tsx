import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState, type ReactNode } from 'react';

import { AppointmentLinks } from './AppointmentLinks';
import { StatusCard } from './StatusCard';
import { WaitlistSheet } from './WaitlistSheet';
import { CheckOutSheet } from '../../components/CheckOutSheet';
import { RescheduleSheet } from '../../components/RescheduleSheet';
import { StatusBadge } from '../../components/StatusBadge';
import { useAppointmentStatusChange } from '../../components/useAppointmentStatusChange';
import { useOverlapWarning } from '../../components/useOverlapWarning';
import { deleteAppointment } from '../../data/commands/appointmentCommands';
import { useDatabase, useRecords } from '../../data/hooks';
import { listChairs } from '../../data/queries/chairQueries';
import { listWaitlistOffers } from '../../data/queries/waitlistQueries';
import { useCurrentTime } from '../../device/CurrentTimeProvider';
import type { AppointmentPrefill } from '../../domain/AppointmentPrefill';
import { isOpenStatus } from '../../domain/appointmentStatus';
import { getChairLabel } from '../../domain/chairs';
import { getDatePart } from '../../domain/localDate';
import { buildRebookingPrefill } from '../../domain/rebooking';
import type { Appointment, AppointmentStatus } from '../../domain/schemas/appointment';
import { joinDetails } from '../../domain/text';
import { formatVisitTimeRange } from '../../domain/visitTimeLabels';
import type { StackNavigation } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import { DeleteButton } from '../../ui/DeleteButton';
import { useFormatters } from '../../ui/FormattersContext';
import { MenuRow } from '../../ui/MenuRow';
import { NotesRow } from '../../ui/NotesRow';
import { RowGroup } from '../../ui/RowGroup';
import { DetailHeading } from '../../ui/screen/DetailHeading';
import { ScrollContent } from '../../ui/screen/ScrollContent';

export function AppointmentDetails({ appointment }: { appointment: Appointment }): ReactNode {
  const { id, title, status, notes } = appointment;
  const { navigate } = useNavigation<StackNavigation>();
  const database = useDatabase();
  const records = useRecords();
  const now = useCurrentTime();
  const formatters = useFormatters();
  const changeStatus = useAppointmentStatusChange();
  const overlapWarning = useOverlapWarning({ ...appointment, excludedAppointmentId: id });
  const [openSheet, setOpenSheet] = useState<'checkOut' | 'reschedule' | 'waitlist' | null>(null);

  const offers = status === 'Cancelled' ? listWaitlistOffers(records, appointment, now) : [];
  const timeLabel = joinDetails(
    formatVisitTimeRange(appointment, getDatePart(now), formatters),
    getChairLabel(listChairs(records), appointment.chairId),
  );
  const closeSheet = (): void => setOpenSheet(null);
  const openEditor = (prefill: AppointmentPrefill): void => navigate('AppointmentEditor', prefill);

  async function moveToStatus(target: AppointmentStatus): Promise<void> {
    if (target === 'Completed') return setOpenSheet('checkOut');
    const isCancelled = (await changeStatus(appointment, target)) && target === 'Cancelled';
    if (isCancelled && listWaitlistOffers(database.getRecords(), appointment, now).length > 0) {
      setOpenSheet('waitlist');
    }
  }

  return (
    <ScrollContent>
      <DetailHeading
        title={title}
        subtitle={timeLabel}
        isSample={appointment.isSample}
        trailing={<StatusBadge status={status} />}
      />
      <StatusCard
        appointment={appointment}
        onMove={moveToStatus}
        onBookAgain={() => openEditor(buildRebookingPrefill(appointment))}
      />
      {isOpenStatus(status) && overlapWarning !== null && (
        <Banner kind="warning" message={overlapWarning} />
      )}
      {offers.length > 0 && (
        <RowGroup>
          <MenuRow
            title="Fill this time"
            subtitle={`${formatters.formatCount(offers.length, 'visit wants', 'visits want')} an earlier time`}
            icon={Hourglass}
            tone="amber"
            onPress={() => setOpenSheet('waitlist')}
          />
        </RowGroup>
      )}
      <AppointmentLinks appointment={appointment} onReschedule={() => setOpenSheet('reschedule')} />
      {notes !== '' && (
        <RowGroup>
          <NotesRow label="Desk notes" notes={notes} />
        </RowGroup>
      )}
      <DeleteButton
        recordKind="appointment"
        recordName={`“${title}”`}
        message={`${timeLabel}\nIt will be permanently removed from the schedule and the visit history.`}
        onDelete={() => deleteAppointment(database, id)}
      />
      {openSheet === 'checkOut' && (
        <CheckOutSheet appointmentId={id} onBookNextVisit={openEditor} onClose={closeSheet} />
      )}
      {openSheet === 'reschedule' && (
        <RescheduleSheet appointment={appointment} onClose={closeSheet} />
      )}
      {openSheet === 'waitlist' && offers.length > 0 && (
        <WaitlistSheet freedTimeLabel={timeLabel} offers={offers} onClose={closeSheet} />
      )}
    </ScrollContent>
  );
}
