import { expect } from '@playwright/test';

import { buildAppointment, buildDeskFile, TODAY } from '../../test/support/builders';
import { test } from '../support/test';

test.beforeEach(async ({ app }) => {
  await app.openApp({
    deskFiles: [buildDeskFile({ id: 'ben', name: 'Ben Okoro', phone: '(202) 555-0177' })],
    appointments: [
      buildAppointment({
        id: 'filling',
        title: 'Filling',
        start: `${TODAY}T14:00`,
        end: `${TODAY}T15:00`,
      }),
      buildAppointment({
        id: 'waitlisted',
        deskFileId: 'ben',
        start: '2027-01-26T09:00',
        isWaitlisted: true,
      }),
    ],
  });
  await app.openTab('Schedule');
  await app.tapRow('Filling');
});

test('moves a visit to another day in 3 taps from its detail', async ({ app }) => {
  const tapCount = await app.countTaps(async () => {
    await app.tapButton('Reschedule');
    await app.selectOption(/^Thursday, January 14/);
    await app.tapButton('9:00 AM');
  });

  await expect(app.getVisibleText(/ moved to /)).toBeVisible();
  expect(tapCount).toBeLessThanOrEqual(3);
  expect((await app.readStoredRecords()).appointments.get('filling')).toMatchObject({
    start: '2027-01-14T09:00',
    end: '2027-01-14T10:00',
  });
});

test('calls a waitlisted patient and gives them a cancelled time in 2 taps', async ({ app }) => {
  await app.tapButton('Cancel visit');

  const tapCount = await app.countTaps(async () => {
    await app.tapButton('Call Ben Okoro');
    await app.tapButton('Move here: Ben Okoro');
  });

  await expect(app.getVisibleText(/ moved to /)).toBeVisible();
  expect(tapCount).toBeLessThanOrEqual(2);
  expect((await app.readStoredRecords()).appointments.get('waitlisted')).toMatchObject({
    start: `${TODAY}T14:00`,
    end: `${TODAY}T14:30`,
    isWaitlisted: false,
  });
});
