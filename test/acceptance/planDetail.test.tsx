import { screen } from '@testing-library/react-native';

import { pressButton, selectOption } from '../support/interactions';
import { openPlanDetail } from '../support/openPlanDetail';
import { buildPlanSeedData } from '../support/planFixtures';

test('counts the progress from the linked appointments', async () => {
  await openPlanDetail(
    buildPlanSeedData({}, [
      { status: 'Completed' },
      { status: 'Confirmed' },
      { status: 'No Show' },
    ]),
  );

  expect(screen.getByText('1 of 4 visits done')).toBeOnTheScreen();
  expect(screen.getByLabelText('Booked: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('To book: 2')).toBeOnTheScreen();
});

test('shows the lines, the fee and the notes', async () => {
  await openPlanDetail(buildPlanSeedData({ notes: 'Pays per visit.' }));

  expect(screen.getByText('2 × $150.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Estimated fee: $1,350.00')).toBeOnTheScreen();
  expect(screen.getByText('Pays per visit.')).toBeOnTheScreen();
});

test.each([
  ['Daniel Okafor', 'Desk file'],
  ['Cleaning', 'Appointment'],
])('the row %s opens the %s screen', async (rowTitle, screenTitle) => {
  await openPlanDetail(buildPlanSeedData({}, [{ title: 'Cleaning' }]));

  await pressButton(rowTitle);

  expect(screen.getByRole('heading', { name: screenTitle })).toBeOnTheScreen();
});

describe('the status picker', () => {
  async function putPlanOnHold() {
    const app = await openPlanDetail();
    await pressButton('Status: Active');
    await selectOption('On Hold');
    return { readStatus: async () => (await app.readStoredRecords()).plans.get('plan')?.status };
  }

  test('stores the chosen status', async () => {
    const { readStatus } = await putPlanOnHold();

    expect(await readStatus()).toBe('On Hold');
  });

  test('is reverted by Undo', async () => {
    const { readStatus } = await putPlanOnHold();

    await pressButton('Undo');

    expect(await readStatus()).toBe('Active');
  });
});

test.each([
  ['Complete plan', { plannedVisits: 1 }, 'Completed'],
  ['Resume plan', { status: 'On Hold' }, 'Active'],
] as const)('offers %s as the next step for %j', async (label, overrides, expectedStatus) => {
  const app = await openPlanDetail(buildPlanSeedData(overrides, [{ status: 'Completed' }]));

  await pressButton(label);

  expect((await app.readStoredRecords()).plans.get('plan')?.status).toBe(expectedStatus);
});

test("Add visit books the plan's next service for its desk file", async () => {
  const app = await openPlanDetail();

  await pressButton('Add visit');
  await pressButton('Save');

  expect([...(await app.readStoredRecords()).appointments.values()]).toMatchObject([
    { planId: 'plan', deskFileId: 'daniel', serviceId: 'crown', title: 'Crown' },
  ]);
});

test('Delete removes the plan and its lines, and unlinks its visits', async () => {
  const app = await openPlanDetail(buildPlanSeedData({}, [{}]));

  await pressButton('Delete plan');
  await pressButton('Delete plan');

  const { plans, planLines, appointments } = await app.readStoredRecords();
  expect([plans.size, planLines.size]).toEqual([0, 0]);
  expect([...appointments.values()]).toMatchObject([{ planId: null }]);
});
