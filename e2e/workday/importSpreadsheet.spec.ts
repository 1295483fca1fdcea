import { expect } from '@playwright/test';

import { AMBIGUOUS_DATES_CSV, buildPatientCsv } from '../../test/support/csvFixtures';
import { pickImportFile } from '../support/spreadsheets';
import { test } from '../support/test';

test.beforeEach(async ({ app }) => {
  await app.openApp();
  await app.openMoreItem('Data');
});

test('imports 2,000 desk files in at most 5 taps from Data', async ({ app }) => {
  const file = { name: 'patients.csv', content: buildPatientCsv(2000) };

  const tapCount = await app.countTaps(async () => {
    await app.tapRow('Import from a spreadsheet');
    await pickImportFile(app, 'Desk files', file);
    await app.tapButton('Import 2,000 desk files');
  });

  await expect(app.getVisibleText('Imported 2,000 desk files')).toBeVisible();
  expect(tapCount).toBeLessThanOrEqual(5);
  expect((await app.readStoredRecords()).deskFiles.size).toBe(2000);
});

test('imports a file with ambiguous dates in at most 5 taps from Data', async ({ app }) => {
  const file = { name: 'recalls.csv', content: AMBIGUOUS_DATES_CSV };

  const tapCount = await app.countTaps(async () => {
    await app.tapRow('Import from a spreadsheet');
    await pickImportFile(app, 'Desk files', file);
    await app.selectOption(/^Feb 1, 2027/);
    await app.tapButton('Import 2 desk files');
  });

  await expect(app.getVisibleText('Imported 2 desk files')).toBeVisible();
  const { deskFiles } = await app.readStoredRecords();
  const dates = [...deskFiles.values()].map(({ nextFollowUp }) => nextFollowUp);
  expect(tapCount).toBeLessThanOrEqual(5);
  expect(dates.sort()).toEqual(['2027-02-01', '2027-04-03']);
});
