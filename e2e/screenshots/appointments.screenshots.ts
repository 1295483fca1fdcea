import { adaptToVariant, captureScreen, test } from './capture';
import { PRACTICE } from './practice';
import type { AppPage } from '../support/AppPage';

async function openDeskFile(app: AppPage, name: string) {
  await app.openApp(adaptToVariant(PRACTICE));
  await app.openTab('Desk Files');
  await app.tapRow(name);
}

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

test('new appointment', async ({ app }) => {
  await openDeskFile(app, 'Priya Nair');
  await app.tapButton('Book');
  await app.tapRow('Desk file:');
  await captureScreen(app, 'DeskFilePickerSheet', 'default');
  await app.typeText('Search desk files', 'Ana Silva');
  await captureScreen(app, 'DeskFilePickerSheet', 'no-match');
  await app.tapButton('New desk file');
  await captureScreen(app, 'NewDeskFileSheet', 'default');
  await app.typeText('Phone (optional)', '12');
  await app.tapButton('Create desk file');
  await captureScreen(app, 'NewDeskFileSheet', 'field-error');
  await app.tapButton('Close');
  await app.tapButton('Discard changes');
  await app.tapButton('Close');

  await app.tapButton('Search services');
  await captureScreen(app, 'ServicePickerSheet', 'default');
  await app.typeText('Search services', 'Veneer');
  await captureScreen(app, 'ServicePickerSheet', 'no-match');
  await app.tapButton('Clear search');
  await app.tapRow('Cleaning');
  await app.selectOption('Thu 14');
  await captureScreen(app, 'AppointmentEditorScreen', 'default');

  await app.tapButton(/^Start date:/);
  await captureScreen(app, 'DatePickerSheet', 'default');
  await app.tapButton('Done');
  await app.pickDateTime('Start time', '10:00');
  await app.selectOption(/^Chair 1/);
  await app.page.getByRole('alert').scrollIntoViewIfNeeded();
  await captureScreen(app, 'AppointmentEditorScreen', 'overlap');

  await app.failWrites();
  await app.tapButton('Save');
  await captureScreen(app, 'AppointmentEditorScreen', 'save-failed');
  await app.pickDateTime('End time', '09:00');
  await app.typeText('Visit title', '');
  await app.tapButton('Save');
  await captureScreen(app, 'AppointmentEditorScreen', 'field-error');
});

test('confirmed appointment moved to another day in the editor', async ({ app }) => {
  await openDeskFile(app, 'Kenji Mori');
  await app.tapRow(/Confirmed/);
  await app.tapButton('Edit');
  await app.selectOption('Thu 14');
  await app.typeText('Desk notes', 'Asked for a morning.');
  await captureScreen(app, 'AppointmentEditorScreen', 'moved');
});

test('new appointment without records', async ({ app }) => {
  await app.openApp();
  await app.tapRow('Add appointment');
  await captureScreen(app, 'AppointmentEditorScreen', 'empty');
  await app.tapButton('Search services');
  await captureScreen(app, 'ServicePickerSheet', 'empty');
  await app.tapButton('Close');
  await app.tapButton('Choose a desk file');
  await captureScreen(app, 'DeskFilePickerSheet', 'empty');
  await app.tapButton('New desk file');
  await app.failWrites();
  await app.tapButton('Create desk file');
  await captureScreen(app, 'NewDeskFileSheet', 'save-failed');
});

test('appointments on the first launch', async ({ app }) => {
  await app.launchApp();
  await app.openTab('Schedule');
  await app.tapRow(/Confirmed/);
  await captureScreen(app, 'AppointmentDetailScreen', 'first-launch');
  await app.openTab('Today');
  await app.tapRow('Add appointment');
  await captureScreen(app, 'AppointmentEditorScreen', 'first-launch');
});
