import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useRecords } from '../../data/hooks';
import { countPendingCalls } from '../../data/queries/callListQueries';
import { getDayOverview } from '../../data/queries/todayQueries';
import { hasLoaded } from '../../data/records/Records';
import { useCurrentTime } from '../../device/CurrentTimeProvider';
import type { StackNavigation } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { StatTile } from '../../ui/StatTile';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { TileRow } from '../../ui/TileRow';

import { NextAppointmentCard } from './NextAppointmentCard';
import { OpenVisits } from './OpenVisits';

/** The next appointment, the day's counts, and the visits that need an action. */
export function DaySection(): ReactNode {
  const { navigate } = useNavigation<StackNavigation>();
  const records = useRecords();
  const now = useCurrentTime();
  const { nextAppointment, visitCount, checkedIn, current, unresolved } = useMemo(
    () => getDayOverview(records, now),
    [records, now],
  );
  const pendingCallCount = useMemo(
    () => (hasLoaded(records, 'history') ? countPendingCalls(records, now) : null),
    [records, now],
  );

  return (
    <>
      {nextAppointment ? <NextAppointmentCard appointment={nextAppointment} /> : <NoUpcomingCard />}
      <TileRow>
        <StatTile
          label="Visits today"
          count={visitCount}
          onPress={() => navigate('AppointmentList', { dayCount: 1, filter: 'Visits' })}
        />
        <StatTile
          label="Checked in"
          count={checkedIn.length}
          onPress={() => navigate('AppointmentList', { group: 'checkedIn' })}
        />
        <StatTile label="To call" count={pendingCallCount} onPress={() => navigate('CallList')} />
      </TileRow>
      <OpenVisits current={current} unresolved={unresolved} />
    </>
  );
}

function NoUpcomingCard(): ReactNode {
  return (
    <Card variant="hero" accessible style={styles.card}>
      <Text variant="secondary" weight="medium" color="onHeroMuted">
        Next appointment
      </Text>
      <Text variant="title" color="onHero">
        Nothing coming up
      </Text>
      <Text variant="secondary" color="onHeroMuted">
        The next visit you book will show here.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.xs } });
