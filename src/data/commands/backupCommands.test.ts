import fc from 'fast-check';
import { fromKeys } from 'remeda';

import {
  BACKUP_TIME,
  openBackupFile,
  TEST_KEY,
  toStoredData,
} from '../../../test/support/backupFiles';
import { buildDeskFile, NOW } from '../../../test/support/builders';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { createFakeAdapters } from '../../../test/support/fakeAdapters';
import { nodeEncryption } from '../../../test/support/nodeEncryption';
import type { OutputDirectory } from '../../device/Files';
import { DEFAULT_LOCALE } from '../../domain/format/locale';
import { TABLE_NAMES } from '../../domain/schemas/tables';
import { putRecord } from '../changes';
import type { Database } from '../storage/database';

import { restoreBackup, saveBackup } from './backupCommands';
import { eraseAllData } from './eraseCommands';

const CREATED_AT = `${NOW}:00`;
const UNSAVED_STATE = { lastBackupAt: null, firstChangeSinceBackupAt: '2027-01-01T08:00:00' };

function runBackup(database: Database, writeFile: OutputDirectory['writeFile'] = jest.fn()) {
  const adapters = { encryption: nodeEncryption, getCurrentTime: () => new Date(NOW) };
  return saveBackup(database, adapters, { directory: { writeFile }, recoveryKey: TEST_KEY });
}

describe('saveBackup', () => {
  test('stores the time and clears the first change', async () => {
    const { database } = await createTestDatabase({ settings: UNSAVED_STATE });

    await runBackup(database);

    expect(database.getRecords().settings).toMatchObject({
      lastBackupAt: CREATED_AT,
      firstChangeSinceBackupAt: null,
    });
  });

  test('changes no setting if the file is not written', async () => {
    const { database } = await createTestDatabase({ settings: UNSAVED_STATE });
    const writeFile = () => Promise.reject(new Error('ENOSPC'));

    await expect(runBackup(database, writeFile)).rejects.toThrow('ENOSPC');

    expect(database.getRecords().settings).toMatchObject(UNSAVED_STATE);
  });

  test('counts a change after the snapshot as not backed up', async () => {
    const { database } = await createTestDatabase({ settings: UNSAVED_STATE });
    const writeFile = () => database.commitChanges(() => [putRecord('deskFiles', buildDeskFile())]);

    await runBackup(database, writeFile);

    expect(database.getRecords().settings.firstChangeSinceBackupAt).toBe(CREATED_AT);
  });

  test('writes the file even if the database is on a full disk', async () => {
    const { database, driver } = await createTestDatabase();
    const writeFile = jest.fn();
    driver.isDiskFull = true;

    const result = await runBackup(database, writeFile);

    expect(writeFile).toHaveBeenCalledTimes(1);
    expect(result).toEqual({ isDateStored: false });
  });
});

describe('restoreBackup', () => {
  test.each([
    [false, false, false],
    [true, false, true],
    [false, true, true],
  ])(
    'with the app lock %s on the phone and %s in the backup, sets it to %s',
    async (isOnPhone, isInBackup, isExpected) => {
      const { database } = await createTestDatabase({ settings: { isAppLockEnabled: isOnPhone } });
      const data = toStoredData({ settings: { isAppLockEnabled: isInBackup } });

      await restoreBackup(database, { createdAt: BACKUP_TIME, data });

      expect(database.getRecords().settings.isAppLockEnabled).toBe(isExpected);
    },
  );
});

test('a backup, an erase and a restore return any stored text unchanged', async () => {
  // sql.js cuts a string at U+0000. In a valid row, JSON escapes that character.
  const textArbitrary = fc.string({ unit: 'binary' }).filter((text) => !text.includes('\0'));
  const jsonArbitrary = fc.oneof(textArbitrary, fc.json({ stringUnit: 'binary' }));
  const rowsArbitrary = fc.uniqueArray(fc.record({ id: textArbitrary, json: jsonArbitrary }), {
    selector: ({ id }) => id,
  });
  const dataArbitrary = fc.record({
    tables: fc.record(fromKeys(TABLE_NAMES, () => rowsArbitrary)),
    settings: fc.record({ practiceName: jsonArbitrary, openingHours: jsonArbitrary }),
  });

  await fc.assert(
    fc.asyncProperty(dataArbitrary, async (data) => {
      const { database, driver } = await createTestDatabase();
      const { adapters, writeFile } = createFakeAdapters(driver, DEFAULT_LOCALE);
      await database.replaceAllData(data);

      await runBackup(database, writeFile);
      await eraseAllData(database, adapters);
      await restoreBackup(database, await openBackupFile(writeFile.mock.lastCall![0].bytes));

      expect(await database.readAllData()).toMatchObject(data);
    }),
    { seed: 1, numRuns: 40 },
  );
});
