import { buildAppointment, TODAY } from '../../../test/support/builders';
import type { Appointment } from '../schemas/appointment';

import { isReplacementVisit } from './rebooking';

const CANCELLED_AT = `${TODAY}T09:41:00`;
const missedVisit = buildAppointment({
  start: '2027-02-01T09:00',
  status: 'Cancelled',
  updatedAt: CANCELLED_AT,
});

test.each<[boolean, string, Partial<Appointment>]>([
  [true, 'a visit at the same start', { start: missedVisit.start }],
  [false, 'a later missed visit', { start: '2027-02-02T09:00', status: 'No Show' }],
  [
    true,
    'a new booking at an earlier date',
    { start: '2027-01-15T09:00', createdAt: CANCELLED_AT },
  ],
  [false, 'an earlier visit that was booked with it', { start: '2027-01-15T09:00' }],
  [
    false,
    'a visit before the cancellation',
    { start: `${TODAY}T09:00`, createdAt: `${TODAY}T08:00:00` },
  ],
])('isReplacementVisit returns %s for %s', (expected, _description, overrides) => {
  const visit = buildAppointment({ status: 'Completed', ...overrides });

  expect(isReplacementVisit(visit, missedVisit)).toBe(expected);
});
