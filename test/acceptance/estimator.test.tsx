import { screen } from '@testing-library/react-native';

import { openMoreItem, pickDateTime, pressButton, typeText } from '../support/interactions';
import { renderApp } from '../support/renderApp';

async function openEstimator() {
  const app = await renderApp();
  await openMoreItem('Estimator');
  return app;
}

async function openEstimatorWithLine(quantity: string, unitFee: string) {
  const app = await openEstimator();
  await pressButton('Add line');
  await typeText('Unit fee of line 1', unitFee);
  await typeText('Quantity of line 1', quantity);
  return app;
}

function readOutputs() {
  return screen
    .getAllByLabelText(/^(Per visit|Completion|Total|Balance|Chair time): /)
    .map(({ props }) => props['aria-label']);
}

test('shows the outputs of 3 × 400 with a deposit of 300 over 4 visits', async () => {
  await openEstimatorWithLine('3', '400');

  await typeText('Deposit', '300');
  await typeText('Visits', '4');
  await typeText('Minutes per visit', '60');
  await pickDateTime('Start date', '2026-09-01');
  await typeText('Days between visits', '14');

  expect(readOutputs()).toEqual([
    'Per visit: $225.00',
    'Completion: Oct 13, 2026',
    'Total: $1,200.00',
    'Balance: $900.00',
    'Chair time: 240 min',
  ]);
});

test('keeps the completion date across a clock change', async () => {
  await openEstimator();

  await pickDateTime('Start date', '2026-10-25');
  await typeText('Visits', '2');
  await typeText('Days between visits', '14');

  expect(readOutputs()).toContain('Completion: Nov 8, 2026');
});

test('shows the fixed notice', async () => {
  await openEstimator();

  expect(screen.getByText('Administrative planning aid, not a diagnosis')).toBeOnTheScreen();
});

test.each([
  ['Visits', '0'],
  ['Unit fee of line 1', '10.005'],
])('shows a dash for every output when %s is %s', async (label, text) => {
  await openEstimatorWithLine('3', '400');

  await typeText(label, text);

  expect(readOutputs()).toEqual([
    'Per visit: —',
    'Completion: —',
    'Total: —',
    'Balance: —',
    'Chair time: —',
  ]);
});

test('warns when the deposit exceeds the total', async () => {
  await openEstimatorWithLine('1', '100');

  await typeText('Deposit', '100.01');

  expect(screen.getByRole('alert')).toHaveTextContent('The deposit is more than the total');
});

test('shows the exact split when the per-visit amount does not add up', async () => {
  await openEstimatorWithLine('1', '100');

  await typeText('Visits', '3');

  expect(screen.getByText('Exact split: 2 × $33.33 + 1 × $33.34')).toBeOnTheScreen();
});

describe('Reset', () => {
  async function resetFilledEstimator() {
    await openEstimatorWithLine('3', '400');
    await typeText('Deposit', '300');
    await pressButton('Reset');
  }

  test('clears the inputs and the outputs', async () => {
    await resetFilledEstimator();

    expect(screen.getByLabelText('Deposit')).toHaveDisplayValue('');
    expect(readOutputs()).toContain('Total: $0.00');
  });

  test('sets the start date to the new day after midnight', async () => {
    const { setAppState } = await openEstimator();
    await setAppState('background');
    jest.setSystemTime(new Date('2027-01-13T00:05'));
    await setAppState('active');

    await pressButton('Reset');

    expect(readOutputs()).toContain('Completion: Jan 13, 2027');
  });

  test('is reverted by Undo', async () => {
    await resetFilledEstimator();

    await pressButton('Undo');

    expect(screen.getByLabelText('Unit fee of line 1')).toHaveDisplayValue('400');
    expect(readOutputs()).toContain('Balance: $900.00');
  });
});

describe('Save as quote', () => {
  async function saveEstimate() {
    const app = await openEstimatorWithLine('3', '400');
    await typeText('Deposit', '300');
    await pressButton('Save as quote');
    return app.readStoredRecords();
  }

  test('stores a Draft with a default title and the terms in its notes', async () => {
    const { quotes } = await saveEstimate();

    expect([...quotes.values()]).toMatchObject([
      {
        title: 'Estimate of Jan 12, 2027',
        status: 'Draft',
        notes: expect.stringContaining('Deposit: $300.00'),
      },
    ]);
  });

  test('gives an unnamed line a default label', async () => {
    const { quoteLines } = await saveEstimate();

    expect([...quoteLines.values()]).toMatchObject([
      { label: 'Service', qty: 3, unitFee: '400.00' },
    ]);
  });

  test('records no payment for the deposit', async () => {
    const { payments } = await saveEstimate();

    expect(payments.size).toBe(0);
  });

  test('opens the quote', async () => {
    await saveEstimate();

    expect(screen.getByRole('heading', { name: 'Estimate of Jan 12, 2027' })).toBeOnTheScreen();
  });

  test('titles the quote with the labels that the user gave', async () => {
    await openEstimatorWithLine('1', '400');
    await typeText('Description of line 1', 'Night guard');

    await pressButton('Save as quote');

    expect(screen.getByRole('heading', { name: 'Night guard' })).toBeOnTheScreen();
  });

  test.each([
    ['no line', openEstimator],
    ['only a blank line', () => openEstimatorWithLine('1', '')],
  ])('asks for a fee when there is %s', async (_case, openScreen) => {
    await openScreen();

    await pressButton('Save as quote');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Add a service or enter a fee to save a quote',
    );
  });

  test('keeps the estimate on a full disk', async () => {
    const { driver } = await openEstimatorWithLine('3', '400');
    driver.isDiskFull = true;

    await pressButton('Save as quote');

    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't save — try again");
    expect(readOutputs()).toContain('Total: $1,200.00');
  });
});
