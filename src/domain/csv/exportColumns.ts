import { resolveChair, type ChairList } from '../availability/chairs';
import { getDatePart, getMinutesBetween, getTimePart } from '../localDate';
import type { Appointment } from '../schemas/appointment';
import type { DeskFile } from '../schemas/deskFile';
import type { Payment } from '../schemas/payment';
import type { CarePlan } from '../schemas/plan';
import type { Quote } from '../schemas/quote';
import type { Service } from '../schemas/service';

import type { CsvColumn } from './writeCsv';

interface LinkedRecords {
  deskFiles: ReadonlyMap<string, DeskFile>;
  plans: ReadonlyMap<string, CarePlan>;
  quotes: ReadonlyMap<string, Quote>;
}

export const DESK_FILE_COLUMNS: readonly CsvColumn<DeskFile>[] = [
  { header: 'File code', getText: ({ fileCode }) => fileCode },
  { header: 'Name', getText: ({ name }) => name },
  { header: 'Phone', getText: ({ phone }) => phone },
  { header: 'Email', getText: ({ email }) => email },
  { header: 'Next follow-up', getValue: ({ nextFollowUp }) => nextFollowUp },
  { header: 'Notes', getText: ({ notes }) => notes },
];

export const SERVICE_COLUMNS: readonly CsvColumn<Service>[] = [
  { header: 'Service', getText: ({ name }) => name },
  { header: 'Duration (min)', getValue: ({ durationMin }) => durationMin },
  { header: 'Minimum fee', getAmount: ({ feeMin }) => feeMin },
  { header: 'Maximum fee', getAmount: ({ feeMax }) => feeMax },
  { header: 'Active', getText: ({ active }) => (active ? 'Yes' : 'No') },
];

function createDeskFileLinkColumns({
  deskFiles,
}: LinkedRecords): CsvColumn<{ deskFileId: string | null }>[] {
  return [
    { header: 'File code', getText: ({ deskFileId: id }) => id && deskFiles.get(id)?.fileCode },
    { header: 'Name', getText: ({ deskFileId: id }) => id && deskFiles.get(id)?.name },
  ];
}

export function createAppointmentColumns(
  records: LinkedRecords,
  chairs: ChairList,
): CsvColumn<Appointment>[] {
  return [
    { header: 'Date', getValue: ({ start }) => getDatePart(start) },
    { header: 'Start', getValue: ({ start }) => getTimePart(start) },
    { header: 'End', getValue: ({ end }) => getTimePart(end) },
    { header: 'Duration (min)', getValue: ({ start, end }) => getMinutesBetween(start, end) },
    { header: 'Title', getText: ({ title }) => title },
    { header: 'Status', getText: ({ status }) => status },
    ...createDeskFileLinkColumns(records),
    { header: 'Service', getText: ({ serviceLabel }) => serviceLabel },
    { header: 'Chair', getText: ({ chairId }) => resolveChair(chairs, chairId).name },
    { header: 'Plan', getText: ({ planId }) => planId && records.plans.get(planId)?.title },
    { header: 'Notes', getText: ({ notes }) => notes },
  ];
}

export function createPaymentColumns(
  records: LinkedRecords,
  currencyCode: string,
): CsvColumn<Payment>[] {
  return [
    { header: 'Date', getValue: ({ date }) => date },
    { header: 'Amount', getAmount: ({ amount }) => amount },
    { header: 'Currency', getText: () => currencyCode },
    { header: 'Method', getText: ({ method }) => method },
    ...createDeskFileLinkColumns(records),
    { header: 'Quote', getText: ({ quoteId }) => quoteId && records.quotes.get(quoteId)?.title },
    { header: 'Note', getText: ({ note }) => note },
  ];
}
