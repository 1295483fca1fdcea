import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { range } from 'remeda';

import { addMinutes } from '../../src/domain/localDate';
import { toMoney } from '../../src/domain/money';
import { PAYMENT_METHODS } from '../../src/domain/schemas/payment';
import {
  buildAppointment,
  buildPayment,
  buildQuoteLine,
  TODAY,
  type SeedData,
} from '../../test/support/builders';
import type { AppPage } from '../support/AppPage';

import { adaptToVariant, test } from './capture';
import { PRACTICE } from './practice';

// WebKit prints a CSS pixel as 0.8 points and Chromium as 0.75, so less fits on an iOS page.
const WEBKIT_PRINT_SCALE = 0.8 / 0.75;
// The width of A4 and the height of Letter within 36-point margins, in WebKit's CSS pixels.
const PRINTABLE_AREA = { width: 654, height: 900 };

const UNBROKEN_LABEL = 'Unbroken'.repeat(9);
const LONG_NOTES = `Deposit due at the first visit.\n<b>Markup</b> & "quotes" stay text.\n${UNBROKEN_LABEL.repeat(4)}`;

const getDeskFileId = (index: number) => PRACTICE.deskFiles[index % PRACTICE.deskFiles.length].id;
const getServiceName = (index: number) => PRACTICE.services[index % PRACTICE.services.length].name;

const MULTI_PAGE_PRACTICE: SeedData = {
  ...PRACTICE,
  settings: { ...PRACTICE.settings, practiceName: UNBROKEN_LABEL },
  quotes: PRACTICE.quotes.map((quote) => ({ ...quote, notes: LONG_NOTES })),
  quoteLines: [
    buildQuoteLine({
      quoteId: 'crown',
      label: UNBROKEN_LABEL,
      qty: 99,
      unitFee: toMoney('1000000'),
    }),
    ...range(0, 45).map((index) =>
      buildQuoteLine({ quoteId: 'crown', label: getServiceName(index) }),
    ),
  ],
  appointments: range(0, 32).map((index) =>
    buildAppointment({
      title: index === 1 ? UNBROKEN_LABEL : getServiceName(index),
      deskFileId: getDeskFileId(index),
      chairId: PRACTICE.chairs[index % 2].id,
      start: addMinutes(`${TODAY}T08:00`, index * 15),
      status: index < 5 ? 'Completed' : 'Confirmed',
    }),
  ),
  payments: [
    buildPayment({
      deskFileId: 'Daniel',
      quoteId: 'crown',
      method: 'Card terminal',
      amount: toMoney('1000000'),
      note: LONG_NOTES.repeat(5),
    }),
    ...range(0, 24).map((index) =>
      buildPayment({ deskFileId: getDeskFileId(index), method: PAYMENT_METHODS[index % 4] }),
    ),
  ],
};

const SEED_DATA_BY_STATE: Record<string, SeedData> = {
  default: PRACTICE,
  'no-practice-details': { ...PRACTICE, settings: {} },
  'multi-page': MULTI_PAGE_PRACTICE,
};

/** Prints the HTML that "Share PDF" downloads in the preview to `screenshots/<name>.<variant>.pdf`. */
async function captureDocument(app: AppPage, name: string) {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.tapButton('Share PDF'),
  ]);
  const page = await app.page.context().newPage();
  await page.setViewportSize(PRINTABLE_AREA);
  await page.setContent(await readFile(await download.path(), 'utf8'));

  const contentWidth = await page.evaluate(() => document.documentElement.scrollWidth);
  expect(contentWidth).toBeLessThanOrEqual(PRINTABLE_AREA.width);
  await page.pdf({
    path: `screenshots/${name}.${test.info().project.name}.pdf`,
    format: 'Letter',
    scale: WEBKIT_PRINT_SCALE,
  });
  await page.close();
}

for (const [state, seedData] of Object.entries(SEED_DATA_BY_STATE)) {
  test(`documents: ${state}`, async ({ app }) => {
    await app.openApp(adaptToVariant(seedData));
    await app.openMoreItem('Payments');
    await app.tapButton('Day sheet');
    await captureDocument(app, `DaySheetDocument.${state}`);

    await app.openMoreItem('Quotes');
    await app.tapRow('Crown and whitening');
    await captureDocument(app, `QuoteDocument.${state}`);

    await app.tapRow('Card terminal');
    await app.tapButton('Receipt');
    await captureDocument(app, `ReceiptDocument.${state}`);
  });
}
