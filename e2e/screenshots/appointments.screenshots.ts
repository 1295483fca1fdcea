import { adaptToVariant, captureScreen, test } from './capture';
import { openDeskFile } from './openDeskFile';
import { PRACTICE } from './practice';

test('appointment detail', async ({ app }) => {
  await openDeskFile(app, 'Maya Lindqvist');
  await app.tapRow(/Confirmed/);
  await captureScreen(app, 'AppointmentDetailScreen', 'default');

  await app.tapButton('Cancel visit');
  await captureScreen(app, 'WaitlistSheet', 'default');
  await app.tapButton('Leave it free');
  await captureScreen(app, 'AppointmentDetailScreen', 'done');

  await app.tapButton('Delete appointment');
  await captureScreen(app, 'AppointmentDetailScreen', 'destructive');
  await app.failWrites();
  await app.tapButton('Delete appointment');
  await captureScreen(app, 'AppointmentDetailScreen', 'save-failed');
});

for (const [state, name, status] of [
  ['scheduled', 'Elena Petrova', /Scheduled/],
  ['checked-in', 'Daniel Okafor', /Checked In/],
  ['completed', 'Noor Haddad', /Completed/],
  ['no-show', 'Idris Bello', /No Show/],
] as const) {
  test(`appointment detail when ${state}`, async ({ app }) => {
    await openDeskFile(app, name);
    await app.tapRow(status);
    await captureScreen(app, 'AppointmentDetailScreen', state);
  });
}

test('appointment checked in before its day', async ({ app }) => {
  await openDeskFile(app, 'Elena Petrova');
  await app.tapRow(/Scheduled/);
  await app.tapButton('Check in');
  await captureScreen(app, 'AppointmentDetailScreen', 'early-check-in');
});

test('reschedule', async ({ app }) => {
  await openDeskFile(app, 'Maya Lindqvist');
  await app.tapRow(/Confirmed/);
  await app.tapButton('Reschedule');
  await captureScreen(app, 'RescheduleSheet', 'default');
  await app.selectOption(/^Saturday, January 16/);
  await captureScreen(app, 'FreeTimeSheet', 'empty');
  await app.tapButton('Choose another time');
  await captureScreen(app, 'CustomTimeSheet', 'default');
  await app.tapButton('Close');
  await app.tapRow('Next free');
  await captureScreen(app, 'FreeTimeSheet', 'default');
  await app.tapButton('1:00 PM');
  await captureScreen(app, 'RescheduleSheet', 'done');

  await app.failWrites();
  await app.tapButton('Reschedule');
  await app.tapButton('8:00 AM');
  await captureScreen(app, 'RescheduleSheet', 'save-failed');
});

test('reschedule a short visit', async ({ app }) => {
  await openDeskFile(app, 'Samuel Adeyemi');
  await app.tapRow(/Scheduled/);
  await app.tapButton('Reschedule');
  await captureScreen(app, 'RescheduleSheet', 'short-visit');
});

test('appointment detail while the history loads', async ({ app }) => {
  await app.launchAppWithoutHistory(adaptToVariant(PRACTICE));
  await app.tapRow(/Daniel Okafor/);
  await captureScreen(app, 'AppointmentDetailScreen', 'loading');
});

test('appointments on the first launch', async ({ app }) => {
  await app.launchApp();
  await app.openTab('Schedule');
  await app.tapRow(/Confirmed/);
  await captureScreen(app, 'AppointmentDetailScreen', 'first-launch');
});
