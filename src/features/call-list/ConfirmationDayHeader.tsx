import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayHeader } from '../../ui/DayHeader';
import { SegmentedBar, splitIntoSteps } from '../../ui/SegmentedBar';
import { SPACING } from '../../ui/theme/metrics';

import type { DayProgress } from './callListItems';

export function ConfirmationDayHeader({
  date,
  confirmedCount,
  visitCount,
}: DayProgress): ReactNode {
  const segments = splitIntoSteps([
    { tone: 'teal', weight: confirmedCount },
    { tone: null, weight: visitCount - confirmedCount },
  ]);

  return (
    <View>
      <DayHeader date={date} trailing={`${confirmedCount} of ${visitCount} confirmed`} />
      <View style={styles.bar}>
        <SegmentedBar segments={segments} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { padding: SPACING.xs, paddingBottom: SPACING.md },
});
