import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DayProgress } from './callListItems';
import { useCurrentDate } from '../../device/CurrentTimeProvider';
import { getRelativeDayName } from '../../domain/format/dateFormatters';
import { useFormatters } from '../../ui/FormattersContext';
import { SectionHeader } from '../../ui/SectionHeader';
import { SegmentedBar, splitIntoSteps } from '../../ui/SegmentedBar';
import { SPACING } from '../../ui/theme/metrics';

export function ConfirmationDayHeader({
  date,
  confirmedCount,
  visitCount,
}: DayProgress): ReactNode {
  const today = useCurrentDate();
  const dateText = useFormatters().formatWeekdayDate(date, today);
  const dayName = getRelativeDayName(date, today);
  const segments = splitIntoSteps([
    { tone: 'teal', weight: confirmedCount },
    { tone: null, weight: visitCount - confirmedCount },
  ]);

  return (
    <View>
      <SectionHeader
        title={dayName ?? dateText}
        detail={dayName && dateText}
        trailing={`${confirmedCount} of ${visitCount} confirmed`}
      />
      <View style={styles.bar}>
        <SegmentedBar segments={segments} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { padding: SPACING.xs, paddingBottom: SPACING.md },
});
