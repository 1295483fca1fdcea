import * as v from 'valibot';

import { TODAY } from '../../../test/support/builders';

import { createPaymentFormSchema, type PaymentFormValues } from './paymentForm';

const RANGE_MESSAGE = 'Enter an amount above 0, up to 1,000,000';
const FORMAT_MESSAGE = 'Enter an amount like 120.50, with up to 2 decimals';

function parseForm(overrides: Partial<PaymentFormValues>) {
  const values = {
    amount: '100',
    method: 'Cash',
    date: TODAY,
    deskFileId: null,
    quoteId: null,
    note: '',
  };
  return v.parse(createPaymentFormSchema('.', TODAY), { ...values, ...overrides });
}

test.each([
  ['0.01', '0.01'],
  ['1,000,000', '1000000.00'],
  ['7,50', '7.50'],
  ['١٢٫٥', '12.50'],
])('parses the amount %p as %p', (amount, expected) => {
  expect(parseForm({ amount }).amount).toBe(expected);
});

test.each([
  ['0', RANGE_MESSAGE],
  ['1000000.01', RANGE_MESSAGE],
  ['99999999999', RANGE_MESSAGE],
  ['', FORMAT_MESSAGE],
  ['-5', FORMAT_MESSAGE],
  ['10.005', FORMAT_MESSAGE],
])('rejects the amount %p with %p', (amount, expected) => {
  expect(() => parseForm({ amount })).toThrow(expected);
});

test.each([TODAY, '2026-12-31'])('accepts the date %s', (date) => {
  expect(parseForm({ date }).date).toBe(date);
});

test('rejects the day after today', () => {
  expect(() => parseForm({ date: '2027-01-13' })).toThrow('Choose today or an earlier date');
});

test.each([0, 2000])('accepts a note of %i characters', (length) => {
  expect(parseForm({ note: 'x'.repeat(length) }).note).toHaveLength(length);
});

test('rejects a note of 2,001 characters', () => {
  expect(() => parseForm({ note: 'x'.repeat(2001) })).toThrow('Shorten this to 2,000 characters');
});
