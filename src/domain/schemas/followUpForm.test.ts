import * as v from 'valibot';

import { followUpFormSchema } from './followUpForm';

const VALID_VALUES = {
  title: 'Call back',
  dueDate: '2027-01-12',
  deskFileId: null,
  note: '',
  done: false,
};

test.each([
  ['title', 0, false],
  ['title', 1, true],
  ['title', 80, true],
  ['title', 81, false],
  ['note', 0, true],
  ['note', 2000, true],
  ['note', 2001, false],
])('validates a %s of %i characters as %s', (fieldName, length, isValid) => {
  const values = { ...VALID_VALUES, [fieldName]: 'A'.repeat(length) };

  expect(v.is(followUpFormSchema, values)).toBe(isValid);
});

test('rejects a dueDate that does not exist', () => {
  expect(v.is(followUpFormSchema, { ...VALID_VALUES, dueDate: '2027-02-31' })).toBe(false);
});
