import { expect } from '@playwright/test';

import { buildAppointment, buildDeskFile, TODAY } from '../../test/support/builders';
import { test } from '../support/test';

const VISITS = [
  { id: 'late', name: 'Hana Novak', start: `${TODAY}T09:30` },
  { id: 'next', name: 'Maya Lindqvist', start: `${TODAY}T10:00` },
];

for (const visit of VISITS) {
  test(`checks in the ${visit.id} patient from Today in 1 tap`, async ({ app }) => {
    await app.openApp({
      deskFiles: VISITS.map(({ id, name }) => buildDeskFile({ id, name })),
      appointments: VISITS.map(({ id, start }) => buildAppointment({ id, start, deskFileId: id })),
    });

    const tapCount = await app.countTaps(() => app.tapButton(`Check in ${visit.name}`));

    await expect(app.getVisibleText(`${visit.name} checked in`)).toBeVisible();
    expect(tapCount).toBe(1);
    expect((await app.readStoredRecords()).appointments.get(visit.id)?.status).toBe('Checked In');
  });
}
