import { runTransaction } from '../../src/data/storage/runTransaction';
import { buildAppointment, TODAY } from '../../test/support/builders';
import type { AppPage } from '../support/AppPage';
import { createPageDriver } from '../support/previewDatabase';

import { adaptToVariant, captureScreen, test } from './capture';
import { PRACTICE } from './practice';

const BUSY_PRACTICE = {
  ...PRACTICE,
  appointments: [
    ...PRACTICE.appointments,
    buildAppointment({ deskFileId: 'Hana', start: `${TODAY}T09:30`, chairId: 'chair2' }),
    buildAppointment({ deskFileId: 'Idris', start: '2027-01-11T11:00', title: 'Filling' }),
    buildAppointment({ deskFileId: 'Elena', start: '2027-01-08T11:00', status: 'Checked In' }),
  ],
};

/** Scrolls `text` to just below the collapsed header. */
function scrollToText(app: AppPage, text: string) {
  return app.getVisibleText(text).evaluate((element) => {
    element.style.scrollMarginTop = '72px';
    element.scrollIntoView();
  });
}

test('today with records', async ({ app }) => {
  await app.openApp(adaptToVariant(PRACTICE));
  await captureScreen(app, 'TodayScreen', 'default');
  await scrollToText(app, 'Pending follow-ups');
  await captureScreen(app, 'TodayScreen', 'follow-ups-and-plans');
  await scrollToText(app, 'Activity');
  for (const dayCount of [7, 90, 30]) {
    await app.selectOption(`${dayCount} days`);
    await captureScreen(app, 'TodayScreen', `activity-${dayCount}`);
  }
  await scrollToText(app, 'Visit volume');
  await captureScreen(app, 'TodayScreen', 'charts');
  await app.tapButton(/^Status mix/);
  await captureScreen(app, 'AppointmentListScreen', 'default');
  await app.tapButton('Back');

  await scrollToText(app, 'Tuesday, January 12');
  await app.tapButton(/^Check in Maya/);
  await captureScreen(app, 'TodayScreen', 'done');
  await app.failWrites();
  await app.tapButton('Undo');
  await captureScreen(app, 'TodayScreen', 'save-failed');
});

test('today with late and unresolved visits', async ({ app }) => {
  await app.openApp(adaptToVariant(BUSY_PRACTICE));
  await captureScreen(app, 'TodayScreen', 'late');
  await scrollToText(app, 'Still open');
  await captureScreen(app, 'TodayScreen', 'still-open');
  await app.tapButton('See all: Still open');
  await captureScreen(app, 'AppointmentListScreen', 'still-open');
});

test('today in the evening with both notices', async ({ app }) => {
  const settings = { firstChangeSinceBackupAt: '2027-01-04T08:00:00' };
  const appointments = PRACTICE.appointments.filter(({ start }) => !start.startsWith(TODAY));
  await app.openApp(adaptToVariant({ ...PRACTICE, settings, appointments }));
  const connection = await createPageDriver(app.page).openConnection();
  await runTransaction(connection, async () => {
    await connection.getAllAsync("INSERT INTO payments VALUES ('invalid', '{')", []);
  });
  await connection.closeAsync();

  await app.launchApp(`${TODAY}T18:05`);
  await captureScreen(app, 'TodayScreen', 'notices');
  await app.tapButton('Checked in: 0');
  await captureScreen(app, 'AppointmentListScreen', 'empty');
});

test('today with only past visits', async ({ app }) => {
  const appointments = PRACTICE.appointments.filter(({ status }) => status === 'Completed');
  await app.openApp(adaptToVariant({ ...PRACTICE, appointments }));
  await captureScreen(app, 'TodayScreen', 'nothing-upcoming');
});

test('today while the history loads', async ({ app }) => {
  await app.launchAppWithoutHistory(adaptToVariant(PRACTICE));
  await app.getVisibleText('Next appointment').waitFor();
  await captureScreen(app, 'TodayScreen', 'loading');
  await scrollToText(app, 'Activity');
  await captureScreen(app, 'TodayScreen', 'loading-activity');
  await app.tapButton('Search');
  await app.typeText('Search all records', 'okafor');
  await captureScreen(app, 'SearchScreen', 'loading');
});

test('today without records', async ({ app }) => {
  await app.openApp();
  await captureScreen(app, 'TodayScreen', 'empty');
});

test('today on the first launch', async ({ app }) => {
  await app.launchApp();
  await app.getVisibleText('Next appointment').waitFor();
  await captureScreen(app, 'TodayScreen', 'first-launch');
  await scrollToText(app, 'Activity');
  await captureScreen(app, 'TodayScreen', 'first-launch-activity');
});

test('search', async ({ app }) => {
  await app.openApp(adaptToVariant(PRACTICE));
  await app.tapButton('Search');
  await captureScreen(app, 'SearchScreen', 'empty');
  await app.typeText('Search all records', 'okafor');
  await captureScreen(app, 'SearchScreen', 'default');
  await app.tapButton('See more appointments');
  await captureScreen(app, 'SearchScreen', 'appointments');
  await app.selectOption('All');
  await app.typeText('Search all records', 'Zed');
  await captureScreen(app, 'SearchScreen', 'no-match');
});
