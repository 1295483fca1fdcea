import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactNode } from 'react';

import { useSettings } from '../../data/hooks';
import { useCurrentDate } from '../../device/CurrentTimeProvider';
import { findNextOpenDay } from '../../domain/availability/openingHours';
import type { LocalDate } from '../../domain/localDate';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useFormatters } from '../../ui/FormattersContext';

interface ClosedDayStateProps {
  date: LocalDate;
  onSelectDate: (date: LocalDate) => void;
}

export function ClosedDayState({ date, onSelectDate }: ClosedDayStateProps): ReactNode {
  const today = useCurrentDate();
  const { formatWeekdayDate } = useFormatters();
  const nextOpenDate = findNextOpenDay(useSettings(), date);

  return (
    <EmptyState
      icon={CalendarOff}
      tone="gray"
      title={`Closed on ${formatWeekdayDate(date, today)}`}
      message="Opening hours are in More › Settings."
    >
      {nextOpenDate !== null && (
        <Button
          label={`Go to ${formatWeekdayDate(nextOpenDate, today)}`}
          variant="soft"
          onPress={() => onSelectDate(nextOpenDate)}
        />
      )}
    </EmptyState>
  );
}
