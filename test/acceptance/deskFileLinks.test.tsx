import { screen } from '@testing-library/react-native';

import { toMoney } from '../../src/domain/money';
import {
  buildAppointment,
  buildDeskFile,
  buildFollowUp,
  buildPayment,
  buildPlan,
  buildQuote,
  buildQuoteLine,
  type SeedData,
} from '../support/builders';
import { openTab, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const deskFileId = 'ana';

async function openDeskFile(seedData: SeedData = {}) {
  await renderApp({
    deskFiles: [buildDeskFile({ id: deskFileId, name: 'Ana Silva' })],
    ...seedData,
  });
  await openTab('Desk Files');
  await pressButton('Ana Silva');
}

test.each<[string, string, SeedData]>([
  [
    'Filling',
    'Appointment',
    { appointments: [buildAppointment({ deskFileId, title: 'Filling' })] },
  ],
  ['Aligners', 'Plan', { plans: [buildPlan({ deskFileId, title: 'Aligners' })] }],
  ['Implant', 'Quote', { quotes: [buildQuote({ deskFileId, title: 'Implant' })] }],
  ['Transfer', 'Edit payment', { payments: [buildPayment({ deskFileId, method: 'Transfer' })] }],
  ['Send map', 'Edit follow-up', { followUps: [buildFollowUp({ deskFileId, title: 'Send map' })] }],
])('the linked row %s opens the %s screen', async (rowTitle, expectedHeading, seedData) => {
  await openDeskFile(seedData);

  await pressButton(rowTitle);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

test.each(['appointment', 'plan', 'quote', 'payment', 'follow-up'])(
  'Add %s opens its editor with the desk file filled in',
  async (recordKind) => {
    await openDeskFile();

    await pressButton(`Add ${recordKind}`);

    expect(screen.getByRole('button', { name: /^Desk file: Ana Silva/ })).toBeOnTheScreen();
  },
);

test.each([
  ['150', 'Left on quotes: $250.00'],
  ['450', 'Overpaid: $50.00'],
])('with %s paid on an Accepted quote of 400, shows "%s"', async (amount, expectedLabel) => {
  const quote = buildQuote({ deskFileId, status: 'Accepted' });

  await openDeskFile({
    quotes: [quote],
    quoteLines: [buildQuoteLine({ quoteId: quote.id, unitFee: toMoney('400') })],
    payments: [buildPayment({ deskFileId, quoteId: quote.id, amount: toMoney(amount) })],
  });

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});
