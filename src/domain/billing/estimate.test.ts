import Big from 'big.js';
import fc from 'fast-check';

import { sumMoney, toMoney } from '../money';

import { calculateEstimate, type EstimateInput } from './estimate';

function buildInput(overrides: Partial<EstimateInput> = {}): EstimateInput {
  return {
    lines: [{ qty: 3, unitFee: toMoney('400') }],
    deposit: toMoney('300'),
    visitCount: 4,
    minutesPerVisit: 60,
    startDate: '2026-09-01',
    intervalDays: 14,
    ...overrides,
  };
}

function calculateEstimateForBalance(balance: string, visitCount: number) {
  const lines = [{ qty: 1, unitFee: toMoney(balance) }];
  return calculateEstimate(buildInput({ lines, deposit: toMoney('0'), visitCount }));
}

test('calculates every output', () => {
  expect(calculateEstimate(buildInput())).toMatchObject({
    total: '1200.00',
    balance: '900.00',
    perVisitAmount: '225.00',
    chairMinutes: 240,
    completionDate: '2026-10-13',
  });
});

test('returns null for 0 visits', () => {
  expect(calculateEstimate(buildInput({ visitCount: 0 }))).toBeNull();
});

test.each([
  ['1199.99', '0.01', false],
  ['1200.00', '0.00', false],
  ['1200.01', '0.00', true],
])('a deposit of %s on 1200.00 leaves %s', (deposit, balance, isDepositAboveTotal) => {
  const estimate = calculateEstimate(buildInput({ deposit: toMoney(deposit) }));

  expect(estimate).toMatchObject({ balance, isDepositAboveTotal });
});

test.each([
  ['100.00', 3, '33.33'],
  ['200.00', 3, '66.67'],
  ['2.01', 2, '1.01'],
])('rounds %s over %i visits half-up to %s', (balance, visitCount, expected) => {
  expect(calculateEstimateForBalance(balance, visitCount)?.perVisitAmount).toBe(expected);
});

test('splits 100.00 over 3 visits exactly', () => {
  expect(calculateEstimateForBalance('100', 3)?.visitAmounts).toEqual(['33.33', '33.33', '33.34']);
});

test.each([
  ['the clock change in New York', '2026-10-25', 2, '2026-11-08'],
  ['the clock change in Auckland', '2026-09-20', 2, '2026-10-04'],
  ['a leap day', '2028-02-20', 2, '2028-03-05'],
  ['a single visit', '2026-09-01', 1, '2026-09-01'],
])('counts calendar days over %s', (_case, startDate, visitCount, expected) => {
  expect(calculateEstimate(buildInput({ startDate, visitCount }))?.completionDate).toBe(expected);
});

describe('for any input', () => {
  const amounts = fc
    .bigInt({ min: 0n, max: 99_999_999_999n })
    .map((cents) => toMoney(`${cents}e-2`));
  const inputs = fc
    .record({
      lines: fc.array(fc.record({ qty: fc.integer({ min: 1, max: 99 }), unitFee: amounts })),
      deposit: amounts,
      visitCount: fc.integer({ min: 1, max: 60 }),
    })
    .map(buildInput);
  const options = { seed: 20270112, numRuns: 500 };

  test('the visit amounts add up to the balance', () => {
    const property = fc.property(inputs, (input) => {
      const { visitAmounts, balance } = calculateEstimate(input)!;

      expect(visitAmounts).toHaveLength(input.visitCount);
      expect(sumMoney(visitAmounts)).toBe(balance);
    });

    fc.assert(property, options);
  });

  test('the visit amounts are at most 0.01 apart', () => {
    const property = fc.property(inputs, (input) => {
      const { visitAmounts } = calculateEstimate(input)!;
      const offsets = visitAmounts.map((amount) =>
        new Big(amount).minus(visitAmounts[0]!).toFixed(2),
      );

      expect(['0.00', '0.01']).toEqual(expect.arrayContaining(offsets));
    });

    fc.assert(property, options);
  });
});
