import * as v from 'valibot';

import { createQuoteFormSchema, type QuoteFormValues } from './quoteForm';

const line = { serviceId: null, label: 'Crown', qty: '1', unitFee: '400' };

function findErrorMessage(overrides: Partial<QuoteFormValues>) {
  const values = { deskFileId: null, title: 'Crown', lines: [line], status: 'Draft', notes: '' };
  return v.safeParse(createQuoteFormSchema('.'), { ...values, ...overrides }).issues?.[0].message;
}

test.each([
  ['a title of 1 character', { title: 'x' }],
  ['a title of 80 characters', { title: 'x'.repeat(80) }],
  ['notes of 2,000 characters', { notes: 'x'.repeat(2000) }],
  ['no lines', { lines: [] }],
  ['a quantity of 1', { lines: [{ ...line, qty: '1' }] }],
  ['a quantity of 99', { lines: [{ ...line, qty: '99' }] }],
  ['a unit fee of 0', { lines: [{ ...line, unitFee: '0' }] }],
])('accepts %s', (_description, overrides) => {
  expect(findErrorMessage(overrides)).toBeUndefined();
});

test.each([
  ['a blank title', { title: ' ' }, 'Enter a title'],
  ['a title of 81 characters', { title: 'x'.repeat(81) }, '80 characters or fewer'],
  ['notes of 2,001 characters', { notes: 'x'.repeat(2001) }, '2,000 characters or fewer'],
  ['a line without a label', { lines: [{ ...line, label: '' }] }, 'Enter a description'],
  ['a quantity of 0', { lines: [{ ...line, qty: '0' }] }, 'from 1 to 99'],
  ['a quantity of 100', { lines: [{ ...line, qty: '100' }] }, 'from 1 to 99'],
  ['a unit fee of -0.01', { lines: [{ ...line, unitFee: '-0.01' }] }, 'Enter an amount'],
  ['a unit fee of 10.005', { lines: [{ ...line, unitFee: '10.005' }] }, 'up to 2 decimals'],
])('rejects %s', (_description, overrides, expectedMessage) => {
  expect(findErrorMessage(overrides)).toContain(expectedMessage);
});
