import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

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

import { ActivitySkeleton } from './ActivitySkeleton';
import { StatusMixCard } from './StatusMixCard';
import { TotalsCard } from './TotalsCard';
import { VisitVolumeCard } from './VisitVolumeCard';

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
      {hasLoadedHistory ? <ActivityCards range={range} /> : <ActivitySkeleton />}
    </View>
  );
}

function ActivityCards({ range }: { range: DashboardRange }): ReactNode {
  const records = useRecords();
  const today = useCurrentDate();
  const { statusCounts, buckets, ...totals } = useMemo(
    () => calculateTodayMetrics(records, today, range),
    [records, today, range],
  );
  return (
    <View style={styles.cards}>
      <TotalsCard {...totals} />
      <StatusMixCard statusCounts={statusCounts} range={range} />
      <VisitVolumeCard buckets={buckets} range={range} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10, paddingTop: SPACING.sm },
  inlineHeader: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between' },
  cards: { gap: SPACING.md },
});
