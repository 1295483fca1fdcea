import { buildPayment } from '../../../test/support/builders';
import { toMoney } from '../money';
import type { QuoteStatus } from '../schemas/quote';

import { calculateQuoteBalance, describeBalance, formatPaymentProgress } from './quoteBalance';

function calculateBalanceAfter(amounts: string[]) {
  const payments = amounts.map((amount) => buildPayment({ amount: toMoney(amount) }));
  return calculateQuoteBalance([{ qty: 3, unitFee: toMoney('0.10') }], payments);
}

test('subtracts the payments from the total of the lines', () => {
  expect(calculateBalanceAfter(['0.10', '0.25'])).toEqual({
    total: '0.30',
    paid: '0.35',
    balance: '-0.05',
  });
});

test.each<[string[], QuoteStatus, string | null]>([
  [[], 'Accepted', null],
  [['0.29'], 'Accepted', '0.01 left'],
  [['0.29'], 'Declined', '0.29 paid'],
  [['0.10', '0.20'], 'Accepted', 'Paid in full'],
  [['0.31'], 'Accepted', '0.01 overpaid'],
])(
  'formats the payments %j on a total of 0.30 with the status %s as %p',
  (amounts, status, expected) => {
    expect(formatPaymentProgress(calculateBalanceAfter(amounts), status, String)).toBe(expected);
  },
);

test.each([
  ['0.30', 'Accepted', { label: 'Left to pay', amount: '0.00' }],
  ['0.31', 'Accepted', { label: 'Overpaid by', amount: '0.01' }],
  ['0.29', 'Declined', null],
  ['0.31', 'Declined', { label: 'Overpaid by', amount: '0.01' }],
] as const)(
  'describes a payment of %s on a total of 0.30 with the status %s as %j',
  (amount, status, expected) => {
    expect(describeBalance(calculateBalanceAfter([amount]), status)).toEqual(expected);
  },
);
