import { getOverdueBackupDate } from './backupReminder';

test.each([
  [null, null],
  [null, '2027-01-06T00:00:00'],
  ['2027-01-05', '2027-01-05T23:59:59'],
])('returns %s on 2027-01-12 for a first change at %s', (expected, firstChangeSinceBackupAt) => {
  expect(getOverdueBackupDate({ firstChangeSinceBackupAt }, '2027-01-12')).toBe(expected);
});
