import {
  buildDeskFile,
  buildPayment,
  buildQuote,
  buildQuoteLine,
} from '../../../test/support/builders';
import { createTestRecords } from '../../../test/support/createTestDatabase';
import { toMoney } from '../../domain/money';
import type { Records } from '../records/Records';

import { countOpenQuotes, getDeskFileBalance, getQuoteBalance, listQuotes } from './quoteQueries';

const deskFileId = 'ana';
const quotes = [
  buildQuote({ id: 'sent', status: 'Sent', createdAt: '2027-01-05T09:00:00', deskFileId }),
  buildQuote({ id: 'draft', status: 'Draft', createdAt: '2027-01-06T09:00:00', title: 'Café' }),
  buildQuote({ id: 'expired', status: 'Expired', createdAt: '2027-01-01T09:00:00' }),
  buildQuote({ id: 'accepted', status: 'Accepted', createdAt: '2027-01-04T09:00:00', deskFileId }),
  buildQuote({ id: 'overpaid', status: 'Accepted', createdAt: '2027-01-03T09:00:00', deskFileId }),
  buildQuote({ id: 'declined', status: 'Declined', createdAt: '2027-01-02T09:00:00' }),
];

let records: Records;

beforeAll(async () => {
  records = await createTestRecords({
    deskFiles: [buildDeskFile({ id: deskFileId, name: 'Ana Silva' })],
    quotes,
    quoteLines: quotes.map(({ id }) => buildQuoteLine({ quoteId: id, unitFee: toMoney('400') })),
    payments: [
      buildPayment({ id: 'deposit', quoteId: 'accepted', amount: toMoney('100.10') }),
      buildPayment({ quoteId: 'accepted', amount: toMoney('50') }),
      buildPayment({ quoteId: 'overpaid', amount: toMoney('420') }),
      buildPayment({ deskFileId, amount: toMoney('75') }),
    ],
  });
});

test("counts only the quote's own payments in its balance", () => {
  expect(getQuoteBalance(records, 'accepted')).toEqual({
    total: '400.00',
    paid: '150.10',
    balance: '249.90',
  });
});

test('omits the excluded payment from the balance', () => {
  expect(getQuoteBalance(records, 'accepted', 'deposit').balance).toBe('350.00');
});

test("sums a desk file's balance over its Accepted quotes, overpayments included", () => {
  expect(getDeskFileBalance(records, deskFileId)).toBe('229.90');
});

test('counts Draft and Sent quotes as open', () => {
  expect(countOpenQuotes(records)).toBe(2);
});

test.each([
  [{}, ['draft', 'sent', 'accepted', 'overpaid', 'declined', 'expired']],
  [{ filter: 'Open' }, ['draft', 'sent']],
  [{ filter: 'Declined' }, ['declined']],
  [{ deskFileId }, ['sent', 'accepted', 'overpaid']],
  [{ query: 'cafe' }, ['draft']],
  [{ query: 'silva crown', filter: 'Open' }, ['sent']],
] as const)('lists the quotes for %j, latest first', (criteria, expectedIds) => {
  expect(listQuotes(records, criteria).map(({ id }) => id)).toEqual(expectedIds);
});
