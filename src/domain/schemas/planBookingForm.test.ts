import * as v from 'valibot';

import { planBookingFormSchema, visitDetailsFormSchema } from './planBookingForm';

test.each([
  ['0', false],
  ['1', true],
  ['365', true],
  ['366', false],
])('validates an interval of %s days as %s', (intervalDays, isValid) => {
  expect(v.is(planBookingFormSchema, { intervalDays, drafts: [] })).toBe(isValid);
});

test.each([
  ['durationMinutes', '4', false],
  ['durationMinutes', '5', true],
  ['durationMinutes', '480', true],
  ['durationMinutes', '481', false],
  ['title', '', false],
  ['title', 'x', true],
  ['title', 'x'.repeat(80), true],
  ['title', 'x'.repeat(81), false],
])('validates a visit with the %s "%s" as %s', (fieldName, text, isValid) => {
  const values = { title: 'Crown', serviceId: null, durationMinutes: '30', [fieldName]: text };

  expect(v.is(visitDetailsFormSchema, values)).toBe(isValid);
});
