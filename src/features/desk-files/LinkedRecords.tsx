import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { LinkedSection, MAX_PREVIEW_ROW_COUNT } from './LinkedSection';
import { AppointmentRow } from '../../components/AppointmentRow';
import type { DeskFileLinks } from '../../data/queries/deskFileLinks';
import type { StackNavigation } from '../../navigation/routes';
import { RowGroup } from '../../ui/RowGroup';

interface LinkedRecordsProps {
  deskFileId: string;
  links: DeskFileLinks;
}

export function LinkedRecords({ deskFileId, links }: LinkedRecordsProps): ReactNode {
  const { navigate } = useNavigation<StackNavigation>();
  return (
    <>
      <LinkedSection
        title="Appointments"
        recordKind="appointment"
        recordCount={links.appointments.length}
        onAdd={() => navigate('AppointmentEditor', { deskFileId })}
        onSeeAll={() => navigate('AppointmentList', { deskFileId })}
      >
        <RowGroup>
          {links.appointments.slice(0, MAX_PREVIEW_ROW_COUNT).map((appointment) => (
            <AppointmentRow
              key={appointment.id}
              appointment={appointment}
              isDateVisible
              isDeskFileHidden
              onPress={(appointmentId) => navigate('AppointmentDetail', { appointmentId })}
            />
          ))}
        </RowGroup>
      </LinkedSection>
    </>
  );
}
