import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDevice } from '../../device/DeviceContext';
import {
  addDays,
  DAYS_PER_WEEK,
  getStartOfWeek,
  getWeekdayIndex,
  listDates,
  type LocalDate,
} from '../../domain/localDate';
import { useFormatters } from '../../ui/FormattersContext';
import { SwipeArea, type SwipeDirection } from '../../ui/SwipeArea';
import { MIN_TOUCH_TARGET } from '../../ui/theme/metrics';

import { WeekStripDay } from './WeekStripDay';

interface WeekStripProps {
  selectedDate: LocalDate;
  /** Earlier dates are disabled. */
  minimumDate?: LocalDate;
  onSelectDate: (date: LocalDate) => void;
}

/** The week of `selectedDate`. A swipe selects the same weekday of the adjacent week. */
export function WeekStrip({ selectedDate, minimumDate, onSelectDate }: WeekStripProps): ReactNode {
  const { playHaptic } = useDevice();
  const { firstWeekdayIndex } = useFormatters().locale;
  const dates = listDates(getStartOfWeek(selectedDate, firstWeekdayIndex), DAYS_PER_WEEK);

  function selectDate(date: LocalDate): void {
    playHaptic('selection');
    onSelectDate(date);
  }

  function changeWeek(direction: SwipeDirection): void {
    const date = addDays(selectedDate, direction * DAYS_PER_WEEK);
    selectDate(minimumDate !== undefined && date < minimumDate ? minimumDate : date);
  }

  return (
    <SwipeArea testID="week-strip" onSwipe={changeWeek} style={styles.strip}>
      <View role="radiogroup" style={styles.days}>
        {dates.map((date) => (
          <WeekStripDay
            // A key by weekday keeps the screen reader's focus when the week changes.
            key={getWeekdayIndex(date)}
            date={date}
            isSelected={date === selectedDate}
            isDisabled={minimumDate !== undefined && date < minimumDate}
            onSelect={selectDate}
            onChangeWeek={changeWeek}
          />
        ))}
      </View>
    </SwipeArea>
  );
}

const styles = StyleSheet.create({
  strip: { width: '100%', minWidth: DAYS_PER_WEEK * MIN_TOUCH_TARGET, alignSelf: 'center' },
  days: { flexDirection: 'row' },
});
