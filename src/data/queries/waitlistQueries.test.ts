import { buildAppointment, buildChair, buildDeskFile, NOW } from '../../../test/support/builders';
import { createTestRecords } from '../../../test/support/createTestDatabase';
import type { Appointment } from '../../domain/schemas/appointment';

import { listWaitlistOffers } from './waitlistQueries';

const freedSlot = { start: '2027-01-13T11:00', end: '2027-01-13T11:30', chairId: 'chair2' };

function buildWaitlistedVisit(overrides: Partial<Appointment> = {}) {
  return buildAppointment({
    start: '2027-01-26T09:00',
    deskFileId: 'ana',
    isWaitlisted: true,
    ...overrides,
  });
}

async function listOffers(appointments: Appointment[], now = NOW) {
  const records = await createTestRecords({
    chairs: [buildChair({ id: 'chair1' }), buildChair({ id: 'chair2' })],
    deskFiles: [buildDeskFile({ id: 'ana' }), buildDeskFile({ id: 'ben' })],
    appointments,
  });
  return listWaitlistOffers(records, { ...freedSlot, deskFileId: 'ben' }, now);
}

test('offers the freed start and chair to a longer visit when the following time is free', async () => {
  const offers = await listOffers([buildWaitlistedVisit({ end: '2027-01-26T10:00' })]);

  expect(offers).toMatchObject([{ slot: { ...freedSlot, end: '2027-01-13T12:00' } }]);
});

test.each<[string, Partial<Appointment>, Appointment[]]>([
  ['is not waitlisted', { isWaitlisted: false }, []],
  ['is already earlier', { start: '2027-01-13T08:00' }, []],
  ['is cancelled', { status: 'Cancelled' }, []],
  ['belongs to the desk file that freed the time', { deskFileId: 'ben' }, []],
  ['would run into the break', { end: '2027-01-26T10:15' }, []],
  [
    'would run into the next visit',
    { end: '2027-01-26T09:45' },
    [buildAppointment({ start: freedSlot.end, chairId: 'chair2' })],
  ],
  [
    'has its desk file booked at that time',
    {},
    [buildAppointment({ start: freedSlot.start, deskFileId: 'ana' })],
  ],
])('omits a visit that %s', async (_description, overrides, otherAppointments) => {
  expect(await listOffers([buildWaitlistedVisit(overrides), ...otherAppointments])).toEqual([]);
});

test('offers no time that has passed', async () => {
  expect(await listOffers([buildWaitlistedVisit()], '2027-01-13T11:01')).toEqual([]);
});

test('lists the visit that was booked first at the top', async () => {
  const offers = await listOffers([
    buildWaitlistedVisit({ id: 'newer', createdAt: '2027-01-10T09:00:00' }),
    buildWaitlistedVisit({ id: 'older', createdAt: '2026-12-10T09:00:00', status: 'Confirmed' }),
  ]);

  expect(offers.map(({ appointment }) => appointment.id)).toEqual(['older', 'newer']);
});
