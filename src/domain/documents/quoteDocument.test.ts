import {
  buildDeskFile,
  buildPayment,
  buildQuote,
  buildQuoteLine,
} from '../../../test/support/builders';
import {
  buildDocumentContext,
  countOccurrences,
  extractText,
  MARKUP_TEXT,
} from '../../../test/support/documents';
import { calculateQuoteBalance } from '../billing/quoteBalance';
import { toMoney, ZERO_MONEY } from '../money';

import { buildQuoteDocument } from './quoteDocument';

const quote = buildQuote({ status: 'Accepted' });
const lines = [
  buildQuoteLine({ quoteId: quote.id, label: 'Crown', unitFee: toMoney('1050') }),
  buildQuoteLine({ quoteId: quote.id, label: 'Whitening', qty: 2, unitFee: toMoney('150') }),
];

function buildText(overrides: Partial<Parameters<typeof buildQuoteDocument>[0]> = {}) {
  const content = {
    quote,
    lines,
    deskFile: undefined,
    quoteBalance: calculateQuoteBalance(lines, []),
  };
  return extractText(buildQuoteDocument({ ...content, ...overrides }, buildDocumentContext()).html);
}

test('marks the quote as an estimate', () => {
  expect(buildText()).toMatch(/^Estimate .*This is an estimate, not an invoice/);
});

test('lists the lines with their amounts and the total', () => {
  expect(buildText()).toContain(
    'Crown 1 $1,050.00 $1,050.00 Whitening 2 $150.00 $300.00 Estimated total $1,350.00',
  );
});

test('prints a line without a fee as included', () => {
  const line = buildQuoteLine({ quoteId: quote.id, qty: 2, unitFee: ZERO_MONEY });

  expect(buildText({ lines: [line] })).toContain('Crown 2 Included');
});

test('omits the balance while nothing is paid', () => {
  expect(buildText()).not.toContain('Left to pay');
});

test.each([
  ['450', 'Paid so far $450.00 Left to pay $900.00'],
  ['1400', 'Paid so far $1,400.00 Overpaid by $50.00'],
])('after a payment of %s prints %p', (amount, expected) => {
  const quoteBalance = calculateQuoteBalance(lines, [buildPayment({ amount: toMoney(amount) })]);

  expect(buildText({ quoteBalance })).toContain(expected);
});

test('does not mention a missing desk file', () => {
  expect(buildText()).not.toContain('No desk file');
});

test('prints markup in the title, notes, line, name and code as text', () => {
  const text = buildText({
    quote: buildQuote({ title: MARKUP_TEXT, notes: MARKUP_TEXT }),
    lines: [buildQuoteLine({ quoteId: quote.id, label: MARKUP_TEXT })],
    deskFile: buildDeskFile({ name: MARKUP_TEXT, fileCode: MARKUP_TEXT }),
  });

  expect(countOccurrences(text, MARKUP_TEXT)).toBe(5);
});
