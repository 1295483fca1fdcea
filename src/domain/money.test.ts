import fc from 'fast-check';

import { calculateTotal, formatAmountInput, parseAmount, sumMoney, toMoney } from './money';

describe('parseAmount', () => {
  test.each([
    ['7,50', '.', '7.50'],
    ['7.5', ',', '7.50'],
    ['.5', '.', '0.50'],
    ['12.', '.', '12.00'],
    ['007', '.', '7.00'],
    ['1,234', '.', '1234.00'],
    ['1.234', ',', '1234.00'],
    ['1,234.56', ',', '1234.56'],
    ['1.234,56', '.', '1234.56'],
    ['1\u202F234,56', ',', '1234.56'],
    ["1'234.50", '.', '1234.50'],
    ['1,00,000', '.', '100000.00'],
    ['١٢٫٥', '.', '12.50'],
    ['१२.५', '.', '12.50'],
    ['１２．５', '.', '12.50'],
  ] as const)('reads %s with the decimal separator "%s" as %s', (text, separator, expected) => {
    expect(parseAmount(text, separator)).toBe(expected);
  });

  test.each([
    ['10.005', '.'],
    ['10,005', ','],
    ['0,005', '.'],
    ['1234,567', '.'],
    ['1.2345', '.'],
    ['1,2,3', '.'],
    ['12 50', '.'],
    ['-5', '.'],
    ['1e3', '.'],
    ['.', '.'],
    ['', '.'],
  ] as const)('returns null for "%s" with the decimal separator "%s"', (text, separator) => {
    expect(parseAmount(text, separator)).toBeNull();
  });

  test('reads back every amount that formatAmountInput writes', () => {
    const property = fc.property(fc.nat(), fc.constantFrom('.', ','), (cents, separator) => {
      const amount = toMoney(`${cents}e-2`);

      expect(parseAmount(formatAmountInput(amount, separator), separator)).toBe(amount);
    });

    fc.assert(property, { seed: 1 });
  });
});

test.each([
  ['1.005', '1.01'],
  ['1.004', '1.00'],
])('rounds %s half-up to %s', (value, expected) => {
  expect(toMoney(value)).toBe(expected);
});

test('sums amounts to the sum of their cents', () => {
  const property = fc.property(fc.array(fc.bigInt(0n, 10n ** 17n)), (centAmounts) => {
    const totalCents = centAmounts.reduce((sum, cents) => sum + cents, 0n);

    expect(sumMoney(centAmounts.map((cents) => toMoney(`${cents}e-2`)))).toBe(
      toMoney(`${totalCents}e-2`),
    );
  });

  fc.assert(property, { seed: 1 });
});

test('totals each quantity times its unit fee', () => {
  expect(
    calculateTotal([
      { qty: 3, unitFee: toMoney('0.10') },
      { qty: 2, unitFee: toMoney('19.99') },
    ]),
  ).toBe('40.28');
});
