import { getTimePart, MINUTES_PER_HOUR, type LocalDateTime, type LocalTime } from '../localDate';

import type { Locale } from './locale';

interface TimeParts {
  /** `9:30` */
  clockTime: string;
  /** Null on a 24-hour clock. */
  dayPeriod: 'AM' | 'PM' | null;
}

export interface TimeFormatters {
  formatTimeParts: (time: LocalTime) => TimeParts;
  /** `9:30 AM`, `09:30` */
  formatTime: (time: LocalTime) => string;
  /** `10:00 – 10:45 AM`, `11:30 AM – 12:15 PM` */
  formatTimeRange: (start: LocalDateTime, end: LocalDateTime) => string;
}

/** `45 min`, `1 h`, `1 h 30 min` */
export function formatDuration(durationMinutes: number): string {
  const hours = Math.floor(durationMinutes / MINUTES_PER_HOUR);
  const minutes = durationMinutes % MINUTES_PER_HOUR;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

// Intl.DateTimeFormat is not used here: on iOS it ignores the system's 24-hour setting.
export function createTimeFormatters({ uses24HourClock }: Locale): TimeFormatters {
  function formatTimeParts(time: LocalTime): TimeParts {
    if (uses24HourClock) return { clockTime: time, dayPeriod: null };
    const hour = Number(time.slice(0, 2));
    return { clockTime: `${hour % 12 || 12}${time.slice(2)}`, dayPeriod: hour < 12 ? 'AM' : 'PM' };
  }

  function formatTime(time: LocalTime): string {
    const { clockTime, dayPeriod } = formatTimeParts(time);
    return dayPeriod === null ? clockTime : `${clockTime} ${dayPeriod}`;
  }

  function formatTimeRange(start: LocalDateTime, end: LocalDateTime): string {
    const startParts = formatTimeParts(getTimePart(start));
    const isSamePeriod = startParts.dayPeriod === formatTimeParts(getTimePart(end)).dayPeriod;
    const startText = isSamePeriod ? startParts.clockTime : formatTime(getTimePart(start));
    return `${startText} – ${formatTime(getTimePart(end))}`;
  }

  return { formatTimeParts, formatTime, formatTimeRange };
}
