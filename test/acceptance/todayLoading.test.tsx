import { screen } from '@testing-library/react-native';

import { buildAppointment, buildPayment } from '../support/builders';
import { pressButton } from '../support/interactions';
import { finishCurrentPage, renderWhileLoading } from '../support/renderWhileLoading';

test('stores a check-in before the history has loaded', async () => {
  const { driver } = await renderWhileLoading({ appointments: [buildAppointment()] });

  await pressButton('Check in');
  await finishCurrentPage();

  const rows = await driver.executeOnFile("SELECT record ->> 'status' AS status FROM appointments");
  expect(rows).toEqual([{ status: 'Checked In' }]);
  expect(screen.getByLabelText('To call: loading')).toBeOnTheScreen();
});

test("lists today's visits before the history has loaded", async () => {
  await renderWhileLoading({ appointments: [buildAppointment()] });

  await pressButton('Visits today: 1');

  expect(screen.getByText('1 visit')).toBeOnTheScreen();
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
