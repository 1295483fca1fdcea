import { screen } from '@testing-library/react-native';
import { range } from 'remeda';

import { toMoney } from '../../src/domain/money';
import { buildService } from '../support/builders';
import { openMoreItem, pressButton, typeText } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const SERVICES = [
  buildService({ name: 'Whitening', durationMin: 90, feeMax: toMoney('95'), active: false }),
  buildService({ name: 'Évaluation' }),
  buildService({ name: 'cleaning' }),
];

async function openCatalog(services = SERVICES) {
  await renderApp({ services });
  await openMoreItem('Service Catalog');
}

function getListedNames() {
  return screen
    .queryAllByText(/^(Whitening|Évaluation|cleaning)$/)
    .map(({ props }) => props.children);
}

test('lists the services by name, ignoring case and accents', async () => {
  await openCatalog();

  expect(getListedNames()).toEqual(['cleaning', 'Évaluation', 'Whitening']);
});

test.each([
  ['cleaning', 'cleaning$95.00 – $130.0045 min'],
  ['Whitening', 'Whitening$95.00Inactive1 h 30 min'],
])('shows the fee, the inactive mark and the duration of %s', async (name, expectedText) => {
  await openCatalog();

  expect(screen.getByRole('button', { name })).toHaveTextContent(expectedText);
});

test('searches by name', async () => {
  await openCatalog();

  await typeText('Search services', 'EVAL');

  expect(getListedNames()).toEqual(['Évaluation']);
});

test('clears a search that has no match', async () => {
  await openCatalog();
  await typeText('Search services', 'Veneer');

  await pressButton('Clear search');

  expect(getListedNames()).toHaveLength(3);
});

test('mounts only the first rows of a long catalog', async () => {
  await openCatalog(range(0, 500).map((index) => buildService({ name: `Code ${index}` })));

  expect(screen.getAllByText(/^Code /).length).toBeLessThan(50);
});

test('hides an inactive service from the picker', async () => {
  await renderApp({ services: SERVICES });
  await openMoreItem('Estimator');

  await pressButton('Add service');

  expect(getListedNames()).toEqual(['cleaning', 'Évaluation']);
});

test('opens the editor from the empty state', async () => {
  await openCatalog([]);

  await pressButton('Add service');

  expect(screen.getByRole('heading', { name: 'New service' })).toBeOnTheScreen();
});
