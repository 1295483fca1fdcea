import { getCalendars, getLocales, Weekday } from 'expo-localization';

import { DEFAULT_LOCALE, type Locale } from '../../domain/format/locale';

export function getDeviceLocale(): Locale {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  const regionCode = locale.regionCode || DEFAULT_LOCALE.regionCode;
  return {
    // locale.languageTag has the language's region, not that of the phone's Region setting.
    languageTag: `${locale.languageCode ?? 'en'}-${regionCode}`,
    regionCode,
    currencyCode: locale.currencyCode ?? DEFAULT_LOCALE.currencyCode,
    decimalSeparator: locale.decimalSeparator === ',' ? ',' : '.',
    uses24HourClock: calendar.uses24hourClock ?? DEFAULT_LOCALE.uses24HourClock,
    firstWeekdayIndex: (calendar.firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
  };
}
