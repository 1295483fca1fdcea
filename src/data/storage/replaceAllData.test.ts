import { range, times } from 'remeda';

import { toStoredData } from '../../../test/support/backupFiles';
import { buildAppointment, buildDeskFile, buildPayment } from '../../../test/support/builders';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { openDatabase, readStoredRecords } from '../../../test/support/testDatabase';
import { createTestDriver } from '../../../test/support/testDriver';
import { putRecords } from '../changes';
import type { Records } from '../records/Records';

const OLD_DATA = {
  deskFiles: [buildDeskFile({ id: 'old' })],
  payments: [buildPayment({ id: 'old' })],
};
const NEW_DATA = toStoredData({
  deskFiles: [buildDeskFile({ id: 'new' })],
  appointments: [buildAppointment({ id: 'new' })],
  settings: { dashboardRange: 7 },
});
const OLD_SUMMARY = { ids: ['old', 'old'], dashboardRange: 30 };
const NEW_SUMMARY = { ids: ['new', 'new'], dashboardRange: 7 };

// BEGIN, 11 DELETEs and 3 INSERTs precede it.
const COMMIT_INDEX = 15;

function summarizeRecords({ deskFiles, appointments, payments, settings }: Records) {
  const ids = [...deskFiles.keys(), ...appointments.keys(), ...payments.keys()];
  return { ids, dashboardRange: settings.dashboardRange };
}

function createFailingHook(...failingIndexes: number[]) {
  let statementIndex = -1;
  return () => {
    statementIndex += 1;
    if (failingIndexes.includes(statementIndex)) throw new Error('disk I/O error');
  };
}

test('replaces the rows and the settings, on disk and in memory', async () => {
  const { database, driver } = await createTestDatabase(OLD_DATA);

  await database.replaceAllData(NEW_DATA);

  expect(summarizeRecords(database.getRecords())).toEqual(NEW_SUMMARY);
  expect(summarizeRecords(await readStoredRecords(driver))).toEqual(NEW_SUMMARY);
});

test('writes more rows than one statement can bind', async () => {
  const { database } = await createTestDatabase();

  await database.replaceAllData(toStoredData({ payments: times(17_000, () => buildPayment()) }));

  expect(database.getRecords().payments.size).toBe(17_000);
});

test.each([
  ...range(0, COMMIT_INDEX + 1).map((index) => ['beforeStatement', index] as const),
  ...range(0, COMMIT_INDEX).map((index) => ['afterStatement', index] as const),
])('replaces nothing on an error in %s %i', async (hookName, statementIndex) => {
  const { database, driver } = await createTestDatabase(OLD_DATA);
  driver[hookName] = createFailingHook(statementIndex);

  await expect(database.replaceAllData(NEW_DATA)).rejects.toThrow('disk I/O error');

  expect(summarizeRecords(database.getRecords())).toEqual(OLD_SUMMARY);
  expect(summarizeRecords(await readStoredRecords(driver))).toEqual(OLD_SUMMARY);
});

test('succeeds if an error follows a successful COMMIT', async () => {
  const { database, driver } = await createTestDatabase(OLD_DATA);
  driver.afterStatement = createFailingHook(COMMIT_INDEX);

  await database.replaceAllData(NEW_DATA);

  expect(summarizeRecords(database.getRecords())).toEqual(NEW_SUMMARY);
});

test('loads what is on disk if the reread after such an error also fails', async () => {
  const { database, driver } = await createTestDatabase(OLD_DATA);
  driver.afterStatement = createFailingHook(COMMIT_INDEX, COMMIT_INDEX + 2);

  await expect(database.replaceAllData(NEW_DATA)).rejects.toThrow('disk I/O error');

  expect(summarizeRecords(database.getRecords())).toEqual(NEW_SUMMARY);
});

test('rejects duplicate ids before any statement', async () => {
  const { database, driver } = await createTestDatabase(OLD_DATA);
  driver.beforeStatement = jest.fn();
  const data = toStoredData({ payments: times(2, () => buildPayment({ id: 'p' })) });

  await expect(database.replaceAllData(data)).rejects.toThrow('Duplicate id "p" in table payments');

  expect(driver.beforeStatement).not.toHaveBeenCalled();
});

test('rejects a commit that was queued during the replacement', async () => {
  const { database, driver } = await createTestDatabase(OLD_DATA);
  let commitResult: Promise<unknown> | undefined;

  await database.replaceAllData(NEW_DATA, () => {
    commitResult ??= database.commitChanges(() => putRecords(OLD_DATA)).catch((error) => error);
  });

  expect(await commitResult).toBeInstanceOf(Error);
  expect(summarizeRecords(await readStoredRecords(driver))).toEqual(NEW_SUMMARY);
});

test('waits for a load that is in progress', async () => {
  const { database } = await createTestDatabase(OLD_DATA);
  const stages: string[] = [];
  database.subscribe(() => stages.push(database.getRecords().loadStage));

  await Promise.all([database.loadAllRecords(), database.replaceAllData(NEW_DATA)]);

  expect(stages).toEqual(times(2, () => ['none', 'schedule', 'deskFiles', 'history']).flat());
});

describe('after a failed load', () => {
  const CORRUPT_BYTES = new Uint8Array(4096).fill(7);

  async function openCorruptDatabase() {
    const driver = Object.assign(createTestDriver(), { bytes: CORRUPT_BYTES });
    return { driver, database: await openDatabase(driver) };
  }

  test('archives the damaged file and loads a new one', async () => {
    const { database, driver } = await openCorruptDatabase();

    await database.replaceAllData(NEW_DATA);

    expect(driver.archivedFiles).toEqual([CORRUPT_BYTES]);
    expect(summarizeRecords(database.getRecords())).toEqual(NEW_SUMMARY);
  });

  test('leaves the damaged file in place until the new one is complete', async () => {
    const { database, driver } = await openCorruptDatabase();
    const filesDuringWrite = new Set<Uint8Array>();
    driver.afterStatement = (sql) => {
      if (/^(INSERT|COMMIT)/.test(sql)) filesDuringWrite.add(driver.bytes);
    };

    await database.replaceAllData(NEW_DATA);

    expect([...filesDuringWrite]).toEqual([CORRUPT_BYTES]);
  });

  test('keeps the damaged file if the write fails', async () => {
    const { database, driver } = await openCorruptDatabase();
    driver.beforeStatement = (sql) => {
      if (sql.startsWith('INSERT')) throw new Error('database or disk is full');
    };

    await expect(database.replaceAllData(NEW_DATA)).rejects.toThrow('disk is full');

    expect(driver).toMatchObject({ bytes: CORRUPT_BYTES, archivedFiles: [] });
    expect(database.getLoadError()).not.toBeNull();
  });
});
