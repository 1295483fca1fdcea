import {
  buildAppointment,
  buildFollowUp,
  buildPayment,
  buildQuote,
  TODAY,
} from '../../../test/support/builders';
import { createTestRecords } from '../../../test/support/createTestDatabase';
import { QUOTE_STATUSES } from '../../domain/schemas/quote';

import { calculateTodayMetrics, listRangeAppointments } from './todayMetrics';

describe('calculateTodayMetrics', () => {
  test('counts a visit that crosses midnight once, on its start day', async () => {
    const records = await createTestRecords({
      appointments: [buildAppointment({ start: '2027-01-11T23:30', end: '2027-01-12T00:15' })],
    });

    const { buckets } = calculateTodayMetrics(records, TODAY, 7);

    expect(buckets.map(({ visitCount }) => visitCount)).toEqual([0, 0, 0, 0, 0, 1, 0]);
  });

  test('sums the payments from the first day of the range through today', async () => {
    const records = await createTestRecords({
      payments: ['2027-01-05', '2027-01-06', TODAY].map((date) => buildPayment({ date })),
    });

    expect(calculateTodayMetrics(records, TODAY, 7).collectedTotal).toBe('200.00');
  });

  test('counts the Draft and Sent quotes of any age', async () => {
    const createdAt = '2020-01-01T08:00:00';
    const records = await createTestRecords({
      quotes: QUOTE_STATUSES.map((status) => buildQuote({ status, createdAt })),
    });

    expect(calculateTodayMetrics(records, TODAY, 7).openQuoteCount).toBe(2);
  });

  test('counts the open follow-ups that are due by today', async () => {
    const records = await createTestRecords({
      followUps: ['2020-01-01', TODAY, '2027-01-13'].map((dueDate) => buildFollowUp({ dueDate })),
    });

    expect(calculateTodayMetrics(records, TODAY, 7).openFollowUpCount).toBe(2);
  });
});

test.each([
  ['All', ['today', 'cancelled', 'firstDay']],
  ['Visits', ['today', 'firstDay']],
  ['Cancelled', ['cancelled']],
] as const)('listRangeAppointments with filter %s returns %j', async (filter, expectedIds) => {
  const records = await createTestRecords({
    appointments: [
      buildAppointment({ id: 'beforeRange', start: '2027-01-05T09:00' }),
      buildAppointment({ id: 'firstDay', start: '2027-01-06T09:00' }),
      buildAppointment({ id: 'cancelled', start: '2027-01-08T09:00', status: 'Cancelled' }),
      buildAppointment({ id: 'today', start: `${TODAY}T16:00` }),
      buildAppointment({ id: 'afterRange', start: '2027-01-13T09:00' }),
    ],
  });

  const appointments = listRangeAppointments(records, { today: TODAY, dayCount: 7, filter });

  expect(appointments.map(({ id }) => id)).toEqual(expectedIds);
});
