import fc from 'fast-check';
import { pick } from 'remeda';

import {
  buildAppointment,
  buildDeskFile,
  buildPlan,
  buildQuote,
  buildService,
} from '../../test/support/builders';
import { commandCallArbitrary, COMMANDS, RECORD_IDS } from '../../test/support/commandArbitraries';
import { createTestDatabase } from '../../test/support/createTestDatabase';
import { openDatabase, readStoredRecords } from '../../test/support/testDatabase';
import { TABLE_NAMES, type TableName } from '../domain/schemas/tables';

import { putRecord, removeRecord } from './changes';
import type { Records } from './records/Records';

/** Finds the links by field name, so that the check does not depend on RELATIONS. */
function findDanglingLinks(records: Records) {
  return TABLE_NAMES.flatMap((tableName) => [...records[tableName].values()])
    .flatMap((record) => Object.entries(record))
    .filter(([fieldName, value]) => fieldName.endsWith('Id') && value !== null)
    .filter(
      ([fieldName, id]) => !records[fieldName.replace(/Id$/, 's') as TableName].has(String(id)),
    );
}

function createDatabaseWithSamples() {
  const sample = { id: RECORD_IDS[0], isSample: true };
  return createTestDatabase({
    deskFiles: [buildDeskFile(sample)],
    services: [buildService(sample)],
    plans: [buildPlan(sample)],
    quotes: [buildQuote(sample)],
  });
}

const callSequenceArbitrary = fc.array(commandCallArbitrary, { minLength: 20, maxLength: 40 });

test('leaves no dangling link after any command of any sequence', async () => {
  const property = fc.asyncProperty(callSequenceArbitrary, async (calls) => {
    const { database } = await createDatabaseWithSamples();

    for (const { commandName, id, links } of calls) {
      await COMMANDS[commandName](database, id, links);

      expect(findDanglingLinks(database.getRecords())).toEqual([]);
    }
  });

  await fc.assert(property, { seed: 1 });
});

test('has the same records in memory and on disk after any sequence of commands', async () => {
  const property = fc.asyncProperty(callSequenceArbitrary, async (calls) => {
    const { database, driver } = await createDatabaseWithSamples();

    for (const { commandName, id, links } of calls)
      await COMMANDS[commandName](database, id, links);

    expect(pick(await readStoredRecords(driver), TABLE_NAMES)).toEqual(
      pick(database.getRecords(), TABLE_NAMES),
    );
  });

  await fc.assert(property, { seed: 2, numRuns: 25 });
});

test('keeps a stored link to an invalid row when its record is saved', async () => {
  const deskFile = buildDeskFile();
  const appointment = buildAppointment({ deskFileId: deskFile.id });
  const { driver } = await createTestDatabase({
    deskFiles: [deskFile],
    appointments: [appointment],
  });
  await driver.executeOnFile(`UPDATE deskFiles SET record = '{'`);
  const database = await openDatabase(driver);

  await database.commitChanges(() => [putRecord('appointments', { ...appointment, title: 'New' })]);

  expect(database.getRecords().appointments.get(appointment.id)?.deskFileId).toBe(deskFile.id);
});

test('clears both links of a record when one commit removes both parents', async () => {
  const [deskFile, service] = [buildDeskFile(), buildService()];
  const appointment = buildAppointment({ deskFileId: deskFile.id, serviceId: service.id });
  const { database } = await createTestDatabase({
    deskFiles: [deskFile],
    services: [service],
    appointments: [appointment],
  });

  await database.commitChanges(() => [
    removeRecord('deskFiles', deskFile.id),
    removeRecord('services', service.id),
  ]);

  expect(database.getRecords().appointments.get(appointment.id)).toMatchObject({
    deskFileId: null,
    serviceId: null,
  });
});
