import { TODAY } from '../../../test/support/builders';
import { DEFAULT_SETTINGS } from '../schemas/settings';

import { findNextOpenDay, getOpenIntervals, isWithinOpeningHours } from './openingHours';

test('splits an open day at its break', () => {
  expect(getOpenIntervals(DEFAULT_SETTINGS, TODAY)).toEqual([
    { start: `${TODAY}T08:00`, end: `${TODAY}T12:00` },
    { start: `${TODAY}T13:00`, end: `${TODAY}T17:00` },
  ]);
});

test.each([
  ['08:00', '12:00', true],
  ['13:00', '17:00', true],
  ['07:59', '08:30', false],
  ['11:45', '12:01', false],
  ['11:00', '14:00', false],
  ['16:30', '17:01', false],
])('isWithinOpeningHours from %s to %s is %s', (startTime, endTime, expected) => {
  const range = { start: `${TODAY}T${startTime}`, end: `${TODAY}T${endTime}` };

  expect(isWithinOpeningHours(DEFAULT_SETTINGS, range)).toBe(expected);
});

describe('findNextOpenDay', () => {
  test('skips closed weekdays and closed dates', () => {
    const hours = { ...DEFAULT_SETTINGS, closedDates: ['2027-01-18'] };

    expect(findNextOpenDay(hours, '2027-01-15')).toBe('2027-01-19');
  });

  test('returns null when every weekday is closed', () => {
    const openingHours = DEFAULT_SETTINGS.openingHours.map((day) => ({ ...day, isOpen: false }));

    expect(findNextOpenDay({ openingHours, closedDates: [] }, TODAY)).toBeNull();
  });
});
