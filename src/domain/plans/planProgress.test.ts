import { APPOINTMENT_STATUSES } from '../schemas/appointment';

import { calculatePlanProgress, formatPlanProgress } from './planProgress';

const ONE_OF_EACH_STATUS = APPOINTMENT_STATUSES.map((status) => ({ status }));

test('counts Completed as done, open statuses as booked, and missed ones as neither', () => {
  expect(calculatePlanProgress(6, ONE_OF_EACH_STATUS)).toEqual({
    doneCount: 1,
    bookedCount: 3,
    toBookCount: 2,
  });
});

test('has nothing to book when there are more visits than planned', () => {
  expect(calculatePlanProgress(2, ONE_OF_EACH_STATUS).toBookCount).toBe(0);
});

test.each([
  ['1 of 4 visits done · 2 to book', 'Active', 1, 1, 2],
  ['5 of 8 visits done · all booked', 'Active', 5, 3, 0],
  ['1 of 1 visit done', 'Active', 1, 0, 0],
  ['1 of 5 visits done', 'On Hold', 1, 0, 4],
] as const)(
  'formats "%s" for a plan that is %s',
  (expected, status, doneCount, bookedCount, toBookCount) => {
    const plan = { status, plannedVisits: doneCount + bookedCount + toBookCount };

    expect(formatPlanProgress(plan, { doneCount, bookedCount, toBookCount })).toBe(expected);
  },
);
