import { expect } from '@playwright/test';

import { buildService } from '../../test/support/builders';
import { PRACTICE } from '../screenshots/practice';
import type { AppPage } from '../support/AppPage';
import { test } from '../support/test';

// These sort before every service of PRACTICE, and would fill the chips in alphabetical order.
const RARE_SERVICES = [
  'Abscess visit',
  'Aligner check',
  'Aligner fitting',
  'Apicoectomy',
  'Bite adjustment',
  'Bonding',
  'Bone graft',
  'Bridge fitting',
  'Bridge prep',
].map((name) => buildService({ name }));

test.beforeEach(({ app }) =>
  app.openApp({ ...PRACTICE, services: [...PRACTICE.services, ...RARE_SERVICES] }),
);

async function readNewAppointments(app: AppPage) {
  const { appointments } = await app.readStoredRecords();
  const seededIds = new Set(PRACTICE.appointments.map(({ id }) => id));
  return [...appointments.values()].filter(({ id }) => !seededIds.has(id));
}

async function startBookingFromToday(app: AppPage) {
  await app.tapButton('Add appointment');
  await app.tapButton('Choose a desk file');
  await expect(app.page.getByRole('searchbox')).toBeFocused();
  await app.typeText('Search desk files', 'novak');
  await app.tapRow('Hana Novak');
}

async function saveAppointment(app: AppPage) {
  await app.tapButton('Save');
  await expect(app.getVisibleText(/^Saved for/)).toBeVisible();
}

test('books a service at the first free time in 3 taps from the desk file', async ({ app }) => {
  await app.openTab('Desk Files');
  await app.tapRow('Hana Novak');

  const tapCount = await app.countTaps(async () => {
    await app.tapButton('Book');
    await app.selectOption('Cleaning');
    await saveAppointment(app);
  });

  expect(tapCount).toBeLessThanOrEqual(3);
  expect(await readNewAppointments(app)).toMatchObject([
    {
      deskFileId: 'Hana',
      serviceId: 'Cleaning',
      start: '2027-01-12T10:45',
      end: '2027-01-12T11:30',
      chairId: 'chair2',
    },
  ]);
});

test('books a desk file and a service in 5 taps from Today', async ({ app }) => {
  const tapCount = await app.countTaps(async () => {
    await startBookingFromToday(app);
    await app.selectOption('Cleaning');
    await saveAppointment(app);
  });

  expect(tapCount).toBeLessThanOrEqual(5);
  expect(await readNewAppointments(app)).toMatchObject([
    { deskFileId: 'Hana', serviceId: 'Cleaning', start: '2027-01-12T10:45' },
  ]);
});

test('books a desk file and a service on a given day in 6 taps from Today', async ({ app }) => {
  const tapCount = await app.countTaps(async () => {
    await startBookingFromToday(app);
    await app.selectOption('Cleaning');
    await app.selectOption('Fri 15');
    await saveAppointment(app);
  });

  expect(tapCount).toBeLessThanOrEqual(6);
  expect(await readNewAppointments(app)).toMatchObject([
    { deskFileId: 'Hana', serviceId: 'Cleaning', start: '2027-01-15T08:00' },
  ]);
});
