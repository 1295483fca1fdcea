import { screen } from '@testing-library/react-native';

import { toMoney } from '../../src/domain/money';
import { buildDeskFile, buildPayment, buildQuote, buildQuoteLine } from '../support/builders';
import { openMoreItem, openTab, pressButton, typeText } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const SEED_DATA = {
  deskFiles: [
    buildDeskFile({ id: 'ana', name: 'Ana Silva' }),
    buildDeskFile({ id: 'ben', name: 'Ben Ito' }),
    buildDeskFile({ id: 'wei', name: 'Wei Chen' }),
  ],
  quotes: [
    buildQuote({ id: 'crown', title: 'Crown', deskFileId: 'ana', status: 'Accepted' }),
    buildQuote({ id: 'guard', title: 'Night guard' }),
    buildQuote({ id: 'bridge', title: 'Bridge', deskFileId: 'wei', status: 'Accepted' }),
  ],
  quoteLines: [
    buildQuoteLine({ quoteId: 'crown', unitFee: toMoney('400') }),
    buildQuoteLine({ quoteId: 'guard', unitFee: toMoney('480') }),
    buildQuoteLine({ quoteId: 'bridge', unitFee: toMoney('1000') }),
  ],
  payments: [buildPayment({ quoteId: 'crown', deskFileId: 'ana', amount: toMoney('250') })],
};

async function openEditor(buttonName = 'New payment') {
  const app = await renderApp(SEED_DATA);
  await openMoreItem('Payments');
  await pressButton(buttonName);
  return app;
}

async function chooseQuote(title: string) {
  await pressButton(/^(Choose a quote|Quote:)/);
  await pressButton(title);
}

async function chooseDeskFile(name: string) {
  await pressButton(/^(Choose a desk file|Desk file:)/);
  await pressButton(name);
}

test('choosing a quote sets its desk file and its balance', async () => {
  const { readStoredRecords } = await openEditor();
  await chooseQuote('Crown');

  await pressButton('Save');

  expect([...(await readStoredRecords()).payments.values()]).toContainEqual(
    expect.objectContaining({ quoteId: 'crown', deskFileId: 'ana', amount: '150.00' }),
  );
});

test('choosing a quote keeps a typed amount', async () => {
  await openEditor();
  await typeText('Amount', '20');

  await chooseQuote('Crown');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('20');
});

test('choosing another quote replaces a prefilled amount', async () => {
  await openEditor();
  await chooseQuote('Night guard');

  await chooseQuote('Crown');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('150.00');
});

test("the picker starts with the chosen desk file's quotes", async () => {
  await openEditor();
  await chooseDeskFile('Ana Silva');

  await pressButton(/^Quote:/);

  expect(screen.getByText(/^(Crown|Night guard)$/)).toHaveTextContent('Crown');
});

test('choosing a quote that has no desk file keeps the chosen desk file', async () => {
  await openEditor();
  await chooseDeskFile('Ben Ito');
  await pressButton('Choose a quote');
  await pressButton('Show all');

  await pressButton('Night guard');

  expect(screen.getByLabelText(/^Desk file: Ben Ito/)).toBeOnTheScreen();
});

test('choosing another desk file clears the quote', async () => {
  await openEditor();
  await chooseQuote('Crown');

  await chooseDeskFile('Ben Ito');

  expect(screen.getByRole('button', { name: 'Choose a quote' })).toBeOnTheScreen();
});

test('choosing another desk file clears the amount that the quote prefilled', async () => {
  await openEditor();
  await chooseQuote('Crown');

  await chooseDeskFile('Ben Ito');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
});

test('choosing a desk file selects its Accepted quote without prefilling an amount', async () => {
  await openEditor();

  await chooseDeskFile('Wei Chen');

  expect(screen.getByLabelText(/^Quote: Bridge/)).toBeOnTheScreen();
  expect(screen.getByText('$1,000.00 left to pay')).toBeOnTheScreen();
});

test("a payment added from a desk file starts with the file's Accepted quote", async () => {
  await renderApp(SEED_DATA);
  await openTab('Desk Files');
  await pressButton('Wei Chen');

  await pressButton('Add payment');

  expect(screen.getByLabelText(/^Quote: Bridge/)).toBeOnTheScreen();
});

test('warns about an amount above the balance', async () => {
  await openEditor();
  await chooseQuote('Crown');

  await typeText('Amount', '150.01');

  expect(screen.getByRole('alert')).toHaveTextContent('The quote will be overpaid by $0.01.');
});

test('counts a stored payment once in the remaining balance', async () => {
  await openEditor('Ana Silva');

  expect(screen.getByText('$150.00 left to pay after this payment')).toBeOnTheScreen();
});
