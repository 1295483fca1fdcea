import { screen } from '@testing-library/react-native';

import { toMoney } from '../../src/domain/money';
import {
  buildDeskFile,
  buildQuote,
  buildQuoteLine,
  buildService,
  type SeedData,
} from '../support/builders';
import { openMoreItem, pressButton, selectOption, typeText } from '../support/interactions';
import { renderApp } from '../support/renderApp';

async function enterQuote(seedData?: SeedData) {
  const app = await renderApp(seedData);
  await openMoreItem('Quotes');
  await pressButton('New quote');
  await typeText('Title', 'Night guard');
  await pressButton('Add line');
  await typeText('Description of line 1', 'Lab fee');
  await typeText('Unit fee of line 1', '100.10');
  return app;
}

test('stores the entered fields', async () => {
  const { readStoredRecords } = await enterQuote({
    deskFiles: [buildDeskFile({ id: 'ana', name: 'Ana Silva' })],
  });
  await pressButton('Choose a desk file');
  await pressButton('Ana Silva');
  await selectOption('Sent');
  await typeText(/^Notes/, 'Valid for 30 days.');

  await pressButton('Save');

  expect([...(await readStoredRecords()).quotes.values()]).toMatchObject([
    { title: 'Night guard', deskFileId: 'ana', status: 'Sent', notes: 'Valid for 30 days.' },
  ]);
});

test('stores a free-text line and a service line', async () => {
  const service = buildService({ name: 'Cleaning', feeMin: toMoney('95') });
  const { readStoredRecords } = await enterQuote({ services: [service] });
  await pressButton('Add service');
  await pressButton('Cleaning');

  await pressButton('Save');

  expect([...(await readStoredRecords()).quoteLines.values()]).toMatchObject([
    { serviceId: null, label: 'Lab fee', qty: 1, unitFee: '100.10' },
    { serviceId: service.id, label: 'Cleaning', qty: 1, unitFee: '95.00' },
  ]);
});

test('updates the total while a quantity is typed', async () => {
  await enterQuote();

  await typeText('Quantity of line 1', '3');

  expect(screen.getByLabelText('Total: $300.30')).toBeOnTheScreen();
});

test('opens the new quote after saving', async () => {
  await enterQuote();

  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Night guard' })).toBeOnTheScreen();
});

test.each([
  ['Title', '', /Enter a title/],
  ['Unit fee of line 1', '10.005', /up to 2 decimals/],
])('blocks the save when %s is %p', async (label, text, expectedMessage) => {
  const { readStoredRecords } = await enterQuote();
  await typeText(label, text);

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect((await readStoredRecords()).quotes.size).toBe(0);
});

test('stores one quote with one line on a retry after a failed write', async () => {
  const { driver, readStoredRecords } = await enterQuote();
  driver.isDiskFull = true;
  await pressButton('Save');
  driver.isDiskFull = false;

  await pressButton('Save');

  const { quotes, quoteLines } = await readStoredRecords();
  expect([quotes.size, quoteLines.size]).toEqual([1, 1]);
});

test('shows the new total on the detail after a line is removed', async () => {
  await renderApp({
    quotes: [buildQuote({ id: 'crown' })],
    quoteLines: ['400', '150'].map((fee) =>
      buildQuoteLine({ quoteId: 'crown', unitFee: toMoney(fee) }),
    ),
  });
  await openMoreItem('Quotes');
  await pressButton('Crown quote');
  await pressButton('Edit');
  await pressButton('Remove line 1');

  await pressButton('Save');

  expect(screen.getByLabelText('Estimated total: $150.00')).toBeOnTheScreen();
});
