import { NOW, TODAY } from '../../../test/support/builders';
import { APPOINTMENT_STATUSES } from '../schemas/appointment';

import { applyStatusMove } from './appointmentStatus';
import { createAppointment } from './createAppointment';

const fields = { title: 'Cleaning', start: `${TODAY}T10:00`, end: `${TODAY}T10:30` };

test.each(APPOINTMENT_STATUSES)('gives a new %s visit a history of allowed moves', (status) => {
  const scheduledAppointment = createAppointment('visit', fields, `${NOW}:00`);

  const appointment = createAppointment('visit', { ...fields, status }, `${NOW}:00`);

  const moves = [...appointment.statusHistory, status].slice(1);
  expect(appointment).toEqual(moves.reduce(applyStatusMove, scheduledAppointment));
});
