import { range } from 'remeda';

import {
  buildAppointment,
  buildDeskFile,
  buildPayment,
  type SeedData,
} from '../../../test/support/builders';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { createUnloadedDatabase, openDatabase } from '../../../test/support/testDatabase';
import { createTestDriver, type TestDriver } from '../../../test/support/testDriver';
import { putRecord, removeRecord } from '../changes';
import { startDatabase } from '../startDatabase';

import { FORMAT_VERSION } from './migrations';

describe.each([
  {
    cause: 'a read error',
    expectedError: 'disk I/O error',
    damageFile: async (driver: TestDriver) => {
      driver.beforeStatement = (sql) => {
        if (sql.includes('FROM payments')) throw new Error('disk I/O error');
      };
    },
  },
  {
    cause: 'a corrupt header',
    expectedError: 'not a database',
    damageFile: async (driver: TestDriver) => driver.bytes!.fill(7, 0, 100),
  },
  {
    cause: 'corrupt pages',
    expectedError: 'malformed',
    damageFile: async (driver: TestDriver) => driver.bytes!.fill(7, 8192),
  },
  {
    cause: 'a newer format version',
    expectedError: 'Unsupported user_version',
    damageFile: (driver: TestDriver) =>
      driver.executeOnFile(`PRAGMA user_version = ${FORMAT_VERSION + 1}`),
  },
])('a load with $cause', ({ damageFile, expectedError }) => {
  async function startDamagedDatabase() {
    const driver = createTestDriver();
    await openDatabase(driver);
    await damageFile(driver);
    const originalBytes = Buffer.from(driver.bytes!);
    const database = createUnloadedDatabase(driver);
    await startDatabase(database, 'USD');
    return { database, isFileUnchanged: () => originalBytes.equals(driver.bytes!) };
  }

  test('sets the load error', async () => {
    const { database } = await startDamagedDatabase();

    expect(database.getLoadError()?.message).toContain(expectedError);
  });

  test('seeds nothing', async () => {
    const { isFileUnchanged } = await startDamagedDatabase();

    expect(isFileUnchanged()).toBe(true);
  });

  test('rejects a later commit without writing', async () => {
    const { database, isFileUnchanged } = await startDamagedDatabase();

    const commit = database.commitChanges(() => [putRecord('deskFiles', buildDeskFile())], {
      requiredStage: 'schedule',
    });

    await expect(commit).rejects.toThrow(expectedError);
    expect(isFileUnchanged()).toBe(true);
  });
});

describe.each([
  ['malformed JSON', '{"id":'],
  [
    'an impossible date',
    JSON.stringify({ ...buildAppointment({ id: 'bad' }), end: '2027-02-31T10:00' }),
  ],
  ['an id that differs from its key', JSON.stringify(buildAppointment({ id: 'other' }))],
])('a row with %s', (_description, json) => {
  async function openWithInvalidRow() {
    const { driver } = await createTestDatabase({
      appointments: [buildAppointment({ id: 'good' })],
    });
    await driver.executeOnFile(`INSERT INTO appointments VALUES ('bad', ?)`, [json]);
    return { driver, database: await openDatabase(driver) };
  }

  test('is counted and not loaded', async () => {
    const { database } = await openWithInvalidRow();

    const { appointments, invalidRowCount } = database.getRecords();

    expect([[...appointments.keys()], invalidRowCount]).toEqual([['good'], 1]);
  });

  test('remains on disk after the last valid row of its table is removed', async () => {
    const { database, driver } = await openWithInvalidRow();

    await database.commitChanges(() => [removeRecord('appointments', 'good')]);

    expect(await driver.executeOnFile('SELECT record FROM appointments')).toEqual([
      { record: json },
    ]);
  });
});

test('uses the default for an invalid setting, and counts it', async () => {
  const { driver } = await createTestDatabase();
  await driver.executeOnFile(`UPDATE settings SET dashboardRange = '12'`);

  const records = (await openDatabase(driver)).getRecords();

  expect(records).toMatchObject({ settings: { dashboardRange: 30 }, invalidRowCount: 1 });
});

test.each([999, 1000, 1001])('loads all of %i rows across the page boundary', async (rowCount) => {
  const { driver } = await createTestDatabase({
    payments: range(0, rowCount).map(() => buildPayment()),
  });

  const database = await openDatabase(driver);

  expect(database.getRecords().payments.size).toBe(rowCount);
});

test('reads the schedule stage through the SQL indexes', async () => {
  const { driver } = await createTestDatabase();
  const statements: string[] = [];
  driver.afterStatement = (sql) => void statements.push(sql);
  await openDatabase(driver);
  const scheduleSql = statements.find((sql) => sql.includes('FROM appointments'));

  const queryPlan = await driver.executeOnFile(`EXPLAIN QUERY PLAN ${scheduleSql}`);

  expect(JSON.stringify(queryPlan)).toMatch(/INDEX appointmentsByEnd.*INDEX appointmentsByStatus/);
});

describe('before the history has loaded', () => {
  const deskFile = buildDeskFile();
  const upcoming = buildAppointment({ id: 'upcoming', deskFileId: deskFile.id });
  const pastOpen = buildAppointment({ id: 'pastOpen', start: '2026-03-02T09:00' });
  const pastCompleted = buildAppointment({ start: '2026-03-02T10:00', status: 'Completed' });
  const seedData: SeedData = {
    deskFiles: [deskFile, ...range(0, 1500).map(() => buildDeskFile())],
    appointments: [upcoming, pastOpen, pastCompleted],
  };

  async function loadScheduleStage() {
    const { driver } = await createTestDatabase(seedData);
    const database = createUnloadedDatabase(driver);
    const pendingLoad = database.loadAllRecords();
    await database.waitForStage('schedule');
    return { database, pendingLoad };
  }

  test('has the upcoming and the open appointments, and their desk files', async () => {
    const { database } = await loadScheduleStage();

    const { appointments, deskFiles } = database.getRecords();

    expect([...appointments.keys(), ...deskFiles.keys()]).toEqual([
      'upcoming',
      'pastOpen',
      deskFile.id,
    ]);
  });

  test('completes a commit that requires only the schedule stage', async () => {
    const { database } = await loadScheduleStage();

    await database.commitChanges(() => [putRecord('appointments', buildAppointment())], {
      requiredStage: 'schedule',
    });

    expect(database.getRecords().loadStage).toBe('schedule');
  });

  test('delays a commit that requires the history', async () => {
    const { database } = await loadScheduleStage();
    const buildChanges = jest.fn(() => []);

    await database.commitChanges(buildChanges);

    expect(buildChanges).toHaveBeenCalledWith(
      expect.objectContaining({ loadStage: 'history' }),
      expect.anything(),
    );
  });

  test.each([
    ['an update', putRecord('appointments', { ...upcoming, title: 'Changed' })],
    ['a removal', removeRecord('appointments', upcoming.id)],
  ])('keeps %s when the page of its row loads later', async (_description, change) => {
    const { database, pendingLoad } = await loadScheduleStage();

    await database.commitChanges(() => [change], { requiredStage: 'schedule' });
    await pendingLoad;

    expect(database.getRecords().appointments.get(upcoming.id) ?? null).toEqual(change.record);
  });
});
