import { adaptToVariant, captureScreen, test } from './capture';
import { PRACTICE } from './practice';

test('desk files with records', async ({ app }) => {
  await app.openApp(adaptToVariant(PRACTICE));
  await app.openTab('More');
  await captureScreen(app, 'MoreScreen', 'default');

  await app.openTab('Desk Files');
  await captureScreen(app, 'DeskFilesScreen', 'default');
  await app.typeText('Search desk files', 'Zed');
  await captureScreen(app, 'DeskFilesScreen', 'no-match');
  await app.tapButton('Clear search');

  await app.tapRow('Daniel Okafor');
  await captureScreen(app, 'DeskFileDetailScreen', 'default');
  await app.tapButton('Delete desk file');
  await captureScreen(app, 'DeskFileDetailScreen', 'destructive');
  await app.tapButton('Keep it');
  await captureScreen(app, 'DeskFileDetailScreen', 'linked-records');

  await app.tapButton('Edit');
  await captureScreen(app, 'DeskFileEditorScreen', 'default');
  await app.failWrites();
  await app.tapButton('Save');
  await captureScreen(app, 'DeskFileEditorScreen', 'save-failed');
  await app.typeText('Email (optional)', 'a@b');
  await app.tapButton('Save');
  await captureScreen(app, 'DeskFileEditorScreen', 'field-error');
  await app.tapButton('Cancel');
  await captureScreen(app, 'DiscardChangesSheet', 'default');
});

test('desk files without records', async ({ app }) => {
  await app.openApp();
  await app.openTab('Desk Files');
  await captureScreen(app, 'DeskFilesScreen', 'empty');
  await app.tapButton('Add desk file');
  await app.tapButton('Save');
  await captureScreen(app, 'DeskFileDetailScreen', 'done');
});

test('desk files on the first launch', async ({ app }) => {
  await app.launchApp();
  await app.openTab('Desk Files');
  await captureScreen(app, 'DeskFilesScreen', 'first-launch');
});
