import {
  buildAppointment,
  buildDeskFile,
  buildPayment,
  buildPlan,
  buildQuote,
  buildQuoteLine,
  type SeedData,
} from '../../../test/support/builders';
import { createTestRecords } from '../../../test/support/createTestDatabase';
import { toMoney } from '../../domain/money';

import { getCheckOut } from './checkOutQueries';

const appointment = buildAppointment({ deskFileId: 'file', planId: 'plan', status: 'Checked In' });

async function getSeededCheckOut({ appointments = [], ...seedData }: SeedData) {
  const records = await createTestRecords({
    ...seedData,
    deskFiles: [buildDeskFile({ id: 'file' })],
    appointments: [appointment, ...appointments],
  });
  return getCheckOut(records, appointment);
}

test.each([
  ['Accepted', '399.99', [{ balance: '0.01' }]],
  ['Accepted', '400', []],
  ['Accepted', '450', []],
  ['Sent', '100', []],
] as const)(
  'for a quote of 400 that is %s with %s paid, offers %j',
  async (status, paid, expected) => {
    const { payableQuotes } = await getSeededCheckOut({
      quotes: [buildQuote({ id: 'quote', deskFileId: 'file', status })],
      quoteLines: [buildQuoteLine({ quoteId: 'quote', unitFee: toMoney('400') })],
      payments: [buildPayment({ quoteId: 'quote', amount: toMoney(paid) })],
    });

    expect(payableQuotes).toMatchObject(expected);
  },
);

test.each([
  [2, 'Completed', { visitNumber: 2, toBookCount: 0, isLastVisit: true }],
  [3, 'Completed', { visitNumber: 2, toBookCount: 1, isLastVisit: false }],
  [2, 'Scheduled', { visitNumber: 1, toBookCount: 0, isLastVisit: false }],
  [1, 'Scheduled', { visitNumber: 1, toBookCount: 0, isLastVisit: false }],
  [2, 'No Show', { visitNumber: 1, toBookCount: 1, isLastVisit: false }],
] as const)(
  'for a plan of %i visits with another that is %s, returns %j',
  async (plannedVisits, status, expected) => {
    const { planVisit } = await getSeededCheckOut({
      plans: [buildPlan({ id: 'plan', plannedVisits })],
      appointments: [buildAppointment({ planId: 'plan', status })],
    });

    expect(planVisit).toMatchObject(expected);
  },
);

test.each(['Completed', 'Cancelled'] as const)('ignores a plan that is %s', async (status) => {
  const { planVisit } = await getSeededCheckOut({ plans: [buildPlan({ id: 'plan', status })] });

  expect(planVisit).toBeUndefined();
});

test("finds the desk file's first later open appointment", async () => {
  const { nextAppointment } = await getSeededCheckOut({
    appointments: [
      buildAppointment({ deskFileId: 'file', start: '2027-03-01T09:00' }),
      buildAppointment({ deskFileId: 'file', start: '2027-02-01T09:00' }),
      buildAppointment({ deskFileId: 'file', start: '2027-01-20T09:00', status: 'Cancelled' }),
    ],
  });

  expect(nextAppointment?.start).toBe('2027-02-01T09:00');
});
