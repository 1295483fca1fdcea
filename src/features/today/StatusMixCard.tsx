import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isDeepEqual, sum, values } from 'remeda';

import type { StatusCounts, VisitFilter } from '../../domain/appointments/visitMetrics';
import { APPOINTMENT_STATUSES } from '../../domain/schemas/appointment';
import type { DashboardRange } from '../../domain/schemas/settings';
import type { StackNavigation } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { useFormatters } from '../../ui/FormattersContext';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { useFontScale } from '../../ui/useFontScale';

import { EmptyChartCard } from './EmptyChartCard';
import { StatusDonut } from './StatusDonut';
import { StatusLegendItem } from './StatusLegendItem';

const MIN_LEGEND_ITEM_WIDTH = 72;

interface StatusMixCardProps {
  statusCounts: StatusCounts;
  range: DashboardRange;
}

// Every commit creates new metrics, so the props are compared by value.
export const StatusMixCard = memo(function StatusMixCard({
  statusCounts,
  range,
}: StatusMixCardProps): ReactNode {
  const { navigate } = useNavigation<StackNavigation>();
  const { formatCount, formatNumber } = useFormatters();
  const itemWidth = MIN_LEGEND_ITEM_WIDTH * useFontScale();
  const totalCount = sum(values(statusCounts));
  const openList = useCallback(
    (filter: VisitFilter) => navigate('AppointmentList', { dayCount: range, filter }),
    [navigate, range],
  );
  if (totalCount === 0) return <EmptyChartCard title="Status mix" range={range} />;

  return (
    <Card style={styles.card}>
      <Text weight="semibold">Status mix</Text>
      <View style={styles.content}>
        <StatusDonut
          statusCounts={statusCounts}
          totalText={formatNumber(totalCount)}
          accessibilityLabel={`Status mix: ${formatCount(totalCount, 'appointment')} in the last ${range} days`}
          onPress={() => openList('All')}
        />
        <View style={[styles.legend, { flexBasis: 2 * itemWidth }]}>
          {APPOINTMENT_STATUSES.map((status) => (
            <StatusLegendItem
              key={status}
              status={status}
              count={statusCounts[status]}
              minWidth={itemWidth}
              onPress={openList}
            />
          ))}
        </View>
      </View>
    </Card>
  );
}, isDeepEqual);

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.xxl,
    rowGap: SPACING.md,
  },
  legend: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap' },
});
