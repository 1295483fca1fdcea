import { mapValues, once } from 'remeda';

import { getDaysBetween, type LocalDate } from '../localDate';

import type { Locale } from './locale';

const DATE_STYLES = {
  /** `Jan 12` */
  monthDay: { month: 'short', day: 'numeric' },
  /** `Jan 12, 2027` */
  monthDayYear: { month: 'short', day: 'numeric', year: 'numeric' },
  /** `Tue, Jan 12` */
  weekdayMonthDay: { weekday: 'short', month: 'short', day: 'numeric' },
  /** `Tue, Jan 12, 2027` */
  weekdayMonthDayYear: { weekday: 'short', month: 'short', day: 'numeric', year: 'numeric' },
  /** `Tuesday, January 12` */
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  /** `Tuesday, January 12, 2027` */
  full: { weekday: 'long', month: 'long', day: 'numeric', year: 'numeric' },
  /** `January 2027` */
  monthYear: { month: 'long', year: 'numeric' },
  /** `Tue` */
  weekday: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// Within this distance, a month and a day identify the one date that is nearest to today.
const MAX_DAYS_WITHOUT_YEAR = 182;

const RELATIVE_DAY_NAMES = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

export interface DateFormatters {
  formatDate: (date: LocalDate, style: keyof typeof DATE_STYLES) => string;
  /** `Jan 12`, with the year if `date` is more than half a year from `today`. */
  formatShortDate: (date: LocalDate, today: LocalDate) => string;
  /** `Tue, Jan 12`, with the year if `date` is more than half a year from `today`. */
  formatWeekdayDate: (date: LocalDate, today: LocalDate) => string;
  /** `Yesterday`, `Today`, `Tomorrow` or the short date. */
  formatRelativeDate: (date: LocalDate, today: LocalDate) => string;
}

/** Returns undefined if `date` is more than one day from `today`. */
export function getRelativeDayName(date: LocalDate, today: LocalDate): string | undefined {
  return RELATIVE_DAY_NAMES.get(getDaysBetween(today, date));
}

function isYearImplied(date: LocalDate, today: LocalDate): boolean {
  return Math.abs(getDaysBetween(today, date)) <= MAX_DAYS_WITHOUT_YEAR;
}

export function createDateFormatters(locale: Locale): DateFormatters {
  const languageTag = `en-${locale.regionCode}-u-ca-gregory`;
  const formatGetters = mapValues(DATE_STYLES, (options) =>
    once(() => new Intl.DateTimeFormat(languageTag, { ...options, timeZone: 'UTC' })),
  );

  const formatDate: DateFormatters['formatDate'] = (date, style) =>
    formatGetters[style]().format(new Date(`${date}T12:00:00Z`));
  const formatShortDate: DateFormatters['formatShortDate'] = (date, today) =>
    formatDate(date, isYearImplied(date, today) ? 'monthDay' : 'monthDayYear');

  return {
    formatDate,
    formatShortDate,
    formatWeekdayDate: (date, today) =>
      formatDate(date, isYearImplied(date, today) ? 'weekdayMonthDay' : 'weekdayMonthDayYear'),
    formatRelativeDate: (date, today) =>
      getRelativeDayName(date, today) ?? formatShortDate(date, today),
  };
}
