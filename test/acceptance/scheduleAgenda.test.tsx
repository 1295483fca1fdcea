import { fireEvent, screen, within } from '@testing-library/react-native';

import { addDays, listDates } from '../../src/domain/localDate';
import type { Appointment } from '../../src/domain/schemas/appointment';
import { buildAppointment, TODAY } from '../support/builders';
import {
  confirmPickerValue,
  flushUpdates,
  openTab,
  pressButton,
  selectOption,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';

/** The height that the FlashList mock measures for every item. */
const ITEM_HEIGHT = 64;

// One visit on each day from 200 days before today to 199 days after it, titled with its date.
const DAILY_VISITS = listDates(addDays(TODAY, -200), 400).map((date) =>
  buildAppointment({ title: `Visit ${date}`, start: `${date}T10:00` }),
);

async function openAgenda(appointments: Appointment[]) {
  await renderApp({ appointments });
  await openTab('Schedule');
}

function getAgenda() {
  return screen.getByTestId('agenda-list');
}

test('groups the visits by day, in order of time', async () => {
  await openAgenda([
    buildAppointment({ title: 'Crown', start: '2027-01-13T08:00' }),
    buildAppointment({ title: 'Filling', start: `${TODAY}T14:00` }),
    buildAppointment({ title: 'Check-up', start: `${TODAY}T08:00` }),
  ]);

  expect(getAgenda()).toHaveTextContent(
    /^No earlier appointmentsToday.*2 visits.*Check-up.*Filling.*Tomorrow.*1 visit.*Crown/,
  );
});

test('counts cancelled visits separately in the day header', async () => {
  await openAgenda([buildAppointment(), buildAppointment({ status: 'Cancelled' })]);

  expect(screen.getByText('1 visit · 1 cancelled')).toBeOnTheScreen();
});

test('opens the day sheet from the header of its day', async () => {
  await openAgenda([buildAppointment({ title: 'Crown', start: '2027-01-13T08:00' })]);

  await pressButton('Day sheet: Wednesday, January 13');

  expect(screen.getByRole('heading', { name: 'Day sheet' })).toBeOnTheScreen();
  expect(screen.getByText('Crown')).toBeOnTheScreen();
});

test('opens at today in a long history', async () => {
  await openAgenda(DAILY_VISITS);

  expect(screen.getByText(`Visit ${TODAY}`)).toBeOnTheScreen();
  expect(screen.queryByText(`Visit ${addDays(TODAY, -20)}`)).not.toBeOnTheScreen();
});

test.each(['2026-08-03', '2027-06-21'])('jumps to %s, outside the loaded days', async (date) => {
  await openAgenda(DAILY_VISITS);
  await pressButton(/^Go to date/);

  await confirmPickerValue(date);

  expect(screen.getByText(`Visit ${date}`)).toBeOnTheScreen();
});

test('selects the day at the top of the list in the week strip', async () => {
  await openAgenda(DAILY_VISITS.filter(({ start }) => start > TODAY));

  fireEvent.scroll(getAgenda(), { nativeEvent: { contentOffset: { y: 4 * ITEM_HEIGHT } } });
  await flushUpdates(() => jest.advanceTimersByTime(500));

  expect(screen.getByRole('radio', { name: /^Thursday, January 14/ })).toBeChecked();
});

test.each([
  ['23:00', '00:00'],
  ['23:30', '00:15'],
])('lists a visit from %s to %s on its first day only', async (startTime, endTime) => {
  await openAgenda([
    buildAppointment({ start: `${TODAY}T${startTime}`, end: `2027-01-13T${endTime}` }),
  ]);

  await selectOption('Wednesday, January 13, 0 booked');

  expect(within(getAgenda()).getAllByText('Cleaning')).toHaveLength(1);
  expect(screen.getByText('Nothing booked')).toBeOnTheScreen();
});

test('opens the detail of a pressed visit', async () => {
  await openAgenda([buildAppointment({ title: 'Filling' })]);

  await pressButton('Filling');

  expect(screen.getByRole('heading', { name: 'Filling' })).toBeOnTheScreen();
});

test('shows a status that was changed on the detail screen', async () => {
  await openAgenda([buildAppointment({ title: 'Filling' })]);
  await pressButton('Filling');
  await pressButton('Check in');

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Filling' })).toHaveTextContent(/Checked In/);
});

test('books on a day that has no visits', async () => {
  await openAgenda([buildAppointment()]);
  await selectOption(/^Thursday, January 14/);

  await pressButton('Nothing booked');

  expect(screen.getByRole('button', { name: 'Start date: Thu, Jan 14' })).toBeOnTheScreen();
});

describe('a status chip', () => {
  const appointments = [
    buildAppointment({ title: 'Filling', status: 'Confirmed' }),
    buildAppointment({ title: 'Crown', status: 'Cancelled' }),
  ];

  test('lists only the visits with its status', async () => {
    await openAgenda(appointments);

    await selectOption('Cancelled');

    expect(screen.getByText('Crown')).toBeOnTheScreen();
    expect(screen.queryByText('Filling')).not.toBeOnTheScreen();
  });

  test('that matches only past visits shows them and keeps today selected', async () => {
    await openAgenda([buildAppointment({ start: '2026-03-02T09:00', status: 'No Show' })]);

    await selectOption('No Show');
    await flushUpdates(() => jest.advanceTimersByTime(500));

    expect(screen.getByText('Mon, Mar 2, 2026')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /January 12, today/ })).toBeChecked();
  });

  test('that matches nothing is named', async () => {
    await openAgenda(appointments);

    await selectOption('No Show');

    expect(screen.getByText('There is nothing under “No Show”.')).toBeOnTheScreen();
  });

  test('is reset by Clear filter', async () => {
    await openAgenda(appointments);
    await selectOption('No Show');

    await pressButton('Clear filter');

    expect(screen.getAllByText(/^(Filling|Crown)$/)).toHaveLength(2);
  });
});

test('opens the editor from the empty state', async () => {
  await openAgenda([]);

  await pressButton('Add appointment');

  expect(screen.getByRole('heading', { name: 'New appointment' })).toBeOnTheScreen();
});
