import { fireEvent, screen } from '@testing-library/react-native';

import { BACKUP_TIME, openBackupFile, TEST_KEY } from '../support/backupFiles';
import { buildDeskFile, type SeedData } from '../support/builders';
import { flushUpdates, openMoreItem, pressButton, typeText } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const deskFile = buildDeskFile({ name: 'Ana Silva' });

/** By default, a phone with a stored key has made a backup before. */
async function openDataScreen(
  storedKey?: string,
  settings: SeedData['settings'] = { lastBackupAt: storedKey ? BACKUP_TIME : null },
) {
  const app = await renderApp({ deskFiles: [deskFile], settings });
  if (storedKey) await app.adapters.recoveryKeyStore.writeKey(storedKey);
  await openMoreItem('Data');
  return app;
}

function readDisplayedKey(): string {
  return screen.getByLabelText(/^Key: /).props['aria-label'].replace(/^Key:|[ ,]/g, '');
}

describe('the first backup', () => {
  async function openKeyEntry() {
    const app = await openDataScreen();
    await pressButton('Back up now');
    const displayedKey = readDisplayedKey();
    await pressButton('I wrote it down');
    return { ...app, displayedKey };
  }

  test('stores the key and writes the file once the key is confirmed', async () => {
    const { adapters, writeFile, displayedKey } = await openKeyEntry();

    await typeText('Recovery key', displayedKey.toLowerCase());
    await pressButton('Confirm key');

    expect(await adapters.recoveryKeyStore.readKey()).toBe(displayedKey);
    expect(writeFile).toHaveBeenCalledTimes(1);
  });

  test('stores no key that the user copied incorrectly', async () => {
    const { adapters } = await openKeyEntry();

    await typeText('Recovery key', TEST_KEY);
    await pressButton('Confirm key');

    expect(screen.getByRole('alert')).toHaveTextContent(/This doesn't match/);
    expect(adapters.recoveryKeyStore.writeKey).not.toHaveBeenCalled();
  });

  test('writes no file if the keychain rejects the key', async () => {
    const { adapters, writeFile, displayedKey } = await openKeyEntry();
    adapters.recoveryKeyStore.writeKey.mockRejectedValue(new Error('Keychain unavailable'));

    await typeText('Recovery key', displayedKey);
    await pressButton('Confirm key');

    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't save — try again");
    expect(writeFile).not.toHaveBeenCalled();
  });

  test('keeps the typed text while the key is shown again', async () => {
    await openKeyEntry();
    await typeText('Recovery key', 'K7QM');

    await pressButton('Show the key again');
    await pressButton('I wrote it down');

    expect(screen.getByLabelText('Recovery key')).toHaveDisplayValue('K7QM');
  });

  test('offers the same unconfirmed key after its sheet was closed', async () => {
    await openDataScreen();
    await pressButton('Back up now');
    const firstKey = readDisplayedKey();
    await pressButton('Close');

    await pressButton('Recovery key');

    expect(readDisplayedKey()).toBe(firstKey);
  });
});

describe('the first backup with a key from an earlier install', () => {
  test('shows the key before it writes a file', async () => {
    const { writeFile } = await openDataScreen(TEST_KEY, { lastBackupAt: null });

    await pressButton('Back up now');

    expect(readDisplayedKey()).toBe(TEST_KEY);
    expect(writeFile).not.toHaveBeenCalled();
  });

  test('writes the file once the user has the key', async () => {
    const { writeFile } = await openDataScreen(TEST_KEY, { lastBackupAt: null });
    await pressButton('Back up now');

    await pressButton('I wrote it down');

    expect(writeFile).toHaveBeenCalledTimes(1);
  });
});

describe('with a stored key', () => {
  test('one button writes a dated file that the key opens', async () => {
    const { writeFile } = await openDataScreen(TEST_KEY);

    await pressButton('Back up now');

    const [{ name, bytes }] = writeFile.mock.lastCall!;
    const { data } = await openBackupFile(bytes);
    expect(name).toBe('dental-desk-2027-01-12-094100.ddbackup');
    expect(data.tables.deskFiles?.map(({ json }) => JSON.parse(json))).toEqual([deskFile]);
  });

  test('updates Last backup', async () => {
    await openDataScreen(TEST_KEY);

    await pressButton('Back up now');

    expect(screen.getByLabelText('Last backup: Today, 9:41 AM')).toBeOnTheScreen();
  });

  test('shows progress, and keeps Last backup, until the file is written', async () => {
    const { writeFile, readStoredRecords } = await openDataScreen(TEST_KEY);
    writeFile.mockReturnValue(new Promise(() => {}));

    await pressButton('Back up now');

    expect(screen.getByRole('progressbar', { name: 'Saving the backup' })).toBeOnTheScreen();
    expect((await readStoredRecords()).settings.lastBackupAt).toBe(BACKUP_TIME);
  });

  test('keeps Last backup if the user cancels the directory picker', async () => {
    const { adapters } = await openDataScreen(TEST_KEY);
    adapters.files.pickDirectory.mockResolvedValue(null);

    await pressButton('Back up now');

    expect(screen.getByLabelText('Last backup: 4 days ago')).toBeOnTheScreen();
  });

  test('offers a retry if the file is not written', async () => {
    const { writeFile } = await openDataScreen(TEST_KEY);
    writeFile.mockRejectedValueOnce(new Error('ENOSPC'));
    await pressButton('Back up now');

    await pressButton('Try again');

    expect(screen.getByText('Backup saved')).toBeOnTheScreen();
  });

  test('writes one file on a double tap', async () => {
    const { writeFile } = await openDataScreen(TEST_KEY);
    const button = screen.getByRole('button', { name: 'Back up now' });

    fireEvent.press(button);
    fireEvent.press(button);
    await flushUpdates();

    expect(writeFile).toHaveBeenCalledTimes(1);
  });

  test('shows the key under Recovery key', async () => {
    await openDataScreen(TEST_KEY);

    await pressButton('Recovery key');

    expect(readDisplayedKey()).toBe(TEST_KEY);
  });

  test('does not show the key if authentication fails', async () => {
    const { adapters } = await openDataScreen(TEST_KEY);
    adapters.authentication.authenticateUser.mockResolvedValue(false);

    await pressButton('Recovery key');

    expect(screen.getByText(/didn't confirm it's you/)).toBeOnTheScreen();
    expect(screen.queryByText('Your recovery key')).not.toBeOnTheScreen();
  });

  test('shows the key without a second prompt if the app lock is on', async () => {
    const { adapters } = await openDataScreen(TEST_KEY, { isAppLockEnabled: true });
    adapters.authentication.authenticateUser.mockResolvedValue(false);

    await pressButton('Recovery key');

    expect(readDisplayedKey()).toBe(TEST_KEY);
  });

  test('writes the file if the app locks while the directory picker is open', async () => {
    const settings = { isAppLockEnabled: true, lastBackupAt: BACKUP_TIME };
    const { adapters, setAppState, writeFile } = await openDataScreen(TEST_KEY, settings);
    let closePicker = () => {};
    adapters.authentication.authenticateUser.mockResolvedValue(false);
    adapters.files.pickDirectory.mockReturnValue(
      new Promise((resolve) => (closePicker = () => resolve({ writeFile }))),
    );
    await pressButton('Back up now');

    await setAppState('background');
    jest.setSystemTime(Date.now() + 600_000);
    await setAppState('active');
    await flushUpdates(closePicker);

    expect(screen.getByText('Dental Desk is locked')).toBeOnTheScreen();
    expect(writeFile).toHaveBeenCalledTimes(1);
  });

  test('offers no new key if the keychain cannot be read', async () => {
    const { adapters } = await openDataScreen(TEST_KEY);
    adapters.recoveryKeyStore.readKey.mockRejectedValue(new Error('Keychain unavailable'));

    await pressButton('Back up now');

    expect(screen.getByText("Couldn't read the recovery key — try again")).toBeOnTheScreen();
    expect(screen.queryByText('Your recovery key')).not.toBeOnTheScreen();
  });
});

test('Data reports the number of unreadable rows', async () => {
  const { driver, restartApp } = await renderApp();
  await driver.executeOnFile("INSERT INTO payments VALUES ('a', '{'), ('b', '{}')");
  await restartApp();

  await openMoreItem('Data');

  expect(screen.getByRole('alert')).toHaveTextContent(/^2 records couldn't be read/);
});
