import { clamp } from 'remeda';

import { getMinutesBetween } from '../localDate';

import { BOOKING_GRID_MINUTES, type FreeTime } from './findFreeTimes';
import { getDurationMinutes } from './timeSlot';

const STEP_MINUTES_RANGE = { min: 30, max: 60 };

function areAdjacent(earlier: FreeTime | undefined, later: FreeTime | undefined): boolean {
  if (!earlier || !later) return false;
  return getMinutesBetween(earlier.start, later.start) === BOOKING_GRID_MINUTES;
}

/**
 * Reduces the sorted grid to the times that leave the least unused chair time: the first and the
 * last of each run of adjacent times, and those that follow the first at the visit's duration.
 */
export function spreadFreeTimes(freeTimes: readonly FreeTime[]): FreeTime[] {
  const selectedTimes: FreeTime[] = [];
  freeTimes.forEach((freeTime, index) => {
    const previous = selectedTimes.at(-1);
    const stepMinutes = clamp(getDurationMinutes(freeTime), STEP_MINUTES_RANGE);
    const isOnStep = !previous || getMinutesBetween(previous.start, freeTime.start) >= stepMinutes;
    const isInsideRun =
      areAdjacent(freeTimes[index - 1], freeTime) && areAdjacent(freeTime, freeTimes[index + 1]);
    if (isOnStep || !isInsideRun) selectedTimes.push(freeTime);
  });
  return selectedTimes;
}
