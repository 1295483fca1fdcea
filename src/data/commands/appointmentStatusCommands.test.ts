import { buildAppointment } from '../../../test/support/builders';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { openDatabase } from '../../../test/support/testDatabase';
import type { Appointment } from '../../domain/schemas/appointment';

import { changeAppointmentStatus, undoAppointmentStatus } from './appointmentStatusCommands';

const id = 'visit';

function createDatabaseWith(overrides: Partial<Appointment> = {}) {
  return createTestDatabase({ appointments: [buildAppointment({ id, ...overrides })] });
}

test('rejects a move that the status does not allow', async () => {
  const { database } = await createDatabaseWith({ status: 'Scheduled' });

  await expect(changeAppointmentStatus(database, id, 'Completed')).rejects.toThrow('not allowed');
});

test('records one history entry for a repeated move', async () => {
  const { database } = await createDatabaseWith();

  await Promise.all([
    changeAppointmentStatus(database, id, 'Confirmed'),
    changeAppointmentStatus(database, id, 'Confirmed'),
  ]);

  expect(database.getRecords().appointments.get(id)?.statusHistory).toEqual(['Scheduled']);
});

test('keeps isSample on a status change', async () => {
  const { database } = await createDatabaseWith({ isSample: true });

  await changeAppointmentStatus(database, id, 'Confirmed');

  expect(database.getRecords().appointments.get(id)?.isSample).toBe(true);
});

test('reverts one step after a restart', async () => {
  const { database, driver } = await createDatabaseWith();
  await changeAppointmentStatus(database, id, 'Confirmed');
  await changeAppointmentStatus(database, id, 'Checked In');
  const restartedDatabase = await openDatabase(driver);

  await undoAppointmentStatus(restartedDatabase, id, 'Checked In');

  expect(restartedDatabase.getRecords().appointments.get(id)?.status).toBe('Confirmed');
});

test('does not revert a status that has changed since', async () => {
  const { database } = await createDatabaseWith({
    status: 'Completed',
    statusHistory: ['Scheduled', 'Checked In'],
  });

  await undoAppointmentStatus(database, id, 'Checked In');

  expect(database.getRecords().appointments.get(id)?.status).toBe('Completed');
});
