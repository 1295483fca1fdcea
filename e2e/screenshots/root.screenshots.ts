import { captureScreen, test } from './capture';
import { PRACTICE } from './practice';

test('screens whose records are loading', async ({ app }) => {
  await app.launchAppWithoutHistory(PRACTICE);
  await app.openTab('Desk Files');
  await captureScreen(app, 'LoadingScreen', 'default');
  await app.openMoreItem('Payments');
  await captureScreen(app, 'LoadingScreen', 'pushed');
});

test('a render error', async ({ app, page }) => {
  await app.openApp(PRACTICE);
  await app.openTab('Desk Files');
  await page.evaluate(() => {
    crypto.randomUUID = () => {
      throw new Error('randomUUID failed');
    };
  });
  await app.tapButton('New desk file');
  await captureScreen(app, 'RenderErrorScreen', 'default');
});

test('a record that is deleted in another tab', async ({ app }) => {
  await app.openApp(PRACTICE);
  await app.tapButton(/^Search/);
  await app.typeText(/^Search/, 'Okafor');
  await app.tapRow('Daniel Okafor');
  await app.openTab('Desk Files');
  await app.tapRow('Daniel Okafor');
  await app.tapButton('Delete desk file');
  await app.tapButton('Delete desk file');
  await app.openTab('Today');
  await captureScreen(app, 'DeletedRecordScreen', 'default');
});
