import type { AppPage } from '../support/AppPage';

import { adaptToVariant, captureScreen, test } from './capture';
import { PRACTICE } from './practice';

async function openPlan(app: AppPage, title: string) {
  await app.openApp(adaptToVariant(PRACTICE));
  await app.openTab('Plans');
  await app.tapRow(title);
}

test('plan list and detail', async ({ app }) => {
  await app.openApp(adaptToVariant(PRACTICE));
  await app.openTab('Plans');
  await captureScreen(app, 'PlansScreen', 'default');
  await app.typeText('Search plans', 'Veneers');
  await captureScreen(app, 'PlansScreen', 'no-match');
  await app.tapButton('Clear search');

  await app.tapRow('Crown and whitening');
  await captureScreen(app, 'PlanDetailScreen', 'default');
  await app.tapButton('Status: Active');
  await captureScreen(app, 'PlanDetailScreen', 'status');
  await app.tapButton('Close');
  await app.tapButton('Delete plan');
  await captureScreen(app, 'PlanDetailScreen', 'destructive');
  await app.tapButton('Keep it');
  await captureScreen(app, 'PlanDetailScreen', 'lines');
  await app.failWrites();
  await app.tapButton('Status: Active');
  await app.selectOption('On Hold');
  await captureScreen(app, 'PlanDetailScreen', 'save-failed');
});

test('plan editor', async ({ app }) => {
  await openPlan(app, 'Crown and whitening');
  await app.tapButton('Edit');
  await captureScreen(app, 'PlanEditorScreen', 'default');
  await app.typeText('Estimated fee', '1200');
  await captureScreen(app, 'PlanEditorScreen', 'fee-overridden');
  await app.tapButton('Save');
  await app.getVisibleText('Plan saved').waitFor();
  await app.getVisibleText('Plan saved').waitFor({ state: 'hidden' });
  await app.tapButton('Create quote');
  await captureScreen(app, 'QuoteTotalSheet', 'default');
  await app.tapRow('Plan fee');
  await captureScreen(app, 'QuoteDetailScreen', 'flat-fee');
  await app.getVisibleText('Draft quote created').waitFor({ state: 'hidden' });
  await app.tapButton('Back');

  await app.tapButton('Edit');
  await app.failWrites();
  await app.tapButton('Save');
  await captureScreen(app, 'PlanEditorScreen', 'save-failed');
  await app.tapButton('Add line');
  await app.typeText('Unit fee of line 3', '10.005');
  await app.tapButton('Save');
  await captureScreen(app, 'PlanEditorScreen', 'field-error');
});

test('plan booking', async ({ app }) => {
  await openPlan(app, 'Crown and whitening');
  await app.tapButton('Book visits');
  await captureScreen(app, 'PlanBookingScreen', 'default');
  await app.tapButton('Edit visit 4');
  await captureScreen(app, 'VisitDetailsSheet', 'default');
  await app.typeText('Minutes', '481');
  await app.tapButton('Done');
  await captureScreen(app, 'VisitDetailsSheet', 'field-error');
  await app.typeText('Minutes', '480');
  await app.tapButton('Done');
  await captureScreen(app, 'PlanBookingScreen', 'no-free-time');
  await app.tapButton('Book 1 visit');
  await captureScreen(app, 'PlanDetailScreen', 'done');
});

test('plan booking on a full disk', async ({ app }) => {
  await openPlan(app, 'Night guard');
  await app.tapButton('Book visits');
  await app.tapControl('checkbox', 'Book visit 2');
  await app.failWrites();
  await app.tapButton('Book 1 visit');
  await captureScreen(app, 'PlanBookingScreen', 'save-failed');
});

test('plans without records', async ({ app }) => {
  await app.openApp();
  await app.openTab('Plans');
  await captureScreen(app, 'PlansScreen', 'empty');
  await app.tapButton('Add plan');
  await captureScreen(app, 'PlanEditorScreen', 'empty');
  await app.typeText('Title', 'Aligner visits');
  await app.tapButton('Save');
  await captureScreen(app, 'PlanDetailScreen', 'empty');
});

test('plans on the first launch', async ({ app }) => {
  await app.launchApp();
  await app.openTab('Plans');
  await captureScreen(app, 'PlansScreen', 'first-launch');
  await app.tapRow('Crown and whitening');
  await captureScreen(app, 'PlanDetailScreen', 'first-launch');
  await app.tapButton('Book visits');
  await captureScreen(app, 'PlanBookingScreen', 'first-launch');
});
