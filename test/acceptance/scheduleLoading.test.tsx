import { fireEvent, screen } from '@testing-library/react-native';

import { addDays, listDates } from '../../src/domain/localDate';
import { buildAppointment, TODAY } from '../support/builders';
import { flushUpdates, openTab, selectOption } from '../support/interactions';
import { finishCurrentPage, renderWhileLoading } from '../support/renderWhileLoading';

// Of yesterday's two appointments, only the open one loads in the schedule stage.
const COMPLETED_VISIT = buildAppointment({
  title: 'Crown',
  start: '2027-01-11T09:00',
  status: 'Completed',
});
const OPEN_VISIT = buildAppointment({ title: 'Filling', start: '2027-01-11T10:00' });

async function openSchedule(appointments = [COMPLETED_VISIT, OPEN_VISIT, buildAppointment()]) {
  const app = await renderWhileLoading({ appointments });
  await openTab('Schedule');
  return app;
}

test('lists today and no incomplete earlier day before the history has loaded', async () => {
  await openSchedule();

  expect(screen.getByText('Cleaning')).toBeOnTheScreen();
  expect(screen.queryByText('Yesterday')).not.toBeOnTheScreen();
});

test('gives an incomplete day no count in the week strip', async () => {
  await openSchedule();

  expect(screen.getByRole('radio', { name: /^Monday/ })).toHaveAccessibleName('Monday, January 11');
});

test('shows no empty state while the only appointment has not loaded', async () => {
  await openSchedule([COMPLETED_VISIT]);

  expect(screen.queryByText('No appointments yet')).not.toBeOnTheScreen();
});

test('keeps today in view when the history loads while the agenda is scrolled to its start', async () => {
  const pastVisits = listDates(addDays(TODAY, -60), 60).map((date) =>
    buildAppointment({ title: 'Crown', start: `${date}T09:00`, status: 'Completed' }),
  );
  const { driver } = await openSchedule([...pastVisits, buildAppointment()]);
  await flushUpdates(() => jest.advanceTimersByTime(500));
  fireEvent.scroll(screen.getByTestId('agenda-list'), { nativeEvent: { contentOffset: { y: 0 } } });
  driver.beforeStatement = undefined;

  await finishCurrentPage();

  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
  expect(screen.getByText('Cleaning')).toBeOnTheScreen();
});

describe.each(['Agenda', 'Day'])('an earlier day in the %s view', (view) => {
  async function openYesterday() {
    const app = await openSchedule();
    await selectOption(view);
    await selectOption(/^Monday/);
    return app;
  }

  test('is a skeleton before the history has loaded', async () => {
    await openYesterday();

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(screen.queryByText('Filling')).not.toBeOnTheScreen();
  });

  test('shows all of its visits once the history has loaded', async () => {
    const { driver } = await openYesterday();
    driver.beforeStatement = undefined;

    await finishCurrentPage();

    expect(screen.getAllByText(/^(Crown|Filling)$/)).toHaveLength(2);
  });
});
