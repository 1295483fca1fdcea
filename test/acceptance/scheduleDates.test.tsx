import { fireEvent, screen } from '@testing-library/react-native';

import { buildAppointment, TODAY, type SeedData } from '../support/builders';
import { confirmPickerValue, openTab, pressButton, selectOption } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { swipeHorizontally } from '../support/swipeHorizontally';

const DAY_LABEL = /^\w+day, /;

async function openSchedule(seedData?: SeedData, options?: Parameters<typeof renderApp>[1]) {
  const app = await renderApp(seedData, options);
  await openTab('Schedule');
  return app;
}

function getSelectedDay() {
  return screen.getByRole('radio', { name: DAY_LABEL, checked: true });
}

describe('the week strip', () => {
  test.each([
    { firstWeekdayIndex: 1, expectedIndex: 6 },
    { firstWeekdayIndex: 0, expectedIndex: 0 },
    { firstWeekdayIndex: 6, expectedIndex: 1 },
  ])(
    'has Sunday 2027-08-01 at index $expectedIndex when weeks start on weekday $firstWeekdayIndex',
    async ({ firstWeekdayIndex, expectedIndex }) => {
      await openSchedule({}, { now: '2027-08-01T09:00', locale: { firstWeekdayIndex } });

      const days = screen.getAllByRole('radio', { name: DAY_LABEL });

      expect(days[expectedIndex]).toHaveAccessibleName(/^Sunday, August 1, today/);
    },
  );

  test('excludes cancelled visits from the booked count', async () => {
    await openSchedule({
      appointments: [buildAppointment(), buildAppointment({ status: 'Cancelled' })],
    });

    expect(getSelectedDay()).toHaveAccessibleName('Tuesday, January 12, today, 1 booked');
  });

  test('marks closed weekdays and closed dates', async () => {
    await openSchedule({ settings: { closedDates: ['2027-01-14'] } });

    const closedDays = screen.getAllByRole('radio', { name: /closed/ });

    expect(closedDays.map(({ props }) => props.accessibilityLabel)).toEqual([
      'Thursday, January 14, closed, 0 booked',
      'Saturday, January 16, closed, 0 booked',
      'Sunday, January 17, closed, 0 booked',
    ]);
  });

  test.each([
    [-120, /January 19/],
    [120, /January 5/],
    [-30, /January 12/],
  ])('after a drag of %d points selects %s', async (translationX, expectedName) => {
    await openSchedule();

    await swipeHorizontally('week-strip', translationX);

    expect(getSelectedDay()).toHaveAccessibleName(expectedName);
  });

  test.each([
    ['nextWeek', /January 19/],
    ['previousWeek', /January 5/],
  ])('after the accessibility action %s selects %s', async (actionName, expectedName) => {
    await openSchedule();

    fireEvent(getSelectedDay(), 'accessibilityAction', { nativeEvent: { actionName } });

    expect(getSelectedDay()).toHaveAccessibleName(expectedName);
  });
});

test('shows the month of the date that was jumped to', async () => {
  await openSchedule();
  await pressButton('Go to date: January 2027');

  await confirmPickerValue('2029-06-05');

  expect(screen.getByRole('button', { name: 'Go to date: June 2029' })).toBeOnTheScreen();
});

test('hides Back to today while today is selected', async () => {
  await openSchedule();

  expect(screen.queryByRole('button', { name: 'Back to today' })).not.toBeOnTheScreen();
});

test.each([
  ['Back to today', () => pressButton('Back to today')],
  ['a second tab press', () => openTab('Schedule')],
])('selects today on %s', async (_title, returnToToday) => {
  await openSchedule();
  await selectOption(/^Friday, January 15/);

  await returnToToday();

  expect(getSelectedDay()).toHaveAccessibleName(/January 12, today/);
});

test('keeps the selected day during a visit to another tab', async () => {
  await openSchedule();
  await selectOption(/^Friday, January 15/);
  await openTab('More');

  await openTab('Schedule');

  expect(getSelectedDay()).toHaveAccessibleName(/January 15/);
});

test('selects today when opened by the link on Today', async () => {
  await openSchedule({
    appointments: [buildAppointment(), buildAppointment({ start: `${TODAY}T11:00` })],
  });
  await selectOption(/^Friday, January 15/);
  await openTab('Today');

  await pressButton('Schedule');

  expect(getSelectedDay()).toHaveAccessibleName(/January 12, today/);
});

test('selects the new day when the app resumes after midnight', async () => {
  const { setAppState } = await openSchedule({}, { now: `${TODAY}T23:55` });
  await setAppState('background');
  jest.setSystemTime(new Date('2027-01-13T00:05'));

  await setAppState('active');

  expect(getSelectedDay()).toHaveAccessibleName(/January 13, today/);
});

test.each([
  ['open', /^Friday/, 'Fri, Jan 15'],
  ['closed', /^Saturday/, 'Sat, Jan 16'],
  ['past', /^Monday/, 'Mon, Jan 11'],
])('starts a new appointment on a selected %s day', async (_kind, dayName, expectedDate) => {
  await openSchedule();
  await selectOption(dayName);

  await pressButton('New appointment');

  expect(screen.getByRole('button', { name: `Start date: ${expectedDate}` })).toBeOnTheScreen();
});

test('starts a new appointment on the next open day if today is closed', async () => {
  await openSchedule({ settings: { closedDates: [TODAY] } });

  await pressButton('New appointment');

  expect(screen.getByRole('button', { name: 'Start date: Wed, Jan 13' })).toBeOnTheScreen();
});
