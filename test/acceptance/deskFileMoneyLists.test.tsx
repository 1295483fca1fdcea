import { screen } from '@testing-library/react-native';
import { times } from 'remeda';

import { toMoney } from '../../src/domain/money';
import { buildDeskFile, buildPayment, buildQuote } from '../support/builders';
import { openTab, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const deskFileId = 'ana';

async function openListFromDeskFile(recordKind: string) {
  await renderApp({
    deskFiles: [buildDeskFile({ id: deskFileId, name: 'Ana Silva' })],
    quotes: [buildQuote(), ...times(4, () => buildQuote({ deskFileId }))],
    payments: [
      buildPayment(),
      ...times(4, (index) =>
        buildPayment({ deskFileId, amount: toMoney('10.10'), date: `2027-01-0${index + 1}` }),
      ),
    ],
  });
  await openTab('Desk Files');
  await pressButton('Ana Silva');
  await pressButton(`See all ${recordKind}s`);
}

test("lists only the desk file's quotes", async () => {
  await openListFromDeskFile('quote');

  expect(screen.getAllByText('Crown quote')).toHaveLength(4);
});

test('lists every quote after Show all', async () => {
  await openListFromDeskFile('quote');

  await pressButton('Show all');

  expect(screen.getAllByText('Crown quote')).toHaveLength(5);
});

test("counts and totals only the desk file's payments", async () => {
  await openListFromDeskFile('payment');

  expect(screen.getByText('4 payments from Ana Silva')).toBeOnTheScreen();
  expect(screen.getByText('$40.40')).toBeOnTheScreen();
});

test("omits the practice's takings above the desk file's payments", async () => {
  await openListFromDeskFile('payment');

  expect(screen.queryByLabelText(/^Collected today/)).not.toBeOnTheScreen();
});

test.each(['quote', 'payment'])('prefills the desk file of a new %s', async (recordKind) => {
  await openListFromDeskFile(recordKind);

  await pressButton(`New ${recordKind}`);

  expect(screen.getByLabelText(/^Desk file: Ana Silva/)).toBeOnTheScreen();
});
