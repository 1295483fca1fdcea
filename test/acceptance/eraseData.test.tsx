import { screen } from '@testing-library/react-native';
import { times, values } from 'remeda';

import { DEFAULT_SETTINGS } from '../../src/domain/schemas/settings';
import { TEST_KEY, toRecordLists } from '../support/backupFiles';
import { buildAppointment, buildDeskFile, buildPayment } from '../support/builders';
import { openMoreItem, openTab, pressButton, typeText } from '../support/interactions';
import { launchApp, renderApp } from '../support/renderApp';

describe('Remove sample data', () => {
  const payment = buildPayment({ deskFileId: 'sample' });
  const LINKED_DATA = {
    deskFiles: [buildDeskFile({ id: 'sample', isSample: true })],
    appointments: [buildAppointment({ deskFileId: 'sample', isSample: true })],
    payments: [payment],
  };

  async function removeSamples() {
    await openMoreItem('Data');
    await pressButton('Remove sample data');
    await pressButton('Remove sample data');
  }

  test("removes every sample of the first launch and keeps the user's record", async () => {
    const { readStoredRecords } = await launchApp();
    await openTab('Desk Files');
    await pressButton('New desk file');
    await typeText('File code', 'A-100');
    await pressButton('Save');

    await removeSamples();

    expect(values(toRecordLists(await readStoredRecords())).flat()).toMatchObject([
      { fileCode: 'A-100' },
    ]);
  });

  test('does not bring the samples back after a restart', async () => {
    const { restartApp } = await launchApp();
    await removeSamples();

    await restartApp();
    await openTab('Desk Files');

    expect(screen.getByText('No desk files yet')).toBeOnTheScreen();
  });

  test('counts the samples and the records to unlink', async () => {
    await renderApp(LINKED_DATA);
    await openMoreItem('Data');

    await pressButton('Remove sample data');

    expect(screen.getByText('Remove 2 sample records?')).toBeOnTheScreen();
    expect(screen.getByText(/1 record of yours will be unlinked/)).toBeOnTheScreen();
  });

  test("unlinks the user's records from the samples", async () => {
    const { readStoredRecords } = await renderApp(LINKED_DATA);

    await removeSamples();

    expect((await readStoredRecords()).payments.get(payment.id)).toEqual({
      ...payment,
      deskFileId: null,
    });
  });

  test('is no longer offered afterwards', async () => {
    await renderApp(LINKED_DATA);

    await removeSamples();

    expect(screen.queryByRole('button', { name: 'Remove sample data' })).not.toBeOnTheScreen();
  });
});

describe('Erase all', () => {
  async function eraseAll(confirmation = 'ERASE') {
    await openMoreItem('Data');
    await pressButton('Erase all');
    await typeText('Type ERASE to confirm', confirmation);
    await pressButton('Erase all');
  }

  test.each(['', 'ERAS', 'yes'])('erases nothing with the confirmation "%s"', async (text) => {
    const { readStoredRecords } = await renderApp({ deskFiles: [buildDeskFile()] });

    await eraseAll(text);

    expect(screen.getByText('Type the word ERASE to continue')).toBeOnTheScreen();
    expect((await readStoredRecords()).deskFiles.size).toBe(1);
  });

  test('leaves no record, and seeds no samples after a restart', async () => {
    const { readStoredRecords, restartApp } = await launchApp();

    await eraseAll(' erase ');
    await restartApp();

    expect(values(toRecordLists(await readStoredRecords())).flat()).toEqual([]);
  });

  test("resets the settings, with the device's currency", async () => {
    const settings = { practiceName: 'Harbor', currencyCode: 'JPY', isAppLockEnabled: true };
    const app = await renderApp({ settings }, { locale: { currencyCode: 'EUR' } });

    await eraseAll();

    expect((await app.readStoredRecords()).settings).toEqual({
      ...DEFAULT_SETTINGS,
      currencyCode: 'EUR',
      sampleSeeded: true,
    });
  });

  test('leaves no erased text in the database file, from valid or invalid rows', async () => {
    const { driver, restartApp } = await renderApp({
      deskFiles: times(50, (index) =>
        buildDeskFile({ id: `Secret${index}`, notes: 'Secret'.repeat(300) }),
      ),
      settings: { practiceName: 'Secret' },
    });
    await driver.executeOnFile("INSERT INTO payments VALUES ('invalid', 'Secret')");
    await restartApp();

    await eraseAll();

    expect(Buffer.from(driver.bytes!).includes('Secret')).toBe(false);
  });

  test('deletes archived databases, temporary files and the recovery key', async () => {
    const { adapters, driver } = await renderApp();
    driver.archivedFiles = [Uint8Array.of(1)];
    await adapters.recoveryKeyStore.writeKey(TEST_KEY);
    adapters.files.deleteTemporaryFiles.mockClear();

    await eraseAll();

    expect(driver.archivedFiles).toEqual([]);
    expect(adapters.files.deleteTemporaryFiles).toHaveBeenCalled();
    expect(await adapters.recoveryKeyStore.readKey()).toBeNull();
  });

  test('returns a tab that showed an erased record to its root', async () => {
    await renderApp({ deskFiles: [buildDeskFile({ name: 'Ana Silva' })] });
    await openTab('Desk Files');
    await pressButton(/Ana Silva/);

    await eraseAll();
    await openTab('Desk Files');

    expect(screen.getByText('No desk files yet')).toBeOnTheScreen();
  });

  test('warns about changes that no backup contains', async () => {
    await renderApp({ settings: { firstChangeSinceBackupAt: '2027-01-11T08:00:00' } });
    await openMoreItem('Data');

    await pressButton('Erase all');

    expect(screen.getByText(/aren't in any backup/)).toBeOnTheScreen();
  });

  test('stays on the Data screen', async () => {
    await renderApp();

    await eraseAll();

    expect(screen.getByLabelText('Last backup: Never')).toBeOnTheScreen();
  });

  test('keeps the records and the key if the write fails', async () => {
    const app = await renderApp({ deskFiles: [buildDeskFile()] });
    app.driver.isDiskFull = true;

    await eraseAll();

    expect(screen.getByText("Couldn't finish erasing — try again")).toBeOnTheScreen();
    expect((await app.readStoredRecords()).deskFiles.size).toBe(1);
    expect(app.adapters.recoveryKeyStore.deleteKey).not.toHaveBeenCalled();
  });

  test('reports an error if the key cannot be deleted', async () => {
    const { adapters } = await renderApp();
    adapters.recoveryKeyStore.deleteKey.mockRejectedValue(new Error('Keychain unavailable'));

    await eraseAll();

    expect(screen.getByText("Couldn't finish erasing — try again")).toBeOnTheScreen();
  });
});
