import * as v from 'valibot';

import { buildAppointment, TODAY } from '../../../test/support/builders';

import { appointmentFormSchema } from './appointmentForm';

const values = buildAppointment({ start: `${TODAY}T10:00` });

test.each([
  ['a title of 1 character', { title: 'x' }, []],
  ['a title of 80 characters', { title: 'x'.repeat(80) }, []],
  ['a blank title', { title: ' ' }, ['title']],
  ['a title of 81 characters', { title: 'x'.repeat(81) }, ['title']],
  ['notes of 2,000 characters', { notes: 'x'.repeat(2000) }, []],
  ['notes of 2,001 characters', { notes: 'x'.repeat(2001) }, ['notes']],
  ['an end one minute after the start', { end: `${TODAY}T10:01` }, []],
  ['an end equal to the start', { end: `${TODAY}T10:00` }, ['end']],
  ['a blank title and an early end', { title: '', end: `${TODAY}T09:00` }, ['title', 'end']],
])('reports the invalid fields for %s', (_description, overrides, expectedFields) => {
  const { issues = [] } = v.safeParse(appointmentFormSchema, { ...values, ...overrides });

  expect(issues.map((issue) => v.getDotPath(issue))).toEqual(expectedFields);
});
