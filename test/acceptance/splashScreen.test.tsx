import { launchApp, renderApp } from '../support/renderApp';
import { createTestDriver, type TestDriver } from '../support/testDriver';

function suspendStatements(driver: TestDriver, pattern: RegExp) {
  driver.beforeStatement = (sql) => (pattern.test(sql) ? new Promise(() => {}) : undefined);
}

test('hides before the history has loaded', async () => {
  const { adapters, driver, restartApp } = await renderApp();
  adapters.hideSplashScreen.mockClear();
  suspendStatements(driver, /FROM payments/);

  await restartApp();

  expect(adapters.hideSplashScreen).toHaveBeenCalled();
});

test('stays on the first launch until the samples are stored', async () => {
  const driver = createTestDriver();
  suspendStatements(driver, /^INSERT/);

  const { adapters } = await launchApp(driver);

  expect(adapters.hideSplashScreen).not.toHaveBeenCalled();
});

test.each([
  ['the load', /^SELECT/],
  ['storing the samples', /^INSERT/],
])('hides if %s fails', async (_description, pattern) => {
  const driver = createTestDriver();
  driver.beforeStatement = (sql) => {
    if (pattern.test(sql)) throw new Error('disk I/O error');
  };

  const { adapters } = await launchApp(driver);

  expect(adapters.hideSplashScreen).toHaveBeenCalled();
});
