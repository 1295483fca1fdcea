import {
  buildAppointment,
  buildDeskFile,
  buildPlan,
  buildPlanLine,
  buildQuote,
  buildQuoteLine,
  buildService,
  type SeedData,
} from '../../../test/support/builders';
import { createTestRecords } from '../../../test/support/createTestDatabase';

import { summarizeSampleData } from './sampleDataQueries';

const deskFileId = 'sampleFile';
const serviceId = 'sampleService';
const SAMPLES = {
  deskFiles: [buildDeskFile({ id: deskFileId, isSample: true }), buildDeskFile()],
  services: [buildService({ id: serviceId, isSample: true })],
};
const planLines = [1, 2].map(() => buildPlanLine({ planId: 'plan', serviceId }));

test('counts the samples by table', async () => {
  const records = await createTestRecords(SAMPLES);

  expect(summarizeSampleData(records)).toEqual({
    sampleCount: 2,
    sampleCountByTable: { deskFiles: 1, services: 1 },
    unlinkedCount: 0,
  });
});

test.each<[string, number, SeedData]>([
  [
    'an appointment with two links',
    1,
    { appointments: [buildAppointment({ deskFileId, serviceId })] },
  ],
  ['a plan with two linked lines', 1, { plans: [buildPlan({ id: 'plan' })], planLines }],
  [
    'a sample plan and its lines',
    0,
    { plans: [buildPlan({ id: 'plan', deskFileId, isSample: true })], planLines },
  ],
  [
    'a linked quote with a linked line',
    1,
    {
      quotes: [buildQuote({ id: 'quote', deskFileId })],
      quoteLines: [buildQuoteLine({ quoteId: 'quote', serviceId })],
    },
  ],
])('counts %s as %i unlinked', async (_description, expectedCount, seedData) => {
  const records = await createTestRecords({ ...SAMPLES, ...seedData });

  expect(summarizeSampleData(records).unlinkedCount).toBe(expectedCount);
});
