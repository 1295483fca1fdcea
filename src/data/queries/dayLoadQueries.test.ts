import { times } from 'remeda';

import { buildAppointment, buildChair, TODAY } from '../../../test/support/builders';
import { createTestRecords } from '../../../test/support/createTestDatabase';
import { createTimeRange } from '../../domain/availability/timeSlot';

import { getLoadLevel } from './dayLoadQueries';

test.each([
  { bookedMinutes: 160, chairCount: 1, expectedLevel: 1 },
  { bookedMinutes: 161, chairCount: 1, expectedLevel: 2 },
  { bookedMinutes: 600, chairCount: 1, expectedLevel: 3 },
  { bookedMinutes: 600, chairCount: 2, expectedLevel: 2 },
])(
  '$bookedMinutes minutes in $chairCount chairs of 480 minutes are level $expectedLevel',
  async ({ bookedMinutes, chairCount, expectedLevel }) => {
    const records = await createTestRecords({
      chairs: times(chairCount, () => buildChair()),
      appointments: [buildAppointment(createTimeRange(`${TODAY}T08:00`, bookedMinutes))],
    });

    expect(getLoadLevel(records, TODAY)).toBe(expectedLevel);
  },
);

test('a day with only a cancelled appointment is level 0', async () => {
  const records = await createTestRecords({
    appointments: [buildAppointment({ status: 'Cancelled' })],
  });

  expect(getLoadLevel(records, TODAY)).toBe(0);
});

test('a closed day with an appointment is level 1', async () => {
  const records = await createTestRecords({
    settings: { closedDates: [TODAY] },
    appointments: [buildAppointment()],
  });

  expect(getLoadLevel(records, TODAY)).toBe(1);
});
