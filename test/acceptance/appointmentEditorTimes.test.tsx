import { screen } from '@testing-library/react-native';

import { openAppointment, openNewAppointment } from '../support/appointmentScreens';
import { buildAppointment, buildChair, buildDeskFile, TODAY } from '../support/builders';
import { pickDateTime, pressButton, selectOption } from '../support/interactions';

const chairs = [buildChair({ id: 'chair1' }), buildChair({ id: 'chair2', name: 'Chair 2' })];

describe('until the user sets a time', () => {
  const appointments = [buildAppointment({ start: `${TODAY}T10:15` })];

  test('starts at the first free time', async () => {
    await openNewAppointment({ appointments });

    expect(screen.getByRole('radio', { name: '9:45 AM' })).toBeChecked();
  });

  test('moves to the first time that fits the service', async () => {
    await openNewAppointment({ appointments });

    await selectOption('Filling');

    expect(screen.getByLabelText('Start time: 10:45 AM')).toBeOnTheScreen();
  });

  test("moves past the chosen desk file's visit in another chair", async () => {
    await openNewAppointment({
      chairs,
      deskFiles: [buildDeskFile({ id: 'ben', name: 'Ben Okoro' })],
      appointments: [buildAppointment({ deskFileId: 'ben', chairId: 'chair2' })],
    });

    await pressButton(/^Desk file:/);
    await pressButton('Ben Okoro');

    expect(screen.getByLabelText('Start time: 10:30 AM')).toBeOnTheScreen();
  });

  test('moves to the first free time of the chosen chair', async () => {
    await openNewAppointment({ chairs, appointments: [buildAppointment({ chairId: 'chair2' })] });

    await selectOption('Chair 2');

    expect(screen.getByLabelText('Start time: 10:30 AM')).toBeOnTheScreen();
  });

  test('books the first time of the chosen day that fits a later service', async () => {
    const { readNewAppointments } = await openNewAppointment({
      appointments: [buildAppointment({ start: '2027-01-14T08:30' })],
    });
    await selectOption('Thu 14');
    await selectOption('Filling');

    await pressButton('Save');

    expect(await readNewAppointments()).toMatchObject([{ start: '2027-01-14T09:00' }]);
  });
});

test.each([
  [`${TODAY}T09:45`, 'Chair 1'],
  [`${TODAY}T14:00`, 'Chair 2'],
])('with Chair 1 booked at %s, assigns a start at 14:00 to %s', async (start, name) => {
  await openNewAppointment({ chairs, appointments: [buildAppointment({ start })] });

  await pickDateTime('Start time', '14:00');

  expect(screen.getByRole('radio', { name })).toBeChecked();
});

test('keeps the chosen chair when the start changes', async () => {
  await openNewAppointment({ chairs });
  await selectOption('Chair 2');

  await pickDateTime('Start time', '14:00');

  expect(screen.getByRole('radio', { name: 'Chair 2' })).toBeChecked();
});

test('keeps a time chip when a service no longer fits it', async () => {
  await openNewAppointment({ appointments: [buildAppointment({ start: `${TODAY}T10:15` })] });
  await selectOption('9:45 AM');

  await selectOption('Filling');

  expect(screen.getByLabelText('Start time: 9:45 AM')).toBeOnTheScreen();
});

test('keeps the start of a stored appointment when its service changes', async () => {
  await openAppointment({ start: `${TODAY}T15:00` });
  await pressButton('Edit');

  await selectOption('Filling');

  expect(screen.getByLabelText('Start time: 3:00 PM')).toBeOnTheScreen();
});

test('prefills the end as 10:45 for a 45-minute service at 10:00', async () => {
  await openNewAppointment();
  await pickDateTime('Start time', '10:00');

  await selectOption('Cleaning');

  expect(screen.getByLabelText('End time: 10:45 AM')).toBeOnTheScreen();
});

test('ends at 11:00 after switching from a 30- to a 60-minute service at 10:00', async () => {
  await openNewAppointment();
  await pickDateTime('Start time', '10:00');
  await selectOption('Check-up');

  await selectOption('Filling');

  expect(screen.getByLabelText('End time: 11:00 AM')).toBeOnTheScreen();
});

test('keeps an entered duration when the start changes', async () => {
  await openNewAppointment();
  await pickDateTime('End time', '11:05');

  await pickDateTime('Start time', '14:00');

  expect(screen.getByLabelText('End time: 3:20 PM')).toBeOnTheScreen();
});

test.each([
  ['New York', '2026-10-25T12:00', '2026-11-08'],
  ['Auckland', '2026-09-20T12:00', '2026-10-04'],
])('keeps 09:00 when booking across the clock change in %s', async (_city, now, date) => {
  const { readNewAppointments } = await openNewAppointment({}, now);
  await selectOption('Check-up');
  await pickDateTime('Start time', '09:00');
  await pickDateTime('Start date', date);

  await pressButton('Save');

  expect(await readNewAppointments()).toMatchObject([
    { start: `${date}T09:00`, end: `${date}T09:30` },
  ]);
});

test('omits closed and fully booked days from the day chips', async () => {
  await openNewAppointment({
    settings: { closedDates: ['2027-01-13'] },
    appointments: [buildAppointment({ start: '2027-01-14T08:00', end: '2027-01-14T17:00' })],
  });

  expect(screen.getByRole('radio', { name: /^\w{3} 1[3-7]$/ })).toHaveTextContent('Fri 15');
});

test('offers the days after a distant start date', async () => {
  await openNewAppointment();
  await pickDateTime('Start date', '2027-07-12');

  await selectOption('Tue, Jul 13');

  expect(screen.getByRole('radio', { name: 'Mon, Jul 12' })).not.toBeChecked();
});
