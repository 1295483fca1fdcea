import { readFile } from 'node:fs/promises';

import { VERSION_1_KEY } from '../../test/fixtures/version1';
import type { AppPage } from '../support/AppPage';
import { backUpWithNewKey, pickBackupFile, readDisplayedKey } from '../support/backupActions';
import { writeDatabaseFile } from '../support/previewDatabase';

import { adaptToVariant, captureScreen, test } from './capture';
import { PRACTICE } from './practice';

const WRONG_KEY = 'K7QM 2XD9F 4RTB 8WNC 5HJ3A PE64';
const settings = { ...PRACTICE.settings, lastBackupAt: '2027-01-08T17:30:00' };

async function openFixtureBackup(app: AppPage) {
  await pickBackupFile(app, await readFile('test/fixtures/version1.ddbackup'));
  await app.typeText('Recovery key', VERSION_1_KEY);
  await app.tapButton('Open backup');
}

test('the recovery key and a backup', async ({ app, page }) => {
  await app.openApp(adaptToVariant({ ...PRACTICE, settings }));
  await app.openMoreItem('Data');
  await captureScreen(app, 'DataScreen', 'default');

  await app.tapButton('Back up now');
  await captureScreen(app, 'RecoveryKeySheet', 'default');
  const recoveryKey = await readDisplayedKey(app);
  await app.tapButton('I wrote it down');
  await captureScreen(app, 'KeyEntrySheet', 'default');
  await app.typeText('Recovery key', recoveryKey);
  await app.tapButton('Confirm key');
  await page.getByText('Backup saved').waitFor();
  await captureScreen(app, 'DataScreen', 'done');
  await page.getByText('Backup saved').waitFor({ state: 'hidden' });

  await page.evaluate(() => {
    crypto.subtle.encrypt = () => Promise.reject(new Error('Encryption failed'));
  });
  await app.tapButton('Back up now');
  await captureScreen(app, 'FailureSheet', 'save-failed');

  // Suspends the backup after its first few frames.
  await page.evaluate(() => {
    let callCount = 0;
    crypto.subtle.encrypt = async () =>
      ++callCount <= 6 ? new ArrayBuffer(16) : new Promise(() => {});
  });
  await app.tapButton('Try again');
  await captureScreen(app, 'ProgressSheet', 'long-work');
});

test('erasing and restoring', async ({ app, page }) => {
  await app.openApp(adaptToVariant(PRACTICE));
  await app.openMoreItem('Data');
  const { recoveryKey, bytes } = await backUpWithNewKey(app);
  await page.getByText('Backup saved').waitFor({ state: 'hidden' });

  await app.tapButton('Erase all');
  await captureScreen(app, 'EraseAllSheet', 'destructive');
  await app.tapButton('Erase all');
  await captureScreen(app, 'EraseAllSheet', 'field-error');
  await app.typeText('Type ERASE to confirm', 'ERASE');
  await app.tapButton('Erase all');
  await page.getByText('Everything was erased').waitFor();
  await page.getByText('Everything was erased').waitFor({ state: 'hidden' });
  await captureScreen(app, 'DataScreen', 'empty');

  await pickBackupFile(app, bytes.subarray(0, 5000));
  await captureScreen(app, 'FailureSheet', 'damaged-file');
  await app.tapButton('Close');
  await pickBackupFile(app, bytes);
  await app.typeText('Recovery key', WRONG_KEY);
  await app.tapButton('Open backup');
  await captureScreen(app, 'KeyEntrySheet', 'field-error');
  await app.typeText('Recovery key', recoveryKey);
  await app.tapButton('Open backup');
  await captureScreen(app, 'ConfirmRestoreSheet', 'destructive');
});

test('data on the first launch', async ({ app }) => {
  await app.launchApp();
  await app.openMoreItem('Data');
  await captureScreen(app, 'DataScreen', 'first-launch');
  await app.tapButton('Remove sample data');
  await captureScreen(app, 'RemoveSamplesSheet', 'destructive');
  await app.failWrites();
  await app.tapButton('Remove sample data');
  await captureScreen(app, 'RemoveSamplesSheet', 'save-failed');
  await app.tapButton('Keep the samples');

  await app.tapButton('Erase all');
  await app.typeText('Type ERASE to confirm', 'ERASE');
  await app.tapButton('Erase all');
  await captureScreen(app, 'EraseAllSheet', 'save-failed');
});

test('data while the records load', async ({ app }) => {
  await app.launchAppWithoutHistory(PRACTICE);
  await app.openMoreItem('Data');
  await captureScreen(app, 'DataScreen', 'loading');
});

test('erasing or restoring over changes that no backup contains', async ({ app }) => {
  const firstChangeSinceBackupAt = '2027-01-11T08:00:00';
  await app.openApp({ ...PRACTICE, settings: { ...settings, firstChangeSinceBackupAt } });
  await app.openMoreItem('Data');
  await app.tapButton('Erase all');
  await captureScreen(app, 'EraseAllSheet', 'newer-changes');
  await app.tapButton('Close');
  await openFixtureBackup(app);
  await captureScreen(app, 'ConfirmRestoreSheet', 'newer-changes');
});

test('data with an invalid row', async ({ app, page }) => {
  await app.openBlankPage();
  await writeDatabaseFile(page, new Uint8Array(await readFile('test/fixtures/version1.sqlite')));
  await app.launchApp();
  await app.openMoreItem('Data');
  await captureScreen(app, 'DataScreen', 'invalid-rows');
});

test('a corrupt database', async ({ app, page }) => {
  await app.openBlankPage();
  await writeDatabaseFile(page, new Uint8Array(4096).fill(7));
  await app.launchApp();
  await captureScreen(app, 'LoadErrorScreen', 'default');

  await openFixtureBackup(app);
  await captureScreen(app, 'LoadErrorScreen', 'destructive');
});

test('the app lock', async ({ app, page }) => {
  await app.openApp(PRACTICE);
  await app.openMoreItem('Data');
  await app.tapRow('App lock');
  await captureScreen(app, 'AppLockScreen', 'default');
  await app.tapControl('switch', 'App lock');
  await captureScreen(app, 'AppLockScreen', 'done');

  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await captureScreen(app, 'PrivacyCover', 'default');

  await page.addInitScript(() => {
    window.confirm = () => false;
  });
  await app.launchApp();
  await captureScreen(app, 'LockedScreen', 'default');
});
