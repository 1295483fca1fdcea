import { buildDeskFile } from '../../test/support/builders';
import { createTestDatabase } from '../../test/support/createTestDatabase';
import { createUnloadedDatabase } from '../../test/support/testDatabase';
import { createTestDriver } from '../../test/support/testDriver';
import { addDays, getDatePart } from '../domain/localDate';

import { startDatabase } from './startDatabase';

async function launchOn(driver = createTestDriver(), now?: string) {
  const database = createUnloadedDatabase(driver, now);
  await startDatabase(database, 'EUR');
  return database.getRecords();
}

test('seeds Desk File 01 to Desk File 06', async () => {
  const { deskFiles } = await launchOn();

  expect([...deskFiles.values()].map(({ fileCode }) => fileCode)).toEqual(
    [1, 2, 3, 4, 5, 6].map((number) => `Desk File 0${number}`),
  );
});

test('seeds two plans and no payment', async () => {
  const { plans, payments } = await launchOn();

  expect([plans.size, payments.size]).toEqual([2, 0]);
});

test.each(['deskFiles', 'appointments', 'services', 'plans', 'quotes', 'followUps'] as const)(
  'marks every seeded record of %s as a sample',
  async (tableName) => {
    const records = await launchOn();

    expect(new Set([...records[tableName].values()].map(({ isSample }) => isSample))).toEqual(
      new Set([true]),
    );
  },
);

describe.each(['2027-01-11T00:01', '2027-01-12T10:15', '2027-01-15T23:59', '2027-01-17T12:00'])(
  'a first launch at %s',
  (now) => {
    test('has an upcoming appointment', async () => {
      const { appointments } = await launchOn(undefined, now);

      expect([...appointments.values()].some(({ start }) => start > now)).toBe(true);
    });

    test('has a Completed appointment in the last 7 days', async () => {
      const { appointments } = await launchOn(undefined, now);
      const rangeStart = addDays(getDatePart(now), -6);

      expect(
        [...appointments.values()].some(
          ({ start, status }) => start >= rangeStart && status === 'Completed',
        ),
      ).toBe(true);
    });
  },
);

test('does not seed again on the second launch', async () => {
  const driver = createTestDriver();
  await launchOn(driver);

  const { deskFiles } = await launchOn(driver);

  expect(deskFiles.size).toBe(6);
});

test('does not seed a database with records whose sampleSeeded value is invalid', async () => {
  const { driver } = await createTestDatabase({ deskFiles: [buildDeskFile()] });
  await driver.executeOnFile(`UPDATE settings SET sampleSeeded = 'tru'`);

  const { deskFiles } = await launchOn(driver);

  expect(deskFiles.size).toBe(1);
});
