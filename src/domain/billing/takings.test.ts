import fc from 'fast-check';
import { sumBy } from 'remeda';

import { buildPayment } from '../../../test/support/builders';
import { sumMoney, toMoney, type Money } from '../money';
import { PAYMENT_METHODS } from '../schemas/payment';

import { sumPayments, sumPaymentsByMethod } from './takings';

const paymentsArbitrary = fc.array(
  fc
    .record({
      amount: fc.integer({ min: 1, max: 100_000_000 }).map((cents) => toMoney(`${cents}e-2`)),
      method: fc.constantFrom(...PAYMENT_METHODS),
    })
    .map(buildPayment),
  { maxLength: 200, size: 'max' },
);

const toCents = (amount: Money) => Number(amount.replace('.', ''));

test('sums any payments to the cent', () => {
  fc.assert(
    fc.property(paymentsArbitrary, (payments) => {
      expect(toCents(sumPayments(payments))).toBe(sumBy(payments, ({ amount }) => toCents(amount)));
    }),
    { seed: 1 },
  );
});

test('returns method totals that add up to the total', () => {
  fc.assert(
    fc.property(paymentsArbitrary, (payments) => {
      const methodTotals = sumPaymentsByMethod(payments).map(({ total }) => total);
      expect(sumMoney(methodTotals)).toBe(sumPayments(payments));
    }),
    { seed: 1 },
  );
});

test('returns 0 for every method except Other when there are no payments', () => {
  expect(sumPaymentsByMethod([])).toEqual([
    { method: 'Cash', total: '0.00' },
    { method: 'Card terminal', total: '0.00' },
    { method: 'Transfer', total: '0.00' },
  ]);
});
