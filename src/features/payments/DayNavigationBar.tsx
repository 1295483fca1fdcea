import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { addDays, type LocalDate } from '../../domain/localDate';
import { DateTimeButton } from '../../ui/DateTimeButton';
import { IconButton } from '../../ui/IconButton';
import { SPACING } from '../../ui/theme/metrics';

interface DayNavigationBarProps {
  date: LocalDate;
  onChange: (date: LocalDate) => void;
}

export function DayNavigationBar({ date, onChange }: DayNavigationBarProps): ReactNode {
  return (
    <View style={styles.bar}>
      <IconButton
        icon={ChevronLeft}
        variant="surface"
        accessibilityLabel="Previous day"
        onPress={() => onChange(addDays(date, -1))}
      />
      <View style={styles.date}>
        <DateTimeButton label="Date" mode="date" value={date} onChange={onChange} />
      </View>
      <IconButton
        icon={ChevronRight}
        variant="surface"
        accessibilityLabel="Next day"
        onPress={() => onChange(addDays(date, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  date: { flexShrink: 1 },
});
