import { screen } from '@testing-library/react-native';

import { toMoney } from '../../src/domain/money';
import type { Quote } from '../../src/domain/schemas/quote';
import { buildDeskFile, buildPayment, buildQuote, buildQuoteLine } from '../support/builders';
import { openMoreItem, pressButton, selectOption, typeText } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const quoteId = 'crown';

async function openQuote(overrides: Partial<Quote> = {}, paidAmounts: string[] = []) {
  const app = await renderApp({
    deskFiles: [buildDeskFile({ id: 'ana', name: 'Ana Silva' })],
    quotes: [buildQuote({ id: quoteId, deskFileId: 'ana', status: 'Accepted', ...overrides })],
    quoteLines: [buildQuoteLine({ quoteId, qty: 3, unitFee: toMoney('450') })],
    payments: paidAmounts.map((amount) => buildPayment({ quoteId, amount: toMoney(amount) })),
  });
  await openMoreItem('Quotes');
  await pressButton('Crown quote');
  return { ...app, readQuote: async () => (await app.readStoredRecords()).quotes.get(quoteId) };
}

test.each([
  [[], 'Left to pay: $1,350.00'],
  [['450', '0.10'], 'Left to pay: $899.90'],
  [['1350'], 'Left to pay: $0.00'],
  [['1400'], 'Overpaid by: $50.00'],
])('after the payments %j shows %p', async (paidAmounts, expectedLabel) => {
  await openQuote({}, paidAmounts);

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('shows the total instead of a balance for a Declined quote', async () => {
  await openQuote({ status: 'Declined' }, ['450']);

  expect(screen.getByLabelText('Estimated total: $1,350.00')).toBeOnTheScreen();
});

test("shows nothing left to pay in the editor of a Declined quote's payment", async () => {
  await openQuote({ status: 'Declined' }, ['450']);

  await pressButton('Cash');

  expect(screen.queryByText(/left to pay|Saving makes/)).not.toBeOnTheScreen();
});

test('shows the lines and the notes', async () => {
  await openQuote({ notes: 'Pays per visit.' });

  expect(screen.getByText('3 × $450.00')).toBeOnTheScreen();
  expect(screen.getByText('Pays per visit.')).toBeOnTheScreen();
});

test('points to Settings while the practice has no name to print', async () => {
  await openQuote();

  expect(screen.getByText(/^Add the practice name in More › Settings/)).toBeOnTheScreen();
});

test('opens the desk file', async () => {
  await openQuote();

  await pressButton('Ana Silva');

  expect(screen.getByRole('heading', { name: 'Ana Silva' })).toBeOnTheScreen();
});

test('assigns a chosen desk file to a quote that has none', async () => {
  const { readQuote } = await openQuote({ deskFileId: null });
  await pressButton('Choose a desk file');

  await pressButton('Ana Silva');

  expect((await readQuote())?.deskFileId).toBe('ana');
});

test("Add payment stores the balance on the quote's desk file", async () => {
  const { readStoredRecords } = await openQuote({}, ['450']);
  await pressButton('Add payment');

  await pressButton('Save');

  expect(screen.getByText('Paid in full')).toBeOnTheScreen();
  expect([...(await readStoredRecords()).payments.values()]).toContainEqual(
    expect.objectContaining({ amount: '900.00', deskFileId: 'ana', quoteId }),
  );
});

describe('a deposit on a Draft quote', () => {
  async function enterDeposit() {
    await openQuote({ status: 'Draft' });
    await pressButton('Add payment');
    await typeText('Amount', '300');
  }

  test('announces the status change before it is saved', async () => {
    await enterDeposit();

    expect(screen.getByText('Saving makes this Draft quote Accepted.')).toBeOnTheScreen();
  });

  test("adds the rest of the quote to the desk file's balance", async () => {
    await enterDeposit();

    await pressButton('Save');
    await pressButton('Ana Silva');

    expect(screen.getByLabelText('Left on quotes: $1,050.00')).toBeOnTheScreen();
  });
});

test('Add payment prefills no amount for an overpaid quote', async () => {
  await openQuote({}, ['1400']);

  await pressButton('Add payment');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
});

describe('status', () => {
  async function changeStatus(status: string) {
    await pressButton(/^Status:/);
    await selectOption(status);
  }

  test.each([
    ['Draft', 'Accepted'],
    ['Expired', 'Draft'],
    ['Accepted', 'Declined'],
  ] as const)('moves from %s to %s', async (status, expectedStatus) => {
    const { readQuote } = await openQuote({ status });

    await changeStatus(expectedStatus);

    expect((await readQuote())?.status).toBe(expectedStatus);
  });

  test('reverts on Undo', async () => {
    const { readQuote } = await openQuote({ status: 'Sent' });
    await changeStatus('Declined');

    await pressButton('Undo');

    expect((await readQuote())?.status).toBe('Sent');
  });

  test('is unchanged when the write fails', async () => {
    const { driver } = await openQuote({ status: 'Sent' });
    driver.isDiskFull = true;

    await changeStatus('Declined');

    expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Status: Sent' })).toBeOnTheScreen();
  });
});

describe('Delete', () => {
  test('counts the payments that are kept', async () => {
    await openQuote({}, ['100', '200']);

    await pressButton('Delete quote');

    expect(screen.getByText(/2 payments will be kept and unlinked/)).toBeOnTheScreen();
  });

  test('removes the quote and returns to the list', async () => {
    const { readQuote } = await openQuote();
    await pressButton('Delete quote');

    await pressButton('Delete quote');

    expect(screen.getByText('No quotes yet')).toBeOnTheScreen();
    expect(await readQuote()).toBeUndefined();
  });
});
