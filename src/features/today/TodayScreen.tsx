import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useHasLoaded, useRecordsSelector } from '../../data/hooks';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Skeleton } from '../../ui/Skeleton';
import { SkeletonRows } from '../../ui/SkeletonRows';
import { RADII } from '../../ui/theme/metrics';

import { ActivitySection } from './ActivitySection';
import { DaySection } from './DaySection';
import { FollowUpsSection } from './FollowUpsSection';
import { Notices } from './Notices';
import { PlansSection } from './PlansSection';
import { QueueSection } from './QueueSection';
import { TodayLayout } from './TodayLayout';

const HERO_HEIGHT = 218;

export function TodayScreen({ navigation }: ScreenProps<'Today'>): ReactNode {
  const hasLoadedHistory = useHasLoaded('history');
  const hasAppointments = useRecordsSelector(({ appointments }) => appointments.size > 0);
  // Past appointments load with the history, so until then an empty table proves nothing.
  const isEmpty = !hasAppointments && hasLoadedHistory;

  const openEditor = (): void => navigation.navigate('AppointmentEditor');

  return (
    <TodayLayout onAddAppointment={isEmpty ? undefined : openEditor}>
      {hasAppointments && <DaySection />}
      {!hasAppointments && !hasLoadedHistory && (
        <Skeleton height={HERO_HEIGHT} borderRadius={RADII.hero} />
      )}
      {isEmpty && (
        <Card style={styles.emptyCard}>
          <EmptyState
            icon={CalendarPlus}
            title="No appointments yet"
            message="Book the first visit and your day will take shape here."
          >
            <Button label="Add appointment" icon={Plus} onPress={openEditor} />
          </EmptyState>
        </Card>
      )}
      <Notices />
      <QueueSection />
      {hasLoadedHistory ? (
        <>
          <FollowUpsSection />
          <PlansSection />
        </>
      ) : (
        <SkeletonRows rowCount={3} />
      )}
      <ActivitySection />
    </TodayLayout>
  );
}

const styles = StyleSheet.create({ emptyCard: { paddingVertical: 0 } });
