import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';

import { AppointmentRow } from '../../components/appointments/AppointmentRow';
import { useRecords } from '../../data/hooks';
import { listUpcomingAppointments } from '../../data/queries/todayQueries';
import { useCurrentTime } from '../../device/CurrentTimeProvider';
import { getDatePart } from '../../domain/localDate';
import type { StackNavigation } from '../../navigation/routes';
import { useRecordNavigation } from '../../navigation/useRecordNavigation';
import { RowGroup } from '../../ui/RowGroup';
import { Section } from '../../ui/Section';
import { TextButton } from '../../ui/TextButton';

export function QueueSection(): ReactNode {
  const { navigate } = useNavigation<StackNavigation>();
  const { openAppointment } = useRecordNavigation();
  const records = useRecords();
  const now = useCurrentTime();
  const today = getDatePart(now);
  const appointments = useMemo(() => listUpcomingAppointments(records, now), [records, now]);
  if (appointments.length === 0) return null;

  const openSchedule = (): void =>
    navigate('ScheduleTab', { screen: 'Schedule', params: { date: today }, pop: true });

  return (
    <Section
      title="Up next"
      trailing={
        <TextButton label="Schedule" accessibilityLabel="Open Schedule" onPress={openSchedule} />
      }
    >
      <RowGroup isAnimated>
        {appointments.map((appointment) => (
          <AppointmentRow
            key={appointment.id}
            appointment={appointment}
            isDateVisible={getDatePart(appointment.start) !== today}
            onPress={openAppointment}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
