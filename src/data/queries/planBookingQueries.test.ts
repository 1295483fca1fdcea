import {
  buildAppointment,
  buildChair,
  buildDeskFile,
  buildPlan,
  buildPlanLine,
  buildService,
  NOW,
} from '../../../test/support/builders';
import { createTestRecords } from '../../../test/support/createTestDatabase';
import type { Appointment } from '../../domain/schemas/appointment';

import { listRemainingVisits, listVisitProposals } from './planBookingQueries';

describe('listRemainingVisits', () => {
  async function listTitles(plannedVisits: number, visits: Partial<Appointment>[]) {
    const plan = buildPlan({ title: 'Upper jaw', plannedVisits });
    const records = await createTestRecords({
      services: ['Crown', 'Whitening'].map((name) => buildService({ id: name, name })),
      plans: [plan],
      planLines: [
        buildPlanLine({ planId: plan.id, label: 'Lab fee' }),
        buildPlanLine({ planId: plan.id, serviceId: 'Crown', qty: 2 }),
        buildPlanLine({ planId: plan.id, serviceId: 'Whitening', qty: 2 }),
      ],
      appointments: visits.map((visit) => buildAppointment({ planId: plan.id, ...visit })),
    });
    return listRemainingVisits(records, plan).map(({ title }) => title);
  }

  test('makes a visit of each unit of a service, and none of a free-text line', async () => {
    expect(await listTitles(5, [])).toEqual([
      'Crown',
      'Crown',
      'Whitening',
      'Whitening',
      'Upper jaw',
    ]);
  });

  test('omits one unit for each booked visit of a service', async () => {
    expect(await listTitles(4, [{ serviceId: 'Whitening' }])).toEqual([
      'Crown',
      'Crown',
      'Whitening',
    ]);
  });

  test('lists the service of a cancelled visit again', async () => {
    expect(await listTitles(4, [{ serviceId: 'Crown', status: 'Cancelled' }])).toEqual([
      'Crown',
      'Crown',
      'Whitening',
      'Whitening',
    ]);
  });

  test('does not repeat the services of a booked visit that combined several', async () => {
    expect(await listTitles(2, [{ serviceId: 'Crown', title: 'Crown × 2' }])).toEqual([
      'Whitening × 2',
    ]);
  });

  test('does not repeat them when the services divide unevenly over the visits', async () => {
    expect(await listTitles(3, [{ serviceId: 'Crown', title: 'Crown × 2' }])).toEqual([
      'Whitening',
      'Whitening',
    ]);
  });
});

describe('listVisitProposals', () => {
  const deskFile = buildDeskFile();
  const plan = buildPlan({ deskFileId: deskFile.id });
  const draft = {
    id: 'draft',
    title: 'Crown',
    serviceId: null,
    durationMinutes: 30,
    isIncluded: true,
    chosenSlot: null,
  };

  test.each<[string, Partial<Appointment>, object]>([
    [
      "avoids the desk file's visit in another chair",
      { deskFileId: deskFile.id, start: '2027-01-13T08:00' },
      { start: '2027-01-13T08:30' },
    ],
    [
      "follows the plan's booked visit, in its chair",
      { planId: plan.id, start: '2027-02-03T14:00' },
      { start: '2027-02-10T14:00', chairId: 'second' },
    ],
    [
      "ignores the plan's cancelled visit",
      { planId: plan.id, start: '2027-02-03T14:00', status: 'Cancelled' },
      { start: '2027-01-13T08:00' },
    ],
    [
      'keeps the time of a draft that is already stored',
      { id: draft.id, planId: plan.id, start: '2027-01-13T08:00' },
      { start: '2027-01-13T08:00' },
    ],
  ])('%s', async (_case, visit, expectedSlot) => {
    const records = await createTestRecords({
      chairs: [buildChair({ id: 'first' }), buildChair({ id: 'second' })],
      deskFiles: [deskFile],
      plans: [plan],
      appointments: [buildAppointment({ chairId: 'second', ...visit })],
    });

    const proposals = listVisitProposals(records, plan, { drafts: [draft], intervalDays: 7 }, NOW);

    expect(proposals).toMatchObject([{ slot: expectedSlot }]);
  });
});
