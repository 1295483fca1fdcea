import { screen } from '@testing-library/react-native';

import { APPOINTMENT_STATUSES } from '../../src/domain/schemas/appointment';
import { openAppointment, openNewAppointment } from '../support/appointmentScreens';
import { pickDateTime, pressButton, pressControl, selectOption } from '../support/interactions';

test('stores a past visit as Completed', async () => {
  const { readNewAppointments } = await openNewAppointment();
  await selectOption('Cleaning');
  await pickDateTime('Start date', '2026-12-15');
  await selectOption('Completed');

  await pressButton('Save');

  expect(await readNewAppointments()).toMatchObject([
    { start: '2026-12-15T09:45', status: 'Completed' },
  ]);
});

test.each([
  ['Scheduled', ['Scheduled', 'Confirmed', 'Checked In', 'Cancelled', 'No Show']],
  ['Checked In', ['Checked In', 'Completed']],
  ['Cancelled', ['Cancelled']],
] as const)('offers a stored %s visit the statuses %j', async (status, expected) => {
  await openAppointment({ status });

  await pressButton('Edit');

  expect(APPOINTMENT_STATUSES.filter((name) => screen.queryByRole('radio', { name }))).toEqual(
    expected,
  );
});

test('adds one history step however many statuses were tapped', async () => {
  const { readAppointment } = await openAppointment();
  await pressButton('Edit');
  await selectOption('Confirmed');
  await selectOption('Checked In');

  await pressButton('Save');

  expect(await readAppointment()).toMatchObject({
    status: 'Checked In',
    statusHistory: ['Scheduled'],
  });
});

test.each([
  [['Thu 14'], { status: 'Scheduled', statusHistory: [] }],
  [['Thu 14', 'Confirmed'], { status: 'Confirmed', statusHistory: ['Scheduled'] }],
  [['Confirmed', 'Thu 14'], { status: 'Confirmed', statusHistory: ['Scheduled'] }],
  [['Thu 14', 'Scheduled', 'Today'], { status: 'Confirmed', start: '2027-01-12T09:45' }],
])('saves a Confirmed visit after the taps %j as %j', async (options, expected) => {
  const { readAppointment } = await openAppointment({
    status: 'Confirmed',
    statusHistory: ['Scheduled'],
  });
  await pressButton('Edit');
  for (const option of options) await selectOption(option);

  await pressButton('Save');

  expect(await readAppointment()).toMatchObject(expected);
});

describe('moving a waitlisted visit earlier', () => {
  async function moveVisitEarlier() {
    const app = await openAppointment({ start: '2027-01-26T09:00', isWaitlisted: true });
    await pressButton('Edit');
    await selectOption('Thu 14');
    return app;
  }

  test('takes it off the waitlist', async () => {
    const { readAppointment } = await moveVisitEarlier();

    await pressButton('Save');

    expect(await readAppointment()).toMatchObject({ isWaitlisted: false });
  });

  test('keeps it on the waitlist if the user turns the switch on again', async () => {
    const { readAppointment } = await moveVisitEarlier();
    await pressControl('switch', 'Wants an earlier time');

    await pressButton('Save');

    expect(await readAppointment()).toMatchObject({
      start: '2027-01-14T08:00',
      isWaitlisted: true,
    });
  });
});
