import { mapValues } from 'remeda';

import { toMoney } from '../../src/domain/money';
import type { SeedData } from '../../test/support/builders';
import type { AppPage } from '../support/AppPage';
import { test as appTest } from '../support/test';

const PHONE_INSETS = { top: 47, bottom: 24 };
const LAYOUT_SETTLE_MS = 350;
const LARGEST_AMOUNT = toMoney('1000000');

export const test = appTest.extend({
  page: async ({ page }, runTest) => {
    const devToolsSession = await page.context().newCDPSession(page);
    await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets: PHONE_INSETS });
    await runTest(page);
  },
});

function padText(text: string, length: number) {
  return text.padEnd(length - 1, ' with a very long continuation').concat('x');
}

function toLongestValue(value: unknown, fieldName: string) {
  if (typeof value !== 'string') return value;
  if (['title', 'name', 'label', 'serviceLabel', 'practiceName'].includes(fieldName))
    return padText(value, 80);
  if (['amount', 'unitFee', 'estimatedFee', 'feeMin', 'feeMax'].includes(fieldName))
    return LARGEST_AMOUNT;
  if (['notes', 'note'].includes(fieldName)) return value && padText(value, 2000);
  if (fieldName === 'fileCode') return value.padEnd(20, '-NORTH-2027-XL');
  return fieldName === 'email' ? `a.very.long.mailbox.name.for.${value}` : value;
}

/** In the narrow variant, gives every text its maximum length and every amount seven digits. */
export function adaptToVariant(seedData: SeedData): SeedData {
  if (test.info().project.name !== 'narrow') return seedData;
  const toLongestRecord = (record: object) =>
    mapValues(record as Record<string, unknown>, toLongestValue);
  return mapValues(seedData, (content) =>
    Array.isArray(content) ? content.map(toLongestRecord) : toLongestRecord(content),
  ) as SeedData;
}

/** Writes `screenshots/<componentName>.<state>.<variant>.png`. */
export async function captureScreen({ page }: AppPage, componentName: string, state: string) {
  await page.waitForTimeout(LAYOUT_SETTLE_MS);
  await page.screenshot({
    path: `screenshots/${componentName}.${state}.${test.info().project.name}.png`,
  });
}
