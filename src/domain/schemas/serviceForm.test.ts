import * as v from 'valibot';

import { buildService } from '../../../test/support/builders';
import { formatAmountInput } from '../money';

import {
  createServiceFormSchema,
  toServiceFormValues,
  type ServiceFormValues,
} from './serviceForm';

function parseForm(overrides: Partial<ServiceFormValues>) {
  const values = { name: 'Cleaning', durationMin: '45', feeMin: '95', feeMax: '', active: true };
  return v.safeParse(createServiceFormSchema('.'), { ...values, ...overrides });
}

test.each([
  [{ name: 'A' }, { name: 'A' }],
  [{ name: 'A'.repeat(80) }, { name: 'A'.repeat(80) }],
  [{ durationMin: '5' }, { durationMin: 5 }],
  [{ durationMin: '480' }, { durationMin: 480 }],
  [{ feeMin: '0' }, { feeMin: '0.00' }],
  [{ feeMax: '999999999.99' }, { feeMax: '999999999.99' }],
  [{ feeMax: '95' }, { feeMax: '95.00' }],
  [{ feeMax: '100' }, { feeMax: '100.00' }],
])('accepts %j', (overrides, expectedFields) => {
  expect(parseForm(overrides)).toMatchObject({ success: true, output: expectedFields });
});

test.each([
  ['name', ' ', 'Enter a name'],
  ['name', 'A'.repeat(81), 'Shorten this to 80 characters or fewer'],
  ['durationMin', '4', 'Enter a whole number from 5 to 480'],
  ['durationMin', '481', 'Enter a whole number from 5 to 480'],
  ['durationMin', '7.5', 'Enter a whole number from 5 to 480'],
  ['feeMin', '', 'Enter an amount like 120.50, with up to 2 decimals'],
  ['feeMin', '-0.01', 'Enter an amount like 120.50, with up to 2 decimals'],
  ['feeMin', '10.005', 'Enter an amount like 120.50, with up to 2 decimals'],
  ['feeMax', 'ten', 'Enter an amount like 120.50, with up to 2 decimals'],
  ['feeMax', '1000000000', 'Enter an amount below 1,000,000,000'],
  ['feeMax', '94.99', 'Enter at least the minimum fee'],
])('rejects the %s "%s"', (fieldName, text, expectedMessage) => {
  const { issues } = parseForm({ [fieldName]: text });

  expect(v.flatten(issues!).nested).toEqual({ [fieldName]: [expectedMessage] });
});

test('sets a blank feeMax to feeMin', () => {
  expect(parseForm({ feeMax: '' }).output).toMatchObject({ feeMin: '95.00', feeMax: '95.00' });
});

test.each(['.', ','] as const)('reads back its own values with the separator "%s"', (separator) => {
  const service = buildService();

  const fields = v.parse(
    createServiceFormSchema(separator),
    toServiceFormValues(service, (amount) => formatAmountInput(amount, separator)),
  );

  expect({ ...service, ...fields }).toEqual(service);
});
