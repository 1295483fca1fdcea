import { screen } from '@testing-library/react-native';
import { times } from 'remeda';

import { buildPlan, type SeedData } from '../support/builders';
import { openTab, pressButton, selectOption, typeText } from '../support/interactions';
import { buildPlanSeedData } from '../support/planFixtures';
import { renderApp } from '../support/renderApp';

const plans = [
  buildPlan({ title: 'Crown plan' }),
  buildPlan({ title: 'Implant plan', status: 'On Hold' }),
];

async function openPlans(seedData?: SeedData) {
  await renderApp(seedData);
  await openTab('Plans');
}

function readTitles() {
  return screen.queryAllByText(/^\w+ plan$/).map(({ props }) => props.children);
}

test('offers to add a plan when there is none', async () => {
  await openPlans();

  await pressButton('Add plan');

  expect(screen.getByRole('heading', { name: 'New plan' })).toBeOnTheScreen();
});

test('shows the desk file, the progress and the fee on a card', async () => {
  await openPlans(buildPlanSeedData({}, [{ status: 'Completed' }, { status: 'Confirmed' }]));

  expect(screen.getByRole('button', { name: 'Crown and whitening' })).toHaveTextContent(
    /Daniel Okafor · A-0831.*1 of 4 visits done · 2 to book.*\$1,350\.00/,
  );
});

test('filters by status', async () => {
  await openPlans({ plans });

  await selectOption('On Hold');

  expect(readTitles()).toEqual(['Implant plan']);
});

test('filters by search text', async () => {
  await openPlans({ plans });

  await typeText('Search plans', 'crow');

  expect(readTitles()).toEqual(['Crown plan']);
});

test('clears a search and a filter that match nothing', async () => {
  await openPlans({ plans });
  await selectOption('On Hold');
  await typeText('Search plans', 'crown');

  await pressButton('Clear search');

  expect(readTitles().sort()).toEqual(['Crown plan', 'Implant plan']);
});

test('mounts only the visible cards of 6,000 plans', async () => {
  await openPlans({ plans: times(6000, () => buildPlan({ title: 'Crown plan' })) });

  expect(await screen.findByText('6,000 active')).toBeOnTheScreen();
  expect(screen.getAllByText('Crown plan').length).toBeLessThan(40);
});
