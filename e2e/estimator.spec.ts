import { expect } from '@playwright/test';

import { test } from './support/test';

test.beforeEach(async ({ app }) => {
  await app.openApp();
  await app.openMoreItem('Estimator');
  await app.tapButton('Add line');
});

test('focuses the fee of a new line', async ({ page }) => {
  await expect(page.getByLabel('Unit fee of line 1')).toBeFocused();
});

test('keeps a stepper in position when the exact split appears', async ({ app, page }) => {
  await app.typeText('Unit fee of line 1', '100');
  await app.tapButton('Increase Visits');
  const button = page.getByRole('button', { name: 'Increase Visits' });
  const initialBounds = await button.boundingBox();

  await app.tapButton('Increase Visits');

  await expect(app.getVisibleText(/^Exact split/)).toBeVisible();
  expect(await button.boundingBox()).toEqual(initialBounds);
});

test('shows the outputs and the typed field above the keyboard of a small phone', async ({
  app,
  page,
}) => {
  // 360 × 640 points, less a status bar of 24 and a keyboard of 280.
  await page.setViewportSize({ width: 360, height: 336 });
  await app.typeText('Unit fee of line 1', '1300');

  await app.typeText('Deposit', '300');

  await expect(page.getByLabel('Balance: $1,000.00')).toBeInViewport({ ratio: 1 });
  await expect(page.getByLabel('Deposit', { exact: true })).toBeInViewport({ ratio: 1 });
});
