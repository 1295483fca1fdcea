import { screen } from '@testing-library/react-native';

import { buildAppointment, type SeedData } from '../support/builders';
import {
  openMoreItem,
  openTab,
  pickDateTime,
  pressButton,
  pressControl,
  selectOption,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';

async function openSettings(seedData?: SeedData) {
  const { readStoredRecords } = await renderApp(seedData);
  await openMoreItem('Settings');
  return { readSettings: async () => (await readStoredRecords()).settings };
}

describe('opening hours', () => {
  async function editTuesday() {
    const { readSettings } = await openSettings();
    await pressButton('Tuesday');
    return {
      /** Sunday first, with null for a closed day. */
      readClosingTimes: async () =>
        (await readSettings()).openingHours.map(({ isOpen, closesAt }) =>
          isOpen ? closesAt : null,
        ),
    };
  }

  test('change for the edited weekday only', async () => {
    const { readClosingTimes } = await editTuesday();
    await pickDateTime('Closes', '19:00');

    await pressButton('Save');

    expect(await readClosingTimes()).toEqual([
      null,
      '17:00',
      '19:00',
      '17:00',
      '17:00',
      '17:00',
      null,
    ]);
  });

  test('are copied to the other open days on request', async () => {
    const { readClosingTimes } = await editTuesday();
    await pickDateTime('Closes', '19:00');
    await pressControl('switch', 'Use for every open day');

    await pressButton('Save');

    expect(await readClosingTimes()).toEqual([null, ...Array(5).fill('19:00'), null]);
  });

  test('of a closed day are not copied', async () => {
    const { readClosingTimes } = await editTuesday();
    await pressControl('switch', 'Use for every open day');
    await pressControl('switch', 'Open on Tuesdays');

    await pressButton('Save');

    expect(await readClosingTimes()).toEqual([
      null,
      '17:00',
      null,
      '17:00',
      '17:00',
      '17:00',
      null,
    ]);
  });

  test.each([
    ['Closes', '08:00', 'Choose a closing time after the opening time'],
    ['Break ends', '17:30', /^Choose a break .* within the opening hours/],
    ['Closes', '12:00', /or turn off “Close for a break”$/],
  ])('refuse "%s" at %s', async (label, time, expectedMessage) => {
    await editTuesday();
    await pickDateTime(label, time);

    await pressButton('Save');

    expect(screen.getByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
  });

  test('clear the error of an end time when its start time resolves it', async () => {
    await editTuesday();
    await pickDateTime('Break ends', '11:30');
    await pressButton('Save');

    await pickDateTime('Break starts', '11:00');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('determine the free time in the day view', async () => {
    await editTuesday();
    await pressControl('switch', 'Close for a break');
    await pressButton('Save');

    await openTab('Schedule');
    await selectOption('Day');

    expect(screen.getByRole('button', { name: /^Book 12:00 PM/ })).toBeOnTheScreen();
  });
});

describe('closed dates', () => {
  const CLOSED_DATES = ['2027-01-01', '2027-01-18', '2027-02-01', '2027-02-02'];

  async function chooseFirstDay(date: string, seedData?: SeedData) {
    const app = await openSettings(seedData);
    await pressButton('Add closed dates');
    await pickDateTime('First day', date);
    return app;
  }

  test('gain one day if only the first day is chosen', async () => {
    const { readSettings } = await chooseFirstDay('2027-01-18');

    await pressButton('Save');

    expect((await readSettings()).closedDates).toEqual(['2027-01-18']);
  });

  test('gain each day of a range once', async () => {
    const { readSettings } = await chooseFirstDay('2027-01-31', {
      settings: { closedDates: ['2027-02-01'] },
    });
    await pickDateTime('Last day', '2027-02-02');

    await pressButton('Save');

    expect((await readSettings()).closedDates).toEqual(['2027-01-31', '2027-02-01', '2027-02-02']);
  });

  test('warn of the visits that are booked on them', async () => {
    await chooseFirstDay('2027-01-18', {
      appointments: [
        buildAppointment({ start: '2027-01-18T16:00' }),
        buildAppointment({ start: '2027-01-18T09:00', status: 'Cancelled' }),
        buildAppointment({ start: '2027-01-19T09:00' }),
      ],
    });

    expect(screen.getByRole('alert')).toHaveTextContent(/^1 visit will stay booked/);
  });

  test('are reopened one range at a time', async () => {
    const { readSettings } = await openSettings({ settings: { closedDates: CLOSED_DATES } });

    await pressButton('Reopen Mon, Feb 1 – Tue, Feb 2');

    expect((await readSettings()).closedDates).toEqual(['2027-01-01', '2027-01-18']);
  });

  test('are closed again by Undo', async () => {
    const { readSettings } = await openSettings({ settings: { closedDates: CLOSED_DATES } });
    await pressButton('Reopen Mon, Jan 18');

    await pressButton('Undo');

    expect((await readSettings()).closedDates).toEqual(CLOSED_DATES);
  });
});
