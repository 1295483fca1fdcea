import { toMoney } from './money';
import { calculateQuoteBalance, describeBalance, formatPaymentProgress } from './quoteBalance';
import { buildPayment } from '../../test/support/builders';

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

test.each([
  [[], null],
  [['0.29'], '0.01 left'],
  [['0.10', '0.20'], 'Paid in full'],
  [['0.31'], '0.01 overpaid'],
])('formats the progress after the payments %j on 0.30 as %p', (amounts, expected) => {
  expect(formatPaymentProgress(calculateBalanceAfter(amounts), String)).toBe(expected);
});

test.each([
  ['0.30', { label: 'Left to pay', amount: '0.00' }],
  ['0.31', { label: 'Overpaid by', amount: '0.01' }],
])('describes the balance after a payment of %s on 0.30 as %j', (amount, expected) => {
  expect(describeBalance(calculateBalanceAfter([amount]))).toEqual(expected);
});
