import { toMoney } from '../money';

import { createFormatters } from './formatters';
import { DEFAULT_LOCALE } from './locale';
import { formatDuration } from './timeFormatters';

const formatters = createFormatters(DEFAULT_LOCALE, 'USD');

test.each([
  ['1350', 'USD', '$1,350.00'],
  ['8000', 'JPY', '¥8,000'],
  ['8000.5', 'JPY', '¥8,000.50'],
  ['999999999999.99', 'USD', '$999,999,999,999.99'],
])('formats %s in %s as %s', (amount, currencyCode, expected) => {
  expect(createFormatters(DEFAULT_LOCALE, currencyCode).formatMoney(toMoney(amount))).toBe(
    expected,
  );
});

test.each([
  ['1350', 'USD', '.', '1350.00'],
  ['1350.5', 'EUR', ',', '1350,50'],
  ['8000', 'JPY', '.', '8000'],
  ['8000.5', 'JPY', '.', '8000.50'],
  ['12.5', 'KWD', '.', '12.50'],
] as const)(
  'formats %s in %s for an input with the mark %p as %s',
  (amount, currencyCode, decimalSeparator, expected) => {
    const locale = { ...DEFAULT_LOCALE, decimalSeparator };

    expect(createFormatters(locale, currencyCode).formatMoneyInput(toMoney(amount))).toBe(expected);
  },
);

test.each([
  ['en-US', 'USD', '$'],
  ['de-DE', 'EUR', '€'],
  ['en-US', 'CHF', 'CHF'],
])('in %s, extracts the symbol of %s as %s', (languageTag, currencyCode, expected) => {
  expect(createFormatters({ ...DEFAULT_LOCALE, languageTag }, currencyCode).currencySymbol).toBe(
    expected,
  );
});

test.each([
  ['00:05', false, '12:05 AM'],
  ['12:00', false, '12:00 PM'],
  ['13:30', true, '13:30'],
])('formats %s with uses24HourClock %s as %s', (time, uses24HourClock, expected) => {
  expect(createFormatters({ ...DEFAULT_LOCALE, uses24HourClock }, 'USD').formatTime(time)).toBe(
    expected,
  );
});

test.each([
  ['10:45', '10:00 – 10:45 AM'],
  ['12:15', '10:00 AM – 12:15 PM'],
])('formats 10:00 to %s as %s', (endTime, expected) => {
  expect(formatters.formatTimeRange('2027-01-12T10:00', `2027-01-12T${endTime}`)).toBe(expected);
});

test.each([
  ['2027-01-13', 'Tomorrow'],
  ['2026-12-29', 'Dec 29'],
  ['2026-01-20', 'Jan 20, 2026'],
])('on 2027-01-12, formats %s as %s', (date, expected) => {
  expect(formatters.formatRelativeDate(date, '2027-01-12')).toBe(expected);
});

test("orders a date's parts by region", () => {
  const { formatDate } = createFormatters({ ...DEFAULT_LOCALE, regionCode: 'GB' }, 'GBP');

  expect(formatDate('2027-01-12', 'monthDayYear')).toBe('12 Jan 2027');
});

test.each([
  [45, '45 min'],
  [60, '1 h'],
  [90, '1 h 30 min'],
])('formats %i minutes as %s', (durationMinutes, expected) => {
  expect(formatDuration(durationMinutes)).toBe(expected);
});
