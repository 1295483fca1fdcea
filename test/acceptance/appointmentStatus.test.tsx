import { fireEvent, screen } from '@testing-library/react-native';

import { openAppointment } from '../support/appointmentScreens';
import { NOW } from '../support/builders';
import { flushUpdates, openTab, pressButton } from '../support/interactions';

const ACTION_LABELS = [
  'Confirm',
  'Check in',
  'Check out',
  'No show',
  'Cancel visit',
  'Reschedule',
  'Book again',
  'Book the next visit',
];

test.each([
  ['Scheduled', ['Confirm', 'Check in', 'No show', 'Cancel visit', 'Reschedule']],
  ['Confirmed', ['Check in', 'No show', 'Cancel visit', 'Reschedule']],
  ['Checked In', ['Check out']],
  ['Completed', ['Book the next visit']],
  ['Cancelled', ['Book again']],
  ['No Show', ['Book again']],
] as const)('offers a %s visit the actions %j', async (status, expected) => {
  await openAppointment({ status });

  expect(ACTION_LABELS.filter((name) => screen.queryByRole('button', { name }))).toEqual(expected);
});

test.each([
  ['Confirm', 'Confirmed'],
  ['Check in', 'Checked In'],
  ['No show', 'No Show'],
  ['Cancel visit', 'Cancelled'],
])('%s stores the status %s', async (label, expectedStatus) => {
  const { readAppointment } = await openAppointment();

  await pressButton(label);

  expect(await readAppointment()).toMatchObject({
    status: expectedStatus,
    statusHistory: ['Scheduled'],
  });
});

test("sets the desk file's last visit to the start of a completed appointment", async () => {
  await openAppointment();
  await pressButton('Check in');
  await pressButton('Check out');
  await pressButton('Complete visit');

  await pressButton('Back');

  expect(screen.getByLabelText('Last visit: Today, 10:00 AM')).toBeOnTheScreen();
});

test('moves a visit to now after a check-in before its day', async () => {
  const { readAppointment } = await openAppointment({ start: '2027-01-19T10:00' });
  await pressButton('Check in');

  await pressButton('Move to now');

  expect(await readAppointment()).toMatchObject({ start: NOW, status: 'Checked In' });
});

test('reverts a move from its toast', async () => {
  const { readAppointment } = await openAppointment();
  await pressButton('No show');

  await pressButton('Undo');

  expect(await readAppointment()).toMatchObject({ status: 'Scheduled', statusHistory: [] });
});

test('keeps the status and shows the save error when the write fails', async () => {
  const { driver } = await openAppointment();
  driver.isDiskFull = true;

  await pressButton('Check in');

  expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
  expect(screen.getByLabelText('Status: Scheduled')).toBeOnTheScreen();
});

describe('Undo status', () => {
  test('is hidden before the first move', async () => {
    await openAppointment();

    expect(screen.queryByRole('button', { name: 'Undo status' })).not.toBeOnTheScreen();
  });

  test('reverts one step after a restart', async () => {
    const { readAppointment, restartApp } = await openAppointment();
    await pressButton('Confirm');
    await pressButton('Check in');
    await restartApp();
    await openTab('Schedule');
    await pressButton('Cleaning');

    await pressButton('Undo status');

    expect(await readAppointment()).toMatchObject({
      status: 'Confirmed',
      statusHistory: ['Scheduled'],
    });
  });

  test('reverts one step on a double tap', async () => {
    const { readAppointment } = await openAppointment({
      status: 'Checked In',
      statusHistory: ['Scheduled', 'Confirmed'],
    });
    const undoButton = screen.getByRole('button', { name: 'Undo status' });

    await flushUpdates(() => {
      fireEvent.press(undoButton);
      fireEvent.press(undoButton);
    });

    expect(await readAppointment()).toMatchObject({ status: 'Confirmed' });
  });
});
