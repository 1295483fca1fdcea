import type { DecimalSeparator } from '../money';

export interface Locale {
  /** BCP 47 tag that formats numbers and money. */
  languageTag: string;
  /** ISO 3166 code that orders the parts of a date. Month and weekday names are always English. */
  regionCode: string;
  currencyCode: string;
  decimalSeparator: DecimalSeparator;
  uses24HourClock: boolean;
  /** 0 for Sunday through 6 for Saturday. */
  firstWeekdayIndex: number;
}

export const DEFAULT_LOCALE: Locale = {
  languageTag: 'en-US',
  regionCode: 'US',
  currencyCode: 'USD',
  decimalSeparator: '.',
  uses24HourClock: false,
  firstWeekdayIndex: 1,
};
