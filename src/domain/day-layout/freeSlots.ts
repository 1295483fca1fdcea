import { groupBy, values } from 'remeda';

import type { FreeTime } from '../availability/findFreeTimes';
import type { TimeRange } from '../availability/timeSlot';
import { getMinutesBetween } from '../localDate';

const MIN_SPLIT_SLOT_MINUTES = 45;

/** A part of a free gap that books its own start. */
export interface FreeSlot extends TimeRange {
  /** The time from `start` to the end of the gap. */
  freeMinutes: number;
  isGapStart: boolean;
}

/**
 * Joins the sorted free times of one chair into gaps. A long gap is split at full hours, so that a
 * tap on it books the hour that was tapped.
 */
export function buildFreeSlots(freeTimes: readonly FreeTime[]): FreeSlot[] {
  return values(groupBy(freeTimes, ({ freeUntil }) => freeUntil)).flatMap((gapTimes) => {
    const [{ start: gapStart, freeUntil }] = gapTimes;
    const splitTimes = gapTimes
      .map(({ start }) => start)
      .filter(
        (start) =>
          start.endsWith(':00') &&
          getMinutesBetween(gapStart, start) >= MIN_SPLIT_SLOT_MINUTES &&
          getMinutesBetween(start, freeUntil) >= MIN_SPLIT_SLOT_MINUTES,
      );
    return [gapStart, ...splitTimes].map((start, slotIndex) => ({
      start,
      end: splitTimes[slotIndex] ?? freeUntil,
      freeMinutes: getMinutesBetween(start, freeUntil),
      isGapStart: slotIndex === 0,
    }));
  });
}
