import * as v from 'valibot';

import { createLineListInputSchema, parsePricedLines } from './lineItemForm';

const LINE = { serviceId: null, label: 'Crown', qty: '1', unitFee: '400' };
const AMOUNT_MESSAGE = 'Enter an amount like 120.50, with up to 2 decimals';
const QUANTITY_MESSAGE = 'Enter a whole number from 1 to 99';
const schema = createLineListInputSchema('.');

test.each([
  ['label', 'x', 'x'],
  ['label', 'x'.repeat(80), 'x'.repeat(80)],
  ['qty', '1', 1],
  ['qty', '99', 99],
  ['unitFee', '0', '0.00'],
  ['unitFee', '7,50', '7.50'],
  ['unitFee', '999999999.99', '999999999.99'],
])('accepts the %s "%s"', (fieldName, text, expected) => {
  expect(v.parse(schema, [{ ...LINE, [fieldName]: text }])).toMatchObject([
    { [fieldName]: expected },
  ]);
});

test.each([
  ['label', ' ', 'Enter a description'],
  ['label', 'x'.repeat(81), 'Shorten this to 80 characters or fewer'],
  ['qty', '0', QUANTITY_MESSAGE],
  ['qty', '100', QUANTITY_MESSAGE],
  ['qty', '1.5', QUANTITY_MESSAGE],
  ['qty', '', QUANTITY_MESSAGE],
  ['unitFee', '', AMOUNT_MESSAGE],
  ['unitFee', '-0.01', AMOUNT_MESSAGE],
  ['unitFee', '10.005', AMOUNT_MESSAGE],
  ['unitFee', '1000000000', 'Enter an amount below 1,000,000,000'],
])('rejects the %s "%s"', (fieldName, text, expectedMessage) => {
  const { issues } = v.safeParse(schema, [{ ...LINE, [fieldName]: text }]);

  expect(issues?.[0].message).toBe(expectedMessage);
});

test('rejects valid lines whose total is too large to store', () => {
  const lines = ['999999999.99', '0.01'].map((unitFee) => ({ ...LINE, unitFee }));

  expect(v.safeParse(schema, lines).issues?.[0].message).toBe(
    'Lower a fee or a quantity: the total must be below 1,000,000,000',
  );
});

describe('a line without a label and a fee', () => {
  const blankLine = { ...LINE, label: ' ', unitFee: '' };

  test('is omitted', () => {
    expect(v.parse(schema, [blankLine, LINE])).toMatchObject([{ label: 'Crown' }]);
  });

  test("does not shift the index of a later line's error", () => {
    const { issues } = v.safeParse(schema, [blankLine, { ...LINE, qty: '0' }]);

    expect(issues?.map((issue) => v.getDotPath(issue))).toEqual(['1.qty']);
  });
});

test('gives a blank label the default label', () => {
  const lines = v.parse(createLineListInputSchema('.', 'Service'), [{ ...LINE, label: ' ' }]);

  expect(lines).toMatchObject([{ label: 'Service' }]);
});

describe('parsePricedLines', () => {
  test('skips a line that has no fee yet', () => {
    expect(parsePricedLines([LINE, { ...LINE, unitFee: '' }], '.')).toEqual([
      { qty: 1, unitFee: '400.00' },
    ]);
  });

  test.each([{ unitFee: '10.005' }, { unitFee: '1000000000' }, { qty: '0' }])(
    'returns null for %o',
    (invalidField) => {
      expect(parsePricedLines([LINE, { ...LINE, ...invalidField }], '.')).toBeNull();
    },
  );
});
