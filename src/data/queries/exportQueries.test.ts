import {
  buildAppointment,
  buildDeskFile,
  buildPayment,
  buildPlan,
  buildQuote,
  type SeedData,
} from '../../../test/support/builders';
import { createTestRecords } from '../../../test/support/createTestDatabase';
import { runTaskSync } from '../../domain/csv/batchedTask';
import { DEFAULT_LOCALE } from '../../domain/format/locale';

import { buildCsvExport, type ExportTableName } from './exportQueries';

const deskFile = buildDeskFile({ fileCode: '00042', name: 'Ana Silva' });

async function exportLines(tableName: ExportTableName, seedData: SeedData) {
  const records = await createTestRecords({ deskFiles: [deskFile], ...seedData });
  const text = runTaskSync(buildCsvExport(records, tableName, DEFAULT_LOCALE));
  return text.trim().split('\r\n');
}

test('exports desk files in the natural order of their codes', async () => {
  const deskFiles = [buildDeskFile({ fileCode: 'A-10' }), buildDeskFile({ fileCode: 'A-2' })];

  expect(await exportLines('deskFiles', { deskFiles })).toEqual([
    'File code,Name,Phone,Email,Next follow-up,Notes',
    'A-2,,,,,',
    'A-10,,,,,',
  ]);
});

test('exports appointments by start time, with their linked records', async () => {
  const plan = buildPlan({ title: '=Plan' });
  const appointments = [
    buildAppointment({ start: '2027-01-12T23:45', deskFileId: deskFile.id, planId: plan.id }),
    buildAppointment({ start: '2027-01-12T08:00', serviceLabel: 'Exam', notes: '@home' }),
  ];

  expect(await exportLines('appointments', { appointments, plans: [plan] })).toEqual([
    'Date,Start,End,Duration (min),Title,Status,File code,Name,Service,Chair,Plan,Notes',
    "2027-01-12,08:00,08:30,30,Cleaning,Scheduled,,,Exam,Chair 1,,'@home",
    "2027-01-12,23:45,00:15,30,Cleaning,Scheduled,'00042,Ana Silva,,Chair 1,'=Plan,",
  ]);
});

test('exports payments by date, with their linked records', async () => {
  const quote = buildQuote({ deskFileId: deskFile.id });
  const payments = [
    buildPayment({ date: '2027-01-12', deskFileId: deskFile.id, quoteId: quote.id }),
    buildPayment({ date: '2026-12-30', note: '-10% discount' }),
  ];

  expect(await exportLines('payments', { payments, quotes: [quote] })).toEqual([
    'Date,Amount,Currency,Method,File code,Name,Quote,Note',
    "2026-12-30,100.00,USD,Cash,,,,'-10% discount",
    "2027-01-12,100.00,USD,Cash,'00042,Ana Silva,Crown quote,",
  ]);
});
