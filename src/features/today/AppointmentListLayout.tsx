import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import type { Appointment } from '../../domain/schemas/appointment';
import type { StackNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { CardSegment } from '../../ui/CardSegment';
import { EmptyState } from '../../ui/EmptyState';
import { FloatingAddButton } from '../../ui/FloatingAddButton';
import { useFormatters } from '../../ui/FormattersContext';
import { Screen } from '../../ui/screen/Screen';
import { StackHeader } from '../../ui/screen/StackHeader';
import { SectionHeader } from '../../ui/SectionHeader';
import { VirtualList } from '../../ui/VirtualList';

interface AppointmentListLayoutProps {
  title: string;
  /** Says which appointments are listed. */
  heading: string;
  emptyMessage: string;
  appointments: readonly Appointment[];
  renderRow: (appointment: Appointment) => ReactNode;
  /** Prefills a new appointment. */
  deskFileId?: string;
}

export function AppointmentListLayout({
  title,
  heading,
  emptyMessage,
  appointments,
  renderRow,
  deskFileId,
}: AppointmentListLayoutProps): ReactNode {
  const { navigate } = useNavigation<StackNavigation>();
  const { formatCount } = useFormatters();
  const openEditor = (): void => navigate('AppointmentEditor', { deskFileId });

  return (
    <Screen>
      <StackHeader title={title} />
      <VirtualList
        data={appointments}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === appointments.length - 1}>
            {renderRow(item)}
          </CardSegment>
        )}
        ListHeaderComponent={
          appointments.length > 0 ? (
            <SectionHeader
              title={heading}
              trailing={formatCount(appointments.length, 'appointment')}
            />
          ) : null
        }
        ListEmptyComponent={
          <EmptyState icon={CalendarCheck} title="No appointments" message={emptyMessage}>
            <Button label="Add appointment" icon={Plus} onPress={openEditor} />
          </EmptyState>
        }
      />
      <FloatingAddButton label="New appointment" onPress={openEditor} />
    </Screen>
  );
}
