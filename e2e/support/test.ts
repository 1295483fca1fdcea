import { test as baseTest, expect } from '@playwright/test';

import { AppPage } from './AppPage';

/** Playwright's `test` with the `app` fixture. An uncaught error in the page fails the test. */
export const test = baseTest.extend<{ app: AppPage }>({
  app: async ({ page }, runTest) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await runTest(new AppPage(page));
    expect(pageErrors).toEqual([]);
  },
});
