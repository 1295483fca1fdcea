import { adaptToVariant, captureScreen, test } from './capture';
import { openDeskFile } from './openDeskFile';
import { PRACTICE } from './practice';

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

test('new appointment while the history loads', async ({ app }) => {
  await app.launchAppWithoutHistory(adaptToVariant(PRACTICE));
  await app.tapRow('Add appointment');
  await app.tapButton('Choose a desk file');
  await captureScreen(app, 'DeskFilePickerSheet', 'loading');
});

test('plan field while the history loads', async ({ app, page }) => {
  await app.launchAppWithoutHistory(adaptToVariant(PRACTICE), 'deskFiles');
  await app.tapRow('Add appointment');
  await app.tapButton('Choose a desk file');
  await app.tapRow('Daniel Okafor');
  await page.getByRole('textbox', { name: 'Desk notes' }).scrollIntoViewIfNeeded();
  await captureScreen(app, 'AppointmentEditorScreen', 'loading');
});

test('new appointment on the first launch', async ({ app }) => {
  await app.launchApp();
  await app.tapRow('Add appointment');
  await captureScreen(app, 'AppointmentEditorScreen', 'first-launch');
  await app.selectOption('Cleaning');
  await app.tapButton('Save');
  await captureScreen(app, 'AppointmentEditorScreen', 'done');
});
