import type { TimeRange } from '../availability/timeSlot';
import { getRelativeDayName } from '../format/dateFormatters';
import type { Formatters } from '../format/formatters';
import {
  addMinutes,
  getDatePart,
  getTimePart,
  type LocalDate,
  type LocalDateTime,
} from '../localDate';

function formatDay(dateTime: LocalDateTime, today: LocalDate, formatters: Formatters): string {
  const date = getDatePart(dateTime);
  return getRelativeDayName(date, today) ?? formatters.formatWeekdayDate(date, today);
}

/** `Today, 9:30 AM`, `Thu, Jan 14, 9:30 AM` */
export function formatVisitTime(
  dateTime: LocalDateTime,
  today: LocalDate,
  formatters: Formatters,
): string {
  return `${formatDay(dateTime, today, formatters)}, ${formatters.formatTime(getTimePart(dateTime))}`;
}

/** `Today, 10:00 – 10:45 AM`. Names the end's day too if the visit runs past midnight. */
export function formatVisitTimeRange(
  { start, end }: TimeRange,
  today: LocalDate,
  formatters: Formatters,
): string {
  const isWithinOneDay = getDatePart(addMinutes(end, -1)) === getDatePart(start);
  return isWithinOneDay
    ? `${formatDay(start, today, formatters)}, ${formatters.formatTimeRange(start, end)}`
    : `${formatVisitTime(start, today, formatters)} – ${formatVisitTime(end, today, formatters)}`;
}
