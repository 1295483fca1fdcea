import {
  addDays,
  getDatePart,
  getWeekdayIndex,
  joinDateTime,
  type LocalDate,
  type LocalTime,
} from '../localDate';
import type { Settings } from '../schemas/settings';

import type { TimeRange } from './timeSlot';

export type PracticeHours = Pick<Settings, 'openingHours' | 'closedDates'>;

/** Returns the opening hours of `date` without its break, earliest first. */
export function getOpenIntervals(hours: PracticeHours, date: LocalDate): TimeRange[] {
  const day = hours.openingHours[getWeekdayIndex(date)];
  if (!day?.isOpen || hours.closedDates.includes(date)) return [];

  const createInterval = (startTime: LocalTime, endTime: LocalTime): TimeRange => ({
    start: joinDateTime(date, startTime),
    end: joinDateTime(date, endTime),
  });
  return day.hasBreak
    ? [createInterval(day.opensAt, day.breakStart), createInterval(day.breakEnd, day.closesAt)]
    : [createInterval(day.opensAt, day.closesAt)];
}

export function isOpenDay(hours: PracticeHours, date: LocalDate): boolean {
  return getOpenIntervals(hours, date).length > 0;
}

/** Returns the first open day later than `afterDate`, or null if every weekday is closed. */
export function findNextOpenDay(hours: PracticeHours, afterDate: LocalDate): LocalDate | null {
  if (!hours.openingHours.some(({ isOpen }) => isOpen)) return null;
  let date = addDays(afterDate, 1);
  while (!isOpenDay(hours, date)) date = addDays(date, 1);
  return date;
}

export function isWithinOpeningHours(hours: PracticeHours, { start, end }: TimeRange): boolean {
  return getOpenIntervals(hours, getDatePart(start)).some(
    (interval) => interval.start <= start && end <= interval.end,
  );
}
