import { buildDeskFile, TODAY } from '../../../test/support/builders';
import { createTestRecords } from '../../../test/support/createTestDatabase';
import { createFormatters } from '../../domain/format/formatters';
import { DEFAULT_LOCALE } from '../../domain/format/locale';

import { formatBackupCoverage, formatLastBackup } from './backupLabels';

const formatters = createFormatters(DEFAULT_LOCALE, 'USD');

test.each([
  [null, 'Never'],
  ['2027-01-12T08:05:30', 'Today, 8:05 AM'],
  ['2027-01-11T23:59:00', 'Yesterday'],
  ['2027-01-10T17:00:00', '2 days ago'],
  ['2026-12-13T17:00:00', '30 days ago'],
  ['2026-12-12T17:00:00', 'Dec 12'],
  ['2027-01-20T17:00:00', 'Jan 20'],
])('formats lastBackupAt %s as "%s"', async (lastBackupAt, expectedText) => {
  const records = await createTestRecords({ settings: { lastBackupAt } });

  expect(formatLastBackup(records, TODAY, formatters)).toBe(expectedText);
});

test.each([
  [null, '2027-01-09T08:00:00', '1 desk file and 0 appointments are stored only on this phone.'],
  ['2027-01-08T17:00:00', null, '1 desk file and 0 appointments are backed up.'],
  ['2027-01-08T17:00:00', '2027-01-09T08:00:00', 'Your changes since then are stored only'],
])(
  'describes a backup at %s with a first change at %s',
  async (lastBackupAt, firstChangeSinceBackupAt, expectedText) => {
    const settings = { lastBackupAt, firstChangeSinceBackupAt };
    const records = await createTestRecords({ deskFiles: [buildDeskFile()], settings });

    expect(formatBackupCoverage(records, formatters)).toContain(expectedText);
  },
);
