import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { firstBy, isDeepEqual, sumBy } from 'remeda';

import { getBucketDayCount, type VisitBucket } from '../../domain/appointments/visitMetrics';
import type { DashboardRange } from '../../domain/schemas/settings';
import type { StackNavigation } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { useFormatters } from '../../ui/FormattersContext';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { Touchable } from '../../ui/Touchable';

import { EmptyChartCard } from './EmptyChartCard';
import { VisitBars } from './VisitBars';

/** The number of bars from one axis label to the next. */
const LABEL_INTERVALS: Record<DashboardRange, number> = { 7: 1, 30: 9, 90: 4 };

interface VisitVolumeCardProps {
  buckets: VisitBucket[];
  range: DashboardRange;
}

// Every commit creates new metrics, so the props are compared by value.
export const VisitVolumeCard = memo(function VisitVolumeCard({
  buckets,
  range,
}: VisitVolumeCardProps): ReactNode {
  const { navigate } = useNavigation<StackNavigation>();
  const { formatCount, formatDate } = useFormatters();
  const peakBucket = firstBy(buckets, [({ visitCount }) => visitCount, 'desc']);
  if (!peakBucket?.visitCount) return <EmptyChartCard title="Visit volume" range={range} />;

  const isWeekly = getBucketDayCount(range) > 1;
  const totalText = formatCount(
    sumBy(buckets, ({ visitCount }) => visitCount),
    'visit',
  );
  const peakDateText = formatDate(peakBucket.startDate, 'long');
  const peakText = isWeekly ? `week: from ${peakDateText}` : `day: ${peakDateText}`;
  const summary = [
    `Visit volume: ${totalText} in the last ${range} days.`,
    `Busiest ${peakText}, with ${formatCount(peakBucket.visitCount, 'visit')}.`,
  ].join(' ');

  function getAxisLabel({ startDate }: VisitBucket, index: number): string | null {
    const indexFromEnd = buckets.length - 1 - index;
    if (indexFromEnd % LABEL_INTERVALS[range] !== 0) return null;
    if (indexFromEnd === 0 && !isWeekly) return 'Today';
    return formatDate(startDate, range === 7 ? 'weekday' : 'monthDay');
  }

  return (
    <Touchable
      aria-label={summary}
      onPress={() => navigate('AppointmentList', { dayCount: range, filter: 'Visits' })}
    >
      <Card style={styles.card}>
        <View style={styles.heading}>
          <Text weight="semibold">Visit volume</Text>
          <Text variant="secondary" color="textMuted">
            {isWeekly ? `${totalText}, by week` : totalText}
          </Text>
        </View>
        <VisitBars
          bars={buckets.map((bucket, index) => ({
            value: bucket.visitCount,
            label: getAxisLabel(bucket, index),
          }))}
        />
      </Card>
    </Touchable>
  );
}, isDeepEqual);

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
