import { screen } from '@testing-library/react-native';

import type { Appointment } from '../../src/domain/schemas/appointment';
import { openAppointment } from '../support/appointmentScreens';
import { buildChair, TODAY, type SeedData } from '../support/builders';
import { pickDateTime, pressButton, selectOption } from '../support/interactions';

async function openRescheduleSheet(overrides: Partial<Appointment> = {}, seedData?: SeedData) {
  const app = await openAppointment(overrides, seedData);
  await pressButton('Reschedule');
  return app;
}

async function moveToThursday() {
  await selectOption(/^Thursday, January 14/);
  await pressButton('1:00 PM');
}

test('keeps the duration and the chair', async () => {
  const { readAppointment } = await openRescheduleSheet(
    { end: `${TODAY}T10:50`, chairId: 'chair2' },
    { chairs: [buildChair(), buildChair({ id: 'chair2' })] },
  );

  await moveToThursday();

  expect(await readAppointment()).toMatchObject({
    start: '2027-01-14T13:00',
    end: '2027-01-14T13:50',
    chairId: 'chair2',
  });
});

describe('a Confirmed visit moved to another day', () => {
  const confirmedFields: Partial<Appointment> = {
    status: 'Confirmed',
    statusHistory: ['Scheduled'],
  };

  test('needs confirming again', async () => {
    await openRescheduleSheet(confirmedFields);

    await moveToThursday();

    expect(screen.getByRole('button', { name: 'Confirm' })).toBeOnTheScreen();
    expect(
      screen.getByText('Ana Silva moved to Thu, Jan 14, 1:00 PM. It needs confirming again.'),
    ).toBeOnTheScreen();
  });

  test('has its time and its confirmation back after Undo', async () => {
    const { readAppointment } = await openRescheduleSheet(confirmedFields);
    await moveToThursday();

    await pressButton('Undo');

    expect(await readAppointment()).toMatchObject({ ...confirmedFields, start: `${TODAY}T10:00` });
  });
});

test('starts at the first future time for a visit on a past day', async () => {
  await openRescheduleSheet({ start: '2027-01-05T10:00' });

  expect(screen.getAllByRole('button', { name: /M$/ })[0]).toHaveTextContent('9:45 AM');
});

test('opens on today for a visit that wants an earlier time', async () => {
  await openRescheduleSheet({ start: '2027-01-26T09:00', isWaitlisted: true });

  expect(screen.getByRole('radio', { name: /Tuesday, January 12/ })).toBeChecked();
});

test('opens on the next day with a free time if today has none', async () => {
  await openRescheduleSheet({ start: '2027-01-05T10:00' }, { settings: { closedDates: [TODAY] } });

  expect(screen.getByRole('radio', { name: /Wednesday, January 13/ })).toBeChecked();
});

test('leads from a closed day to the next day with a free time', async () => {
  await openRescheduleSheet();
  await selectOption(/^Saturday, January 16/);

  await pressButton('Next free: Mon, Jan 18');

  expect(screen.getByRole('radio', { name: /^Monday, January 18/ })).toBeChecked();
});

test('selects the same weekday on Next week', async () => {
  await openRescheduleSheet();

  await pressButton('Next week');

  expect(screen.getByRole('radio', { name: /^Tuesday, January 19/ })).toBeChecked();
});

test('stops at today on Previous week', async () => {
  await openRescheduleSheet({ start: '2027-01-18T10:00' });

  await pressButton('Previous week');

  expect(screen.getByRole('radio', { name: /Tuesday, January 12/ })).toBeChecked();
});

test('moves to a distant date', async () => {
  const { readAppointment } = await openRescheduleSheet();
  await pickDateTime('Go to date', '2027-07-12');

  await pressButton('8:00 AM');

  expect(await readAppointment()).toMatchObject({ start: '2027-07-12T08:00' });
});

describe('Choose another time', () => {
  async function enterEveningTime() {
    const app = await openRescheduleSheet();
    await pressButton('Choose another time');
    await pickDateTime('Start time', '18:10');
    return app;
  }

  test('warns about a time outside the opening hours', async () => {
    await enterEveningTime();

    expect(screen.getByRole('alert')).toHaveTextContent(/^Outside opening hours/);
  });

  test('stores a time that is not offered', async () => {
    const { readAppointment } = await enterEveningTime();

    await pressButton('Use this time');

    expect(await readAppointment()).toMatchObject({
      start: `${TODAY}T18:10`,
      end: `${TODAY}T18:40`,
    });
  });
});

test('stays open and shows the save error when the write fails', async () => {
  const { driver } = await openRescheduleSheet();
  driver.isDiskFull = true;

  await moveToThursday();

  expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Move Cleaning' })).toBeOnTheScreen();
});
