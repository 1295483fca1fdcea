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
