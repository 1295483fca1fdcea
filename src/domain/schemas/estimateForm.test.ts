import * as v from 'valibot';

import { createEstimateFormSchema } from './estimateForm';

const VALUES = {
  lines: [{ serviceId: null, label: '', qty: '3', unitFee: '400' }],
  deposit: '300',
  visitCount: '4',
  minutesPerVisit: '60',
  startDate: '2026-09-01',
  intervalDays: '14',
};
const schema = createEstimateFormSchema('.');

test.each([
  ['deposit', '', '0.00'],
  ['deposit', '0', '0.00'],
  ['deposit', '999999999.99', '999999999.99'],
  ['visitCount', '0', 0],
  ['visitCount', '60', 60],
  ['minutesPerVisit', '0', 0],
  ['minutesPerVisit', '480', 480],
  ['intervalDays', '0', 0],
  ['intervalDays', '365', 365],
  ['startDate', '2099-12-31', '2099-12-31'],
])('accepts the %s "%s"', (fieldName, text, expected) => {
  expect(v.parse(schema, { ...VALUES, [fieldName]: text })).toHaveProperty(fieldName, expected);
});

test.each([
  ['lines', [], 'Add a service or enter a fee to save a quote'],
  ['deposit', '-0.01', 'Enter an amount like 120.50, with up to 2 decimals'],
  ['deposit', '1000000000', 'Enter an amount below 1,000,000,000'],
  ['visitCount', '-1', 'Enter a whole number from 0 to 60'],
  ['visitCount', '61', 'Enter a whole number from 0 to 60'],
  ['minutesPerVisit', '-1', 'Enter a whole number from 0 to 480'],
  ['minutesPerVisit', '481', 'Enter a whole number from 0 to 480'],
  ['intervalDays', '-1', 'Enter a whole number from 0 to 365'],
  ['intervalDays', '366', 'Enter a whole number from 0 to 365'],
  ['startDate', '2100-01-01', 'Choose a date before 2100'],
])('rejects the %s %j', (fieldName, value, expectedMessage) => {
  const { issues } = v.safeParse(schema, { ...VALUES, [fieldName]: value });

  expect(v.flatten(issues!).nested).toEqual({ [fieldName]: [expectedMessage] });
});
