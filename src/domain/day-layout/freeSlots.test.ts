import { times } from 'remeda';

import { TODAY } from '../../../test/support/builders';
import { BOOKING_GRID_MINUTES } from '../availability/findFreeTimes';
import { createTimeRange } from '../availability/timeSlot';
import { addMinutes, getMinutesBetween, getTimePart } from '../localDate';

import { buildFreeSlots } from './freeSlots';

/** Returns the grid times of a gap such as `10:00-11:00`. */
function buildFreeTimes(gap: string) {
  const [gapStart, freeUntil] = gap.split('-').map((time) => `${TODAY}T${time}`);
  return times(getMinutesBetween(gapStart, freeUntil) / BOOKING_GRID_MINUTES, (index) => ({
    ...createTimeRange(addMinutes(gapStart, index * BOOKING_GRID_MINUTES), BOOKING_GRID_MINUTES),
    chairId: 'chair',
    freeUntil,
  }));
}

test.each([
  [['10:45-11:30'], ['10:45-11:30']],
  [['08:00-10:00'], ['08:00-09:00', '09:00-10:00']],
  [['08:30-11:15'], ['08:30-10:00', '10:00-11:15']],
  [['08:15-09:45'], ['08:15-09:00', '09:00-09:45']],
  [
    ['08:00-08:15', '09:00-09:20'],
    ['08:00-08:15', '09:00-09:20'],
  ],
])('the gaps %j give the slots %j', (gaps, expectedSlots) => {
  const slots = buildFreeSlots(gaps.flatMap(buildFreeTimes));

  expect(slots.map(({ start, end }) => `${getTimePart(start)}-${getTimePart(end)}`)).toEqual(
    expectedSlots,
  );
});
