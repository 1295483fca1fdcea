import { buildAppointment } from '../../../test/support/builders';
import { createTimeRange } from '../availability/timeSlot';
import type { Appointment } from '../schemas/appointment';

import { applyTimeSlot } from './rescheduling';

const START = '2027-01-14T10:00';

function moveAppointment(overrides: Partial<Appointment>, start: string) {
  const appointment = buildAppointment({ start: START, ...overrides });
  return applyTimeSlot(appointment, { ...createTimeRange(start, 30), chairId: null });
}

test.each([
  ['Confirmed', '2027-01-15T10:00', { status: 'Scheduled', statusHistory: [] }],
  ['Confirmed', '2027-01-14T15:00', { status: 'Confirmed', statusHistory: ['Scheduled'] }],
  ['Checked In', '2027-01-15T10:00', { status: 'Checked In', statusHistory: ['Scheduled'] }],
] as const)('gives a %s visit moved to %s the state %j', (status, start, expected) => {
  expect(moveAppointment({ status, statusHistory: ['Scheduled'] }, start)).toMatchObject(expected);
});

test.each([
  ['2027-01-14T09:45', false],
  [START, true],
  ['2027-01-20T08:00', true],
])('sets isWaitlisted of a waitlisted visit moved to %s to %s', (start, expected) => {
  expect(moveAppointment({ isWaitlisted: true }, start).isWaitlisted).toBe(expected);
});

test.each([
  ['2027-01-14T10:15', null],
  [START, '2027-01-12T09:00:00'],
])('sets lastContactAttemptAt of a visit moved to %s to %s', (start, expected) => {
  const appointment = moveAppointment({ lastContactAttemptAt: '2027-01-12T09:00:00' }, start);

  expect(appointment.lastContactAttemptAt).toBe(expected);
});
