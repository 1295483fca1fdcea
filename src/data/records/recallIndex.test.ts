import fc from 'fast-check';

import { buildAppointment, buildDeskFile, NOW, TODAY } from '../../../test/support/builders';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { addDays } from '../../domain/localDate';
import { APPOINTMENT_STATUSES } from '../../domain/schemas/appointment';
import { putRecord, removeRecord } from '../changes';
import { getLastVisit, hasBookedVisit } from '../queries/deskFileQueries';
import { listCalls } from '../queries/listCalls';

import type { Records } from './Records';

const deskFileIdArbitrary = fc.constantFrom('file1', 'file2');
const appointmentIdArbitrary = fc.constantFrom('visit1', 'visit2', 'visit3');
const dateArbitrary = fc.integer({ min: -3, max: 1 }).map((offset) => addDays(TODAY, offset));

const changeArbitrary = fc.oneof(
  fc
    .record({ id: deskFileIdArbitrary, nextFollowUp: fc.option(dateArbitrary) })
    .map((fields) => putRecord('deskFiles', buildDeskFile(fields))),
  fc
    .record({
      id: appointmentIdArbitrary,
      deskFileId: fc.option(deskFileIdArbitrary),
      start: dateArbitrary.map((date) => `${date}T10:00`),
      status: fc.constantFrom(...APPOINTMENT_STATUSES),
    })
    .map((fields) => putRecord('appointments', buildAppointment(fields))),
  fc.oneof(
    deskFileIdArbitrary.map((id) => removeRecord('deskFiles', id)),
    appointmentIdArbitrary.map((id) => removeRecord('appointments', id)),
  ),
);

function scanForRecalls(records: Records) {
  return [...records.deskFiles.values()].filter(
    ({ id, nextFollowUp }) =>
      nextFollowUp !== null &&
      nextFollowUp <= TODAY &&
      (getLastVisit(records, id) ?? '') < nextFollowUp &&
      !hasBookedVisit(records, id, TODAY),
  );
}

test('agrees with a full scan after each commit of any sequence', async () => {
  const commitsArbitrary = fc.array(fc.array(changeArbitrary, { maxLength: 3 }), { minLength: 10 });

  await fc.assert(
    fc.asyncProperty(commitsArbitrary, async (commits) => {
      const { database } = await createTestDatabase();
      for (const changes of commits) {
        await database.commitChanges(() => changes);

        const records = database.getRecords();
        const listedFiles = listCalls(records, 'Recall', NOW).map(({ deskFile }) => deskFile);
        const expectedFiles = scanForRecalls(records);
        expect(listedFiles).toHaveLength(expectedFiles.length);
        expect(listedFiles).toEqual(expect.arrayContaining(expectedFiles));
      }
    }),
    { seed: 20270112, numRuns: 40 },
  );
});
