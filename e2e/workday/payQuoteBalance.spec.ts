import { expect } from '@playwright/test';

import { getQuoteBalance } from '../../src/data/queries/quoteQueries';
import { TODAY } from '../../test/support/builders';
import { PRACTICE } from '../screenshots/practice';
import { test } from '../support/test';

test("pays a quote's balance from its detail in at most 3 taps", async ({ app }) => {
  await app.openApp(PRACTICE);
  await app.openMoreItem('Quotes');
  await app.tapRow('Crown and whitening');

  const tapCount = await app.countTaps(async () => {
    await app.tapButton('Add payment');
    await app.selectOption('Card terminal');
    await app.tapButton('Save');
  });

  await expect(app.getVisibleText('Paid in full')).toBeVisible();
  const records = await app.readStoredRecords();
  expect(tapCount).toBeLessThanOrEqual(3);
  expect(getQuoteBalance(records, 'crown').balance).toBe('0.00');
  expect([...records.payments.values()]).toContainEqual(
    expect.objectContaining({
      amount: '900.00',
      date: TODAY,
      method: 'Card terminal',
      deskFileId: 'Daniel',
      quoteId: 'crown',
    }),
  );
});
