import type { QuoteStatus } from '../../domain/schemas/quote';
import type { QuoteFields } from '../../domain/schemas/quoteForm';
import { putRecord, removeRecord } from '../changes';
import { listQuotePayments } from '../queries/paymentQueries';
import { requireRecord } from '../records/Records';
import type { Database } from '../storage/database';

import { replaceQuoteLines } from './lineItemChanges';

/** Creates or updates a quote and its lines. Its payments that have no desk file take the quote's. */
export function saveQuote(
  database: Database,
  id: string,
  { lines, ...fields }: QuoteFields,
): Promise<void> {
  return database.commitChanges((records, { now, createId }) => {
    const createdAt = records.quotes.get(id)?.createdAt ?? now;
    return [
      putRecord('quotes', { ...fields, id, isSample: false, createdAt, updatedAt: now }),
      ...replaceQuoteLines(records, id, lines, createId),
      ...listQuotePayments(records, id)
        .filter((payment) => payment.deskFileId === null && fields.deskFileId !== null)
        .map((payment) => putRecord('payments', { ...payment, deskFileId: fields.deskFileId })),
    ];
  });
}

/** A quote may move from any status to any other. */
export function changeQuoteStatus(
  database: Database,
  id: string,
  status: QuoteStatus,
): Promise<void> {
  return database.commitChanges((records, { now }) => [
    putRecord('quotes', { ...requireRecord(records, 'quotes', id), status, updatedAt: now }),
  ]);
}

/** Also removes the quote's lines and unlinks its payments. */
export function deleteQuote(database: Database, id: string): Promise<void> {
  return database.commitChanges(() => [removeRecord('quotes', id)]);
}
