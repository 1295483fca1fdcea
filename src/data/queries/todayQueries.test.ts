import { buildAppointment, NOW } from '../../../test/support/builders';
import { createTestRecords } from '../../../test/support/createTestDatabase';
import type { Appointment, AppointmentStatus } from '../../domain/schemas/appointment';

import { getDayOverview, listUpcomingAppointments } from './todayQueries';

type Visit = [id: string, dayAndTime: string, status?: AppointmentStatus];

function createRecords(...visits: Visit[]) {
  return createTestRecords({
    appointments: visits.map(([id, dayAndTime, status = 'Scheduled']) =>
      buildAppointment({ id, start: `2027-01-${dayAndTime}`, status }),
    ),
  });
}

function getIds(appointments: Appointment[]) {
  return appointments.map(({ id }) => id);
}

describe('listUpcomingAppointments', () => {
  test('returns the five earliest across days', async () => {
    const records = await createRecords(
      ['sixth', '28T10:00'],
      ['fifth', '28T08:00'],
      ['second', '12T15:00'],
      ['first', '12T09:42'],
      ['fourth', '14T09:00'],
      ['third', '13T08:00'],
    );

    const appointments = listUpcomingAppointments(records, NOW);

    expect(getIds(appointments)).toEqual(['first', 'second', 'third', 'fourth', 'fifth']);
  });

  test('omits a Cancelled appointment and one that starts now', async () => {
    const records = await createRecords(
      ['now', '12T09:41'],
      ['cancelled', '12T10:00', 'Cancelled'],
    );

    expect(listUpcomingAppointments(records, NOW)).toEqual([]);
  });
});

describe('getDayOverview', () => {
  test("counts today's appointments except the Cancelled ones", async () => {
    const records = await createRecords(
      ['yesterday', '11T09:00'],
      ['completed', '12T08:00', 'Completed'],
      ['cancelled', '12T10:00', 'Cancelled'],
      ['upcoming', '12T16:00'],
    );

    expect(getDayOverview(records, NOW).visitCount).toBe(2);
  });

  test('orders the checked-in and late visits together by start', async () => {
    const records = await createRecords(
      ['early', '12T10:00', 'Checked In'],
      ['late', '12T09:30'],
      ['checkedIn', '12T09:00', 'Checked In'],
    );

    expect(getIds(getDayOverview(records, NOW).current)).toEqual(['checkedIn', 'late', 'early']);
  });

  test('includes an arrival that starts together with the next appointment', async () => {
    const records = await createRecords(
      ['chair1', '12T10:00'],
      ['chair2', '12T10:00'],
      ['later', '12T10:30'],
    );

    expect(getIds(getDayOverview(records, NOW).current)).toEqual(['chair2']);
  });

  test('includes the following arrival once the next appointment is checked in', async () => {
    const records = await createRecords(
      ['next', '12T10:00', 'Checked In'],
      ['following', '12T10:30'],
      ['later', '12T11:00'],
    );

    expect(getIds(getDayOverview(records, NOW).current)).toEqual(['next', 'following']);
  });

  test('returns the past open visits as unresolved, latest first', async () => {
    const records = await createRecords(
      ['checkedIn', '04T09:00', 'Checked In'],
      ['completed', '05T09:00', 'Completed'],
      ['scheduled', '12T08:00'],
    );

    expect(getIds(getDayOverview(records, NOW).unresolved)).toEqual(['scheduled', 'checkedIn']);
  });
});
