import { buildAppointment, buildPayment, TODAY } from '../../test/support/builders';

import { adaptToVariant, captureScreen, test } from './capture';
import { PRACTICE } from './practice';

test('check-out of a plan visit', async ({ app }) => {
  await app.openApp(adaptToVariant(PRACTICE));
  await app.tapButton(/^Check out/);
  await captureScreen(app, 'CheckOutSheet', 'default');
  await app.tapButton(/^Toward quote/);
  await captureScreen(app, 'CheckOutSheet', 'quotes');
  await app.selectOption(/^Crown and whitening/);

  await app.typeText('Payment received (optional)', '10.005');
  await app.tapButton('Complete visit');
  await captureScreen(app, 'CheckOutSheet', 'field-error');
  await app.typeText('Payment received (optional)', '950');
  await captureScreen(app, 'CheckOutSheet', 'overpayment');
  await app.typeText('Payment received (optional)', '900.00');
  await app.tapControl('checkbox', /^Recall in 6 months/);
  await captureScreen(app, 'CheckOutSheet', 'recall');
  await app.failWrites();
  await app.tapButton('Complete visit');
  await captureScreen(app, 'CheckOutSheet', 'save-failed');
});

test('check-out of the last plan visit', async ({ app }) => {
  const plans = PRACTICE.plans.map((plan) => ({ ...plan, plannedVisits: 2 }));
  await app.openApp(adaptToVariant({ ...PRACTICE, plans }));
  await app.tapButton(/^Check out/);
  await app.typeText('Payment received (optional)', '900.00');
  await app.tapControl('checkbox', /^Complete the plan/);
  await captureScreen(app, 'CheckOutSheet', 'last-plan-visit');
  await app.tapButton('Complete visit');
  await captureScreen(app, 'CheckOutSheet', 'done');
});

test("check-out of yesterday's visit without a desk file", async ({ app }) => {
  const appointment = buildAppointment({ start: '2027-01-11T16:00', status: 'Checked In' });
  await app.openApp(adaptToVariant({ appointments: [appointment] }));
  await app.tapButton(/^Check out/);
  await captureScreen(app, 'CheckOutSheet', 'no-desk-file');
});

test('check-out on the first launch', async ({ app }) => {
  await app.launchApp(`${TODAY}T10:30`);
  await app.tapButton(/^Check out/);
  await captureScreen(app, 'CheckOutSheet', 'first-launch');
});

test('check-out after an earlier payment', async ({ app }) => {
  const payments = [buildPayment({ deskFileId: 'Daniel' })];
  await app.openApp(adaptToVariant({ ...PRACTICE, payments }));
  await app.tapButton(/^Check out/);
  await captureScreen(app, 'CheckOutSheet', 'already-paid');
});

test('check-out while the history loads', async ({ app }) => {
  await app.launchAppWithoutHistory(adaptToVariant(PRACTICE));
  await app.tapButton(/^Check out/);
  await captureScreen(app, 'CheckOutSheet', 'loading');
});
