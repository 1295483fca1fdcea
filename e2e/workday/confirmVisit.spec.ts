import { expect } from '@playwright/test';

import { buildAppointment, buildDeskFile } from '../../test/support/builders';
import { test } from '../support/test';

test('calls and confirms a visit from the call list in 2 taps', async ({ app }) => {
  const deskFile = buildDeskFile({ name: 'Ana Silva', phone: '(202) 555-0142' });
  const appointment = buildAppointment({ deskFileId: deskFile.id, start: '2027-01-13T08:30' });
  await app.openApp({ deskFiles: [deskFile], appointments: [appointment] });
  await app.openMoreItem('Call list');

  const tapCount = await app.countTaps(async () => {
    await app.tapButton('Call Ana Silva');
    await app.tapButton('Confirm Ana Silva');
  });

  await expect(app.getVisibleText('1 of 1 confirmed')).toBeVisible();
  const { appointments } = await app.readStoredRecords();
  expect(tapCount).toBeLessThanOrEqual(2);
  expect(app.dialogMessages).toEqual([expect.stringContaining('2025550142')]);
  expect(appointments.get(appointment.id)?.status).toBe('Confirmed');
});
