import {
  buildAppointment,
  buildDeskFile,
  NOW,
  TODAY,
  type SeedData,
} from '../../../test/support/builders';
import { createTestRecords } from '../../../test/support/createTestDatabase';
import type { CallReason } from '../../domain/calls/call';
import type { AppointmentStatus } from '../../domain/schemas/appointment';
import { DEFAULT_SETTINGS } from '../../domain/schemas/settings';

import { countCalls, countPendingCalls } from './callListQueries';

type Visit = [start: string, status: AppointmentStatus];

function buildPatient(visits: Visit[], nextFollowUp: string | null = null) {
  const deskFile = buildDeskFile({ nextFollowUp });
  return {
    deskFiles: [deskFile],
    appointments: visits.map(([start, status]) =>
      buildAppointment({ start, status, deskFileId: deskFile.id }),
    ),
  };
}

async function countSeededCalls(reason: CallReason, seedData: SeedData, now = NOW) {
  return countCalls(await createTestRecords(seedData), reason, now);
}

describe('Confirm', () => {
  const FRIDAY_NOON = '2027-01-15T12:00';

  test.each<[...Visit, number]>([
    [NOW, 'Scheduled', 0],
    [`${TODAY}T09:42`, 'Scheduled', 1],
    ['2027-01-13T23:59', 'Scheduled', 1],
    ['2027-01-14T00:00', 'Scheduled', 0],
    ['2027-01-13T09:00', 'Confirmed', 0],
    ['2027-01-13T09:00', 'Cancelled', 0],
  ])('counts a visit at %s that is %s as %i', async (start, status, expectedCount) => {
    expect(await countSeededCalls('Confirm', buildPatient([[start, status]]))).toBe(expectedCount);
  });

  test('extends from a Friday through the weekend to Monday', async () => {
    const patient = buildPatient([
      ['2027-01-16T09:00', 'Scheduled'],
      ['2027-01-18T09:00', 'Scheduled'],
      ['2027-01-19T09:00', 'Scheduled'],
    ]);

    expect(await countSeededCalls('Confirm', patient, FRIDAY_NOON)).toBe(2);
  });

  test('extends past a closed date', async () => {
    const patient = buildPatient([['2027-01-14T09:00', 'Scheduled']]);
    const settings = { closedDates: ['2027-01-13'] };

    expect(await countSeededCalls('Confirm', { ...patient, settings })).toBe(1);
  });

  test('ends tomorrow if every weekday is closed', async () => {
    const patient = buildPatient([
      ['2027-01-13T09:00', 'Scheduled'],
      ['2027-01-14T09:00', 'Scheduled'],
    ]);
    const openingHours = DEFAULT_SETTINGS.openingHours.map((day) => ({ ...day, isOpen: false }));

    expect(await countSeededCalls('Confirm', { ...patient, settings: { openingHours } })).toBe(1);
  });
});

describe('Recall', () => {
  test.each([
    [null, 0],
    ['2020-01-01', 1],
    [TODAY, 1],
    ['2027-01-13', 0],
  ])('counts the recall date %s as %i', async (recallDate, expectedCount) => {
    expect(await countSeededCalls('Recall', buildPatient([], recallDate))).toBe(expectedCount);
  });

  test.each<[...Visit, number]>([
    ['2027-01-07T23:00', 'Completed', 1],
    ['2027-01-08T00:00', 'Completed', 0],
    ['2027-01-11T09:00', 'No Show', 1],
    ['2027-01-11T09:00', 'Scheduled', 1],
    [`${TODAY}T08:00`, 'Checked In', 0],
    ['2027-06-01T09:00', 'Scheduled', 0],
    ['2027-06-01T09:00', 'Cancelled', 1],
  ])(
    'counts a January 8 recall with a visit at %s that is %s as %i',
    async (start, status, expectedCount) => {
      const patient = buildPatient([[start, status]], '2027-01-08');

      expect(await countSeededCalls('Recall', patient)).toBe(expectedCount);
    },
  );
});

describe('Rebook', () => {
  test.each<[...Visit, number]>([
    ['2026-10-14T23:00', 'No Show', 0],
    ['2026-10-15T00:00', 'No Show', 1],
    [`${TODAY}T16:00`, 'Cancelled', 1],
    ['2027-01-13T09:00', 'Cancelled', 1],
    ['2027-01-06T09:00', 'Completed', 0],
  ])('counts an only visit at %s that is %s as %i', async (start, status, expectedCount) => {
    expect(await countSeededCalls('Rebook', buildPatient([[start, status]]))).toBe(expectedCount);
  });

  test.each<[...Visit, number]>([
    ['2027-01-05T09:00', 'Completed', 1],
    ['2027-01-06T09:00', 'Completed', 0],
    ['2027-01-07T09:00', 'Completed', 0],
    ['2027-01-07T09:00', 'No Show', 1],
    ['2027-06-01T09:00', 'Scheduled', 0],
    ['2027-06-01T09:00', 'Cancelled', 1],
  ])(
    'counts a January 6 cancellation with a visit at %s that is %s as %i',
    async (start, status, expectedCount) => {
      const patient = buildPatient([
        ['2027-01-06T09:00', 'Cancelled'],
        [start, status],
      ]);

      expect(await countSeededCalls('Rebook', patient)).toBe(expectedCount);
    },
  );

  test('ignores a missed visit without a desk file', async () => {
    const appointments = [buildAppointment({ status: 'No Show' })];

    expect(await countSeededCalls('Rebook', { appointments })).toBe(0);
  });
});

describe('Wants earlier', () => {
  test.each<[...Visit, boolean, number]>([
    ['2027-02-01T09:00', 'Scheduled', true, 1],
    ['2027-02-01T09:00', 'Confirmed', true, 1],
    ['2027-02-01T09:00', 'Scheduled', false, 0],
    ['2027-02-01T09:00', 'Cancelled', true, 0],
    ['2027-01-11T09:00', 'Scheduled', true, 0],
  ])(
    'counts a visit at %s that is %s with isWaitlisted %s as %i',
    async (start, status, isWaitlisted, expectedCount) => {
      const appointments = [buildAppointment({ start, status, isWaitlisted })];

      expect(await countSeededCalls('Wants earlier', { appointments })).toBe(expectedCount);
    },
  );
});

test('countPendingCalls sums Confirm, Recall and Rebook without the waitlist', async () => {
  const { deskFiles, appointments } = buildPatient([['2027-01-06T09:00', 'No Show']]);
  const records = await createTestRecords({
    deskFiles: [...deskFiles, buildDeskFile({ nextFollowUp: TODAY })],
    appointments: [
      ...appointments,
      buildAppointment({ start: '2027-01-13T09:00' }),
      buildAppointment({ start: '2027-02-01T09:00', isWaitlisted: true }),
    ],
  });

  expect(countPendingCalls(records, NOW)).toBe(3);
});
