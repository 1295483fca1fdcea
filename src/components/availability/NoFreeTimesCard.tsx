import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useRecords } from '../../data/hooks';
import { findFirstFreeTime } from '../../data/queries/freeTimeQueries';
import { useCurrentTime } from '../../device/CurrentTimeProvider';
import type { FreeTimeCriteria } from '../../domain/availability/findFreeTimes';
import { isOpenDay } from '../../domain/availability/openingHours';
import { addDays, getDatePart, type LocalDate } from '../../domain/localDate';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { useFormatters } from '../../ui/FormattersContext';
import { IconTile } from '../../ui/IconTile';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';

interface NoFreeTimesCardProps {
  date: LocalDate;
  criteria: FreeTimeCriteria;
  onSelectDate: (date: LocalDate) => void;
}

/** States why `date` has no free time, and offers the next day that has one. */
export function NoFreeTimesCard({ date, criteria, onSelectDate }: NoFreeTimesCardProps): ReactNode {
  const records = useRecords();
  const now = useCurrentTime();
  const { formatWeekdayDate } = useFormatters();
  const nextFreeTime = findFirstFreeTime(records, {
    ...criteria,
    startDate: addDays(date, 1),
    now,
  });
  const nextDate = nextFreeTime && getDatePart(nextFreeTime.start);

  return (
    <Card style={styles.card}>
      <IconTile icon={CalendarX} />
      <Text color="textMuted" style={styles.message}>
        {isOpenDay(records.settings, date)
          ? 'No free time is long enough on this day.'
          : 'The practice is closed on this day.'}
      </Text>
      {nextDate && (
        <Button
          label={`Next free: ${formatWeekdayDate(nextDate, getDatePart(now))}`}
          variant="soft"
          onPress={() => onSelectDate(nextDate)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
  message: { textAlign: 'center' },
});
