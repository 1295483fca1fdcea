import { screen } from '@testing-library/react-native';

import { buildDeskFile } from '../support/builders';
import { buildPatientCsv } from '../support/csvFixtures';
import { openImport, openImportFile } from '../support/importScreens';
import { pressButton } from '../support/interactions';

test('keeps the preview after a failed save, and stores each row once on a retry', async () => {
  const { driver, readStoredRows } = await openImportFile('Desk files', buildPatientCsv(2));
  driver.isDiskFull = true;
  await pressButton('Import 2 desk files');
  expect(screen.getByRole('alert')).toHaveTextContent("Couldn't save — try again");

  driver.isDiskFull = false;
  await pressButton('Import 2 desk files');

  expect(await readStoredRows('deskFiles')).toHaveLength(2);
});

test('removes only the imported desk files on Undo', async () => {
  const deskFiles = [buildDeskFile({ fileCode: '00042', name: 'Idris Bello' })];
  const { readStoredRows } = await openImportFile('Desk files', buildPatientCsv(3), { deskFiles });
  await pressButton('Import 2 desk files');

  await pressButton('Undo');

  expect(await readStoredRows('deskFiles')).toEqual(deskFiles);
});

test('shows progress during Undo', async () => {
  const { driver } = await openImportFile('Desk files', buildPatientCsv(2));
  await pressButton('Import 2 desk files');
  driver.beforeStatement = () => new Promise(() => {});

  await pressButton('Undo');

  expect(screen.getByRole('progressbar', { name: 'Undoing the import' })).toBeOnTheScreen();
});

test('offers a retry after a failed Undo', async () => {
  const { driver, readStoredRows } = await openImportFile('Desk files', buildPatientCsv(2));
  await pressButton('Import 2 desk files');
  driver.isDiskFull = true;
  await pressButton('Undo');
  driver.isDiskFull = false;

  await pressButton('Try again');

  expect(await readStoredRows('deskFiles')).toEqual([]);
});

test('shows that the file is opening until the picker returns its bytes', async () => {
  const { adapters } = await openImport();
  adapters.files.pickFile.mockReturnValue(new Promise(() => {}));

  await pressButton('Desk files');

  expect(screen.getByRole('heading', { name: 'Opening the file' })).toBeOnTheScreen();
});

test('says how to save a file that is not UTF-8', async () => {
  await openImportFile('Desk files', new Uint8Array([0xff, 0xfe, 0x4e, 0]));

  expect(screen.getByText(/isn't saved as CSV UTF-8/)).toBeOnTheScreen();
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

  expect(screen.getByText(/couldn't be opened/)).toBeOnTheScreen();
});

test('shows no error when the picker is cancelled', async () => {
  await openImport();

  await pressButton('Desk files');

  expect(screen.getByRole('heading', { name: 'Bring in your records' })).toBeOnTheScreen();
});
