import { APPOINTMENT_STATUSES } from '../schemas/appointment';

import { canMoveStatus } from './appointmentStatus';

test.each([
  ['Scheduled', ['Confirmed', 'Checked In', 'Cancelled', 'No Show']],
  ['Confirmed', ['Checked In', 'Cancelled', 'No Show']],
  ['Checked In', ['Completed']],
  ['Completed', []],
  ['Cancelled', []],
  ['No Show', []],
] as const)('allows a move from %s only to %j', (from, expected) => {
  expect(APPOINTMENT_STATUSES.filter((to) => canMoveStatus(from, to))).toEqual(expected);
});
