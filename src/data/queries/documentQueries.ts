import { sortBy } from 'remeda';

import type { DaySheet } from '../../domain/documents/daySheetDocument';
import type { Receipt } from '../../domain/documents/receiptDocument';
import type { LocalDate } from '../../domain/localDate';
import type { Payment } from '../../domain/schemas/payment';
import { findRecord, type Records } from '../records/Records';

import { listChairs } from './chairQueries';
import { getQuoteBalance } from './quoteQueries';

export function getReceipt(records: Records, payment: Payment): Receipt {
  const quote = findRecord(records, 'quotes', payment.quoteId);
  return {
    payment,
    deskFile: findRecord(records, 'deskFiles', payment.deskFileId),
    quote: quote && { ...quote, ...getQuoteBalance(records, quote.id) },
  };
}

export function getDaySheet(records: Records, date: LocalDate): DaySheet {
  const { appointments, payments } = records.indexes;
  return {
    date,
    appointments: sortBy(appointments.byDate.get(date), ({ start }) => start),
    payments: sortBy(payments.byDate.get(date), ({ createdAt }) => createdAt),
    chairs: listChairs(records),
    findDeskFile: (deskFileId) => findRecord(records, 'deskFiles', deskFileId),
  };
}
