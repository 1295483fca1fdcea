import { adaptToVariant, captureScreen, test } from './capture';
import { PRACTICE } from './practice';

const services = PRACTICE.services.map((service) => ({
  ...service,
  active: service.id !== 'Consultation',
}));

test('services with records', async ({ app }) => {
  await app.openApp(adaptToVariant({ ...PRACTICE, services }));
  await app.openMoreItem('Service Catalog');
  await captureScreen(app, 'ServicesScreen', 'default');
  await app.typeText('Search services', 'Veneer');
  await captureScreen(app, 'ServicesScreen', 'no-match');
  await app.tapButton('Clear search');

  await app.tapRow('Crown prep');
  await captureScreen(app, 'ServiceEditorScreen', 'default');
  await app.tapButton('Delete service');
  await captureScreen(app, 'ServiceEditorScreen', 'destructive');
  await app.tapButton('Keep it');
  await app.failWrites();
  await app.tapButton('Save');
  await captureScreen(app, 'ServiceEditorScreen', 'save-failed');
  await app.typeText('Duration in minutes', '500');
  await app.typeText('Maximum fee', '20');
  await app.tapButton('Save');
  await captureScreen(app, 'ServiceEditorScreen', 'field-error');
});

test('services without records', async ({ app }) => {
  await app.openApp();
  await app.openMoreItem('Service Catalog');
  await captureScreen(app, 'ServicesScreen', 'empty');
  await app.tapButton('Add service');
  await captureScreen(app, 'ServiceEditorScreen', 'empty');
  await app.typeText('Name', 'Cleaning');
  await app.typeText('Minimum fee', '95');
  await app.tapButton('Save');
  await captureScreen(app, 'ServicesScreen', 'done');
});

test('services on the first launch', async ({ app }) => {
  await app.launchApp();
  await app.openMoreItem('Service Catalog');
  await captureScreen(app, 'ServicesScreen', 'first-launch');
});

test('service deletion while the history loads', async ({ app }) => {
  await app.launchAppWithoutHistory(adaptToVariant(PRACTICE));
  await app.openMoreItem('Service Catalog');
  await app.tapRow('Cleaning');
  await app.tapButton('Delete service');
  await captureScreen(app, 'ServiceEditorScreen', 'loading');
});
