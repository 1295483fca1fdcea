import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';

import { DeskFileContactRow } from '../../components/desk-files/DeskFileContactRow';
import { useRecord } from '../../data/hooks';
import { RESCHEDULABLE_STATUSES } from '../../domain/appointments/rescheduling';
import { getDeskFileTitle } from '../../domain/deskFileLabels';
import { formatDuration } from '../../domain/format/timeFormatters';
import type { Appointment } from '../../domain/schemas/appointment';
import { formatFeeRange } from '../../domain/serviceLabels';
import { joinDetails } from '../../domain/text';
import { useRecordNavigation } from '../../navigation/useRecordNavigation';
import { useFormatters } from '../../ui/FormattersContext';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { MenuRow } from '../../ui/MenuRow';
import { RowGroup } from '../../ui/RowGroup';

import { LinkedPlanRow } from './LinkedPlanRow';

interface AppointmentLinksProps {
  appointment: Appointment;
  onReschedule: () => void;
}

/** The rows of the desk file, the service, the plan and Reschedule. */
export function AppointmentLinks({ appointment, onReschedule }: AppointmentLinksProps): ReactNode {
  const { openDeskFile, openPlan } = useRecordNavigation();
  const { formatMoney } = useFormatters();
  const deskFile = useRecord('deskFiles', appointment.deskFileId);
  const service = useRecord('services', appointment.serviceId);
  const serviceName = service?.name ?? appointment.serviceLabel;

  return (
    <RowGroup>
      {deskFile ? (
        <DeskFileContactRow deskFile={deskFile} hasCallButton onPress={openDeskFile} />
      ) : (
        <ListRow title={getDeskFileTitle(deskFile)} leading={<IconTile icon={FolderOpen} />} />
      )}
      {serviceName !== null && (
        <ListRow
          title={serviceName}
          subtitle={
            service
              ? joinDetails(
                  formatDuration(service.durationMin),
                  formatFeeRange(service, formatMoney),
                )
              : 'No longer in the catalog'
          }
          leading={<IconTile icon={BookOpen} />}
        />
      )}
      {appointment.planId !== null && (
        <LinkedPlanRow planId={appointment.planId} onPress={openPlan} />
      )}
      {RESCHEDULABLE_STATUSES.includes(appointment.status) && (
        <MenuRow
          title="Reschedule"
          subtitle={appointment.isWaitlisted ? 'Wants an earlier time' : undefined}
          icon={CalendarClock}
          onPress={onReschedule}
        />
      )}
    </RowGroup>
  );
}
