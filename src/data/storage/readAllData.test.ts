import { times } from 'remeda';

import { buildDeskFile, buildPayment } from '../../../test/support/builders';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { putRecord } from '../changes';

test('includes invalid rows and invalid settings', async () => {
  const { database, driver } = await createTestDatabase();
  await database.closeConnection();
  await driver.executeOnFile("INSERT INTO quotes VALUES ('invalid', '{')");
  await driver.executeOnFile("UPDATE settings SET dashboardRange = '12'");

  const { tables, settings } = await database.readAllData();

  expect(tables.quotes).toEqual([{ id: 'invalid', json: '{' }]);
  expect(settings.dashboardRange).toBe('12');
});

test('reports progress after each page', async () => {
  const { database } = await createTestDatabase({ deskFiles: times(1500, () => buildDeskFile()) });
  const onProgress = jest.fn();

  await database.readAllData(onProgress);

  expect(onProgress).toHaveBeenNthCalledWith(1, { completedCount: 1000, totalCount: 1500 });
  expect(onProgress).toHaveBeenLastCalledWith({ completedCount: 1500, totalCount: 1500 });
});

test('excludes a commit that is requested between two pages', async () => {
  const { database } = await createTestDatabase({ deskFiles: times(1500, () => buildDeskFile()) });
  let commit: Promise<void> | undefined;

  const { tables } = await database.readAllData(() => {
    commit ??= database.commitChanges(() => [putRecord('payments', buildPayment())]);
  });
  await commit;

  expect(tables.payments).toEqual([]);
  expect(database.getRecords().payments.size).toBe(1);
});
