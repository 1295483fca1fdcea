import fc from 'fast-check';

import {
  addCalendarMonths,
  addDays,
  addMinutes,
  getDaysBetween,
  getMinutesBetween,
  getStartOfWeek,
  toLocalTimestamp,
} from './localDate';

// The iOS project runs in New York and the Android project in Auckland. These are their clock changes.
const CLOCK_CHANGE_DATES = ['2026-11-01', '2027-03-14', '2026-09-27', '2027-04-04'];

test.each(CLOCK_CHANGE_DATES)('adds wall-clock minutes across the clock change of %s', (date) => {
  expect(addMinutes(`${date}T00:30`, 240)).toBe(`${date}T04:30`);
});

test.each(CLOCK_CHANGE_DATES)('counts wall-clock minutes across the clock change of %s', (date) => {
  expect(getMinutesBetween(`${date}T00:30`, `${date}T04:30`)).toBe(240);
});

test.each([
  [new Date(2027, 0, 10, 21, 30), '2027-01-10T21:30:00'],
  [new Date(2027, 0, 10, 0, 5), '2027-01-10T00:05:00'],
])('converts %s to the local timestamp %s', (instant, expected) => {
  expect(toLocalTimestamp(instant)).toBe(expected);
});

test.each([
  ['2026-08-31', '2027-02-28'],
  ['2027-08-31', '2028-02-29'],
])('clamps %s plus 6 months to %s', (date, expected) => {
  expect(addCalendarMonths(date, 6)).toBe(expected);
});

test.each([
  [1, '2027-07-26'],
  [0, '2027-08-01'],
  [6, '2027-07-31'],
])('with first weekday %i, starts the week of 2027-08-01 on %s', (firstWeekdayIndex, expected) => {
  expect(getStartOfWeek('2027-08-01', firstWeekdayIndex)).toBe(expected);
});

test('counts the days that addDays adds', () => {
  const property = fc.property(fc.integer({ min: -20_000, max: 20_000 }), (dayCount) => {
    expect(getDaysBetween('2027-01-12', addDays('2027-01-12', dayCount))).toBe(dayCount);
  });

  fc.assert(property, { seed: 1 });
});
