import { buildDeskFile, buildPlan } from '../../../test/support/builders';
import { createTestRecords } from '../../../test/support/createTestDatabase';

import { listPlans } from './planQueries';

const deskFile = buildDeskFile({ name: 'Tomás Rivera', fileCode: 'B-0218' });
const plans = [
  buildPlan({ title: 'Implant', status: 'Completed', createdAt: '2027-01-09T08:00:00' }),
  buildPlan({ title: 'Crown', deskFileId: deskFile.id, createdAt: '2027-01-01T08:00:00' }),
  buildPlan({ title: 'Night guard', status: 'Draft', notes: 'Waiting for the lab' }),
  buildPlan({ title: 'Aligners', createdAt: '2027-01-02T08:00:00' }),
];

test.each([
  [{}, ['Aligners', 'Crown', 'Night guard', 'Implant']],
  [{ status: 'Active' }, ['Aligners', 'Crown']],
  [{ query: 'tomas crown' }, ['Crown']],
  [{ query: 'b-02' }, ['Crown']],
  [{ query: 'lab' }, ['Night guard']],
  [{ status: 'Draft', query: 'crown' }, []],
] as const)('lists the plans for %j', async (criteria, expectedTitles) => {
  const records = await createTestRecords({ deskFiles: [deskFile], plans });

  expect(listPlans(records, criteria).map(({ title }) => title)).toEqual(expectedTitles);
});
