import { NOW, type SeedData } from './builders';
import { seedDatabase } from './testDatabase';
import { createTestDriver } from './testDriver';

/** Returns a loaded database on a new file, for command tests. */
export async function createTestDatabase(seedData: SeedData = {}, now = NOW) {
  const driver = createTestDriver();
  return { driver, database: await seedDatabase(driver, seedData, now) };
}

/** Returns the loaded records of `seedData`, for query tests. */
export async function createTestRecords(seedData: SeedData = {}) {
  const { database } = await createTestDatabase(seedData);
  return database.getRecords();
}
