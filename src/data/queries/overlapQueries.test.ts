import { buildAppointment, buildChair, buildDeskFile, TODAY } from '../../../test/support/builders';
import { createTestRecords } from '../../../test/support/createTestDatabase';
import type { Appointment } from '../../domain/schemas/appointment';

import { listOverlappingAppointments } from './overlapQueries';

const booking = {
  start: `${TODAY}T10:00`,
  end: `${TODAY}T11:00`,
  chairId: 'chair1',
  deskFileId: 'ana',
  excludedAppointmentId: 'self',
};

function createRecordsWith(overrides: Partial<Appointment>) {
  return createTestRecords({
    chairs: [buildChair({ id: 'chair1' }), buildChair({ id: 'chair2' })],
    deskFiles: [buildDeskFile({ id: 'ana' })],
    appointments: [buildAppointment({ start: booking.start, chairId: 'chair1', ...overrides })],
  });
}

test.each<[string, Partial<Appointment>]>([
  ['in the same chair', {}],
  ['with no chair, which counts as the first', { chairId: null }],
  ['of the same desk file in another chair', { chairId: 'chair2', deskFileId: 'ana' }],
  ['that is Completed', { status: 'Completed' }],
  ['that starts one minute before the end', { start: `${TODAY}T10:59` }],
  ['that started three days earlier', { start: '2027-01-09T10:00', end: `${TODAY}T10:01` }],
  ['that spans the whole day', { start: '2027-01-09T10:00', end: '2027-01-20T10:00' }],
])('returns a visit %s', async (_description, overrides) => {
  const records = await createRecordsWith(overrides);

  expect(listOverlappingAppointments(records, booking)).toHaveLength(1);
});

test.each<[string, Partial<Appointment>]>([
  ['in another chair', { chairId: 'chair2' }],
  ['that ends at the start', { start: `${TODAY}T09:30` }],
  ['that starts at the end', { start: booking.end }],
  ['that is Cancelled', { status: 'Cancelled' }],
  ['that is a No Show', { status: 'No Show' }],
  ['that the booking replaces', { id: 'self' }],
])('omits a visit %s', async (_description, overrides) => {
  const records = await createRecordsWith(overrides);

  expect(listOverlappingAppointments(records, booking)).toEqual([]);
});

test('does not treat two visits without a desk file as sharing one', async () => {
  const records = await createRecordsWith({ chairId: 'chair2' });

  expect(listOverlappingAppointments(records, { ...booking, deskFileId: null })).toEqual([]);
});

test('returns a visit on the second day of an overnight booking', async () => {
  const records = await createRecordsWith({ start: '2027-01-13T00:00' });

  const overlaps = listOverlappingAppointments(records, { ...booking, end: '2027-01-13T00:15' });

  expect(overlaps).toHaveLength(1);
});
