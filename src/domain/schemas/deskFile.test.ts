import * as v from 'valibot';

import { deskFileFormSchema } from './deskFile';

const { entries } = deskFileFormSchema;

test.each([
  ['fileCode', '1 character', 'A'],
  ['fileCode', '20 characters', 'A'.repeat(20)],
  ['name', '80 characters', 'a'.repeat(80)],
  ['phone', '5 characters', '12345'],
  ['phone', '20 characters', '1'.repeat(20)],
  ['email', 'an apostrophe', "o'test@example.com"],
  ['notes', '2,000 characters', 'a'.repeat(2000)],
  ['nextFollowUp', 'a leap day', '2028-02-29'],
] as const)('accepts a %s with %s', (fieldName, _description, text) => {
  expect(v.parse(entries[fieldName], text)).toBe(text);
});

test.each([
  ['fileCode', 'only spaces', '  ', 'Enter a file code'],
  ['fileCode', '21 characters', 'A'.repeat(21), 'Shorten this to 20 characters or fewer'],
  ['name', '81 characters', 'a'.repeat(81), 'Shorten this to 80 characters or fewer'],
  ['phone', '4 characters', '1234', 'Enter a phone number of 5 to 20 characters'],
  ['phone', '21 characters', '1'.repeat(21), 'Enter a phone number of 5 to 20 characters'],
  ['phone', 'no digit', '(+) --', 'Enter the digits of the phone number'],
  ['phone', 'a letter', '555-0142 x1', 'Use only digits, spaces and + ( ) -'],
  ['email', 'no dot in the domain', 'a@b', 'Enter an email like name@example.com'],
  ['notes', '2,001 characters', 'a'.repeat(2001), 'Shorten this to 2,000 characters or fewer'],
  ['nextFollowUp', 'February 31', '2027-02-31', 'Choose a date'],
] as const)('rejects a %s with %s', (fieldName, _description, text, expectedMessage) => {
  expect(() => v.parse(entries[fieldName], text)).toThrow(expectedMessage);
});

test.each([
  ['directional marks', '\u202D+1 202 555 0142\u202C', '+1 202 555 0142'],
  ['typographic spaces and hyphens', '(202)\u00A0555\u20110142', '(202) 555-0142'],
  ['Arabic digits', '٥٥٥٠١٤٢', '5550142'],
])('normalizes a phone with %s', (_description, text, expected) => {
  expect(v.parse(entries.phone, text)).toBe(expected);
});

test.each(['name', 'phone', 'email'] as const)('stores a blank %s as null', (fieldName) => {
  expect(v.parse(entries[fieldName], ' ')).toBeNull();
});
