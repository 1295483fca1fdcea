import { screen } from '@testing-library/react-native';

import { toMoney } from '../../src/domain/money';
import { openTab, pressButton, selectOption, typeText } from '../support/interactions';
import { openPlanDetail } from '../support/openPlanDetail';
import { buildPlanSeedData } from '../support/planFixtures';
import { renderApp } from '../support/renderApp';

type App = Awaited<ReturnType<typeof renderApp>>;

async function openNewPlan() {
  const app = await renderApp({ ...buildPlanSeedData(), plans: [], planLines: [] });
  await openTab('Plans');
  await pressButton('New plan');
  await typeText('Title', 'Two crowns');
  return app;
}

async function readPlans(app: App) {
  return [...(await app.readStoredRecords()).plans.values()];
}

test('stores the entered fields, with the sum of the lines as the fee', async () => {
  const app = await openNewPlan();
  await pressButton('Choose a desk file');
  await pressButton('Daniel Okafor');
  await pressButton('Add service');
  await pressButton('Crown');
  await pressButton('Increase Quantity of line 1');
  await typeText('Planned visits', '3');
  await selectOption('Active');
  await typeText('Notes', 'Pays per visit.');

  await pressButton('Save');

  expect(await readPlans(app)).toMatchObject([
    {
      title: 'Two crowns',
      deskFileId: 'daniel',
      plannedVisits: 3,
      status: 'Active',
      estimatedFee: '2100.00',
      feeOverridden: false,
      notes: 'Pays per visit.',
    },
  ]);
});

test('opens the new plan after saving', async () => {
  await openNewPlan();

  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Two crowns' })).toBeOnTheScreen();
});

test('blocks an invalid visit count with a field error', async () => {
  const app = await openNewPlan();
  await typeText('Planned visits', '61');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number from 1 to 60');
  expect(await readPlans(app)).toEqual([]);
});

test('stores one plan when a failed save is retried', async () => {
  const app = await openNewPlan();
  app.driver.isDiskFull = true;
  await pressButton('Save');
  app.driver.isDiskFull = false;

  await pressButton('Save');

  expect(await readPlans(app)).toMatchObject([{ title: 'Two crowns' }]);
});

test('leaves an unchanged plan without asking', async () => {
  await openPlanDetail();
  await pressButton('Edit');

  await pressButton('Cancel');

  expect(screen.getByRole('heading', { name: 'Crown and whitening' })).toBeOnTheScreen();
});

test('stores a typed fee as an override', async () => {
  const app = await openNewPlan();
  await typeText('Estimated fee', '1999');

  await pressButton('Save');

  expect(await readPlans(app)).toMatchObject([{ estimatedFee: '1999.00', feeOverridden: true }]);
});

describe('after a line edit, an overridden fee', () => {
  async function editLineOfOverriddenPlan() {
    const app = await openPlanDetail(
      buildPlanSeedData({ estimatedFee: toMoney('1200'), feeOverridden: true }),
    );
    await pressButton('Edit');
    await pressButton('Increase Quantity of line 2');
    return app;
  }

  test('is stored unchanged', async () => {
    const app = await editLineOfOverriddenPlan();

    await pressButton('Save');

    expect(await readPlans(app)).toMatchObject([{ estimatedFee: '1200.00', feeOverridden: true }]);
  });

  test('has the new sum beside it', async () => {
    await editLineOfOverriddenPlan();

    expect(screen.getByText('Sum of lines: $1,500.00')).toBeOnTheScreen();
  });

  test('becomes the sum on Reset', async () => {
    const app = await editLineOfOverriddenPlan();

    await pressButton('Reset to the sum of lines');
    await pressButton('Save');

    expect(await readPlans(app)).toMatchObject([{ estimatedFee: '1500.00', feeOverridden: false }]);
  });
});
