import { parseDurationMinutes, parseFeeRange } from './serviceCells';

test.each([
  ['0', '0.00'],
  ['$95', '95.00'],
  ['US$ 1,250.50', '1250.50'],
  ['1.250,50 €', '1250.50'],
  ['7,50', '7.50'],
  ["CHF 1'250.–", '1250.00'],
  ['1 250 kr', '1250.00'],
  ['1.250', '1250.00'],
  ['1,250', '1250.00'],
  ['95.5000', '95.50'],
  ['from £80', '80.00'],
])('reads the fee %s as %s', (text, expectedFee) => {
  expect(parseFeeRange(text)).toEqual({ feeMin: expectedFee, feeMax: expectedFee });
});

test.each(['60-95', '$60 – $95', '60 to 95 EUR'])('reads %s as a range', (text) => {
  expect(parseFeeRange(text)).toEqual({ feeMin: '60.00', feeMax: '95.00' });
});

test.each(['-5', '(5)', '60-', '1-2-3', '0.125', 'D0120', '10%', '9.5E+01', '1000000000', 'n/a'])(
  'rejects the fee %s',
  (text) => {
    expect(parseFeeRange(text)).toBeNull();
  },
);

test.each([
  ['5', 5],
  ['480', 480],
  ['45 min', 45],
  ['1h', 60],
  ['1 h 30 min', 90],
  ['1,5 hours', 90],
  ['1:30', 90],
  ['00:45:00', 45],
  ['4', null],
  ['481', null],
  ['7.5', null],
  ['30-45', null],
  ['long', null],
])('reads the duration %s as %s', (text, expectedMinutes) => {
  expect(parseDurationMinutes(text)).toBe(expectedMinutes);
});
