import {
  buildAppointment,
  buildDeskFile,
  buildPlan,
  buildPlanLine,
} from '../../../test/support/builders';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { toMoney } from '../../domain/money';
import type { PlanFields } from '../../domain/schemas/planForm';

import { bookPlanVisits } from './planBookingCommands';
import { changePlanStatus, savePlan } from './planCommands';

const plan = buildPlan({ isSample: true });
const FIELDS: PlanFields = {
  title: 'Fillings',
  deskFileId: null,
  plannedVisits: 2,
  status: 'Active',
  notes: '',
  lines: [{ serviceId: null, label: 'Filling', qty: 3, unitFee: toMoney('0.10') }],
  feeOverride: null,
};

describe('savePlan', () => {
  test('replaces the stored lines', async () => {
    const planLines = [buildPlanLine({ planId: plan.id }), buildPlanLine({ planId: plan.id })];
    const { database } = await createTestDatabase({ plans: [plan], planLines });

    await savePlan(database, plan.id, FIELDS);

    expect([...database.getRecords().planLines.values()]).toMatchObject(FIELDS.lines);
  });

  test.each([
    [null, { estimatedFee: '0.30', feeOverridden: false }],
    [toMoney('0'), { estimatedFee: '0.00', feeOverridden: true }],
  ])('stores the fee for the override %s', async (feeOverride, expected) => {
    const { database } = await createTestDatabase();

    await savePlan(database, plan.id, { ...FIELDS, feeOverride });

    expect(database.getRecords().plans.get(plan.id)).toMatchObject(expected);
  });

  test('clears isSample and keeps createdAt', async () => {
    const { database } = await createTestDatabase({ plans: [plan] });

    await savePlan(database, plan.id, FIELDS);

    expect(database.getRecords().plans.get(plan.id)).toMatchObject({
      isSample: false,
      createdAt: plan.createdAt,
    });
  });

  test.each([
    [null, 'new'],
    ['other', 'other'],
  ])('leaves a visit of the desk file %s on the desk file %s', async (deskFileId, expectedId) => {
    const visit = buildAppointment({ planId: plan.id, deskFileId });
    const deskFiles = [buildDeskFile({ id: 'new' }), buildDeskFile({ id: 'other' })];
    const { database } = await createTestDatabase({
      deskFiles,
      plans: [plan],
      appointments: [visit],
    });

    await savePlan(database, plan.id, { ...FIELDS, deskFileId: 'new' });

    expect(database.getRecords().appointments.get(visit.id)?.deskFileId).toBe(expectedId);
  });
});

test('changePlanStatus keeps isSample', async () => {
  const { database } = await createTestDatabase({ plans: [plan] });

  await changePlanStatus(database, plan.id, 'On Hold');

  expect(database.getRecords().plans.get(plan.id)).toMatchObject({
    status: 'On Hold',
    isSample: true,
  });
});

test('bookPlanVisits adds no duplicate when it is repeated', async () => {
  const { database } = await createTestDatabase({ plans: [plan] });
  const slot = { start: '2027-01-13T08:00', end: '2027-01-13T08:30', chairId: null };
  const proposal = {
    id: 'visit',
    title: 'Filling',
    serviceId: null,
    durationMinutes: 30,
    isIncluded: true,
    chosenSlot: null,
    slot,
  };
  await bookPlanVisits(database, plan.id, [proposal]);

  await bookPlanVisits(database, plan.id, [proposal]);

  expect(database.getRecords().appointments.size).toBe(1);
});
