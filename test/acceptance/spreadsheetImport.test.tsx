import { screen } from '@testing-library/react-native';

import { buildDeskFile, buildService } from '../support/builders';
import {
  AMBIGUOUS_DATES_CSV,
  buildPatientCsv,
  HEADERLESS_FEES_TSV,
  PRICE_LIST_CSV,
} from '../support/csvFixtures';
import { openImportFile } from '../support/importScreens';
import { pressButton, pressControl, selectOption } from '../support/interactions';

test('stores the desk files of a file with known headers', async () => {
  const { readStoredRows } = await openImportFile('Desk files', buildPatientCsv(2));

  await pressButton('Import 2 desk files');

  expect(screen.getByText('Imported 2 desk files')).toBeOnTheScreen();
  expect(await readStoredRows('deskFiles')).toMatchObject([
    { fileCode: '00042', name: 'Idris Bello', phone: '(202) 555-0119', isSample: false },
    { fileCode: '00043', name: 'Lucía Ortega', phone: '(202) 555-0126', isSample: false },
  ]);
});

test('counts the new rows, the stored rows and the rows with issues', async () => {
  const deskFiles = [buildDeskFile({ fileCode: '00042', name: 'Idris Bello' })];

  await openImportFile('Desk files', buildPatientCsv(4, ['00042,Ana', '00043,Ben']), { deskFiles });

  expect(screen.getByLabelText('New: 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Already here: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('To check: 2')).toBeOnTheScreen();
});

test('lists an issue beyond the preview by row number and reason', async () => {
  await openImportFile('Desk files', 'Name,Phone\nAna,a\nBen,b\nCleo,c\nDev,ask at desk');

  await pressButton('See all');

  expect(screen.getByText('Row 5 · Dev')).toBeOnTheScreen();
  expect(screen.getByText(/Phone “ask at desk” will be left out/)).toBeOnTheScreen();
});

test('offers nothing to import when the same file is chosen again', async () => {
  await openImportFile('Desk files', 'Name,Phone\nAna Silva,ask at desk');
  await pressButton('Import 1 desk file');

  await pressButton('Import from a spreadsheet');
  await pressButton('Desk files');

  expect(screen.getByRole('button', { name: 'Nothing new to import' })).toBeDisabled();
});

test('prefers the phone columns in the order in which they are selected', async () => {
  const { readStoredRows } = await openImportFile('Desk files', buildPatientCsv(2));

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
  const { readStoredRows } = await openImportFile('Desk files', 'Silva,Ana\nIto,Ben');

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
  await openImportFile('Desk files', AMBIGUOUS_DATES_CSV);

  expect(screen.getByRole('alert')).toHaveTextContent(/how to read the follow-up dates/);
  expect(screen.getByRole('button', { name: 'Import 2 desk files' })).toBeDisabled();
});

test('reads every date in the chosen order', async () => {
  const { readStoredRows } = await openImportFile('Desk files', AMBIGUOUS_DATES_CSV);

  await selectOption('Jan 2, 2027');
  await pressButton('Import 2 desk files');

  expect(await readStoredRows('deskFiles')).toMatchObject([
    { nextFollowUp: '2027-01-02' },
    { nextFollowUp: '2027-03-04' },
  ]);
});

test('takes the fees from the price column that the user switches to', async () => {
  const { readStoredRows } = await openImportFile('Services', PRICE_LIST_CSV);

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
  const { readStoredRows } = await openImportFile('Services', text);

  await selectOption('45');
  await pressButton('Import 2 services');

  expect(await readStoredRows('services')).toMatchObject([
    { durationMin: 20 },
    { durationMin: 45 },
  ]);
});

test('lists a catalog service whose fee differs from the file', async () => {
  await openImportFile('Services', 'Service,Fee\nCleaning,10', { services: [buildService()] });

  expect(screen.getByText(/Already in the catalog with a different fee/)).toBeOnTheScreen();
});

test('imports a file without a header after the user maps its columns', async () => {
  const { readStoredRows } = await openImportFile('Services', HEADERLESS_FEES_TSV);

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
