import { sortBy, zip } from 'remeda';

import type { DayHours } from '../../domain/schemas/settings';

const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

export interface Weekday {
  /** 0 for Sunday through 6 for Saturday. */
  index: number;
  name: string;
  hours: DayHours;
}

/** Returns the seven weekdays, starting at `firstWeekdayIndex`. */
export function listWeekdays(
  openingHours: readonly DayHours[],
  firstWeekdayIndex: number,
): Weekday[] {
  return sortBy(
    zip(WEEKDAY_NAMES, openingHours).map(([name, hours], index) => ({ index, name, hours })),
    ({ index }) => index < firstWeekdayIndex,
    ({ index }) => index,
  );
}
