import type { ReactNode } from 'react';

import { useRecord } from '../../data/hooks';
import type { ScreenProps } from '../../navigation/routes';
import { HeaderButton } from '../../ui/screen/HeaderButton';
import { Screen } from '../../ui/screen/Screen';
import { StackHeader } from '../../ui/screen/StackHeader';

import { AppointmentDetails } from './AppointmentDetails';
import { MissingAppointment } from './MissingAppointment';

export function AppointmentDetailScreen({
  route,
  navigation,
}: ScreenProps<'AppointmentDetail'>): ReactNode {
  const { appointmentId } = route.params;
  const appointment = useRecord('appointments', appointmentId);
  if (!appointment) return <MissingAppointment />;

  return (
    <Screen>
      <StackHeader
        title="Appointment"
        trailing={
          <HeaderButton
            label="Edit"
            onPress={() => navigation.navigate('AppointmentEditor', { appointmentId })}
          />
        }
      />
      <AppointmentDetails appointment={appointment} />
    </Screen>
  );
}
