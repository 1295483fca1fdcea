import { screen } from '@testing-library/react-native';
import { sortBy } from 'remeda';

import { buildDeskFile, buildService, type SeedData } from '../support/builders';
import {
  AMBIGUOUS_DATES_CSV,
  buildPatientCsv,
  HEADERLESS_FEES_TSV,
  PRICE_LIST_CSV,
} from '../support/csvFixtures';
import { openMoreItem, pressButton, pressControl, selectOption } from '../support/interactions';
import { renderApp } from '../support/renderApp';

async function openImport(seedData?: SeedData) {
  const app = await renderApp(seedData);
  await openMoreItem('Data');
  await pressButton('Import from a spreadsheet');
  return app;
}

async function openFile(kind: string, content: string | Uint8Array, seedData?: SeedData) {
  const app = await openImport(seedData);
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  app.adapters.files.pickFile.mockResolvedValue({ kind: 'picked', name: 'list.csv', bytes });
  await pressButton(kind);

  async function readStoredRows(tableName: 'deskFiles' | 'services') {
    const records = await app.readStoredRecords();
    return sortBy([...records[tableName].values()], ({ name }) => name ?? '');
  }
  return { ...app, readStoredRows };
}

test('stores the desk files of a file with known headers', async () => {
  const { readStoredRows } = await openFile('Desk files', buildPatientCsv(2));

  await pressButton('Import 2 desk files');

  expect(screen.getByText('Imported 2 desk files')).toBeOnTheScreen();
  expect(await readStoredRows('deskFiles')).toMatchObject([
    { fileCode: '00042', name: 'Idris Bello', phone: '(202) 555-0119', isSample: false },
    { fileCode: '00043', name: 'Lucía Ortega', phone: '(202) 555-0126', isSample: false },
  ]);
});

test('counts the new rows, the stored rows and the rows with issues', async () => {
  const deskFiles = [buildDeskFile({ fileCode: '00042', name: 'Idris Bello' })];

  await openFile('Desk files', buildPatientCsv(4, ['00042,Ana', '00043,Ben']), { deskFiles });

  expect(screen.getByLabelText('New: 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Already here: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('To check: 2')).toBeOnTheScreen();
});

test('lists an issue beyond the preview by row number and reason', async () => {
  await openFile('Desk files', 'Name,Phone\nAna,a\nBen,b\nCleo,c\nDev,ask at desk');

  await pressButton('See all');

  expect(screen.getByText('Row 5 · Dev')).toBeOnTheScreen();
  expect(screen.getByText(/Phone “ask at desk” will be left out/)).toBeOnTheScreen();
});

test('offers nothing to import when the same file is chosen again', async () => {
  await openFile('Desk files', 'Name,Phone\nAna Silva,ask at desk');
  await pressButton('Import 1 desk file');

  await pressButton('Import from a spreadsheet');
  await pressButton('Desk files');

  expect(screen.getByRole('button', { name: 'Nothing new to import' })).toBeDisabled();
});

test('prefers the phone columns in the order in which they are selected', async () => {
  const { readStoredRows } = await openFile('Desk files', buildPatientCsv(2));

  await pressButton('Phone: Mobile, then Home Phone');
  await pressControl('checkbox', 'Mobile');
  await pressControl('checkbox', 'Mobile');
  await pressButton('Done');
  await pressButton('Import 2 desk files');

  expect(await readStoredRows('deskFiles')).toMatchObject([
    { phone: '(202) 555-0119' },
    { phone: '(202) 555-0199' },
  ]);
});

test('imports the first row as data once it is no longer marked as the header', async () => {
  const { readStoredRows } = await openFile('Desk files', 'Silva,Ana\nIto,Ben');

  await pressControl('switch', 'Row 1 has the column names');
  await pressButton('Name: Not imported');
  await pressControl('checkbox', 'Column B');
  await pressControl('checkbox', 'Column A');
  await pressButton('Done');
  await pressButton('Import 2 desk files');

  expect(await readStoredRows('deskFiles')).toMatchObject([
    { name: 'Ana Silva' },
    { name: 'Ben Ito' },
  ]);
});

test('blocks the import until the order of ambiguous dates is chosen', async () => {
  await openFile('Desk files', AMBIGUOUS_DATES_CSV);

  expect(screen.getByRole('alert')).toHaveTextContent(/how to read the follow-up dates/);
  expect(screen.getByRole('button', { name: 'Import 2 desk files' })).toBeDisabled();
});

test('reads every date in the chosen order', async () => {
  const { readStoredRows } = await openFile('Desk files', AMBIGUOUS_DATES_CSV);

  await selectOption('Jan 2, 2027');
  await pressButton('Import 2 desk files');

  expect(await readStoredRows('deskFiles')).toMatchObject([
    { nextFollowUp: '2027-01-02' },
    { nextFollowUp: '2027-03-04' },
  ]);
});

test('takes the fees from the price column that the user switches to', async () => {
  const { readStoredRows } = await openFile('Services', PRICE_LIST_CSV);

  await pressButton('Fee: Price (USD)');
  await selectOption('Price (GBP)');
  await pressButton('Import 3 services');

  expect(await readStoredRows('services')).toMatchObject([
    { name: 'Crown, zirconia', feeMin: '1190.00', feeMax: '1190.00' },
    { name: 'Scale and polish', feeMin: '65.00', feeMax: '65.00' },
    { name: 'Simple extraction', feeMin: '90.00', feeMax: '140.00' },
  ]);
});

test('gives a service without a duration the chosen default', async () => {
  const text = 'Service,Fee,Duration\nCleaning,95,20\nExam,42,';
  const { readStoredRows } = await openFile('Services', text);

  await selectOption('45');
  await pressButton('Import 2 services');

  expect(await readStoredRows('services')).toMatchObject([
    { durationMin: 20 },
    { durationMin: 45 },
  ]);
});

test('lists a catalog service whose fee differs from the file', async () => {
  await openFile('Services', 'Service,Fee\nCleaning,10', { services: [buildService()] });

  expect(screen.getByText(/Already in the catalog with a different fee/)).toBeOnTheScreen();
});

test('imports a file without a header after the user maps its columns', async () => {
  const { readStoredRows } = await openFile('Services', HEADERLESS_FEES_TSV);

  await pressButton('Name: Not chosen');
  await pressControl('checkbox', 'Column D');
  await pressButton('Done');
  await pressButton('Fee: Not chosen');
  await selectOption('Column B');
  await pressButton('Import 2 services');

  expect(await readStoredRows('services')).toMatchObject([
    { name: 'Cleaning, adult', feeMin: '95.00' },
    { name: 'Periodic exam', feeMin: '45.00' },
  ]);
});

test('keeps the preview after a failed save, and stores each row once on a retry', async () => {
  const { driver, readStoredRows } = await openFile('Desk files', buildPatientCsv(2));
  driver.isDiskFull = true;
  await pressButton('Import 2 desk files');
  expect(screen.getByRole('alert')).toHaveTextContent("Couldn't save — try again");

  driver.isDiskFull = false;
  await pressButton('Import 2 desk files');

  expect(await readStoredRows('deskFiles')).toHaveLength(2);
});

test('removes only the imported desk files on Undo', async () => {
  const deskFiles = [buildDeskFile({ fileCode: '00042', name: 'Idris Bello' })];
  const { readStoredRows } = await openFile('Desk files', buildPatientCsv(3), { deskFiles });
  await pressButton('Import 2 desk files');

  await pressButton('Undo');

  expect(await readStoredRows('deskFiles')).toEqual(deskFiles);
});

test('says how to save a file that is not UTF-8', async () => {
  await openFile('Desk files', new Uint8Array([0xff, 0xfe, 0x4e, 0]));

  expect(screen.getByText(/isn’t saved as CSV UTF-8/)).toBeOnTheScreen();
});

test('refuses a file of more than 20 MB without reading it', async () => {
  const { adapters } = await openImport();
  adapters.files.pickFile.mockResolvedValue({ kind: 'tooLarge', name: 'list.csv' });

  await pressButton('Desk files');

  expect(adapters.files.pickFile).toHaveBeenCalledWith(20 * 1024 * 1024);
  expect(screen.getByText(/larger than 20 MB/)).toBeOnTheScreen();
});

test('reports a file that the picker cannot open', async () => {
  const { adapters } = await openImport();
  adapters.files.pickFile.mockRejectedValue(new Error('The provider is offline'));

  await pressButton('Desk files');

  expect(screen.getByText(/couldn’t be opened/)).toBeOnTheScreen();
});

test('shows no error when the picker is cancelled', async () => {
  await openImport();

  await pressButton('Desk files');

  expect(screen.getByRole('heading', { name: 'Bring in your records' })).toBeOnTheScreen();
});
