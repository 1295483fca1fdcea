import { buildAppointment, buildDeskFile, NOW } from '../../../test/support/builders';
import { createTestRecords } from '../../../test/support/createTestDatabase';

import { listCalls } from './listCalls';

test('lists Scheduled and Confirmed visits under Confirm, earliest first', async () => {
  const records = await createTestRecords({
    appointments: [
      buildAppointment({ id: 'later', start: '2027-01-13T15:00' }),
      buildAppointment({ id: 'earlier', start: '2027-01-13T08:00', status: 'Confirmed' }),
    ],
  });

  expect(listCalls(records, 'Confirm', NOW)).toMatchObject([
    { appointment: { id: 'earlier' } },
    { appointment: { id: 'later' } },
  ]);
});

test('lists the latest recall date first, and the files of one date by code', async () => {
  const records = await createTestRecords({
    deskFiles: [
      buildDeskFile({ fileCode: 'A-1', nextFollowUp: '2025-03-01' }),
      buildDeskFile({ fileCode: 'A-3', nextFollowUp: '2027-01-08' }),
      buildDeskFile({ fileCode: 'A-2', nextFollowUp: '2027-01-08' }),
    ],
  });

  const fileCodes = listCalls(records, 'Recall', NOW).map(({ deskFile }) => deskFile?.fileCode);

  expect(fileCodes).toEqual(['A-2', 'A-3', 'A-1']);
});

test("lists each file's latest missed visit under Rebook, latest first", async () => {
  const records = await createTestRecords({
    deskFiles: [buildDeskFile({ id: 'ana' }), buildDeskFile({ id: 'ben' })],
    appointments: [
      buildAppointment({ deskFileId: 'ana', start: '2027-01-04T09:00', status: 'No Show' }),
      buildAppointment({ deskFileId: 'ben', start: '2027-01-05T09:00', status: 'No Show' }),
      buildAppointment({ deskFileId: 'ana', start: '2027-01-06T09:00', status: 'Cancelled' }),
    ],
  });

  expect(listCalls(records, 'Rebook', NOW)).toMatchObject([
    { deskFile: { id: 'ana' }, appointment: { start: '2027-01-06T09:00' } },
    { deskFile: { id: 'ben' }, appointment: { start: '2027-01-05T09:00' } },
  ]);
});
