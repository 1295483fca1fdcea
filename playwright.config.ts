import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

const port = Number(process.env.E2E_PORT ?? 8090);

// If neither is found, Playwright uses the browser from `npx playwright install chromium`.
const executablePath =
  process.env.CHROMIUM_PATH ??
  process.env.PATH?.split(path.delimiter)
    .map((directory) => path.join(directory, 'chromium'))
    .find((candidate) => existsSync(candidate));

const SCREENSHOT_FILES = '*.screenshots.ts';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath, args: ['--disable-gpu', '--font-render-hinting=none'] },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'light', testMatch: SCREENSHOT_FILES, use: { deviceScaleFactor: 2 } },
    {
      name: 'dark',
      testMatch: SCREENSHOT_FILES,
      use: { deviceScaleFactor: 2, colorScheme: 'dark' },
    },
    {
      name: 'narrow',
      testMatch: SCREENSHOT_FILES,
      use: { deviceScaleFactor: 2, viewport: { width: 320, height: 693 } },
    },
  ],
  webServer: {
    command: `npx expo export --platform web --no-minify && npx expo serve --port ${port}`,
    cwd: 'preview',
    port,
    timeout: 600_000,
  },
});
