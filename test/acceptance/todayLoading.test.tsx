import { screen } from '@testing-library/react-native';

import { buildAppointment, buildPayment, type SeedData } from '../support/builders';
import { flushUpdates, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const PAGE_DELAY_MS = 5000;
const HISTORY_PAGE_QUERY = /^SELECT rowid, .* FROM (?!chairs|services)/;

/** Restarts the app with each page after the schedule stage taking PAGE_DELAY_MS. */
async function renderWhileLoading(seedData: SeedData) {
  const app = await renderApp(seedData);
  app.driver.beforeStatement = async (sql) => {
    if (HISTORY_PAGE_QUERY.test(sql))
      await new Promise((resolve) => setTimeout(resolve, PAGE_DELAY_MS));
  };
  await app.restartApp();
  return app;
}

function finishCurrentPage() {
  return flushUpdates(() => jest.advanceTimersByTime(PAGE_DELAY_MS));
}

test('stores a check-in before the history has loaded', async () => {
  const { driver } = await renderWhileLoading({ appointments: [buildAppointment()] });

  await pressButton('Check in');
  await finishCurrentPage();

  const rows = await driver.executeOnFile("SELECT record ->> 'status' AS status FROM appointments");
  expect(rows).toEqual([{ status: 'Checked In' }]);
  expect(screen.getByLabelText('To call: loading')).toBeOnTheScreen();
});

test('shows skeletons instead of the figures that need the history', async () => {
  await renderWhileLoading({ appointments: [buildAppointment()], payments: [buildPayment()] });

  expect(screen.getByLabelText('Visits today: 1')).toBeOnTheScreen();
  expect(screen.queryAllByText(/^(Collected|Open quotes|Status mix)$/)).toEqual([]);
  expect(screen.queryAllByLabelText('Loading')).not.toHaveLength(0);
});

test('shows no empty state while the only appointment has not loaded', async () => {
  const appointment = buildAppointment({ start: '2026-12-01T09:00', status: 'Completed' });

  await renderWhileLoading({ appointments: [appointment] });

  expect(screen.getByRole('button', { name: 'Add appointment' })).toBeOnTheScreen();
  expect(screen.queryByText('No appointments yet')).not.toBeOnTheScreen();
});

test('replaces the skeletons once the history has loaded', async () => {
  const { driver } = await renderWhileLoading({ payments: [buildPayment()] });

  driver.beforeStatement = undefined;
  await finishCurrentPage();

  expect(screen.getByLabelText('Collected: $100.00')).toBeOnTheScreen();
  expect(screen.queryAllByLabelText('Loading')).toEqual([]);
});
