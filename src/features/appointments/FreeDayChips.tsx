import { useMemo, useState, type ReactNode } from 'react';

import { useRecords } from '../../data/hooks';
import { findFirstFreeTime } from '../../data/queries/freeTimeQueries';
import { useCurrentTime } from '../../device/CurrentTimeProvider';
import type { FreeTimeCriteria } from '../../domain/availability/findFreeTimes';
import { getDatePart, getDaysBetween, listDates, type LocalDate } from '../../domain/localDate';
import { ChoiceChips } from '../../ui/ChoiceChips';
import { useFormatters } from '../../ui/FormattersContext';

const LISTED_DAY_COUNT = 21;

interface FreeDayChipsProps {
  criteria: FreeTimeCriteria;
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
}

function isDateListed(date: LocalDate, firstDate: LocalDate): boolean {
  return date >= firstDate && getDaysBetween(firstDate, date) < LISTED_DAY_COUNT;
}

/** The days that have a free time, from today or, for a distant visit, from the visit's date. */
export function FreeDayChips({ criteria, selectedDate, onSelect }: FreeDayChipsProps): ReactNode {
  const records = useRecords();
  const now = useCurrentTime();
  const today = getDatePart(now);
  const { formatDate } = useFormatters();

  // The list keeps its first date while the selection is in it, so that no chip moves on a tap.
  const [firstDate, setFirstDate] = useState(today);
  const nearestFirstDate =
    getDaysBetween(today, selectedDate) < LISTED_DAY_COUNT ? today : selectedDate;
  if (firstDate !== nearestFirstDate && !isDateListed(selectedDate, firstDate)) {
    setFirstDate(nearestFirstDate);
  }

  const freeDates = useMemo(
    () =>
      listDates(firstDate, LISTED_DAY_COUNT).filter((startDate) =>
        findFirstFreeTime(records, { ...criteria, startDate, dayCount: 1, now }),
      ),
    [records, criteria, firstDate, now],
  );

  function formatDayLabel(date: LocalDate): string {
    if (date === today) return 'Today';
    const isCurrentMonth = date.slice(0, 7) === today.slice(0, 7);
    return isCurrentMonth
      ? `${formatDate(date, 'weekday')} ${Number(date.slice(8))}`
      : formatDate(date, 'weekdayMonthDay');
  }

  return (
    <ChoiceChips
      options={freeDates}
      value={selectedDate}
      getLabel={formatDayLabel}
      onChange={onSelect}
    />
  );
}
