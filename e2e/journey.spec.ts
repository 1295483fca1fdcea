import { expect } from '@playwright/test';

import { test } from './support/test';

test('keeps a new desk file and its completed visit across a restart', async ({ app, page }) => {
  await app.launchApp();
  await app.openTab('Desk Files');
  await app.tapButton('New desk file');
  await app.typeText('Name (optional)', 'Maya Lindqvist');
  await app.tapButton('Save');
  await app.tapButton('Book');
  await app.typeText('Visit title', 'First visit');
  await app.pickDateTime('Start time', '11:00');
  await app.tapButton('Save');
  await app.tapRow('First visit');
  await app.tapButton('Check in');
  await app.tapButton('Check out');
  await app.tapButton('Complete visit');
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.reload();

  await app.openTab('Desk Files');
  await app.tapRow('Maya Lindqvist');
  await expect(page.getByLabel('Last visit: Today, 11:00 AM')).toBeVisible();
  await expect(page.getByRole('button', { name: 'First visit' })).toContainText('Completed');
});

test('shows the app at phone size in a wide window', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });

  await page.goto('/');

  const tabBar = page.frameLocator('iframe').getByRole('tablist');
  expect((await tabBar.boundingBox())?.width).toBe(390);
});
