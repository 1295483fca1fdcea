import type { ReactNode } from 'react';
import { View } from 'react-native';
import { range } from 'remeda';

import { useRecords } from '../../data/hooks';
import {
  getLoadLevel,
  hasLoadedDate,
  listBookedAppointments,
} from '../../data/queries/dayLoadQueries';
import { useCurrentDate } from '../../device/CurrentTimeProvider';
import { isOpenDay } from '../../domain/availability/openingHours';
import type { LocalDate } from '../../domain/localDate';
import { useFormatters } from '../../ui/FormattersContext';
import { Skeleton } from '../../ui/Skeleton';
import type { SwipeDirection } from '../../ui/SwipeArea';
import { Text } from '../../ui/Text';
import { RADII } from '../../ui/theme/metrics';
import { MAX_COMPACT_FONT_SCALE } from '../../ui/theme/typography';
import { createStylesHook } from '../../ui/theme/useTheme';
import { Touchable } from '../../ui/Touchable';

const DOT_SIZE = 5;

const WEEK_ACTIONS = [
  { name: 'previousWeek', label: 'Previous week' },
  { name: 'nextWeek', label: 'Next week' },
];

interface WeekStripDayProps {
  date: LocalDate;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: (date: LocalDate) => void;
  /** The screen reader's alternative to the swipe. */
  onChangeWeek: (direction: SwipeDirection) => void;
}

export function WeekStripDay({
  date,
  isSelected,
  isDisabled,
  onSelect,
  onChangeWeek,
}: WeekStripDayProps): ReactNode {
  const styles = useStyles();
  const records = useRecords();
  const today = useCurrentDate();
  const { formatDate, formatNumber } = useFormatters();
  const isOpen = isOpenDay(records.settings, date);
  const isLoaded = hasLoadedDate(records, date, today);
  const dayColor = isOpen ? 'text' : 'textMuted';
  const labelParts = [
    formatDate(date, 'long'),
    date === today && 'today',
    !isOpen && 'closed',
    isLoaded && `${formatNumber(listBookedAppointments(records, date).length)} booked`,
  ];

  return (
    <Touchable
      role="radio"
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-checked={isSelected}
      accessibilityActions={WEEK_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onChangeWeek(nativeEvent.actionName === 'nextWeek' ? 1 : -1)
      }
      disabled={isDisabled}
      onPress={() => onSelect(date)}
      style={[styles.day, date === today && styles.today, isSelected && styles.selected]}
    >
      <Text
        variant="caption"
        color={isSelected ? 'onPrimary' : 'textMuted'}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {formatDate(date, 'weekday')}
      </Text>
      <Text
        variant="heading"
        weight={isOpen ? 'semibold' : 'regular'}
        color={isSelected ? 'onPrimary' : dayColor}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {Number(date.slice(-2))}
      </Text>
      <View style={styles.dots}>
        {isLoaded ? (
          range(0, getLoadLevel(records, date)).map((dotIndex) => (
            <View key={dotIndex} style={[styles.dot, isSelected && styles.selectedDot]} />
          ))
        ) : (
          <Skeleton width={20} height={DOT_SIZE} />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  day: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 7,
    borderRadius: RADII.control,
    backgroundColor: colors.background,
  },
  today: { backgroundColor: tones.teal.soft },
  selected: { backgroundColor: colors.primary },
  dots: { height: DOT_SIZE, flexDirection: 'row', gap: 2 },
  dot: { width: DOT_SIZE, borderRadius: RADII.full, backgroundColor: tones.teal.chart },
  selectedDot: { backgroundColor: colors.onPrimary },
}));
