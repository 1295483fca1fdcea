import {
  getMinuteOfDay,
  getTimePart,
  joinDateTime,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  type LocalDate,
  type LocalDateTime,
} from '../localDate';

import type { TimeRange } from './timeSlot';

/** Minutes from the midnight of one day. `end` is exclusive. */
export interface MinuteRange {
  start: number;
  end: number;
}

/** Clamps a time on another day to the start or the end of `date`. */
export function toMinuteOfDate(dateTime: LocalDateTime, date: LocalDate): number {
  if (dateTime.startsWith(date)) return getMinuteOfDay(getTimePart(dateTime));
  return dateTime < date ? 0 : MINUTES_PER_DAY;
}

/** `minuteOfDay` must be less than MINUTES_PER_DAY. Unlike addMinutes, this creates no Date. */
export function toDateTime(date: LocalDate, minuteOfDay: number): LocalDateTime {
  const hourText = String(Math.floor(minuteOfDay / MINUTES_PER_HOUR)).padStart(2, '0');
  const minuteText = String(minuteOfDay % MINUTES_PER_HOUR).padStart(2, '0');
  return joinDateTime(date, `${hourText}:${minuteText}`);
}

/** Returns the part of each range that lies on `date`. */
export function toMinuteRanges(timeRanges: readonly TimeRange[], date: LocalDate): MinuteRange[] {
  return timeRanges.map(({ start, end }) => ({
    start: toMinuteOfDate(start, date),
    end: toMinuteOfDate(end, date),
  }));
}

/** Returns the parts of `ranges` that no removed range covers. `removedRanges` may overlap. */
export function subtractRanges(
  ranges: readonly MinuteRange[],
  removedRanges: readonly MinuteRange[],
): MinuteRange[] {
  const sortedRemovals = [...removedRanges].sort((first, second) => first.start - second.start);
  const remainders: MinuteRange[] = [];
  for (const range of ranges) {
    let start = range.start;
    for (const removal of sortedRemovals) {
      if (removal.start >= range.end) break;
      if (removal.start > start) remainders.push({ start, end: removal.start });
      if (removal.end > start) start = removal.end;
    }
    if (start < range.end) remainders.push({ start, end: range.end });
  }
  return remainders;
}
