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
  await captureScreen(app, 'DeskFileEditorScreen', 'empty');
  await app.typeText('Name (optional)', 'Ana Silva');
  await app.typeText('Phone (optional)', '(202) 555-0142');
  await app.tapButton('Save');
  await captureScreen(app, 'DeskFileDetailScreen', 'done');
});

test('desk files on the first launch', async ({ app }) => {
  await app.launchApp();
  await app.openTab('Desk Files');
  await captureScreen(app, 'DeskFilesScreen', 'first-launch');
  await app.tapRow('Ana Silva');
  await captureScreen(app, 'DeskFileDetailScreen', 'first-launch');
  await app.tapButton('Back');
  await app.tapButton('New desk file');
  await app.typeText('Name (optional)', 'Ana Silva');
  await captureScreen(app, 'DeskFileEditorScreen', 'duplicate-name');
});

test('More while the history loads', async ({ app }) => {
  await app.launchAppWithoutHistory();
  await app.openTab('More');
  await captureScreen(app, 'MoreScreen', 'loading');
});

test('desk files while the history loads', async ({ app }) => {
  await app.launchAppWithoutHistory(adaptToVariant(PRACTICE), 'deskFiles');
  await app.openTab('Desk Files');
  await captureScreen(app, 'DeskFilesScreen', 'loading');
});
