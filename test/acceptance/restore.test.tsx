import { screen } from '@testing-library/react-native';

import {
  buildBackupFile,
  invertByte,
  TEST_KEY,
  toRecordLists,
  toStoredData,
} from '../support/backupFiles';
import { buildAppointment, buildDeskFile } from '../support/builders';
import { openMoreItem, openTab, pressButton, typeText } from '../support/interactions';
import { launchApp, renderApp } from '../support/renderApp';

type App = Awaited<ReturnType<typeof renderApp>>;

const OTHER_KEY = '0'.repeat(26);
const BACKUP_DATA = toStoredData({
  deskFiles: [buildDeskFile({ name: 'Ana Silva' })],
  appointments: [buildAppointment(), buildAppointment()],
});

async function openDataScreen(storedKey: string | null = TEST_KEY) {
  const app = await renderApp({ deskFiles: [buildDeskFile({ name: 'Ben Okoro' })] });
  if (storedKey) await app.adapters.recoveryKeyStore.writeKey(storedKey);
  await openMoreItem('Data');
  return { ...app, initialBytes: app.driver.bytes };
}

async function pickBackup({ adapters }: App, changeBytes = (bytes: Uint8Array) => bytes) {
  const bytes = changeBytes(await buildBackupFile(BACKUP_DATA));
  adapters.files.pickFile.mockResolvedValue({ kind: 'picked', name: 'a.ddbackup', bytes });
  await pressButton('Restore a backup');
}

async function enterKey(text: string) {
  await typeText('Recovery key', text);
  await pressButton('Open backup');
}

test('a backup, an erase and a restore with the typed key give identical records', async () => {
  const app = await launchApp();
  const expectedRecords = toRecordLists(await app.readStoredRecords());
  await app.adapters.recoveryKeyStore.writeKey(TEST_KEY);
  await openMoreItem('Data');
  await pressButton('Back up now');
  await pressButton('I wrote it down');
  await pressButton('Erase all');
  await typeText('Type ERASE to confirm', 'ERASE');
  await pressButton('Erase all');

  await pickBackup(app, () => app.writeFile.mock.lastCall![0].bytes);
  await enterKey('k7qm 2xd9f 4rtb 8wnc 5hj3a pe60');
  await pressButton('Replace and restore');

  expect(expectedRecords.deskFiles).toHaveLength(6);
  expect(toRecordLists(await app.readStoredRecords())).toEqual(expectedRecords);
});

test("shows the backup's date and counts before replacing anything", async () => {
  const app = await openDataScreen();

  await pickBackup(app);

  expect(screen.getByText('Made Jan 8, 2027, 5:30 PM')).toBeOnTheScreen();
  expect(screen.getByLabelText('Desk files: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Appointments: 2')).toBeOnTheScreen();
});

test('changes nothing if the user cancels the confirmation', async () => {
  const app = await openDataScreen();
  await pickBackup(app);

  await pressButton('Cancel');

  expect(app.driver.bytes).toBe(app.initialBytes);
});

test('shows the restored records without a restart', async () => {
  await pickBackup(await openDataScreen());

  await pressButton('Replace and restore');
  await openTab('Desk Files');

  expect(screen.getByText('Ana Silva')).toBeOnTheScreen();
  expect(screen.queryByText('Ben Okoro')).not.toBeOnTheScreen();
});

test.each<[string, string, (bytes: Uint8Array) => Uint8Array]>([
  ['truncated', 'This backup is damaged or incomplete', (bytes) => bytes.slice(0, -1)],
  [
    'modified',
    'This backup is damaged or incomplete',
    (bytes) => invertByte(bytes, bytes.length - 40),
  ],
  ['foreign', "This file isn't a backup", () => new TextEncoder().encode('name,phone')],
  ['newer', 'This backup needs a newer app', (bytes) => invertByte(bytes, 15)],
])('refuses a %s file with "%s" and changes nothing', async (_kind, expectedTitle, changeBytes) => {
  const app = await openDataScreen();

  await pickBackup(app, changeBytes);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  expect(app.driver.bytes).toBe(app.initialBytes);
});

test.each([
  ['This file is too large', async () => ({ kind: 'tooLarge', name: 'video.mp4' }) as const],
  ["Couldn't read this file", () => Promise.reject(new Error('EACCES'))],
])('shows "%s" if the picker returns no bytes', async (expectedTitle, pickFile) => {
  const { adapters } = await openDataScreen();
  adapters.files.pickFile.mockImplementation(pickFile);

  await pressButton('Restore a backup');

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test('reports a full disk and keeps the current records', async () => {
  const app = await openDataScreen();
  await pickBackup(app);
  app.driver.isDiskFull = true;

  await pressButton('Replace and restore');

  expect(screen.getByText("Couldn't restore the backup")).toBeOnTheScreen();
  expect(app.driver.bytes).toBe(app.initialBytes);
});

test('shows a field error for a wrong key', async () => {
  await pickBackup(await openDataScreen(null));

  await enterKey(OTHER_KEY);

  expect(screen.getByRole('alert')).toHaveTextContent(/^This key doesn't open this backup/);
});

test('asks for the key if the keychain cannot be read', async () => {
  const app = await openDataScreen();
  app.adapters.recoveryKeyStore.readKey.mockRejectedValue(new Error('Keychain unavailable'));

  await pickBackup(app);

  expect(screen.getByText('Enter your recovery key')).toBeOnTheScreen();
});

test('asks for the key if authentication fails', async () => {
  const app = await openDataScreen();
  app.adapters.authentication.authenticateUser.mockResolvedValue(false);

  await pickBackup(app);

  expect(screen.getByText('Enter your recovery key')).toBeOnTheScreen();
});

test.each([
  [null, 'Backup restored'],
  [OTHER_KEY, 'Backup restored. New backups use the key you typed.'],
])('replaces the stored key %s with the typed key', async (storedKey, expectedMessage) => {
  const app = await openDataScreen(storedKey);
  await pickBackup(app);
  await enterKey(TEST_KEY);

  await pressButton('Replace and restore');

  expect(await app.adapters.recoveryKeyStore.readKey()).toBe(TEST_KEY);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test.each([
  [null, 0],
  ['2027-01-11T08:00:00', 1],
])('with firstChangeSinceBackupAt %s, shows %i warnings', async (changeTime, expectedCount) => {
  const app = await renderApp({ settings: { firstChangeSinceBackupAt: changeTime } });
  await openMoreItem('Data');
  await pickBackup(app);

  await enterKey(TEST_KEY);

  expect(screen.queryAllByText(/aren't in any backup/)).toHaveLength(expectedCount);
});
