import { buildAppointment } from '../../../test/support/builders';

import { createPhaseClassifier } from './visitPhase';

test.each([
  ['upcoming', 'Scheduled', '12T09:42', '12T10:00'],
  ['late', 'Scheduled', '12T09:41', '12T10:00'],
  ['late', 'Confirmed', '12T08:42', '12T09:00'],
  ['unresolved', 'Confirmed', '12T08:41', '12T09:00'],
  ['late', 'Scheduled', '12T08:00', '12T09:42'],
  ['unresolved', 'Scheduled', '12T08:00', '12T09:41'],
  ['checkedIn', 'Checked In', '12T07:00', '12T07:30'],
  ['checkedIn', 'Checked In', '12T10:00', '12T10:30'],
  ['checkedIn', 'Checked In', '11T23:30', '12T00:15'],
  ['unresolved', 'Checked In', '11T16:00', '11T16:30'],
  ['closed', 'Completed', '12T09:00', '12T10:00'],
  ['closed', 'Cancelled', '12T09:00', '12T10:00'],
  ['closed', 'No Show', '12T09:00', '12T10:00'],
] as const)(
  'returns %s at 12T09:41 for a %s visit from %s to %s',
  (expected, status, start, end) => {
    const appointment = buildAppointment({
      status,
      start: `2027-01-${start}`,
      end: `2027-01-${end}`,
    });

    expect(createPhaseClassifier('2027-01-12T09:41')(appointment)).toBe(expected);
  },
);
