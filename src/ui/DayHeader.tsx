import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentDate } from '../device/CurrentTimeProvider';
import { getRelativeDayName } from '../domain/format/dateFormatters';
import type { LocalDate } from '../domain/localDate';

import { useFormatters } from './FormattersContext';
import { SectionHeader, type SectionHeaderProps } from './SectionHeader';
import { SPACING } from './theme/metrics';

interface DayHeaderProps extends Pick<SectionHeaderProps, 'trailing'> {
  date: LocalDate;
}

/** The heading of one day in a list: `Tomorrow Wed, Jan 13` or `Thu, Jan 14`. */
export function DayHeader({ date, trailing }: DayHeaderProps): ReactNode {
  const today = useCurrentDate();
  const dateText = useFormatters().formatWeekdayDate(date, today);
  const dayName = getRelativeDayName(date, today);
  return (
    <View style={styles.header}>
      <SectionHeader title={dayName ?? dateText} detail={dayName && dateText} trailing={trailing} />
    </View>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: SPACING.sm } });
