import { expect } from '@playwright/test';

import { listPlanAppointments } from '../../src/data/queries/planQueries';
import { buildPlanSeedData } from '../../test/support/planFixtures';
import { test } from '../support/test';

test("books a plan's four visits within 3 taps", async ({ app }) => {
  await app.openApp(buildPlanSeedData());
  await app.openTab('Plans');
  await app.tapRow('Crown and whitening');

  const tapCount = await app.countTaps(async () => {
    await app.tapButton('Book visits');
    await app.selectOption('2 weeks');
    await app.tapButton('Book 4 visits');
  });

  await expect(app.getVisibleText('4 visits booked')).toBeVisible();
  expect(tapCount).toBeLessThanOrEqual(3);
  expect(listPlanAppointments(await app.readStoredRecords(), 'plan')).toMatchObject([
    { title: 'Crown', start: '2027-01-13T08:00' },
    { title: 'Whitening', start: '2027-01-27T08:00' },
    { title: 'Whitening', start: '2027-02-10T08:00' },
    { title: 'Crown and whitening', start: '2027-02-24T08:00' },
  ]);
});
