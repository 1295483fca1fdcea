import { getDatePart, getTimePart, type LocalDate, type LocalDateTime } from '../localDate';

import { createDateFormatters, type DateFormatters } from './dateFormatters';
import type { Locale } from './locale';
import { createNumberFormatters, type NumberFormatters } from './numberFormatters';
import { createTimeFormatters, type TimeFormatters } from './timeFormatters';

export interface Formatters extends DateFormatters, TimeFormatters, NumberFormatters {
  locale: Locale;
  /** `Today, 9:30 AM`, `Jan 19, 9:30 AM` */
  formatRelativeDateTime: (dateTime: LocalDateTime, today: LocalDate) => string;
}

/** `currencyCode` is the practice's currency, which may differ from the locale's. */
export function createFormatters(locale: Locale, currencyCode: string): Formatters {
  const dateFormatters = createDateFormatters(locale);
  const timeFormatters = createTimeFormatters(locale);
  return {
    locale,
    ...dateFormatters,
    ...timeFormatters,
    ...createNumberFormatters(locale, currencyCode),
    formatRelativeDateTime: (dateTime, today) => {
      const dateText = dateFormatters.formatRelativeDate(getDatePart(dateTime), today);
      return `${dateText}, ${timeFormatters.formatTime(getTimePart(dateTime))}`;
    },
  };
}
