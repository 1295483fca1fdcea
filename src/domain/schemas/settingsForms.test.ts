import * as v from 'valibot';

import {
  addressFormSchema,
  chairFormSchema,
  closedDatesFormSchema,
  dayHoursFormSchema,
  practiceFormSchema,
} from './settingsForms';

test.each([
  [0, true],
  [80, true],
  [81, false],
])('a practice name of %d characters is valid: %s', (length, isValid) => {
  const values = { practiceName: 'a'.repeat(length), practicePhone: '' };

  expect(v.is(practiceFormSchema, values)).toBe(isValid);
});

test.each([
  [0, true],
  [2000, true],
  [2001, false],
])('an address of %d characters is valid: %s', (length, isValid) => {
  expect(v.is(addressFormSchema, { practiceAddress: 'a'.repeat(length) })).toBe(isValid);
});

test.each([
  [0, false],
  [1, true],
  [80, true],
  [81, false],
])('a chair name of %d characters is valid: %s', (length, isValid) => {
  expect(v.is(chairFormSchema, { name: ` ${'a'.repeat(length)} ` })).toBe(isValid);
});

test.each([
  ['2027-01-11', false],
  ['2027-01-12', true],
  ['2028-01-12', true],
  ['2028-01-13', false],
])('closed dates from 2027-01-12 to %s are valid: %s', (endDate, isValid) => {
  expect(v.is(closedDatesFormSchema, { startDate: '2027-01-12', endDate })).toBe(isValid);
});

test.each([
  [{ hasBreak: false, closesAt: '08:00' }, false],
  [{ hasBreak: false, closesAt: '08:01' }, true],
  [{ breakStart: '08:00' }, false],
  [{ breakStart: '08:01' }, true],
  [{ breakEnd: '12:00' }, false],
  [{ breakEnd: '16:59' }, true],
  [{ breakEnd: '17:00' }, false],
  [{ isOpen: false, closesAt: '07:00' }, true],
])('a day from 08:00 to 17:00 with %j is valid: %s', (overrides, isValid) => {
  const hours = {
    isOpen: true,
    opensAt: '08:00',
    closesAt: '17:00',
    hasBreak: true,
    breakStart: '12:00',
    breakEnd: '13:00',
    ...overrides,
  };

  expect(v.is(dayHoursFormSchema, { hours, isAppliedToOpenDays: false })).toBe(isValid);
});
