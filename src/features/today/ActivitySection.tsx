import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LoadingCard } from './LoadingCard';
import { StatusMixCard } from './StatusMixCard';
import { TotalsCard } from './TotalsCard';
import { VisitVolumeCard } from './VisitVolumeCard';
import { saveSettings } from '../../data/commands/settingsCommands';
import { useDatabase, useHasLoaded, useRecords, useSettings } from '../../data/hooks';
import { calculateTodayMetrics } from '../../data/queries/todayMetrics';
import { useCurrentDate } from '../../device/CurrentTimeProvider';
import { DASHBOARD_RANGES, type DashboardRange } from '../../domain/schemas/settings';
import { SectionHeader } from '../../ui/SectionHeader';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SPACING } from '../../ui/theme/metrics';
import { useIsNarrowLayout } from '../../ui/useIsNarrowLayout';
import { useRunCommand } from '../../ui/useRunCommand';

const CARD_HEIGHTS = [134, 194, 180];

export function ActivitySection(): ReactNode {
  const database = useDatabase();
  const runCommand = useRunCommand();
  const range = useSettings().dashboardRange;
  const isNarrow = useIsNarrowLayout();
  const hasLoadedHistory = useHasLoaded('history');

  return (
    <View style={styles.section}>
      <View style={!isNarrow && styles.inlineHeader}>
        <SectionHeader title="Activity" />
        <SegmentedControl
          options={DASHBOARD_RANGES}
          value={range}
          getLabel={(dayCount) => `${dayCount} days`}
          onChange={(dashboardRange) =>
            runCommand(() => saveSettings(database, { dashboardRange }))
          }
        />
      </View>
      <View style={styles.cards}>
        {hasLoadedHistory ? (
          <ActivityCards range={range} />
        ) : (
          CARD_HEIGHTS.map((height) => <LoadingCard key={height} height={height} />)
        )}
      </View>
    </View>
  );
}

function ActivityCards({ range }: { range: DashboardRange }): ReactNode {
  const records = useRecords();
  const today = useCurrentDate();
  const metrics = useMemo(
    () => calculateTodayMetrics(records, today, range),
    [records, today, range],
  );
  return (
    <>
      <TotalsCard metrics={metrics} />
      <StatusMixCard statusCounts={metrics.statusCounts} range={range} />
      <VisitVolumeCard buckets={metrics.buckets} range={range} />
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10, paddingTop: SPACING.sm },
  inlineHeader: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between' },
  cards: { gap: SPACING.md },
});
