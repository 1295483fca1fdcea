import { buildDeskFile, buildPayment, buildQuote } from '../../../test/support/builders';
import {
  buildDocumentContext,
  countOccurrences,
  extractText,
  MARKUP_TEXT,
} from '../../../test/support/documents';
import { toMoney } from '../money';

import { buildReceiptDocument, type Receipt } from './receiptDocument';

const payment = buildPayment({ amount: toMoney('450'), method: 'Transfer', date: '2026-12-29' });
const quote = {
  ...buildQuote({ title: 'Crown', status: 'Accepted' }),
  total: toMoney('1350'),
  paid: toMoney('450'),
  balance: toMoney('900'),
};

function buildText(overrides: Partial<Receipt> = {}) {
  const receipt = { payment, deskFile: undefined, quote: undefined, ...overrides };
  return extractText(buildReceiptDocument(receipt, buildDocumentContext()).html);
}

test("has the payment's date, method and amount", () => {
  expect(buildText()).toMatch(/^Receipt Tuesday, December 29, 2026 .*Transfer \$450\.00/);
});

test('names the desk file', () => {
  const deskFile = buildDeskFile({ name: 'Ana Silva', fileCode: 'A-100' });

  expect(buildText({ deskFile })).toContain('Payment received From Ana Silva · A-100');
});

test("prints the quote's balance with the date of printing", () => {
  expect(buildText({ quote })).toContain(
    'Balance as of Jan 12, 2027 Estimated total $1,350.00 Paid so far $450.00 Left to pay $900.00',
  );
});

test('prints nothing left to pay on a Declined quote', () => {
  expect(buildText({ quote: { ...quote, status: 'Declined' } })).toContain(
    'Paid so far $450.00 Thank you.',
  );
});

test('omits the balance for a payment without a quote', () => {
  expect(buildText()).not.toContain('Balance');
});

test("prints markup in the note, name, code and quote's title as text", () => {
  const text = buildText({
    payment: buildPayment({ note: MARKUP_TEXT }),
    deskFile: buildDeskFile({ name: MARKUP_TEXT, fileCode: MARKUP_TEXT }),
    quote: { ...quote, title: MARKUP_TEXT },
  });

  expect(countOccurrences(text, MARKUP_TEXT)).toBe(4);
});
