import { expect } from '@playwright/test';

import { test } from './support/test';

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

test.beforeEach(async ({ app }) => {
  await app.openApp();
  await app.tapButton('Add appointment');
  await app.tapButton('Choose a desk file');
});

test('focuses an input with autoFocus while the sheet slides in', async ({ page }) => {
  await expect(page.getByRole('searchbox')).toBeFocused();
});

test('closes when its handle is dragged down', async ({ page }) => {
  const sheet = page.getByRole('dialog');
  await expect(sheet).toBeInViewport({ ratio: 1 });
  const { x, y } = await sheet.evaluate((element) => element.getBoundingClientRect().toJSON());

  await page.mouse.move(x + 100, y - 12);
  await page.mouse.down();
  await page.mouse.move(x + 100, y + 600, { steps: 10 });
  await page.mouse.up();

  await expect(sheet).toHaveCount(0);
});
