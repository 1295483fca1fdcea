import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { calculateTotal, toMoney } from '../../src/domain/money';
import { buildPlanSeedData } from '../../test/support/planFixtures';
import { test } from '../support/test';

const CASES = [
  { fee: '1350.00', totalText: '$1,350.00', feeOverridden: false },
  { fee: '1200.00', totalText: '$1,200.00', feeOverridden: true },
];

for (const { fee, totalText, feeOverridden } of CASES) {
  test(`shares a plan as a quote PDF within 3 taps (feeOverridden: ${feeOverridden})`, async ({
    app,
    page,
  }) => {
    await app.openApp(buildPlanSeedData({ estimatedFee: toMoney(fee), feeOverridden }));
    await app.openTab('Plans');
    await app.tapRow('Crown and whitening');
    const downloadPromise = page.waitForEvent('download');

    const tapCount = await app.countTaps(async () => {
      await app.tapButton('Create quote');
      if (feeOverridden) await app.tapRow('Plan fee');
      await app.tapButton('Share PDF');
    });

    const download = await downloadPromise;
    const { quoteLines } = await app.readStoredRecords();
    expect(tapCount).toBeLessThanOrEqual(3);
    expect(calculateTotal([...quoteLines.values()])).toBe(fee);
    expect(await readFile(await download.path(), 'utf8')).toContain(totalText);
  });
}
