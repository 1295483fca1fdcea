import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { addDays, DAYS_PER_WEEK, getStartOfWeek, type LocalDate } from '../../domain/localDate';
import { Button } from '../../ui/Button';
import { DatePickerSheet } from '../../ui/DatePickerSheet';
import { useFormatters } from '../../ui/FormattersContext';
import { IconButton } from '../../ui/IconButton';

interface WeekNavigationBarProps {
  selectedDate: LocalDate;
  minimumDate: LocalDate;
  onSelectDate: (date: LocalDate) => void;
}

/** Moves a WeekStrip by one week, or to any date. */
export function WeekNavigationBar({
  selectedDate,
  minimumDate,
  onSelectDate,
}: WeekNavigationBarProps): ReactNode {
  const { locale, formatDate } = useFormatters();
  const [isPicking, setIsPicking] = useState(false);
  const monthLabel = formatDate(selectedDate, 'monthYear');
  const previousDate = addDays(selectedDate, -DAYS_PER_WEEK);

  return (
    <View style={styles.bar}>
      <IconButton
        icon={ChevronLeft}
        accessibilityLabel="Previous week"
        isDisabled={getStartOfWeek(selectedDate, locale.firstWeekdayIndex) <= minimumDate}
        onPress={() => onSelectDate(previousDate < minimumDate ? minimumDate : previousDate)}
      />
      <Button
        label={monthLabel}
        accessibilityLabel={`Go to date: ${monthLabel}`}
        icon={CalendarDays}
        variant="plain"
        isCompact
        onPress={() => setIsPicking(true)}
        style={styles.monthButton}
      />
      <IconButton
        icon={ChevronRight}
        accessibilityLabel="Next week"
        onPress={() => onSelectDate(addDays(selectedDate, DAYS_PER_WEEK))}
      />
      {isPicking && (
        <DatePickerSheet
          title="Go to date"
          mode="date"
          value={selectedDate}
          minimumDate={minimumDate}
          onChange={onSelectDate}
          onClose={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  monthButton: { flexShrink: 1 },
});
