import { expect } from '@playwright/test';

import {
  buildAppointment,
  buildDeskFile,
  buildQuote,
  buildQuoteLine,
  TODAY,
} from '../../test/support/builders';
import { test } from '../support/test';

test('checks out with a payment and a recall from Today in 5 taps', async ({ app }) => {
  const deskFileId = 'file';
  await app.openApp({
    deskFiles: [buildDeskFile({ id: deskFileId, name: 'Ana Silva' })],
    appointments: [
      buildAppointment({ id: 'visit', deskFileId, start: `${TODAY}T09:00`, status: 'Checked In' }),
    ],
    quotes: [buildQuote({ id: 'quote', deskFileId, status: 'Accepted' })],
    quoteLines: [buildQuoteLine({ quoteId: 'quote' })],
  });

  const tapCount = await app.countTaps(async () => {
    await app.tapButton('Check out Ana Silva');
    await app.typeText('Payment received (optional)', '150');
    await app.selectOption('Card terminal');
    await app.tapControl('checkbox', /^Recall in 6 months/);
    await app.tapButton('Complete visit');
  });

  await expect(app.getVisibleText('Visit completed · $150.00 recorded')).toBeVisible();
  const { appointments, deskFiles, payments } = await app.readStoredRecords();
  expect(tapCount).toBeLessThanOrEqual(5);
  expect(appointments.get('visit')?.status).toBe('Completed');
  expect(deskFiles.get(deskFileId)?.nextFollowUp).toBe('2027-07-12');
  expect([...payments.values()]).toMatchObject([
    { amount: '150.00', method: 'Card terminal', date: TODAY, deskFileId, quoteId: 'quote' },
  ]);
});
