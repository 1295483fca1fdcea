import { expect, type Locator, type Page } from '@playwright/test';
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { times } from 'remeda';

import { BATCH_SIZE } from '../../src/domain/batches';
import { DOUBLE_TAP_INTERVAL_MS } from '../../src/ui/theme/metrics';
import { buildDeskFile, buildPayment, NOW, type SeedData } from '../../test/support/builders';
import { readStoredRecords, seedDatabase } from '../../test/support/testDatabase';

import { createPageDriver } from './previewDatabase';

type Name = string | RegExp;

/** Runs in the page. Drops each zero-delay timer whose callback is a promise's `resolve`. */
function dropEventLoopYields() {
  window.setTimeout = new Proxy(window.setTimeout, {
    apply(target, thisArgument, argumentList) {
      const [callback, delay] = argumentList;
      const isYield = delay === 0 && !callback.name && String(callback).includes('[native code]');
      return isYield ? 0 : Reflect.apply(target, thisArgument, argumentList);
    },
  });
}

/** Drives the preview as a user does, and counts the taps. */
export class AppPage {
  tapCount = 0;
  private doubleTapTimeout = Promise.resolve();
  /** The messages with which the preview replaces the dialer, messaging, mail and maps. */
  readonly dialogMessages: string[] = [];

  constructor(readonly page: Page) {
    page.on('dialog', (dialog) => {
      this.dialogMessages.push(dialog.message());
      void dialog.accept();
    });
  }

  /** Opens a blank page on the preview's origin, from which its storage is accessible. */
  async openBlankPage() {
    await this.page.route('/blank', (route) =>
      route.fulfill({ contentType: 'text/html', body: '' }),
    );
    await this.page.goto('/blank');
  }

  private async storeSeedData(seedData: SeedData) {
    await this.openBlankPage();
    const database = await seedDatabase(createPageDriver(this.page), seedData);
    await database.closeConnection();
  }

  private async openPreview(now: string) {
    await this.page.clock.setSystemTime(`${now}:00Z`);
    await this.page.goto('/');
    await expect(this.page.getByRole('heading').first()).toBeVisible();
  }

  /** Starts the app on whatever is stored. With nothing stored, this is a first launch. */
  async launchApp(now = NOW) {
    await this.openPreview(now);
    await expect(this.page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  }

  /** Starts the app with `seedData` stored, and without sample data. */
  async openApp(seedData: SeedData = {}, now = NOW) {
    await this.storeSeedData(seedData);
    await this.launchApp(now);
  }

  /** Like `openApp`, but loading stops after `lastStage`. */
  async launchAppWithoutHistory(
    seedData: SeedData = {},
    lastStage: 'schedule' | 'deskFiles' = 'schedule',
  ) {
    // A full page of rows makes the loader call yieldToEventLoop in the next stage.
    const tableName = lastStage === 'schedule' ? 'deskFiles' : 'payments';
    const paddingRecords = times(BATCH_SIZE, () =>
      tableName === 'deskFiles' ? buildDeskFile() : buildPayment(),
    );
    await this.storeSeedData({
      ...seedData,
      [tableName]: [...(seedData[tableName] ?? []), ...paddingRecords],
    });
    // The clock replaces setTimeout, so it is installed before the script below wraps it.
    await this.page.clock.install();
    await this.page.addInitScript(dropEventLoopYields);
    await this.openPreview(NOW);
    await expect(this.getVisibleText('Opening your records…')).toHaveCount(0);
  }

  readStoredRecords() {
    return readStoredRecords(createPageDriver(this.page));
  }

  /** Makes every later write fail, as on a full disk. */
  async failWrites() {
    await this.page.evaluate(() => {
      IDBObjectStore.prototype.put = () => {
        throw new DOMException('The quota is exceeded', 'QuotaExceededError');
      };
    });
  }

  /** Returns the number of taps that `performTask` makes. */
  async countTaps(performTask: () => Promise<void>) {
    const initialCount = this.tapCount;
    await performTask();
    return this.tapCount - initialCount;
  }

  /** Excludes the screens of other tabs and those below the top of the stack. */
  getVisibleText(text: Name) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async tapElement(locator: Locator) {
    this.tapCount += 1;
    await this.doubleTapTimeout;
    await locator.click();
    this.doubleTapTimeout = waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
  }

  tapControl(role: 'button' | 'radio' | 'checkbox' | 'switch' | 'tab', name: Name) {
    return this.tapElement(this.page.getByRole(role, { name, exact: true }));
  }

  tapButton(name: Name) {
    return this.tapControl('button', name);
  }

  /** Taps the first button whose name contains `text`. */
  tapRow(text: Name) {
    return this.tapElement(this.page.getByRole('button', { name: text }).first());
  }

  /** Taps a chip, a segment or an option row. */
  selectOption(name: Name) {
    return this.tapControl('radio', name);
  }

  openTab(name: string) {
    return this.tapControl('tab', name);
  }

  async openMoreItem(title: string) {
    await this.openTab('More');
    await this.tapRow(new RegExp(`^${title}`));
  }

  /** Counts one tap unless the field already has the focus. */
  async typeText(label: Name, text: string) {
    const options = { name: label, exact: true };
    const field = this.page
      .getByRole('textbox', options)
      .or(this.page.getByRole('searchbox', options));
    const isFocused = await field.evaluate((element) => element === document.activeElement);
    if (!isFocused) await this.tapElement(field);
    await field.fill(text);
  }

  /** Sets the DateTimeButton with `label` to a LocalDate or a LocalTime. */
  async pickDateTime(label: string, value: string) {
    await this.tapButton(new RegExp(`^${label}:`));
    await this.page.getByLabel('Picker value').fill(value);
    await this.tapButton('Done');
  }
}
