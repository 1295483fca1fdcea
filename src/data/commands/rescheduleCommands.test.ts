import { buildAppointment, NOW } from '../../../test/support/builders';
import { createTestDatabase } from '../../../test/support/createTestDatabase';

import { changeAppointmentStatus } from './appointmentStatusCommands';
import { rescheduleAppointment, undoReschedule } from './rescheduleCommands';

const slot = { start: '2027-01-13T08:00', end: '2027-01-13T08:30', chairId: null };
const original = buildAppointment({
  start: '2027-01-20T10:00',
  status: 'Confirmed',
  statusHistory: ['Scheduled'],
  isWaitlisted: true,
  lastContactAttemptAt: '2027-01-11T09:00:00',
});

test('undoReschedule restores every field that the move changed', async () => {
  const { database } = await createTestDatabase({ appointments: [original] });
  await rescheduleAppointment(database, original.id, slot);

  await undoReschedule(database, original, slot);

  expect(database.getRecords().appointments.get(original.id)).toEqual({
    ...original,
    updatedAt: `${NOW}:00`,
  });
});

test('undoReschedule does not revert a later status change', async () => {
  const { database } = await createTestDatabase({ appointments: [original] });
  await rescheduleAppointment(database, original.id, slot);
  await changeAppointmentStatus(database, original.id, 'Checked In');

  await undoReschedule(database, original, slot);

  expect(database.getRecords().appointments.get(original.id)).toMatchObject({
    ...slot,
    status: 'Checked In',
  });
});
