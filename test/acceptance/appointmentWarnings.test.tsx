import { screen } from '@testing-library/react-native';

import { openAppointment, openNewAppointment } from '../support/appointmentScreens';
import { buildAppointment, TODAY } from '../support/builders';
import { pickDateTime, pressButton, selectOption } from '../support/interactions';

const crownVisit = buildAppointment({ title: 'Crown prep', start: `${TODAY}T10:00` });

describe.each([
  ['10:15', 'Overlaps Crown prep, 10:00 – 10:30 AM.'],
  ['18:00', 'Outside opening hours (8:00 AM – 12:00 PM and 1:00 – 5:00 PM).'],
])('with a start at %s', (time, expectedWarning) => {
  async function enterVisit() {
    const app = await openNewAppointment({ appointments: [crownVisit] });
    await selectOption('Check-up');
    await pickDateTime('Start time', time);
    return app;
  }

  test('shows the warning', async () => {
    await enterVisit();

    expect(screen.getByRole('alert')).toHaveTextContent(`${expectedWarning} You can still save.`);
  });

  test('saves the visit', async () => {
    const { readNewAppointments } = await enterVisit();

    await pressButton('Save');

    expect(await readNewAppointments()).toMatchObject([{ start: `${TODAY}T${time}` }]);
  });
});

test('shows no warning for 09:30–10:00 after a visit at 09:00–09:30', async () => {
  await openNewAppointment({ appointments: [buildAppointment({ start: `${TODAY}T09:00` })] });

  await pickDateTime('Start time', '09:30');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('shows no warning at 10:00 after cancelling the visit at 10:00', async () => {
  await openAppointment({ start: `${TODAY}T10:00` });
  await pressButton('Cancel visit');
  await pressButton('Back');
  await pressButton('Book');

  await pickDateTime('Start time', '10:00');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('does not warn that an edited appointment overlaps itself', async () => {
  await openAppointment();

  await pressButton('Edit');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('warns on the detail screen when an undone cancellation overlaps a newer visit', async () => {
  await openAppointment(
    { status: 'Cancelled', statusHistory: ['Scheduled'] },
    { appointments: [crownVisit] },
  );

  await pressButton('Undo status');

  expect(screen.getByRole('alert')).toHaveTextContent('Overlaps Crown prep, 10:00 – 10:30 AM.');
});
