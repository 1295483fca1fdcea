import { expect, type Locator, type Page } from '@playwright/test';

import { createPageDriver } from './previewDatabase';
import { NOW, type SeedData } from '../../test/support/builders';
import { readStoredRecords, seedDatabase } from '../../test/support/testDatabase';

type Name = string | RegExp;

/** Drives the preview as a user does, and counts the taps. */
export class AppPage {
  tapCount = 0;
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

  /** Starts the app on whatever is stored. With nothing stored, this is a first launch. */
  async launchApp(now = NOW) {
    await this.page.clock.setSystemTime(`${now}:00Z`);
    await this.page.goto('/');
    await expect(this.page.getByRole('heading').first()).toBeVisible();
    await expect(this.page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  }

  /** Starts the app with `seedData` stored, and without sample data. */
  async openApp(seedData: SeedData = {}, now = NOW) {
    await this.openBlankPage();
    const database = await seedDatabase(createPageDriver(this.page), seedData);
    await database.closeConnection();
    await this.launchApp(now);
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
    await locator.click();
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
