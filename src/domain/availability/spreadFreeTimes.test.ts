import { NOW, TODAY } from '../../../test/support/builders';
import { getTimePart } from '../localDate';
import { DEFAULT_SETTINGS } from '../schemas/settings';

import { DEFAULT_CHAIR } from './chairs';
import { findFreeTimes } from './findFreeTimes';
import { spreadFreeTimes } from './spreadFreeTimes';

test.each([
  [15, '09:45 10:15 10:45 11:15 11:45 13:00 13:30 14:00 14:30 15:00 15:30 16:00 16:30 16:45'],
  [45, '09:45 10:30 11:15 13:00 13:45 14:30 15:15 16:00 16:15'],
  [120, '09:45 10:00 13:00 14:00 15:00'],
  [240, '13:00'],
])('reduces the grid of a %d-minute visit to %s', (durationMinutes, expected) => {
  const freeTimes = findFreeTimes(
    { hours: DEFAULT_SETTINGS, chairs: [DEFAULT_CHAIR], listAppointments: () => [] },
    { startDate: TODAY, dayCount: 1, durationMinutes, now: NOW },
  );

  const spreadTimes = spreadFreeTimes(freeTimes);

  expect(spreadTimes.map(({ start }) => getTimePart(start)).join(' ')).toBe(expected);
});
