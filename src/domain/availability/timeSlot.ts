import { addMinutes, getMinutesBetween, type LocalDateTime } from '../localDate';

/** `end` is exclusive. */
export interface TimeRange {
  start: LocalDateTime;
  end: LocalDateTime;
}

/** The time and the chair of an appointment. */
export interface TimeSlot extends TimeRange {
  chairId: string | null;
}

export function createTimeRange(start: LocalDateTime, durationMinutes: number): TimeRange {
  return { start, end: addMinutes(start, durationMinutes) };
}

export function getDurationMinutes({ start, end }: TimeRange): number {
  return getMinutesBetween(start, end);
}

/** Drops every other property. */
export function pickTimeSlot({ start, end, chairId }: TimeSlot): TimeSlot {
  return { start, end, chairId };
}
