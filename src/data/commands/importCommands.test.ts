import { buildAppointment, buildService } from '../../../test/support/builders';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { buildPatientCsv } from '../../../test/support/csvFixtures';
import { readStoredRecords } from '../../../test/support/testDatabase';
import { runTaskSync } from '../../domain/csv/batchedTask';
import { readCsvTable } from '../../domain/csv/csvTable';
import { matchDeskFileHeaders, suggestDeskFileMapping } from '../../domain/csv/deskFileColumns';
import { matchServiceHeaders, suggestServiceMapping } from '../../domain/csv/serviceColumns';
import { putRecord, removeRecord } from '../changes';

import { importDeskFiles, importServices } from './importCommands';

function readDeskFileSource(rowCount: number) {
  const table = runTaskSync(readCsvTable(buildPatientCsv(rowCount), matchDeskFileHeaders));
  return { table, mapping: suggestDeskFileMapping(table) };
}

function readServiceSource(lines: string) {
  const table = runTaskSync(readCsvTable(`Service,Fee\n${lines}`, matchServiceHeaders));
  return { table, mapping: suggestServiceMapping(table) };
}

test('adds each row once when two imports of one file run concurrently', async () => {
  const { database } = await createTestDatabase();
  const source = readDeskFileSource(3);

  const imports = await Promise.all([
    importDeskFiles(database, source),
    importDeskFiles(database, source),
  ]);

  expect(imports.map(({ importedCount }) => importedCount)).toEqual([3, 0]);
  expect(database.getRecords().deskFiles.size).toBe(3);
});

test('stores no row when the commit fails after its inserts', async () => {
  const { database, driver } = await createTestDatabase();
  driver.beforeStatement = (sql) => {
    if (/^(COMMIT|END)/.test(sql)) throw new Error('disk I/O error');
  };

  await expect(importDeskFiles(database, readDeskFileSource(1200))).rejects.toThrow('disk I/O');

  driver.beforeStatement = undefined;
  expect(database.getRecords().deskFiles.size).toBe(0);
  expect((await readStoredRecords(driver)).deskFiles.size).toBe(0);
});

test('reports progress toward the number of new rows', async () => {
  const { database } = await createTestDatabase();
  const onProgress = jest.fn();

  await importDeskFiles(database, { ...readDeskFileSource(1200), onProgress });

  expect(onProgress).toHaveBeenCalledWith({ completedCount: expect.any(Number), totalCount: 1200 });
});

test('keeps a stored service whose fee differs from the file', async () => {
  const service = buildService({ name: 'Cleaning' });
  const { database } = await createTestDatabase({ services: [service] });

  await importServices(database, readServiceSource('cleaning,10'));

  expect([...database.getRecords().services.values()]).toEqual([service]);
});

test('replaces a sample service with the first imported service of its name', async () => {
  const sample = buildService({ name: 'Cleaning', isSample: true });
  const { database } = await createTestDatabase({ services: [sample] });

  await importServices(database, readServiceSource('Cleaning,10\nCleaning,20'));

  expect([...database.getRecords().services.values()]).toMatchObject([
    { id: sample.id, feeMin: '10.00', isSample: false },
    { feeMin: '20.00', isSample: false },
  ]);
});

describe('undoImport', () => {
  const sample = buildService({ name: 'Cleaning', isSample: true });

  async function importTwoDeskFiles() {
    const { database } = await createTestDatabase();
    const { undoImport } = await importDeskFiles(database, readDeskFileSource(2));
    const [firstFile] = database.getRecords().deskFiles.values();
    return { database, undoImport, firstFile };
  }

  test('removes the imported services and restores the replaced sample', async () => {
    const appointments = [buildAppointment({ serviceId: sample.id })];
    const { database } = await createTestDatabase({ services: [sample], appointments });
    const { undoImport } = await importServices(
      database,
      readServiceSource('Cleaning,10\nExam,20'),
    );

    await undoImport();

    expect([...database.getRecords().services.values()]).toEqual([sample]);
  });

  test('does not restore a replaced sample that was deleted after the import', async () => {
    const { database } = await createTestDatabase({ services: [sample] });
    const { undoImport } = await importServices(database, readServiceSource('Cleaning,10'));
    await database.commitChanges(() => [removeRecord('services', sample.id)]);

    await undoImport();

    expect(database.getRecords().services.size).toBe(0);
  });

  test('keeps and counts a desk file that was edited after the import', async () => {
    const { database, undoImport, firstFile } = await importTwoDeskFiles();
    const editedFile = { ...firstFile, notes: 'Prefers mornings' };
    await database.commitChanges(() => [putRecord('deskFiles', editedFile)]);

    const keptCount = await undoImport();

    expect(keptCount).toBe(1);
    expect([...database.getRecords().deskFiles.values()]).toEqual([editedFile]);
  });

  test('keeps a desk file that was linked after the import', async () => {
    const { database, undoImport, firstFile } = await importTwoDeskFiles();
    const appointment = buildAppointment({ deskFileId: firstFile.id });
    await database.commitChanges(() => [putRecord('appointments', appointment)]);

    await undoImport();

    expect([...database.getRecords().deskFiles.values()]).toEqual([firstFile]);
  });
});
