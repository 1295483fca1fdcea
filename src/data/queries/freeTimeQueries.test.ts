import { buildAppointment, buildChair, NOW, TODAY } from '../../../test/support/builders';
import { createTestRecords } from '../../../test/support/createTestDatabase';

import { findFirstFreeTime, listFreeTimes } from './freeTimeQueries';

const request = { startDate: TODAY, durationMinutes: 30, now: NOW };
const chairs = [buildChair({ id: 'chair1' }), buildChair({ id: 'chair2' })];

test('starts after a visit that began on an earlier day', async () => {
  const records = await createTestRecords({
    appointments: [buildAppointment({ start: '2027-01-08T09:00', end: '2027-01-13T10:05' })],
  });

  expect(findFirstFreeTime(records, request)?.start).toBe('2027-01-13T10:15');
});

test('offers the preferred chair when several are free', async () => {
  const records = await createTestRecords({ chairs });

  const freeTime = findFirstFreeTime(records, { ...request, preferredChairId: 'chair2' });

  expect(freeTime?.chairId).toBe('chair2');
});

test('offers another chair when the preferred one is taken', async () => {
  const records = await createTestRecords({
    chairs,
    appointments: [buildAppointment({ chairId: 'chair2' })],
  });

  const freeTime = findFirstFreeTime(records, { ...request, preferredChairId: 'chair2' });

  expect(freeTime).toMatchObject({ start: `${TODAY}T09:45`, chairId: 'chair1' });
});

test('returns the earliest results up to the limit', async () => {
  const freeTimes = listFreeTimes(await createTestRecords(), {
    ...request,
    dayCount: 30,
    limit: 2,
  });

  expect(freeTimes.map(({ start }) => start)).toEqual([`${TODAY}T09:45`, `${TODAY}T10:00`]);
});

test('finds no time for a visit longer than every open interval', async () => {
  const records = await createTestRecords();

  expect(findFirstFreeTime(records, { ...request, durationMinutes: 241 })).toBeUndefined();
});
