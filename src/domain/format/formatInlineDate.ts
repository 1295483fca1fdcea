import type { LocalDate } from '../localDate';

import { getRelativeDayName, type DateFormatters } from './dateFormatters';

/** `yesterday`, `today` or `Jan 8`, for use after another word. */
export function formatInlineDate(
  date: LocalDate,
  today: LocalDate,
  { formatShortDate }: DateFormatters,
): string {
  return getRelativeDayName(date, today)?.toLowerCase() ?? formatShortDate(date, today);
}
