import { screen } from '@testing-library/react-native';

import { ACCEPTED_QUOTES, buildCheckedInVisit } from '../support/checkOutFixtures';
import { pressButton, pressControl } from '../support/interactions';
import { finishCurrentPage, renderWhileLoading } from '../support/renderWhileLoading';

async function openCheckOutWhileLoading() {
  const { driver } = await renderWhileLoading({ ...buildCheckedInVisit(), ...ACCEPTED_QUOTES });
  await pressButton('Check out Ana Silva');
  return {
    driver,
    async finishLoading() {
      driver.beforeStatement = undefined;
      await finishCurrentPage();
    },
  };
}

test('shows a skeleton instead of the payment fields', async () => {
  await openCheckOutWhileLoading();

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Payment received/)).not.toBeOnTheScreen();
});

test('completes the visit without waiting for the history', async () => {
  const { driver } = await openCheckOutWhileLoading();

  await pressButton('Complete visit');
  await finishCurrentPage();

  const rows = await driver.executeOnFile("SELECT record ->> 'status' AS status FROM appointments");
  expect(rows).toEqual([{ status: 'Completed' }]);
});

test('selects the Accepted quote once it has loaded', async () => {
  const { finishLoading } = await openCheckOutWhileLoading();

  await finishLoading();

  expect(screen.getByLabelText('Toward quote: Crown · $900.00 left')).toBeOnTheScreen();
});

test('keeps a choice that was made before the history loaded', async () => {
  const { finishLoading } = await openCheckOutWhileLoading();
  await pressControl('checkbox', 'Recall in 6 months');

  await finishLoading();

  expect(screen.getByRole('checkbox', { name: 'Recall in 6 months' })).toBeChecked();
});
