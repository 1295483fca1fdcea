import { screen } from '@testing-library/react-native';

import type { OutputFile } from '../../src/device/Files';
import type { Locale } from '../../src/domain/format/locale';
import { buildDeskFile, buildPayment } from '../support/builders';
import { openMoreItem, pressButton, selectOption } from '../support/interactions';
import { renderApp } from '../support/renderApp';

async function openExport(locale?: Partial<Locale>) {
  const deskFiles = [buildDeskFile({ fileCode: '00042', name: 'Zoë Ito', notes: '=1+1' })];
  const app = await renderApp({ deskFiles, payments: [buildPayment()] }, { locale });
  await openMoreItem('Data');
  await pressButton('Export to a spreadsheet');
  return app;
}

function readText({ bytes }: OutputFile) {
  return Buffer.from(bytes).toString();
}

test('says that the file is not encrypted', async () => {
  await openExport();

  expect(screen.getByText(/isn't encrypted/)).toBeOnTheScreen();
});

test('shares the desk files as a dated UTF-8 file', async () => {
  const { adapters } = await openExport();

  await pressButton('Share');

  const [[file]] = adapters.files.shareFile.mock.calls;
  expect(file).toMatchObject({ name: 'desk-files-2027-01-12.csv', mimeType: 'text/csv' });
  expect(readText(file)).toBe(
    "\uFEFFFile code,Name,Phone,Email,Next follow-up,Notes\r\n'00042,Zoë Ito,,,,'=1+1\r\n",
  );
});

test('saves the chosen records with the delimiter and decimal mark of the locale', async () => {
  const { writeFile } = await openExport({ regionCode: 'DE', decimalSeparator: ',' });

  await selectOption('Payments');
  await pressButton('Save to a folder');

  expect(readText(writeFile.mock.calls[0][0])).toContain('2027-01-12;100,00;USD;Cash');
  expect(screen.getByText('Saved payments to the folder')).toBeOnTheScreen();
});

test('reports nothing when the directory picker is cancelled', async () => {
  const { adapters } = await openExport();
  adapters.files.pickDirectory.mockResolvedValue(null);

  await pressButton('Save to a folder');

  expect(screen.queryByText(/^Saved|Couldn't export/)).not.toBeOnTheScreen();
});

test('shows an error when the file cannot be written', async () => {
  const { writeFile } = await openExport();
  writeFile.mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Save to a folder');

  expect(screen.getByText(/Couldn't export/)).toBeOnTheScreen();
});

test('disables Share for a table without records', async () => {
  await openExport();

  await selectOption('Appointments');

  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
});
