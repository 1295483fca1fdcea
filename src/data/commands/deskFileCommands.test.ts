import { buildDeskFile } from '../../../test/support/builders';
import { createTestDatabase } from '../../../test/support/createTestDatabase';

import { saveDeskFile } from './deskFileCommands';

const fields = {
  fileCode: 'A-100',
  name: null,
  phone: null,
  email: null,
  nextFollowUp: null,
  notes: '',
};

test('rejects the second of two concurrent saves with one code', async () => {
  const { database } = await createTestDatabase();

  const results = await Promise.allSettled([
    saveDeskFile(database, 'first', fields),
    saveDeskFile(database, 'second', { ...fields, fileCode: 'a-100' }),
  ]);

  expect(results).toMatchObject([
    { status: 'fulfilled' },
    { status: 'rejected', reason: { fieldName: 'fileCode' } },
  ]);
});

test('keeps createdAt and sets updatedAt on an update', async () => {
  const deskFile = buildDeskFile({ fileCode: 'A-100', createdAt: '2026-05-01T08:00:00' });
  const { database } = await createTestDatabase({ deskFiles: [deskFile] });

  await saveDeskFile(database, deskFile.id, fields);

  expect(database.getRecords().deskFiles.get(deskFile.id)).toMatchObject({
    createdAt: '2026-05-01T08:00:00',
    updatedAt: '2027-01-12T09:41:00',
  });
});
