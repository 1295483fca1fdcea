import * as v from 'valibot';

import { createPlanFormSchema } from './planForm';

const VALUES = {
  title: 'Crown',
  deskFileId: null,
  lines: [],
  feeOverride: null,
  plannedVisits: '4',
  status: 'Draft',
  notes: '',
};
const schema = createPlanFormSchema('.');

test.each([
  ['title', 'of 1 character', 'x', 'x'],
  ['title', 'of 80 characters', 'x'.repeat(80), 'x'.repeat(80)],
  ['notes', 'of 2,000 characters', 'x'.repeat(2000), 'x'.repeat(2000)],
  ['plannedVisits', 'at the minimum', '1', 1],
  ['plannedVisits', 'at the maximum', '60', 60],
  ['feeOverride', 'at the minimum', '0', '0.00'],
  ['feeOverride', 'at the maximum', '999999999.99', '999999999.99'],
  ['feeOverride', 'that is blank', ' ', null],
])('accepts %s %s', (fieldName, _case, text, expected) => {
  expect(v.parse(schema, { ...VALUES, [fieldName]: text })).toHaveProperty(fieldName, expected);
});

test.each([
  ['title', 'Enter a title', ' '],
  ['title', 'Shorten this to 80 characters or fewer', 'x'.repeat(81)],
  ['notes', 'Shorten this to 2,000 characters or fewer', 'x'.repeat(2001)],
  ['plannedVisits', 'Enter a whole number from 1 to 60', '0'],
  ['plannedVisits', 'Enter a whole number from 1 to 60', '61'],
  ['feeOverride', 'Enter an amount like 120.50, with up to 2 decimals', '-0.01'],
  ['feeOverride', 'Enter an amount below 1,000,000,000', '1000000000'],
])('rejects %s with "%s" (case %#)', (fieldName, expectedMessage, text) => {
  const { issues } = v.safeParse(schema, { ...VALUES, [fieldName]: text });

  expect(v.flatten(issues!).nested).toEqual({ [fieldName]: [expectedMessage] });
});
