import { screen } from '@testing-library/react-native';

import { buildBackupFile, TEST_KEY, toStoredData } from '../support/backupFiles';
import { buildDeskFile } from '../support/builders';
import { createTestDatabase } from '../support/createTestDatabase';
import { openTab, pressButton, typeText } from '../support/interactions';
import { launchApp } from '../support/renderApp';
import type { TestDriver } from '../support/testDriver';

const ERROR_TITLE = "Couldn't open your records";

function failReads(driver: TestDriver) {
  driver.beforeStatement = (sql) => {
    if (sql.includes('FROM payments')) throw new Error('disk I/O error');
  };
}

function corruptFile(driver: TestDriver) {
  driver.bytes = driver.bytes?.slice().fill(7, 0, 200);
}

function setNewerVersion(driver: TestDriver) {
  return driver.executeOnFile('PRAGMA user_version = 99');
}

async function launchWithFault(injectFault: (driver: TestDriver) => unknown) {
  const { driver } = await createTestDatabase({
    deskFiles: [buildDeskFile({ name: 'Ben Okoro' })],
  });
  await injectFault(driver);
  const initialBytes = driver.bytes;
  return { ...(await launchApp(driver)), initialBytes };
}

describe.each([
  ['a failed read', failReads, /Check that the phone has free storage/],
  ['a corrupt file', corruptFile, /Check that the phone has free storage/],
  ['a newer version', setNewerVersion, /Update the app/],
])('after %s', (_description, injectFault, expectedAdvice) => {
  test('shows what happened and what to try', async () => {
    await launchWithFault(injectFault);

    expect(screen.getByRole('heading', { name: ERROR_TITLE })).toBeOnTheScreen();
    expect(screen.getByText(expectedAdvice)).toBeOnTheScreen();
  });

  test('writes and seeds nothing, also on Try again', async () => {
    const { driver, initialBytes } = await launchWithFault(injectFault);

    await pressButton('Try again');

    expect(driver.bytes).toBe(initialBytes);
    expect(screen.getByText(ERROR_TITLE)).toBeOnTheScreen();
  });
});

test('Try again opens the records once the fault is gone', async () => {
  const { driver } = await launchWithFault(failReads);
  driver.beforeStatement = undefined;

  await pressButton('Try again');
  await openTab('Desk Files');

  expect(screen.getByText('Ben Okoro')).toBeOnTheScreen();
});

describe('Restore a backup', () => {
  async function launchWithBackupFile() {
    const app = await launchWithFault(corruptFile);
    const bytes = await buildBackupFile(
      toStoredData({ deskFiles: [buildDeskFile({ name: 'Ana Silva' })] }),
    );
    app.adapters.files.pickFile.mockResolvedValue({ kind: 'picked', name: 'a.ddbackup', bytes });
    return app;
  }

  async function openConfirmation() {
    const app = await launchWithBackupFile();
    await pressButton('Restore a backup');
    await typeText('Recovery key', TEST_KEY);
    await pressButton('Open backup');
    return app;
  }

  test('opens the restored records and archives the damaged file', async () => {
    const { driver, initialBytes } = await openConfirmation();

    await pressButton('Replace and restore');
    await openTab('Desk Files');

    expect(screen.getByText('Ana Silva')).toBeOnTheScreen();
    expect(driver.archivedFiles[0]).toBe(initialBytes);
  });

  test('archives nothing unless the user confirms', async () => {
    const { driver, initialBytes } = await openConfirmation();

    await pressButton('Cancel');

    expect(driver.bytes).toBe(initialBytes);
  });

  test('seeds nothing on Try again after a failed restore', async () => {
    const { driver, initialBytes } = await openConfirmation();
    driver.isDiskFull = true;
    await pressButton('Replace and restore');
    driver.isDiskFull = false;
    await pressButton('Close');

    await pressButton('Try again');

    expect(driver.bytes).toBe(initialBytes);
  });

  test.each([
    ['uses the stored key after authentication', true, 'Restore this backup?'],
    ['asks for the key if authentication fails', false, 'Enter your recovery key'],
  ])('%s', async (_title, isAuthenticated, expectedHeading) => {
    const { adapters } = await launchWithBackupFile();
    await adapters.recoveryKeyStore.writeKey(TEST_KEY);
    adapters.authentication.authenticateUser.mockResolvedValue(isAuthenticated);

    await pressButton('Restore a backup');

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });
});
