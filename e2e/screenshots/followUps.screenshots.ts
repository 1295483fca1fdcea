import { adaptToVariant, captureScreen, test } from './capture';
import { PRACTICE } from './practice';

test('follow-up list', async ({ app }) => {
  await app.openApp(adaptToVariant(PRACTICE));
  await app.openMoreItem('Follow-ups');
  await captureScreen(app, 'FollowUpsScreen', 'default');
  await app.typeText('Search follow-ups', 'Invoice');
  await captureScreen(app, 'FollowUpsScreen', 'no-match');
  await app.tapButton('Clear search');
  await app.tapControl('checkbox', /^Send the receipt/);
  await captureScreen(app, 'FollowUpsScreen', 'done');
});

test('due follow-ups', async ({ app }) => {
  await app.openApp(adaptToVariant(PRACTICE));
  await app.tapButton(/^Open follow-ups/);
  await captureScreen(app, 'FollowUpsScreen', 'filtered');
});

test('follow-up editor', async ({ app }) => {
  await app.openApp(adaptToVariant(PRACTICE));
  await app.openMoreItem('Follow-ups');
  await app.tapRow('Send the receipt');
  await captureScreen(app, 'FollowUpEditorScreen', 'default');
  await app.tapButton('Delete follow-up');
  await captureScreen(app, 'FollowUpEditorScreen', 'destructive');
  await app.tapButton('Keep it');
  await app.failWrites();
  await app.tapButton('Save');
  await captureScreen(app, 'FollowUpEditorScreen', 'save-failed');
  await app.typeText('Title', '');
  await app.tapButton('Save');
  await captureScreen(app, 'FollowUpEditorScreen', 'field-error');
});

test('follow-ups without records', async ({ app }) => {
  await app.openApp();
  await app.openMoreItem('Follow-ups');
  await captureScreen(app, 'FollowUpsScreen', 'empty');
  await app.tapButton('Add follow-up');
  await captureScreen(app, 'FollowUpEditorScreen', 'empty');
  await app.typeText('Title', 'Order appointment cards');
  await app.tapButton('Save');
  await app.tapControl('checkbox', 'Order appointment cards');
  await captureScreen(app, 'FollowUpsScreen', 'all-done');
});

test('follow-ups on the first launch', async ({ app }) => {
  await app.launchApp();
  await app.openMoreItem('Follow-ups');
  await captureScreen(app, 'FollowUpsScreen', 'first-launch');
});
