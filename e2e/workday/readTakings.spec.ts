import { expect } from '@playwright/test';

import { toMoney } from '../../src/domain/money';
import { buildPayment } from '../../test/support/builders';
import { test } from '../support/test';

test("shows today's takings by method from Today in at most 2 taps", async ({ app }) => {
  await app.openApp({
    payments: [
      buildPayment({ amount: toMoney('120'), method: 'Cash' }),
      buildPayment({ amount: toMoney('0.10'), method: 'Cash' }),
      buildPayment({ amount: toMoney('365'), method: 'Card terminal' }),
      buildPayment({ amount: toMoney('95'), method: 'Cash', date: '2027-01-11' }),
    ],
  });

  const tapCount = await app.countTaps(() => app.tapButton(/^Collected/));

  expect(tapCount).toBeLessThanOrEqual(2);
  await expect(app.page.getByLabel('Cash: $120.10')).toBeInViewport();
  await expect(app.page.getByLabel('Card terminal: $365.00')).toBeInViewport();
});
