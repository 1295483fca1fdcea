import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { isDeepEqual, sum, values } from 'remeda';

import { EmptyChartCard } from './EmptyChartCard';
import { StatusDonut } from './StatusDonut';
import { STATUS_TONES } from '../../components/StatusBadge';
import { APPOINTMENT_STATUSES } from '../../domain/schemas/appointment';
import type { DashboardRange } from '../../domain/schemas/settings';
import type { StatusCounts, VisitFilter } from '../../domain/visitMetrics';
import type { StackNavigation } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { useFormatters } from '../../ui/FormattersContext';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_TARGET, SPACING } from '../../ui/theme/metrics';
import { useTheme } from '../../ui/theme/useTheme';
import { Touchable } from '../../ui/Touchable';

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
  const { tones } = useTheme();
  const { formatCount, formatNumber } = useFormatters();
  const itemWidth = MIN_LEGEND_ITEM_WIDTH * useWindowDimensions().fontScale;
  const totalCount = sum(values(statusCounts));
  if (totalCount === 0) return <EmptyChartCard title="Status mix" range={range} />;

  const openList = (filter: VisitFilter): void =>
    navigate('AppointmentList', { dayCount: range, filter });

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
            <Touchable
              key={status}
              aria-label={`${status}: ${formatCount(statusCounts[status], 'appointment')}`}
              onPress={() => openList(status)}
              style={[styles.legendItem, { flexBasis: itemWidth }]}
            >
              <View style={styles.legendValue}>
                <View
                  style={[styles.swatch, { backgroundColor: tones[STATUS_TONES[status]].chart }]}
                />
                <Text weight="semibold" isTabular>
                  {formatNumber(statusCounts[status])}
                </Text>
              </View>
              <Text variant="caption" color="textMuted">
                {status}
              </Text>
            </Touchable>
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
  legendItem: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingVertical: 3,
  },
  legendValue: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
