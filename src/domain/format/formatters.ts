import { createDateFormatters, type DateFormatters } from './dateFormatters';
import type { Locale } from './locale';
import { createNumberFormatters, type NumberFormatters } from './numberFormatters';
import { createTimeFormatters, type TimeFormatters } from './timeFormatters';

export interface Formatters extends DateFormatters, TimeFormatters, NumberFormatters {
  locale: Locale;
  /** The practice's currency, which may differ from the locale's. */
  currencyCode: string;
}

export function createFormatters(locale: Locale, currencyCode: string): Formatters {
  return {
    locale,
    currencyCode,
    ...createDateFormatters(locale),
    ...createTimeFormatters(locale),
    ...createNumberFormatters(locale, currencyCode),
  };
}
