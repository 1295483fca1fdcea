import { randomUUID } from 'node:crypto';

import { putRecords, putSettings } from '../../src/data/changes';
import { createDatabase } from '../../src/data/storage/database';
import type { DatabaseDriver } from '../../src/device/DatabaseDriver';

import { NOW, type SeedData } from './builders';

/** Returns a database on `driver` that has not loaded yet. */
export function createUnloadedDatabase(driver: DatabaseDriver, now = NOW) {
  return createDatabase({
    databaseDriver: driver,
    getCurrentTime: () => new Date(now),
    createId: randomUUID,
  });
}

/** Loads the file of `driver`, as a restart of the app does. */
export async function openDatabase(driver: DatabaseDriver, now = NOW) {
  const database = createUnloadedDatabase(driver, now);
  await database.loadAllRecords();
  return database;
}

/** Returns the records in the file of `driver`. */
export async function readStoredRecords(driver: DatabaseDriver) {
  const database = await openDatabase(driver);
  await database.closeConnection();
  await database.waitForStage('history');
  return database.getRecords();
}

/** Stores `seedData` as an install that is past its first launch. */
export async function seedDatabase(driver: DatabaseDriver, seedData: SeedData, now = NOW) {
  const database = await openDatabase(driver, now);
  await database.commitChanges(() => [
    ...putRecords(seedData),
    putSettings({ sampleSeeded: true, firstChangeSinceBackupAt: null, ...seedData.settings }),
  ]);
  return database;
}
