import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { useHasLoaded } from '../../data/hooks';
import type { LoadStage } from '../../data/records/Records';
import type { Appointment } from '../../domain/schemas/appointment';
import type { StackNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { CardList } from '../../ui/CardList';
import { EmptyState } from '../../ui/EmptyState';
import { FloatingAddButton } from '../../ui/FloatingAddButton';
import { useFormatters } from '../../ui/FormattersContext';
import { Screen } from '../../ui/screen/Screen';
import { StackHeader } from '../../ui/screen/StackHeader';
import { SectionHeader } from '../../ui/SectionHeader';
import { SkeletonRows } from '../../ui/SkeletonRows';

interface AppointmentListLayoutProps {
  title: string;
  /** Says which appointments are listed. */
  heading: string;
  countNoun?: 'appointment' | 'visit';
  emptyMessage: string;
  appointments: readonly Appointment[];
  renderRow: (appointment: Appointment) => ReactNode;
  /** A skeleton replaces the list until this stage has loaded. */
  requiredStage: LoadStage;
  /** Prefills a new appointment. */
  deskFileId?: string;
}

export function AppointmentListLayout({
  title,
  heading,
  countNoun = 'appointment',
  emptyMessage,
  appointments,
  renderRow,
  requiredStage,
  deskFileId,
}: AppointmentListLayoutProps): ReactNode {
  const { navigate } = useNavigation<StackNavigation>();
  const { formatCount } = useFormatters();
  const hasLoaded = useHasLoaded(requiredStage);
  const openEditor = (): void => navigate('AppointmentEditor', { deskFileId });

  return (
    <Screen>
      <StackHeader title={title} />
      <CardList
        data={hasLoaded ? appointments : []}
        keyExtractor={({ id }) => id}
        renderRow={renderRow}
        ListHeaderComponent={
          hasLoaded && appointments.length > 0 ? (
            <SectionHeader title={heading} trailing={formatCount(appointments.length, countNoun)} />
          ) : null
        }
        ListEmptyComponent={
          hasLoaded ? (
            <EmptyState icon={CalendarCheck} title="No appointments" message={emptyMessage}>
              <Button label="Add appointment" icon={Plus} onPress={openEditor} />
            </EmptyState>
          ) : (
            <SkeletonRows rowCount={6} />
          )
        }
      />
      <FloatingAddButton label="New appointment" onPress={openEditor} />
    </Screen>
  );
}
