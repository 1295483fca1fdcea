import { range } from 'remeda';

import {
  buildAppointment,
  buildDeskFile,
  buildFollowUp,
  buildPayment,
} from '../../../test/support/builders';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { readStoredRecords } from '../../../test/support/testDatabase';
import { toMoney } from '../../domain/money';
import { putRecord, putRecords, putSettings, removeRecord } from '../changes';
import type { Records } from '../records/Records';

function createFailingHook(failingIndex: number) {
  let statementIndex = -1;
  return () => {
    statementIndex += 1;
    if (statementIndex === failingIndex) throw new Error('disk I/O error');
  };
}

describe('a multi-table change', () => {
  const deskFile = buildDeskFile();
  const seedData = {
    deskFiles: [deskFile],
    appointments: [buildAppointment({ deskFileId: deskFile.id })],
    payments: [buildPayment({ deskFileId: deskFile.id })],
  };
  const buildChanges = () => [
    removeRecord('deskFiles', deskFile.id),
    putSettings({ dashboardRange: 7 }),
  ];
  const STATEMENT_COUNT = 7;
  const COMMIT_INDEX = STATEMENT_COUNT - 1;
  const STATE_BEFORE = { deskFileCount: 1, links: [deskFile.id, deskFile.id], dashboardRange: 30 };
  const STATE_AFTER = { deskFileCount: 0, links: [null, null], dashboardRange: 7 };

  function summarizeRecords({ deskFiles, appointments, payments, settings }: Records) {
    return {
      deskFileCount: deskFiles.size,
      links: [...appointments.values(), ...payments.values()].map(({ deskFileId }) => deskFileId),
      dashboardRange: settings.dashboardRange,
    };
  }

  // The contract test for the undeclared `changes` parameter of persister.save().
  test('runs one statement per changed row, in one transaction', async () => {
    const { database, driver } = await createTestDatabase(seedData);
    const keywords: string[] = [];
    driver.afterStatement = (sql) => void keywords.push(sql.split(' ')[0]);

    await database.commitChanges(buildChanges);

    expect(keywords).toEqual(['BEGIN', 'SELECT', 'DELETE', 'INSERT', 'INSERT', 'INSERT', 'COMMIT']);
  });

  test.each([
    ...range(0, STATEMENT_COUNT).map((index) => ['beforeStatement', index] as const),
    ...range(0, COMMIT_INDEX).map((index) => ['afterStatement', index] as const),
  ])('applies nothing on an error in %s %i', async (hookName, statementIndex) => {
    const { database, driver } = await createTestDatabase(seedData);
    driver[hookName] = createFailingHook(statementIndex);

    await expect(database.commitChanges(buildChanges)).rejects.toThrow('disk I/O error');

    expect(summarizeRecords(database.getRecords())).toEqual(STATE_BEFORE);
    expect(summarizeRecords(await readStoredRecords(driver))).toEqual(STATE_BEFORE);
  });

  test('applies everything when the error follows a successful COMMIT', async () => {
    const { database, driver } = await createTestDatabase(seedData);
    driver.afterStatement = createFailingHook(COMMIT_INDEX);

    await database.commitChanges(buildChanges);

    expect(summarizeRecords(database.getRecords())).toEqual(STATE_AFTER);
    expect(summarizeRecords(await readStoredRecords(driver))).toEqual(STATE_AFTER);
  });

  test('rereads the rows before the next commit when the first reread fails', async () => {
    const { database, driver } = await createTestDatabase(seedData);
    let hasCommitted = false;
    driver.afterStatement = (sql) => {
      hasCommitted ||= sql === 'COMMIT';
      if (hasCommitted) throw new Error('disk I/O error');
    };
    await expect(database.commitChanges(buildChanges)).rejects.toThrow('disk I/O error');
    driver.afterStatement = undefined;

    await database.commitChanges(() => []);

    expect(summarizeRecords(database.getRecords())).toEqual(STATE_AFTER);
  });

  test('runs no write after a failed statement', async () => {
    const { database, driver } = await createTestDatabase(seedData);
    const statements: string[] = [];
    driver.beforeStatement = createFailingHook(2);
    driver.afterStatement = (sql) => void statements.push(sql);

    await expect(database.commitChanges(buildChanges)).rejects.toThrow();

    expect(statements.filter((sql) => /^(INSERT|DELETE)/.test(sql))).toEqual([]);
  });
});

test('applies nothing of a commit of 600 rows when the last row fails', async () => {
  const { database, driver } = await createTestDatabase();
  const payments = range(0, 600).map(() => buildPayment());
  const failOnLastRow = createFailingHook(payments.length - 1);
  driver.beforeStatement = (sql) => (sql.startsWith('INSERT') ? failOnLastRow() : undefined);

  await expect(database.commitChanges(() => putRecords({ payments }))).rejects.toThrow('disk I/O');

  expect(database.getRecords().payments.size).toBe(0);
  expect((await readStoredRecords(driver)).payments.size).toBe(0);
});

test('stores one record when a commit is retried after a full disk', async () => {
  const { database, driver } = await createTestDatabase();
  const changes = [putRecord('deskFiles', buildDeskFile())];
  driver.isDiskFull = true;
  await expect(database.commitChanges(() => changes)).rejects.toThrow('disk is full');
  driver.isDiskFull = false;

  await database.commitChanges(() => changes);

  expect((await readStoredRecords(driver)).deskFiles.size).toBe(1);
});

test('writes nothing when one record of a commit is invalid', async () => {
  const { database, driver } = await createTestDatabase();
  const deskFiles = [buildDeskFile(), buildDeskFile({ fileCode: '' })];

  await expect(database.commitChanges(() => putRecords({ deskFiles }))).rejects.toThrow();

  expect((await readStoredRecords(driver)).deskFiles.size).toBe(0);
});

test('stores all of 100 concurrent commits', async () => {
  const { database, driver } = await createTestDatabase();

  await Promise.all(
    range(0, 100).map(() =>
      database.commitChanges(() => [putRecord('deskFiles', buildDeskFile())]),
    ),
  );

  expect((await readStoredRecords(driver)).deskFiles.size).toBe(100);
});

test('stores one commit of 20,000 rows', async () => {
  const { database, driver } = await createTestDatabase();
  const appointments = range(0, 20_000).map(() => buildAppointment());

  await database.commitChanges(() => putRecords({ appointments }));

  expect((await readStoredRecords(driver)).appointments.size).toBe(20_000);
});

test.each([
  ['booleans', 'followUps', buildFollowUp({ done: true, isSample: false })],
  ['nulls', 'deskFiles', buildDeskFile({ phone: null })],
  ['the code 007', 'deskFiles', buildDeskFile({ fileCode: '007' })],
  ['the amount 100.10', 'payments', buildPayment({ amount: toMoney('100.10') })],
  ['emoji', 'deskFiles', buildDeskFile({ notes: '🦷 👩‍⚕️' })],
  ['SQL and control characters', 'deskFiles', buildDeskFile({ notes: `'); DROP TABLE x;--\0"` })],
] as const)('returns %s unchanged after a reopen', async (_description, tableName, record) => {
  const { driver } = await createTestDatabase({ [tableName]: [record] });

  const records = await readStoredRecords(driver);

  expect(records[tableName].get(record.id)).toEqual(record);
});

test('removes the text of a deleted record from the file', async () => {
  const deskFile = buildDeskFile({ notes: 'confidential-marker' });
  const { database, driver } = await createTestDatabase({ deskFiles: [deskFile] });

  await database.commitChanges(() => [removeRecord('deskFiles', deskFile.id)]);

  expect(Buffer.from(driver.bytes!).includes('confidential-marker')).toBe(false);
});

test.each([
  [false, '2027-01-12T09:41:00'],
  [true, null],
])('with isSample %s, sets firstChangeSinceBackupAt to %s', async (isSample, expected) => {
  const { database } = await createTestDatabase();

  await database.commitChanges(() => [putRecord('deskFiles', buildDeskFile({ isSample }))]);

  expect(database.getRecords().settings.firstChangeSinceBackupAt).toBe(expected);
});
