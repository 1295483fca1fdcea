import type { PaymentFields } from '../../domain/schemas/paymentForm';
import { putRecord, removeRecord } from '../changes';
import { findRecord } from '../records/Records';
import type { Database } from '../storage/database';

/**
 * Creates or updates a payment. A quote that it is newly linked to becomes Accepted, and takes its
 * desk file if it has none, so that the rest of the quote counts in that file's balance.
 */
export function savePayment(database: Database, id: string, fields: PaymentFields): Promise<void> {
  return database.commitChanges((records, { now }) => {
    const storedPayment = records.payments.get(id);
    const changes = [
      putRecord('payments', { ...fields, id, createdAt: storedPayment?.createdAt ?? now }),
    ];
    const quote = findRecord(records, 'quotes', fields.quoteId);
    if (!quote || quote.id === storedPayment?.quoteId) return changes;

    const deskFileId = quote.deskFileId ?? fields.deskFileId;
    return [
      ...changes,
      putRecord('quotes', { ...quote, status: 'Accepted', deskFileId, updatedAt: now }),
    ];
  });
}

export function deletePayment(database: Database, id: string): Promise<void> {
  return database.commitChanges(() => [removeRecord('payments', id)]);
}
