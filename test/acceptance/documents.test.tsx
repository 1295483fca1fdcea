import { screen } from '@testing-library/react-native';

import { toMoney } from '../../src/domain/money';
import {
  buildAppointment,
  buildDeskFile,
  buildPayment,
  buildQuote,
  buildQuoteLine,
} from '../support/builders';
import { extractText, MARKUP_TEXT } from '../support/documents';
import { openTab, pickDateTime, pressButton, typeText } from '../support/interactions';
import { renderApp } from '../support/renderApp';

async function openFromMore(buttonNames: string[]) {
  const { adapters } = await renderApp({
    settings: { practiceName: MARKUP_TEXT },
    deskFiles: [buildDeskFile({ id: 'ana', name: 'Ana Silva', fileCode: 'A/100' })],
    appointments: [
      buildAppointment({ title: 'Cleaning' }),
      buildAppointment({ title: 'Filling', start: '2027-01-11T14:00', status: 'Completed' }),
      buildAppointment({ title: 'Check-up', start: '2027-01-11T09:00', status: 'No Show' }),
    ],
    quotes: [buildQuote({ id: 'crown', deskFileId: 'ana', status: 'Accepted' })],
    quoteLines: [buildQuoteLine({ quoteId: 'crown', unitFee: toMoney('400') })],
    payments: [
      buildPayment({ deskFileId: 'ana', quoteId: 'crown', amount: toMoney('100') }),
      buildPayment({ date: '2027-01-11', method: 'Transfer', amount: toMoney('75') }),
    ],
  });
  await openTab('More');
  for (const name of buttonNames) await pressButton(name);
  return adapters.printer;
}

describe.each([
  {
    buttonNames: ['Quotes', 'Crown quote'],
    expectedFileName: 'Estimate-A-100-2027-01-04.pdf',
    expectedText: /^Estimate .*For Ana Silva.*Left to pay \$300\.00/,
  },
  {
    buttonNames: ['Payments', 'Ana Silva', 'Receipt'],
    expectedFileName: 'Receipt-A-100-2027-01-12.pdf',
    expectedText: /^Receipt .*From Ana Silva.*Amount paid \$100\.00.*Left to pay \$300\.00/,
  },
  {
    buttonNames: ['Payments', 'Day sheet'],
    expectedFileName: 'Day-sheet-2027-01-12.pdf',
    expectedText: /^Day sheet .*Collected \$100\.00.*Cleaning.*Ana Silva/,
  },
])('$expectedFileName', ({ buttonNames, expectedFileName, expectedText }) => {
  test('Print sends the stored records', async () => {
    const { printHtml } = await openFromMore(buttonNames);

    await pressButton('Print');

    expect(extractText(printHtml.mock.calls[0][0])).toMatch(expectedText);
  });

  test("Share PDF sends the file with the practice's name as text", async () => {
    const { sharePdf } = await openFromMore(buttonNames);

    await pressButton('Share PDF');

    const [html, fileName] = sharePdf.mock.calls[0];
    expect(fileName).toBe(expectedFileName);
    expect(extractText(html)).toContain(MARKUP_TEXT);
  });
});

test.each([
  ['Print', 'printHtml', "Couldn't print — try again, or share the PDF"],
  ['Share PDF', 'sharePdf', "Couldn't share the PDF — try again"],
] as const)('shows a toast when %s fails', async (buttonName, methodName, expectedMessage) => {
  const printer = await openFromMore(['Quotes', 'Crown quote']);
  printer[methodName].mockRejectedValue(new Error('Rendering failed'));

  await pressButton(buttonName);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('offers the receipt of a payment after it is saved', async () => {
  await openFromMore(['Payments', 'New payment']);
  await typeText('Amount', '80');
  await pressButton('Save');

  await pressButton('Receipt');

  expect(screen.getByLabelText('Amount paid: $80.00')).toBeOnTheScreen();
});

test('offers no receipt while a payment has unsaved changes', async () => {
  await openFromMore(['Payments', 'Ana Silva']);

  await typeText('Amount', '80');

  expect(screen.queryByRole('button', { name: 'Receipt' })).not.toBeOnTheScreen();
});

describe('day sheet', () => {
  test('shows only the visits and the totals of the chosen date', async () => {
    await openFromMore(['Payments', 'Day sheet']);

    await pickDateTime('Date', '2027-01-11');

    expect(screen.getByText(/^(Filling|Cleaning)$/)).toHaveTextContent('Filling');
    expect(screen.getByLabelText('Collected: $75.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Transfer: $75.00')).toBeOnTheScreen();
  });

  test("prints the previous day's visits by start time", async () => {
    const { printHtml } = await openFromMore(['Payments', 'Day sheet', 'Previous day']);

    await pressButton('Print');

    expect(extractText(printHtml.mock.calls[0][0])).toMatch(/January 11, 2027.*Check-up.*Filling/);
  });

  test('states that a day has no visits', async () => {
    await openFromMore(['Payments', 'Day sheet']);

    await pressButton('Next day');

    expect(screen.getByText('No visits on this day')).toBeOnTheScreen();
  });
});
