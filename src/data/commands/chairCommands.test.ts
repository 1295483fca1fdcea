import { buildChair } from '../../../test/support/builders';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { listChairs } from '../queries/chairQueries';
import type { Database } from '../storage/database';

import { deleteChair, saveChair } from './chairCommands';

function listChairNames(database: Database) {
  return listChairs(database.getRecords()).map(({ name }) => name);
}

test('saveChair keeps the position of a renamed chair', async () => {
  const { database } = await createTestDatabase({
    chairs: [buildChair({ id: 'first' }), buildChair({ name: 'Chair 2' })],
  });

  await saveChair(database, 'first', 'Window');

  expect(listChairNames(database)).toEqual(['Window', 'Chair 2']);
});

test('saveChair adds one chair when it is repeated with the same id', async () => {
  const { database } = await createTestDatabase();
  await saveChair(database, 'second', 'Hygiene');

  await saveChair(database, 'second', 'Hygiene');

  expect(listChairNames(database)).toEqual(['Chair 1', 'Hygiene']);
});

test('deleteChair rejects for the only chair', async () => {
  const { database } = await createTestDatabase({ chairs: [buildChair({ id: 'only' })] });

  await expect(deleteChair(database, 'only')).rejects.toThrow('it is the only chair');
});
