import { expect } from '@playwright/test';
import { range } from 'remeda';

import { buildDeskFile, type SeedData } from '../../test/support/builders';
import {
  AMBIGUOUS_DATES_CSV,
  buildPatientCsv,
  HEADERLESS_FEES_TSV,
  PRICE_LIST_CSV,
} from '../../test/support/csvFixtures';
import type { AppPage } from '../support/AppPage';
import { pickImportFile } from '../support/spreadsheets';

import { adaptToVariant, captureScreen, test } from './capture';
import { PRACTICE } from './practice';

const BATCH_DELAY_MS = 2500;

function buildPatientFile() {
  const isNarrow = test.info().project.name === 'narrow';
  const longSuffix = isNarrow ? ' with a very long continuation'.repeat(3) : '';
  const storedRows = (adaptToVariant(PRACTICE).deskFiles ?? []).map(
    ({ fileCode, name }) => `${fileCode},${name}`,
  );
  const content = buildPatientCsv(1981, [
    `09001,Hana,Novak${longSuffix},,,ask at desk,`,
    '00042,Owen,Brandt,,,,',
    '09002,Felix,Weber,,,4.48E+11,',
    '09003,Yuki,Tanaka,,,,yuki@example',
    ...storedRows,
  ]);
  return { name: `patients${longSuffix}.csv`, content };
}

async function openDataItem(app: AppPage, title: string, seedData: SeedData) {
  await app.openApp(seedData);
  await app.openMoreItem('Data');
  await app.tapRow(title);
}

/** Extends the pause between batches, so that a progress state lasts for its picture. */
function delayBatches({ page }: AppPage) {
  return page.evaluate((delayMs) => {
    const { setTimeout } = window;
    Object.assign(window, {
      setTimeout: (callback: () => void, timeoutMs?: number) =>
        setTimeout(callback, timeoutMs === 0 ? delayMs : timeoutMs),
    });
  }, BATCH_DELAY_MS);
}

async function captureImportEnd(app: AppPage, state: string) {
  await app.getVisibleText('Choose another file').scrollIntoViewIfNeeded();
  await captureScreen(app, 'ImportScreen', state);
}

test('import of desk files', async ({ app }) => {
  await openDataItem(app, 'Import from a spreadsheet', adaptToVariant(PRACTICE));
  await captureScreen(app, 'ImportScreen', 'default');
  const workbook = { name: 'patients.xlsx', content: Buffer.from([0x50, 0x4b, 3, 4, 0xff]) };
  await pickImportFile(app, 'Desk files', workbook);
  await captureScreen(app, 'ImportScreen', 'file-refused');

  await pickImportFile(app, 'Desk files', { name: 'recalls.csv', content: AMBIGUOUS_DATES_CSV });
  await captureScreen(app, 'ImportScreen', 'ambiguous-dates');
  await app.tapButton('Choose another file');

  await pickImportFile(app, 'Desk files', buildPatientFile());
  await expect(app.getVisibleText('Import 1,984 desk files')).toBeVisible();
  await captureScreen(app, 'ImportScreen', 'desk-files');
  await app.tapRow(/^Phone:/);
  await captureScreen(app, 'ColumnSheet', 'default');
  await app.tapButton('Done');
  await captureImportEnd(app, 'desk-files-preview');
  await app.tapButton('See all');
  await captureScreen(app, 'ImportRowsSheet', 'default');
  await app.selectOption(/^Already here/);
  await captureScreen(app, 'ImportRowsSheet', 'already-here');
  await app.tapButton('Close');

  await delayBatches(app);
  await app.tapRow(/^Next follow-up:/);
  await app.tapButton('Use no column');
  await captureScreen(app, 'ImportScreen', 'loading');
  await app.tapButton('Import 1,984 desk files');
  await app.getVisibleText(/^[\d,]+ of 1,984$/).waitFor({ timeout: 10 * BATCH_DELAY_MS });
  await captureScreen(app, 'ImportScreen', 'long-work');
});

test('import of services', async ({ app }) => {
  const priceList = { name: 'price-list.csv', content: PRICE_LIST_CSV };
  await openDataItem(app, 'Import from a spreadsheet', adaptToVariant(PRACTICE));
  await pickImportFile(app, 'Services', { name: 'fees.txt', content: HEADERLESS_FEES_TSV });
  await captureScreen(app, 'ImportScreen', 'no-header');
  await app.tapButton('Choose another file');

  const years = range(2010, 2028);
  const content = `Service,${years.map((year) => `Fee ${year}`)}\nExam,${range(40, 58)}`;
  await pickImportFile(app, 'Services', { name: 'fee-history.csv', content });
  await app.tapRow(/^Fee:/);
  await captureScreen(app, 'ColumnSheet', 'many-columns');
  await app.tapButton('Close');
  await app.tapButton('Choose another file');

  await pickImportFile(app, 'Services', priceList);
  await captureScreen(app, 'ImportScreen', 'services');
  await app.tapButton('Already here: 0');
  await captureScreen(app, 'ImportRowsSheet', 'empty');
  await app.tapButton('Close');
  await app.tapRow(/^Fee:/);
  await captureScreen(app, 'ColumnSheet', 'single-choice');
  await app.tapButton('Close');
  await captureImportEnd(app, 'services-preview');
  await app.tapButton('Import 3 services');
  await captureScreen(app, 'ImportScreen', 'done');

  await app.tapRow('Import from a spreadsheet');
  await pickImportFile(app, 'Services', priceList);
  await expect(app.getVisibleText('Undo')).toBeHidden();
  await captureScreen(app, 'ImportScreen', 'nothing-new');
});

test('import of a file that is slow to open', async ({ app }) => {
  await openDataItem(app, 'Import from a spreadsheet', {});
  await app.page.evaluate(() => {
    Blob.prototype.arrayBuffer = () => new Promise(() => {});
  });
  await pickImportFile(app, 'Desk files', { name: 'patients.csv', content: buildPatientCsv(3) });
  await captureScreen(app, 'ImportScreen', 'reading');
});

test('import onto a full disk', async ({ app }) => {
  await openDataItem(app, 'Import from a spreadsheet', {});
  await pickImportFile(app, 'Desk files', { name: 'patients.csv', content: buildPatientCsv(3) });
  await app.failWrites();
  await app.tapButton('Import 3 desk files');
  await captureScreen(app, 'ImportScreen', 'save-failed');
});

test('export with records', async ({ app }) => {
  await openDataItem(app, 'Export to a spreadsheet', adaptToVariant(PRACTICE));
  await captureScreen(app, 'ExportScreen', 'default');
  await app.tapButton('Save to a folder');
  await captureScreen(app, 'ExportScreen', 'done');

  await expect(app.getVisibleText(/^Saved/)).toBeHidden();
  await app.page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error('The file cannot be written');
    };
  });
  await app.tapButton('Save to a folder');
  await captureScreen(app, 'ExportScreen', 'save-failed');
});

test('export without records', async ({ app }) => {
  await openDataItem(app, 'Export to a spreadsheet', {});
  await captureScreen(app, 'ExportScreen', 'empty');
});

test('export of many records', async ({ app }) => {
  const deskFiles = range(0, 4418).map(() => buildDeskFile());
  await openDataItem(app, 'Export to a spreadsheet', { deskFiles });
  await expect(app.getVisibleText('4,418 rows')).toBeVisible();
  await delayBatches(app);
  await app.tapButton('Share');
  await expect(app.page.getByRole('progressbar', { name: /^Exporting/ })).toBeInViewport();
  await captureScreen(app, 'ExportScreen', 'long-work');
});
