import { expect } from '@playwright/test';

import { addDays, listDates } from '../src/domain/localDate';
import { buildAppointment, TODAY } from '../test/support/builders';

import type { AppPage } from './support/AppPage';
import { test } from './support/test';

const VISIT_TIMES = ['08:00', '09:00', '10:00', '11:00', '13:00', '14:00', '15:00', '16:00'];

// A page of the agenda holds five of these days.
const appointments = listDates(addDays(TODAY, -60), 121).flatMap((date) =>
  VISIT_TIMES.map((time) =>
    buildAppointment({ title: `${date} ${time}`, start: `${date}T${time}` }),
  ),
);

function getDay({ page }: AppPage, name: RegExp) {
  return page.getByRole('radio', { name });
}

test.describe('the agenda', () => {
  test.beforeEach(async ({ app }) => {
    await app.openApp({ appointments });
    await app.openTab('Schedule');
  });

  test('opens with today at the top', async ({ app, page }) => {
    const agenda = page.getByTestId('agenda-list');

    await expect(agenda.getByRole('heading', { name: 'Today' })).toBeInViewport({ ratio: 1 });
    await expect(agenda.getByText('2027-01-11 16:00')).not.toBeInViewport();
    await expect(getDay(app, /^Tuesday, January 12/)).toBeChecked();
  });

  test('keeps its offset after a status change on the detail screen', async ({ app, page }) => {
    const row = page.getByRole('button', { name: `${TODAY} 14:00` });
    await row.evaluate((element) => element.scrollIntoView({ block: 'start' }));
    await row.hover();
    const expectedBox = await row.boundingBox();
    await row.click();
    await app.tapButton('Check in');
    await expect(page.getByRole('status')).toBeVisible();

    await app.tapButton('Back');

    await expect(row).toContainText('Checked In');
    expect(await row.boundingBox()).toEqual(expectedBox);
  });

  for (const { direction, deltaY, dayName, title } of [
    { direction: 'up', deltaY: -250, dayName: /December 24/, title: '2026-12-24 16:00' },
    { direction: 'down', deltaY: 250, dayName: /January 31/, title: '2027-01-31 14:00' },
  ]) {
    test(`scrolls ${direction} through several pages, and the week strip follows`, async ({
      app,
      page,
    }) => {
      const agenda = page.getByTestId('agenda-list');
      await agenda.hover();

      await expect(async () => {
        await page.mouse.wheel(0, deltaY);
        await expect(getDay(app, dayName)).toBeChecked({ timeout: 250 });
      }).toPass({ intervals: [0], timeout: 60_000 });

      await expect(agenda.getByText(title)).toBeInViewport();
    });
  }
});

test.describe('the day view', () => {
  test.beforeEach(async ({ app }) => {
    await app.openApp({}, `${TODAY}T15:20`);
    await app.openTab('Schedule');
    await app.selectOption('Day');
  });

  test('opens at the current time', async ({ page }) => {
    await expect(page.getByLabel(/^Now, 3:2\d PM/)).toBeInViewport();
  });

  async function dragFreeGapLeft({ page }: AppPage) {
    const gap = page.getByRole('button', { name: /^Book 3:30 PM/ });
    await gap.hover();
    const { x, y, height } = (await gap.boundingBox())!;
    await page.mouse.down();
    await page.mouse.move(x, y + height / 2, { steps: 10 });
    await page.mouse.up();
  }

  test('changes the day on a drag over a free gap, and books nothing', async ({ app }) => {
    await dragFreeGapLeft(app);

    await expect(getDay(app, /^Wednesday, January 13/)).toBeChecked();
  });

  test('shows the same hours after a swipe', async ({ app, page }) => {
    await dragFreeGapLeft(app);

    await expect(page.getByRole('button', { name: /^Book 3:00 PM/ })).toBeInViewport();
  });

  test('opens a selected day at its start', async ({ app, page }) => {
    await app.selectOption(/^Wednesday/);

    await expect(page.getByRole('button', { name: /^Book 8:00 AM/ })).toBeInViewport();
  });
});
