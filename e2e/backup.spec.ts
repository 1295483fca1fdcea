import { expect } from '@playwright/test';
import { range } from 'remeda';

import type { AppPage } from './support/AppPage';
import { backUpWithNewKey, pickBackupFile } from './support/backupActions';
import { pickImportFile } from './support/spreadsheets';
import { test } from './support/test';

async function importDeskFiles(app: AppPage, rowCount: number) {
  const rows = range(0, rowCount).map(
    (index) => `P-${index},Zoë Number ${index},202-555-0142,p${index}@example.com`,
  );
  const content = ['File code,Name,Phone,Email', ...rows].join('\n');
  await app.tapRow('Import from a spreadsheet');
  await pickImportFile(app, 'Desk files', { name: 'patients.csv', content });
  await app.tapButton(/^Import [\d,]+ desk files$/);
  await app.getVisibleText(/^Imported /).waitFor();
}

async function eraseAll(app: AppPage) {
  await app.tapButton('Erase all');
  await app.typeText('Type ERASE to confirm', 'ERASE');
  await app.tapButton('Erase all');
  await app.getVisibleText('Everything was erased').waitFor();
}

test('2,000 imported desk files survive a backup, an erase and a restore', async ({ app }) => {
  await app.openApp();
  await app.openMoreItem('Data');
  await importDeskFiles(app, 2000);
  const { deskFiles: expectedDeskFiles } = await app.readStoredRecords();
  expect(expectedDeskFiles.size).toBe(2000);

  const { recoveryKey, bytes } = await backUpWithNewKey(app);
  await eraseAll(app);
  expect((await app.readStoredRecords()).deskFiles.size).toBe(0);

  await pickBackupFile(app, bytes);
  await app.typeText('Recovery key', recoveryKey.toLowerCase());
  await app.tapButton('Open backup');
  await app.tapButton('Replace and restore');
  await expect(app.getVisibleText('Backup restored')).toBeVisible();

  expect((await app.readStoredRecords()).deskFiles).toEqual(expectedDeskFiles);
  await app.openTab('Desk Files');
  await app.typeText('Search desk files', 'P-1999');
  await expect(app.getVisibleText('Zoë Number 1999')).toBeVisible();
});
