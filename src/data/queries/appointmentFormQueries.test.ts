import {
  buildAppointment,
  buildChair,
  buildDeskFile,
  buildPlan,
  buildService,
  NOW,
  TODAY,
} from '../../../test/support/builders';
import { createTestRecords } from '../../../test/support/createTestDatabase';
import type { AppointmentPrefill } from '../../domain/appointments/AppointmentPrefill';
import { DEFAULT_SETTINGS } from '../../domain/schemas/settings';

import { buildNewAppointmentValues, listSuggestedServices } from './appointmentFormQueries';

describe('buildNewAppointmentValues', () => {
  const seedData = {
    chairs: [buildChair({ id: 'chair1' }), buildChair({ id: 'chair2' })],
    deskFiles: [buildDeskFile({ id: 'ana' })],
    services: [buildService({ id: 'cleaning' })],
    plans: [buildPlan({ id: 'crown', deskFileId: 'ana' })],
    appointments: [buildAppointment({ deskFileId: 'ana', chairId: 'chair1' })],
  };

  test.each<[AppointmentPrefill, object]>([
    [{}, { start: `${TODAY}T09:45`, end: `${TODAY}T10:15`, chairId: 'chair2', title: '' }],
    [{ deskFileId: 'ana' }, { deskFileId: 'ana', start: `${TODAY}T10:30` }],
    [{ planId: 'crown' }, { planId: 'crown', deskFileId: 'ana', start: `${TODAY}T10:30` }],
    [{ chairId: 'chair1' }, { chairId: 'chair1', start: `${TODAY}T10:30` }],
    [
      { serviceId: 'cleaning' },
      { title: 'Cleaning', serviceLabel: 'Cleaning', end: `${TODAY}T10:30` },
    ],
    [{ serviceId: 'deleted' }, { serviceId: null, serviceLabel: null }],
    [
      { serviceId: 'cleaning', title: 'Recall', durationMinutes: 60 },
      { title: 'Recall', end: `${TODAY}T10:45` },
    ],
    [{ start: '2027-01-16T07:10' }, { start: '2027-01-16T07:10', end: '2027-01-16T07:40' }],
    [{ date: '2027-01-16' }, { start: '2027-01-18T08:00' }],
    [{ date: '2020-01-01' }, { start: `${TODAY}T09:45` }],
  ])('applies the prefill %j', async (prefill, expected) => {
    const records = await createTestRecords(seedData);

    expect(buildNewAppointmentValues(records, prefill, NOW)).toMatchObject(expected);
  });

  test('starts at the next grid time when the practice is never open', async () => {
    const openingHours = DEFAULT_SETTINGS.openingHours.map((day) => ({ ...day, isOpen: false }));
    const records = await createTestRecords({ settings: { openingHours } });

    expect(buildNewAppointmentValues(records, {}, NOW).start).toBe(`${TODAY}T09:45`);
  });
});

test('listSuggestedServices sorts the active services by use, then by name', async () => {
  const records = await createTestRecords({
    services: [
      ...['Whitening', 'Filling', 'Crown', 'Bridge'].map((name) =>
        buildService({ id: name, name }),
      ),
      buildService({ id: 'Amalgam', name: 'Amalgam', active: false }),
    ],
    appointments: ['Whitening', 'Whitening', 'Filling', 'Amalgam'].map((serviceId) =>
      buildAppointment({ serviceId }),
    ),
  });

  const services = listSuggestedServices(records, TODAY);

  expect(services.map(({ name }) => name)).toEqual(['Whitening', 'Filling', 'Bridge', 'Crown']);
});
