import fc from 'fast-check';
import { sumBy } from 'remeda';

import { buildAppointment, TODAY } from '../../../test/support/builders';
import { addDays, getDaysBetween } from '../localDate';
import { APPOINTMENT_STATUSES, type Appointment } from '../schemas/appointment';
import { DASHBOARD_RANGES, type DashboardRange } from '../schemas/settings';

import { calculateVisitMetrics, type VisitMetrics } from './visitMetrics';

function calculateMetrics(appointments: Appointment[], today: string, range: DashboardRange) {
  const getAppointmentsOn = (date: string) =>
    appointments.filter(({ start }) => start.startsWith(date));
  return calculateVisitMetrics(getAppointmentsOn, today, range);
}

function sumBuckets({ buckets }: VisitMetrics) {
  return sumBy(buckets, ({ visitCount }) => visitCount);
}

test('counts the first and the last of 90 days, and not the day before them', () => {
  const appointments = ['2026-10-08', '2026-10-09', '2027-01-06'].map((date) =>
    buildAppointment({ start: `${date}T09:00` }),
  );

  expect(sumBuckets(calculateMetrics(appointments, '2027-01-06', 90))).toBe(2);
});

test('splits 90 days into one bucket of 6 days, then 12 of 7', () => {
  const { buckets } = calculateMetrics([], TODAY, 90);

  const dayCounts = buckets.map(({ startDate, endDate }) => getDaysBetween(startDate, endDate) + 1);

  expect(dayCounts).toEqual([6, ...Array(12).fill(7)]);
});

test('counts a Cancelled appointment in the status mix and not in the volume', () => {
  const appointments = APPOINTMENT_STATUSES.map((status) => buildAppointment({ status }));

  const metrics = calculateMetrics(appointments, TODAY, 7);

  expect(Object.values(metrics.statusCounts)).toEqual([1, 1, 1, 1, 1, 1]);
  expect(metrics.buckets.map(({ visitCount }) => visitCount)).toEqual([0, 0, 0, 0, 0, 0, 5]);
});

test('the buckets add up to the non-cancelled appointments of the range', () => {
  const visitArbitrary = fc.record({
    ageDays: fc.oneof(
      fc.integer({ min: -10, max: 100 }),
      fc.constantFrom(-1, 0, 6, 7, 29, 30, 89, 90),
    ),
    time: fc.constantFrom('00:00', '09:00', '23:59'),
    status: fc.constantFrom(...APPOINTMENT_STATUSES),
  });
  const todayArbitrary = fc.nat(800).map((dayCount) => addDays(TODAY, dayCount));

  fc.assert(
    fc.property(
      fc.array(visitArbitrary, { maxLength: 60, size: 'max' }),
      todayArbitrary,
      fc.constantFrom(...DASHBOARD_RANGES),
      (visits, today, range) => {
        const appointments = visits.map(({ ageDays, time, status }) =>
          buildAppointment({ start: `${addDays(today, -ageDays)}T${time}`, status }),
        );
        const expectedVisits = visits.filter(
          ({ ageDays, status }) => ageDays >= 0 && ageDays < range && status !== 'Cancelled',
        );

        expect(sumBuckets(calculateMetrics(appointments, today, range))).toBe(
          expectedVisits.length,
        );
      },
    ),
    { seed: 20270112, numRuns: 300 },
  );
});
