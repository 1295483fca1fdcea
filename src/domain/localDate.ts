import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';

// All four types are wall-clock strings with no offset. They sort and compare as strings.

/** `YYYY-MM-DD` */
export type LocalDate = string;
/** `HH:mm` */
export type LocalTime = string;
/** `YYYY-MM-DDTHH:mm` */
export type LocalDateTime = string;
/** `YYYY-MM-DDTHH:mm:ss` */
export type LocalTimestamp = string;

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
export const DAYS_PER_WEEK = 7;
export const MILLISECONDS_PER_MINUTE = 60_000;

// Arithmetic runs in UTC, which has no daylight-saving transitions.
function parseAsUtc(dateTime: LocalDateTime): number {
  return Date.parse(`${dateTime}:00Z`);
}

/** Returns the wall-clock time of `instant` in the device's time zone. */
export function toLocalTimestamp(instant: Date): LocalTimestamp {
  return lightFormat(instant, "yyyy-MM-dd'T'HH:mm:ss");
}

/** Returns noon of `date` in the device's time zone, for APIs that take a `Date`. */
export function toNoonInstant(date: LocalDate): Date {
  return new Date(`${date}T12:00:00`);
}

export function getDatePart(dateTime: LocalDateTime | LocalTimestamp): LocalDate {
  return dateTime.slice(0, 10);
}

export function getTimePart(dateTime: LocalDateTime | LocalTimestamp): LocalTime {
  return dateTime.slice(11, 16);
}

export function truncateToMinute(timestamp: LocalTimestamp): LocalDateTime {
  return timestamp.slice(0, 16);
}

export function joinDateTime(date: LocalDate, time: LocalTime): LocalDateTime {
  return `${date}T${time}`;
}

export function getStartOfDay(date: LocalDate): LocalDateTime {
  return joinDateTime(date, '00:00');
}

export function getMinuteOfDay(time: LocalTime): number {
  return Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3, 5));
}

export function addMinutes(dateTime: LocalDateTime, minutes: number): LocalDateTime {
  const utcTime = new Date(parseAsUtc(dateTime) + minutes * MILLISECONDS_PER_MINUTE);
  return truncateToMinute(utcTime.toISOString());
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return getDatePart(addMinutes(getStartOfDay(date), dayCount * MINUTES_PER_DAY));
}

/** Clamps to the last day of a shorter month. */
export function addCalendarMonths(date: LocalDate, monthCount: number): LocalDate {
  return getDatePart(toLocalTimestamp(addMonths(toNoonInstant(date), monthCount)));
}

/** Negative if `end` is before `start`. */
export function getMinutesBetween(start: LocalDateTime, end: LocalDateTime): number {
  return (parseAsUtc(end) - parseAsUtc(start)) / MILLISECONDS_PER_MINUTE;
}

/** Negative if `endDate` is before `startDate`. */
export function getDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return getMinutesBetween(getStartOfDay(startDate), getStartOfDay(endDate)) / MINUTES_PER_DAY;
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekdayIndex(date: LocalDate): number {
  return new Date(parseAsUtc(getStartOfDay(date))).getUTCDay();
}

/** Returns `dayCount` consecutive dates, the first of which is `startDate`. */
export function listDates(startDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, dayIndex) => addDays(startDate, dayIndex));
}

export function getStartOfWeek(date: LocalDate, firstWeekdayIndex: number): LocalDate {
  const offsetDays = (getWeekdayIndex(date) - firstWeekdayIndex + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return addDays(date, -offsetDays);
}
