import { buildService } from '../../../test/support/builders';
import { createTestDatabase } from '../../../test/support/createTestDatabase';

import { saveService } from './serviceCommands';

const service = buildService({ name: 'cleaning', durationMin: 60 });

test('rejects the name of another service in any case', async () => {
  const { database } = await createTestDatabase({ services: [buildService({ name: 'Cleaning' })] });

  await expect(saveService(database, service.id, service)).rejects.toMatchObject({
    fieldName: 'name',
  });
});

test.each([
  ['the name of a sample', [buildService({ name: 'Cleaning', isSample: true })]],
  [
    'a shared name that is unchanged',
    [buildService({ name: 'Cleaning' }), { ...service, durationMin: 30 }],
  ],
])('accepts %s', async (_description, services) => {
  const { database } = await createTestDatabase({ services });

  await saveService(database, service.id, service);

  expect(database.getRecords().services.get(service.id)).toEqual(service);
});
